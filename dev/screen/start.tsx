import { createRoot } from 'react-dom/client';

import { startRuntime } from '@/runtime';

import type { Desk } from '../desk/desk';
import { DeskContext } from '../parts/useDesk';
import { Screen } from './Screen';

/** Starts Eyot's process on the desk's phone, and draws the phone's screen around it. */
export function startScreen(root: HTMLElement, desk: Desk): void {
  const { sim } = desk;
  // The bundler can reload this document by itself, which leaves the last one's listeners behind.
  sim.killProcess();
  addEventListener('error', ({ error }) => void sim.crash(error));
  addEventListener('unhandledrejection', ({ reason }) => void sim.crash(reason));

  createRoot(root).render(
    <DeskContext value={desk}>
      <Screen starting={startRuntime(sim.phone)} />
    </DeskContext>,
  );
}
