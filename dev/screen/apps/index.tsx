import type { ComponentType, ReactNode } from 'react';

import { appIconId, type InstalledApp } from '@/phone';

import { findApp, PACKAGES } from '../../apps/catalogue';
import { Picture } from '../../parts/Picture';
import { ClockApp } from './ClockApp';
import { DialerApp } from './DialerApp';
import { GameApp } from './GameApp';
import { MapsApp } from './MapsApp';
import { MessagesApp } from './MessagesApp';
import { PlayerApp } from './PlayerApp';
import { RecorderApp } from './RecorderApp';
import { SettingsApp } from './SettingsApp';

const SCREENS: Record<string, ComponentType<InstalledApp>> = {
  [PACKAGES.clock]: ClockApp,
  [PACKAGES.dialer]: DialerApp,
  [PACKAGES.game]: GameApp,
  [PACKAGES.maps]: MapsApp,
  [PACKAGES.messages]: MessagesApp,
  [PACKAGES.signal]: MessagesApp,
  [PACKAGES.whatsApp]: MessagesApp,
  [PACKAGES.player]: PlayerApp,
  [PACKAGES.recorder]: RecorderApp,
  [PACKAGES.settings]: SettingsApp,
};

function Splash({ packageName, label }: InstalledApp): ReactNode {
  return (
    <div className="sheet centred">
      <Picture id={appIconId(packageName)} size={96} />
      <h1>{label}</h1>
      <small>This app is in front. It has no simulated screens.</small>
    </div>
  );
}

export function AppInFront({ packageName }: { packageName: string }): ReactNode {
  const App = SCREENS[packageName] ?? Splash;
  const label = findApp(packageName)?.label ?? packageName.split('.').at(-1)!;
  return (
    <section aria-label={label}>
      <App packageName={packageName} label={label} />
    </section>
  );
}
