import type { IslandState } from '@/island/scene';

import { startSetUpPhone, type RunningPhone } from '../phone/setUp';
import { takeStep, type Step } from './steps';

/** The island in words. */
export interface View {
  state: IslandState;
  kind: string | null;
  bubble: string | null;
  order: string[];
  text: string;
  buttons: string[];
  redDot: boolean;
  sent: string[];
}

function viewOf({ runtime, clock, sent }: RunningPhone): View {
  const { state, front, bubble, order, redDot, failure } = runtime.island.scene.getState();
  const words = Object.values(front?.wording(clock.now()) ?? {});
  return {
    state,
    kind: front?.kind ?? null,
    bubble: bubble?.kind ?? null,
    order: order.map(({ kind }) => kind),
    text: [...new Set([...words.flat(), failure])].filter(Boolean).join(' · '),
    buttons: front?.controls.map(({ id }) => id) ?? [],
    redDot,
    sent: [...sent],
  };
}

export interface Replay {
  sim: RunningPhone;
  /** Takes the steps in turn and gives the view after the last. */
  play(...steps: Step[]): Promise<View>;
}

/** Eyot on a fresh phone, set up, with the weather module off. */
export async function startReplay(): Promise<Replay> {
  const sim = await startSetUpPhone({
    choose: (stores) => stores.modules.setState({ weather: false }),
  });
  return {
    sim,
    async play(...steps) {
      for (const step of steps) await takeStep(sim, step);
      return viewOf(sim);
    },
  };
}

export async function replay(steps: Step[]): Promise<View[]> {
  const { play } = await startReplay();
  const views: View[] = [];
  for (const step of steps) views.push(await play(step));
  return views;
}
