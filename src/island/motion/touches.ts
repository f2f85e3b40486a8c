import type { Unsubscribe } from '@/phone';

import type { IslandInput } from '../scene';
import type { FrameGate } from './frameGate';

interface Touches extends IslandInput {
  /** The touch has become a swipe, so the button that it started on must not act. */
  startDrag(): void;
}

/** Holds frames from touch-down until the island has relaxed, and keeps swipes off the buttons. */
export function trackTouches(queue: IslandInput, gate: FrameGate, relaxMs: number): Touches {
  let release: Unsubscribe | null = null;
  let drag: object | null = null;

  return {
    ...queue,
    startDrag() {
      drag = {};
    },
    press: async (activity, control) => (drag ? undefined : queue.press(activity, control)),
    setTouching(touching) {
      queue.setTouching(touching);
      if (touching) {
        drag = null;
        release ??= gate.hold();
        return;
      }
      const ended = drag;
      void gate.show().then(() => {
        if (drag === ended) drag = null;
      });
      void gate.show(relaxMs);
      release?.();
      release = null;
    },
  };
}
