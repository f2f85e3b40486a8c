import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { formatTimeOfDay } from '@/lib/localTime';
import { MINUTE } from '@/lib/time';
import { appIconId } from '@/phone';

import { findApp, PACKAGES } from '../../apps/catalogue';
import { Picture } from '../../parts/Picture';
import { useDesk, usePhoneState } from '../../parts/useDesk';
import { useNow } from '../../parts/useNow';
import { RoundButton } from '../RoundButton';
import { NotificationList } from './Shade';

const { clock, maps, game, recorder, signal, whatsApp, settings, dialer, messages, player, eyot } =
  PACKAGES;
const GRID = [clock, maps, game, recorder, signal, whatsApp, 'org.example.photos', settings];
const DOCK = [dialer, messages, player, eyot];

function TimeAndDate(): ReactNode {
  const now = useNow(MINUTE);
  return (
    <div className="time-and-date">
      <time>{formatTimeOfDay(now, usePhoneState()).split(' ')[0]}</time>
      {dayjs(now).format('dddd D MMMM')}
    </div>
  );
}

function Icons({ packages, className }: { packages: string[]; className: string }): ReactNode {
  const { system } = useDesk().apps;
  return (
    <div className={className}>
      {packages.map((packageName) => (
        <button key={packageName} onClick={() => system.launch(packageName)}>
          <Picture id={appIconId(packageName)} size={56} />
          {findApp(packageName)?.label}
        </button>
      ))}
    </div>
  );
}

export function HomeScreen(): ReactNode {
  return (
    <section className="sheet wallpaper" aria-label="Home screen">
      <TimeAndDate />
      <Icons className="icons" packages={GRID} />
      <Icons className="icons dock" packages={DOCK} />
    </section>
  );
}

export function LockScreen(): ReactNode {
  const { sim } = useDesk();
  return (
    <section className="sheet wallpaper lock-screen" aria-label="Lock screen">
      <TimeAndDate />
      <NotificationList />
      <RoundButton
        label="Unlock"
        glyph="finger-print"
        look="large"
        onPress={() => sim.set({ locked: false })}
      />
    </section>
  );
}
