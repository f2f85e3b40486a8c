import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatTimeOfDay } from '@/lib/localTime';
import { formatCountdown, formatElapsed, MINUTE } from '@/lib/time';

import { elapsedOf } from '../../apps/stopwatch';
import { timeLeftOf } from '../../apps/timers';
import { useDesk, usePhoneState } from '../../parts/useDesk';
import { useNow } from '../../parts/useNow';
import { RoundButton } from '../RoundButton';

const TICK_MS = 250;
const TIMER_MINUTES = [1, 5, 10];

interface ReadoutProps {
  figure: string;
  caption: string;
  children: ReactNode;
}

function Readout({ figure, caption, children }: ReadoutProps): ReactNode {
  return (
    <div className="tile readout">
      <div className="grow">
        <small>{caption}</small>
        <time className="figure">{figure}</time>
      </div>
      {children}
    </div>
  );
}

function StartOrPause({ running, onPress }: { running: boolean; onPress(): void }): ReactNode {
  return (
    <RoundButton
      label={running ? 'Pause' : 'Start'}
      glyph={running ? 'pause' : 'play'}
      look="amber"
      onPress={onPress}
    />
  );
}

export function ClockApp(): ReactNode {
  const { timers, stopwatch, alarm } = useDesk().apps;
  const { nextAlarmAt, timeZone, uses24Hour } = usePhoneState();
  const now = useNow(TICK_MS);
  const ringing = useStore(alarm.ringing);
  const counted = useStore(stopwatch.state);
  const live = useStore(timers.live);
  const alarmAt = ringing ? now : (nextAlarmAt ?? now);

  return (
    <div className="sheet">
      <h1>Clock</h1>
      <Readout
        figure={formatTimeOfDay(alarmAt, { timeZone, uses24Hour })}
        caption={`Alarm · ${ringing ? 'ringing' : dayjs(alarmAt).format('dddd')}`}
      >
        {ringing && <RoundButton label="Snooze" glyph="moon" onPress={alarm.snooze} />}
        <RoundButton
          label={ringing ? 'Dismiss' : 'Ring now'}
          glyph={ringing ? 'close' : 'alarm'}
          look="amber"
          onPress={ringing ? alarm.stop : alarm.ring}
        />
      </Readout>
      <Readout figure={formatElapsed(elapsedOf(counted, now))} caption="Stopwatch">
        <RoundButton label="Reset" glyph="refresh" onPress={stopwatch.stop} />
        <StartOrPause running={counted.runningSince !== null} onPress={stopwatch.startOrPause} />
      </Readout>
      <h2>Timers</h2>
      <div className="line lengths">
        {TIMER_MINUTES.map((minutes) => (
          <button key={minutes} className="pill" onClick={() => timers.start(minutes * MINUTE)}>
            {minutes} min
          </button>
        ))}
      </div>
      {live.map((timer) => (
        <Readout
          key={timer.id}
          figure={formatCountdown(timeLeftOf(timer, now))}
          caption={`${timer.label} · ${timer.state}`}
        >
          <RoundButton label="Delete timer" glyph="close" onPress={() => timers.clear(timer)} />
          {timer.state !== 'ringing' && (
            <StartOrPause
              running={timer.state === 'running'}
              onPress={() => timers.pauseOrResume(timer)}
            />
          )}
        </Readout>
      ))}
    </div>
  );
}
