import { fitToCamera } from '@/island/fitToCamera';
import { startRuntime, type Runtime } from '@/runtime';
import { openStores, type Stores } from '@/stores';

import { settle } from './clocks';
import { createSimulatedPhone, type PhoneOptions, type SimulatedPhone } from './index';
import { screenOf } from './screen';
import { DEVICE_PLACE, everyGrant } from './state';

/** Leaves the phone as if its owner had been through onboarding. Eyot must not be running. */
export async function setUp(sim: SimulatedPhone, choose?: (stores: Stores) => void): Promise<void> {
  sim.grant(everyGrant(true));
  const stores = await openStores(sim.phone);
  stores.setup.setState({ finished: true, accessibilityConsented: true, fittedToCamera: true });
  stores.settings.setState((look) => fitToCamera(look, screenOf(sim.state.getState())));
  stores.weatherCache.setState({ devicePlace: DEVICE_PLACE });
  choose?.(stores);
  await settle();
}

export interface SetUpOptions extends PhoneOptions {
  /** Makes the owner's choices before Eyot starts. */
  choose?(stores: Stores): void;
}

export interface RunningPhone extends SimulatedPhone {
  runtime: Runtime;
  /** Kills Eyot's process and starts it again on the same phone. `runtime` follows. */
  restart(): Promise<Runtime>;
}

/** Eyot, set up with every permission granted, running on a simulated phone. */
export async function startSetUpPhone(options: SetUpOptions = {}): Promise<RunningPhone> {
  const sim = createSimulatedPhone(options);
  await setUp(sim, options.choose);

  async function start(): Promise<Runtime> {
    const runtime = await startRuntime(sim.phone);
    await settle();
    return runtime;
  }

  const running: RunningPhone = {
    ...sim,
    runtime: await start(),
    async restart() {
      await settle();
      running.runtime.stop();
      sim.killProcess();
      return (running.runtime = await start());
    },
  };
  return running;
}
