import { shallow } from 'zustand/vanilla/shallow';

import type { Readable } from '@/lib/readable';
import type { Unsubscribe } from '@/phone';

import type { FrameGate } from '../motion/frameGate';
import type { Scene } from '../scene';
import { shownOf, type Shown } from './shown';

/** One event can change the scene a few times over. More than this before it shows is a flood. */
const MOST_AT_ONCE = 5;

interface PacedScene {
  current(): Shown;
  subscribe(onChange: () => void): Unsubscribe;
}

/**
 * Passes each visible change on at once, except in a flood on the compact island: then it skips to
 * the latest every few frames, so that drawing leaves time for touches and calls.
 */
export function paceScene(scene: Readable<Scene>, gate: Pick<FrameGate, 'show'>): PacedScene {
  let shown = shownOf(scene.getState());

  function subscribe(onChange: () => void): Unsubscribe {
    let allowance: number | null = null;
    let skipped = false;

    async function startSpell(changes: number): Promise<void> {
      allowance = changes;
      skipped = false;
      await gate.show();
      allowance = null;
      if (skipped) update(1);
    }

    function update(changesInSpell: number): void {
      const next = shownOf(scene.getState());
      if (shallow(next, shown)) return;
      if (allowance === 0 && next.state === 'compact' && shown.state === 'compact') {
        skipped = true;
        return;
      }
      if (allowance === null) void startSpell(changesInSpell - 1);
      else allowance = Math.max(allowance - 1, 0);
      shown = next;
      onChange();
    }

    update(MOST_AT_ONCE);
    return scene.subscribe(() => update(MOST_AT_ONCE));
  }

  return { current: () => shown, subscribe };
}
