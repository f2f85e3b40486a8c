import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { appIconId, PERMISSION_NAMES, type PermissionName } from '@/phone';

import { PACKAGES } from '../../apps/catalogue';
import { DIALOG_QUESTIONS, PERMISSION_TITLES } from '../../apps/system';
import { Picture } from '../../parts/Picture';
import { useDesk, usePhoneState } from '../../parts/useDesk';
import { SystemDialog } from '../system/PermissionDialog';

const WARNINGS: Partial<Record<PermissionName, string>> = {
  overlay: 'This app will be able to display on top of other apps that you’re using.',
  notificationAccess: 'This app will be able to read all notifications, and to use their buttons.',
  accessibility:
    'This app will be able to see which app is in front, and to draw above the status bar.',
};

interface SwitchTileProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

function SwitchTile({ label, on, onChange }: SwitchTileProps): ReactNode {
  return (
    <label className="tile">
      <span className="grow">{label}</span>
      <input
        className="switch"
        type="checkbox"
        role="switch"
        checked={on}
        onChange={() => onChange(!on)}
      />
    </label>
  );
}

function AboutEyot({ children }: { children: ReactNode }): ReactNode {
  const { version } = useDesk().sim.phone.identity;
  return (
    <div className="tiles">
      <div className="tile">
        <Picture id={appIconId(PACKAGES.eyot)} size={48} />
        <span>
          <b>Eyot</b>
          <small>Version {version}</small>
        </span>
      </div>
      {children}
    </div>
  );
}

export function AccessPage({ name }: { name: PermissionName }): ReactNode {
  const { sim, apps } = useDesk();
  const { granted, advancedProtection } = usePhoneState();
  const restricted = useStore(apps.system.state).restricted && name !== 'overlay';
  const protecting = advancedProtection && name === 'accessibility';
  const [refusing, setRefusing] = useState(false);

  function change(on: boolean): void {
    if (on && (restricted || protecting)) setRefusing(true);
    else sim.grant({ [name]: on });
  }

  return (
    <>
      <AboutEyot>
        <SwitchTile label="Allow Eyot" on={granted[name]} onChange={change} />
      </AboutEyot>
      <small>{WARNINGS[name]}</small>
      {refusing && (
        <SystemDialog
          title={protecting ? 'Restricted by Advanced Protection' : 'Restricted setting'}
        >
          <small>For your security, this setting is currently unavailable.</small>
          <button className="pill blue" onClick={() => setRefusing(false)}>
            OK
          </button>
        </SystemDialog>
      )}
    </>
  );
}

export function AppInfoPage(): ReactNode {
  const { sim, apps } = useDesk();
  const { granted } = usePhoneState();
  const { restricted } = useStore(apps.system.state);
  return (
    <>
      {restricted && (
        <button
          className="pill blue"
          onClick={() => apps.system.state.setState({ restricted: false })}
        >
          Allow restricted settings
        </button>
      )}
      <AboutEyot>
        {PERMISSION_NAMES.filter((name) => DIALOG_QUESTIONS[name]).map((name) => (
          <SwitchTile
            key={name}
            label={PERMISSION_TITLES[name]}
            on={granted[name]}
            onChange={(on) => sim.grant({ [name]: on })}
          />
        ))}
      </AboutEyot>
    </>
  );
}

export function BatteryPage(): ReactNode {
  const { sim } = useDesk();
  const { batteryRestricted } = usePhoneState();
  return (
    <AboutEyot>
      <SwitchTile
        label="Unrestricted in the background"
        on={!batteryRestricted}
        onChange={(on) => sim.set({ batteryRestricted: !on })}
      />
    </AboutEyot>
  );
}
