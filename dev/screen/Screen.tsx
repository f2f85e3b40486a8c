import { useEffect, type CSSProperties, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '@/runtime';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import { useRuntime } from '@/runtime/useRuntime';

import { useDesk, usePhoneState } from '../parts/useDesk';
import { insetsOf, screenOf } from '../phone/screen';
import { OWN_PACKAGE } from '../phone/state';
import { AppInFront } from './apps';
import { EyotWindow } from './EyotWindow';
import { OverlayWindow } from './OverlayWindow';
import { HomeScreen, LockScreen } from './system/HomeScreen';
import { PermissionDialog } from './system/PermissionDialog';
import { Shade } from './system/Shade';
import { SystemBars } from './system/SystemBars';
import './screen.css';
import './system/system.css';
import './apps/apps.css';

function InFront(): ReactNode {
  const { locked, foreground } = usePhoneState();
  if (locked) return <LockScreen />;
  if (foreground === null) return <HomeScreen />;
  return foreground !== OWN_PACKAGE && <AppInFront key={foreground} packageName={foreground} />;
}

/** All that is not Eyot's. It mounts when Eyot's own roots do, and tells the desk. */
function RestOfPhone(): ReactNode {
  const { process, apps } = useDesk();
  const runtime = useRuntime();
  const { shadeOpen, dialog } = useStore(apps.system.state);
  const { top, bottom, left } = insetsOf(screenOf(usePhoneState()));
  const insets = { '--top': `${top}px`, '--bottom': `${bottom}px`, '--left': `${left}px` };
  useEffect(() => process.setState({ runtime, drawn: true }), [process, runtime]);

  return (
    <div className="sim layer rest-of-phone" style={insets as CSSProperties} data-testid="system">
      <InFront />
      {dialog && <PermissionDialog name={dialog} />}
      {shadeOpen && <Shade />}
      <SystemBars />
    </div>
  );
}

export function Screen({ starting }: { starting: Promise<Runtime> }): ReactNode {
  const { sim } = useDesk();
  const state = usePhoneState();
  const { cutout } = screenOf(state);

  return (
    <>
      <EyotWindow starting={starting} />
      <OverlayWindow starting={starting} />
      <RuntimeProvider starting={starting}>
        <RestOfPhone />
      </RuntimeProvider>
      {!state.screenOn && (
        <button
          className="screen-off"
          aria-label="Wake the screen"
          onClick={() => sim.set({ screenOn: true })}
        />
      )}
      {cutout && (
        <div
          className="camera"
          data-edge={(cutout.y === 0 && 'top') || (cutout.x === 0 && 'left')}
          style={{ left: cutout.x, top: cutout.y, width: cutout.width, height: cutout.height }}
        />
      )}
    </>
  );
}
