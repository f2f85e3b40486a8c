import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { HOUR, MINUTE, SECOND } from '@/lib/time';
import { PERMISSION_NAMES } from '@/phone';

import { installedApps, USUAL_APP_COUNT } from '../apps/catalogue';
import { PERMISSION_TITLES } from '../apps/system';
import { useDesk, usePhoneState } from '../parts/useDesk';
import { everyGrant, type CameraPosition, type WeatherMode } from '../phone/state';
import { Action, Choice, FactToggle, Group, Panel, Toggle } from './controls';

const CAMERAS: Record<CameraPosition, string> = {
  centre: 'Centre',
  corner: 'Corner',
  notch: 'Wide notch',
  none: 'None',
};
const WEATHER: Record<WeatherMode, string> = {
  ok: 'Works',
  slow: 'Slow',
  timeout: 'Times out',
  fail: 'Fails',
  unreadable: 'Garbled',
  refuse: 'Refuses',
};
const APP_COUNTS: Record<string, string> = {
  [USUAL_APP_COUNT]: `${USUAL_APP_COUNT}`,
  500: '500',
  5000: '5,000',
};
const SKIPS = { '10 s': 10 * SECOND, '1 min': MINUTE, '5 min': 5 * MINUTE, '1 h': HOUR };
const REFUSABLE = ['reply', 'action', 'open', 'launch', 'media', 'telecom', 'call', 'shade'];

export function PhonePanel(): ReactNode {
  const { sim } = useDesk();
  const { camera, apps } = usePhoneState();
  return (
    <Panel title="The phone">
      <div className="chips">
        <FactToggle label="Landscape" fact="landscape" />
        <FactToggle label="Locked" fact="locked" />
        <FactToggle label="Screen off" fact="screenOn" inverted />
        <FactToggle label="Airplane mode" fact="online" inverted />
        <FactToggle label="Do Not Disturb" fact="doNotDisturb" />
        <FactToggle label="Battery saver" fact="batterySaver" />
        <FactToggle label="Reduce motion" fact="reduceMotion" />
      </div>
      <Group title="Time" glyph="play-forward">
        {Object.entries(SKIPS).map(([label, ms]) => (
          <Action key={label} label={`+${label}`} onPress={() => sim.clock.advance(ms)} />
        ))}
        <FactToggle label="12-hour" fact="uses24Hour" inverted />
      </Group>
      <Group title="Camera" glyph="aperture">
        <Choice value={camera} labels={CAMERAS} onChange={(to) => sim.set({ camera: to })} />
      </Group>
      <Group title="Apps" glyph="apps">
        <Choice
          value={`${apps.length}`}
          labels={APP_COUNTS}
          onChange={(count) => sim.set({ apps: installedApps(Number(count)) })}
        />
      </Group>
    </Panel>
  );
}

export function PermissionsPanel(): ReactNode {
  const { sim } = useDesk();
  const { granted } = usePhoneState();
  const actions = (
    <>
      <Action label="Grant all" onPress={() => sim.grant(everyGrant(true))} />
      <Action label="Revoke all" onPress={() => sim.grant(everyGrant(false))} />
    </>
  );
  return (
    <Panel title="Permissions" actions={actions}>
      <div className="chips">
        {PERMISSION_NAMES.map((name) => (
          <Toggle
            key={name}
            label={name === 'overlay' ? 'Overlay' : PERMISSION_TITLES[name]}
            on={granted[name]}
            onChange={(on) => sim.grant({ [name]: on })}
          />
        ))}
      </div>
    </Panel>
  );
}

export function FaultsPanel(): ReactNode {
  const { sim, apps } = useDesk();
  const { refused, weather } = usePhoneState();
  const { restricted } = useStore(apps.system.state);
  return (
    <Panel title="Make it go wrong">
      <Group title="Refuse" glyph="ban">
        {REFUSABLE.map((word) => (
          <Toggle
            key={word}
            label={word}
            on={refused.includes(word)}
            onChange={(on) => (on ? sim.refuse(word) : sim.allow(word))}
          />
        ))}
        <FactToggle label="storage writes" fact="storageFails" />
      </Group>
      <Group title="Forecast" glyph="cloud-offline">
        <Choice value={weather} labels={WEATHER} onChange={(to) => sim.set({ weather: to })} />
      </Group>
      <Group title="Android" glyph="construct">
        <Toggle
          label="Restricted settings"
          on={restricted}
          onChange={(on) => apps.system.state.setState({ restricted: on })}
        />
        <FactToggle label="Listener unbound" fact="listenerBound" inverted />
        <FactToggle label="Accessibility unbound" fact="accessibilityBound" inverted />
        <FactToggle label="Battery restricted" fact="batteryRestricted" />
        <FactToggle label="Advanced Protection" fact="advancedProtection" />
      </Group>
    </Panel>
  );
}
