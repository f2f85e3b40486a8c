import { shallow } from 'zustand/vanilla/shallow';

import type { Readable } from '@/lib/readable';
import type { ScreenFacts, Unsubscribe } from '@/phone';

import type { FrameGate } from '../motion/frameGate';
import type { Scene } from '../scene';
import { shownOf, type Shown } from './shown';

/** One event can update the scene several times, so throttling starts only after this many. */
const BURST_LIMIT = 5;

interface ThrottledScene {
  getSnapshot(): Shown;
  subscribe(onChange: () => void): Unsubscribe;
}

/**
 * Emits each visible change at once. After `BURST_LIMIT` changes to the compact island within one
 * `gate.show()` interval, emits only the latest per interval, which leaves time for touches.
 */
export function throttleScene(
  scene: Readable<Scene>,
  screen: Readable<Pick<ScreenFacts, 'locked'>>,
  gate: Pick<FrameGate, 'show'>,
): ThrottledScene {
  let snapshot = shownOf(scene.getState());

  /** False while locked, because a deferred update would leave private text on the lock screen. */
  function canDefer(next: Shown): boolean {
    return next.state === 'compact' && snapshot.state === 'compact' && !screen.getState().locked;
  }

  function subscribe(onChange: () => void): Unsubscribe {
    /** Null between intervals. */
    let remainingUpdates: number | null = null;
    let hasDeferredUpdate = false;

    async function startInterval(allowedUpdates: number): Promise<void> {
      remainingUpdates = allowedUpdates;
      hasDeferredUpdate = false;
      await gate.show();
      remainingUpdates = null;
      if (hasDeferredUpdate) updateSnapshot(1);
    }

    function updateSnapshot(intervalLimit: number): void {
      const next = shownOf(scene.getState());
      if (shallow(next, snapshot)) return;
      if (remainingUpdates === 0 && canDefer(next)) {
        hasDeferredUpdate = true;
        return;
      }
      if (remainingUpdates === null) void startInterval(intervalLimit - 1);
      else remainingUpdates = Math.max(remainingUpdates - 1, 0);
      snapshot = next;
      onChange();
    }

    updateSnapshot(BURST_LIMIT);
    return scene.subscribe(() => updateSnapshot(BURST_LIMIT));
  }

  return { getSnapshot: () => snapshot, subscribe };
}
