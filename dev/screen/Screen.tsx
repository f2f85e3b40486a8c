import { useEffect, type ReactNode } from 'react';

import type { Runtime } from '@/runtime';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import { useRuntime } from '@/runtime/useRuntime';

import { useDesk, usePhoneState } from '../parts/useDesk';
import { screenOf } from '../phone/screen';
import { EyotWindow } from './EyotWindow';
import { OverlayWindow } from './OverlayWindow';
import './screen.css';

/** Mounts when Eyot's own roots do, and tells the desk. */
function Started(): null {
  const { process } = useDesk();
  const runtime = useRuntime();
  useEffect(() => process.setState({ runtime, drawn: true }), [process, runtime]);
  return null;
}

export function Screen({ starting }: { starting: Promise<Runtime> }): ReactNode {
  const { cutout } = screenOf(usePhoneState());
  return (
    <div className="layer wallpaper">
      <EyotWindow starting={starting} />
      <OverlayWindow starting={starting} />
      {cutout && (
        <div
          className="camera"
          style={{ left: cutout.x, top: cutout.y, width: cutout.width, height: cutout.height }}
        />
      )}
      <RuntimeProvider starting={starting}>
        <Started />
      </RuntimeProvider>
    </div>
  );
}
