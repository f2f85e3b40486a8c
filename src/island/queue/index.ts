import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { movableDeadline } from '@/lib/deadline';
import type { Readable } from '@/lib/readable';
import type { Clock } from '@/phone';

import { EMPTY_SCENE, type Scene } from '../scene';
import type { Conditions } from './conditions';
import { Lineup } from './lineup';
import { Stage } from './stage';

export interface QueueParts {
  lineup: Lineup;
  stage: Stage;
  now: number;
}

export interface Queue {
  scene: Readable<Scene>;
  /** Applies a change, then every rule that follows from it. */
  change(apply: (parts: QueueParts) => void): void;
  stop(): void;
}

function reportSeen({ state, front, bubble }: Scene): void {
  if (state === 'expanded') front?.onSeen?.(true);
  if (state === 'compact') for (const activity of [front, bubble]) activity?.onSeen?.(false);
}

/** Keeps the scene up to date with one deadline at most, and none while nothing is due. */
export function createQueue(clock: Clock, conditions: Conditions): Queue {
  const scene = createStore<Scene>(() => EMPTY_SCENE);
  const waiting: ((parts: QueueParts) => void)[] = [];
  const lineup = new Lineup((activity) => change(() => activity.onDismissed?.()));
  const stage = new Stage(lineup, conditions);
  const wakeAt = movableDeadline(clock, () => change(() => {}));
  let due: number | null = null;
  let changing = false;
  let stopped = false;

  function applyWaiting(): void {
    const now = clock.now();
    // A sleeping phone delivers deadlines late; they still count from when they fell due.
    while (due !== null && due < now) {
      stage.settle(due);
      due = stage.nextDeadline(due);
    }
    while (waiting.length > 0) {
      waiting.shift()?.({ lineup, stage, now });
      if (waiting.length === 0) stage.settle(now);
    }
    due = stage.nextDeadline(now);
    wakeAt(due);

    const last = scene.getState();
    const next = stage.scene(now);
    if (shallow(last.order, next.order)) next.order = last.order;
    if (shallow(last, next)) return;
    reportSeen(next);
    scene.setState(next, true);
  }

  function change(apply: (parts: QueueParts) => void): void {
    if (stopped) return;
    waiting.push(apply);
    if (changing) return;
    changing = true;
    try {
      while (waiting.length > 0) applyWaiting();
    } finally {
      changing = false;
    }
  }

  change(() => {});
  return {
    scene,
    change,
    stop() {
      stopped = true;
      wakeAt(null);
    },
  };
}
