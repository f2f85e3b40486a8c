import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { findApp } from '../../apps/catalogue';
import { PERMISSION_TITLES } from '../../apps/system';
import { Glyph } from '../../parts/Glyph';
import { useDesk } from '../../parts/useDesk';
import type { PageRequest } from '../../phone/commands';
import { RoundButton } from '../RoundButton';
import { AccessPage, AppInfoPage, BatteryPage } from './settingsPages';

const LISTED: PageRequest[] = [
  { page: 'permission', name: 'overlay' },
  { page: 'permission', name: 'notificationAccess' },
  { page: 'permission', name: 'accessibility' },
  { page: 'appInfo' },
  { page: 'batteryRestrictions' },
];

function pageFor(request: PageRequest): { title: string; body: ReactNode } {
  switch (request.page) {
    case 'permission':
      return { title: PERMISSION_TITLES[request.name], body: <AccessPage name={request.name} /> };
    case 'appInfo':
      return { title: 'App info', body: <AppInfoPage /> };
    case 'batteryRestrictions':
      return { title: 'Battery use', body: <BatteryPage /> };
    case 'notificationSettings':
      return {
        title: `${findApp(request.packageName)?.label ?? request.packageName} notifications`,
        body: <small>On a phone, this is where “Pop on screen” is switched off.</small>,
      };
    case 'link':
      return { title: 'Browser', body: <small>On a phone, this opens {request.url}</small> };
  }
}

export function SettingsApp(): ReactNode {
  const { system } = useDesk().apps;
  const request = useStore(system.state).pages.at(-1);

  if (request) {
    const { title, body } = pageFor(request);
    return (
      <div className="sheet">
        <RoundButton label="Navigate up" glyph="arrow-back" onPress={system.back} />
        <h1>{title}</h1>
        {body}
      </div>
    );
  }

  return (
    <div className="sheet">
      <h1>Settings</h1>
      <div className="tiles">
        {LISTED.map((listed, index) => (
          <button key={index} className="tile" onClick={() => system.openPage(listed)}>
            <span className="grow">{pageFor(listed).title}</span>
            <Glyph name="chevron-forward" />
          </button>
        ))}
      </div>
    </div>
  );
}
