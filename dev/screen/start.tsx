import { createRoot } from 'react-dom/client';

import { startRuntime } from '@/runtime';

import type { Desk } from '../desk/desk';
import { DeskContext } from '../parts/useDesk';
import { goBack } from './back';
import { Screen } from './Screen';

/** Starts Eyot's process on the desk's phone, and draws the phone's screen around it. */
export function startScreen(container: HTMLElement, desk: Desk): void {
  const { sim, process } = desk;
  const root = createRoot(container);

  addEventListener('error', ({ error }) => void sim.crash(error));
  addEventListener('unhandledrejection', ({ reason }) => void sim.crash(reason));
  addEventListener('keydown', ({ key }) => key === 'Escape' && goBack(desk), { capture: true });
  // A dialog closes itself on the real key-up, which would make one press count twice.
  addEventListener(
    'keyup',
    (event) => event.key === 'Escape' && event.isTrusted && event.stopPropagation(),
    { capture: true },
  );
  addEventListener('pagehide', () => {
    root.unmount();
    process.setState({ runtime: null, drawn: false, back: null });
    sim.killProcess();
  });

  root.render(
    <DeskContext value={desk}>
      <Screen starting={startRuntime(sim.phone)} />
    </DeskContext>,
  );
}
