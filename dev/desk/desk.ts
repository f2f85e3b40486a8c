import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Runtime } from '@/runtime';

import type { SimulatedPhone } from '../phone';
import { settle } from '../phone/clocks';
import { setUp } from '../phone/setUp';
import { everyGrant, OWN_PACKAGE } from '../phone/state';
import { createBrowserPhone } from './browserPhone';
import type { PageOptions } from './options';

/** Eyot's process, which is the iframe's JavaScript. */
export interface EyotProcess {
  /** Null while it is dead. Each start has a new one. */
  id: number | null;
  runtime: Runtime | null;
  /** The screen has been drawn since it started. */
  drawn: boolean;
  /** A route that Eyot was asked to show and has not gone to yet. */
  link: string | null;
}

/** The page's handle on the phone and on Eyot, for the desk, tests and scripts. */
export interface Desk {
  sim: SimulatedPhone;
  process: StoreApi<EyotProcess>;
  /** Throws while Eyot is not running. */
  readonly runtime: Runtime;
  openEyot(route?: string): void;
  /** These four settle once Eyot is running again. */
  restart(): Promise<void>;
  clearData(): Promise<void>;
  installAfresh(): Promise<void>;
  skipSetUp(): Promise<void>;
}

declare global {
  interface Window {
    desk: Desk;
  }
}

export async function createDesk(options: PageOptions): Promise<Desk> {
  const sim = createBrowserPhone(options);
  const dead = { id: null, runtime: null, drawn: false };
  const process = createStore<EyotProcess>(() => ({ ...dead, link: null }));
  let starts = 0;

  function wipe(): void {
    sim.disk.clear();
    sim.set({ watchedForLoss: [] });
  }

  function reinstall(): void {
    wipe();
    sim.set({ granted: everyGrant(false), foreground: OWN_PACKAGE });
  }

  async function finishSetUp(): Promise<void> {
    await setUp(sim, ({ modules }) => options.weather && modules.setState({ weather: false }));
    sim.set({ foreground: null });
  }

  async function restart(meanwhile?: () => void | Promise<void>): Promise<void> {
    await settle();
    process.setState(dead);
    sim.killProcess();
    await meanwhile?.();
    process.setState({ id: ++starts });
    await new Promise<void>((resolve) => {
      const stop = process.subscribe(({ drawn }) => drawn && resolve(stop()));
    });
  }

  const desk: Desk = {
    sim,
    process,
    get runtime() {
      const { runtime } = process.getState();
      if (!runtime) throw new Error('Eyot is not running.');
      return runtime;
    },
    openEyot(route) {
      process.setState({ link: route ?? null });
      sim.set({ foreground: OWN_PACKAGE });
    },
    restart: () => restart(),
    clearData: () => restart(wipe),
    installAfresh: () => restart(reinstall),
    skipSetUp: () => restart(finishSetUp),
  };

  if (options.start) reinstall();
  if (options.start === 'setUp') await finishSetUp();
  if (options.route || !sim.state.getState().granted.overlay) desk.openEyot(options.route);
  process.setState({ id: ++starts });
  return desk;
}
