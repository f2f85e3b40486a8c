import type { ReactNode } from 'react';

import { useBundledFonts } from '@/theme/useBundledFonts';

import { CommandLog } from './CommandLog';
import { EventsPanel } from './EventsPanel';
import { Handset, ScreenFrame } from './Handset';
import { Masthead } from './Masthead';
import { FaultsPanel, PermissionsPanel, PhonePanel } from './PhonePanels';
import './page.css';

export function Page({ screenOnly }: { screenOnly: boolean }): ReactNode {
  const fontsReady = useBundledFonts();
  if (screenOnly) return <ScreenFrame />;
  return (
    <div className="sim page">
      <Handset />
      {fontsReady && (
        <main className="desk">
          <Masthead />
          <div className="columns">
            <div>
              <EventsPanel />
            </div>
            <div>
              <CommandLog />
              <PhonePanel />
              <PermissionsPanel />
            </div>
          </div>
          <FaultsPanel />
        </main>
      )}
    </div>
  );
}
