import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Runtime } from '@/runtime';

import { startApps, type SimulatedApps } from '../apps';
import { parseShapes } from '../apps/shapes';
import { LOSS_NOTICE_KEY } from '../apps/system';
import shapesUrl from '../cases/notifications.jsonl';
import type { SimulatedPhone } from '../phone';
import { settle } from '../phone/clocks';
import { setUp } from '../phone/setUp';
import { everyGrant, OWN_PACKAGE } from '../phone/state';
import { takeStep, type Step } from '../replay/steps';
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
  /** Goes back one of Eyot's screens, and says whether it could. Null until Eyot is opened. */
  back: (() => boolean) | null;
}

/** The page's handle on the phone and on Eyot, for the desk, tests and scripts. */
export interface Desk {
  sim: SimulatedPhone;
  apps: SimulatedApps;
  process: StoreApi<EyotProcess>;
  /** Throws while Eyot is not running. */
  readonly runtime: Runtime;
  openEyot(route?: string): void;
  /** Takes the steps of a scenario, as `npm run replay` does. */
  play(steps: Step[]): Promise<void>;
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
  const apps = startApps(sim, parseShapes(await (await fetch(shapesUrl)).text()));
  const dead = { id: null, runtime: null, drawn: false, back: null };
  const process = createStore<EyotProcess>(() => ({ ...dead, link: null }));
  let starts = 0;

  function wipe(): void {
    sim.disk.clear();
    sim.set({ watchedForLoss: [] });
    sim.remove(LOSS_NOTICE_KEY);
  }

  function reinstall(): void {
    wipe();
    sim.grant(everyGrant(false));
    desk.openEyot();
  }

  async function finishSetUp(): Promise<void> {
    await setUp(sim, ({ modules }) => options.weather && modules.setState({ weather: false }));
    apps.system.launch(null);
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
    apps,
    process,
    get runtime() {
      const { runtime } = process.getState();
      if (!runtime) throw new Error('Eyot is not running.');
      return runtime;
    },
    openEyot(route) {
      process.setState({ link: route ?? null });
      apps.system.launch(OWN_PACKAGE);
    },
    async play(steps) {
      for (const step of steps) await takeStep({ ...sim, runtime: desk.runtime }, step);
    },
    restart: () => restart(),
    clearData: () => restart(wipe),
    installAfresh: () => restart(reinstall),
    skipSetUp: () => restart(finishSetUp),
  };

  apps.commands.subscribe((command) => {
    if (command.type === 'open' && command.key === LOSS_NOTICE_KEY) desk.openEyot('/onboarding');
  });

  if (options.start) reinstall();
  if (options.start === 'setUp') await finishSetUp();
  if (options.route || !sim.state.getState().granted.overlay) desk.openEyot(options.route);
  process.setState({ id: ++starts });
  return desk;
}
