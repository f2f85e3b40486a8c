import { movableDeadline } from '@/lib/deadline';
import { SECOND } from '@/lib/time';
import type { Phone, Unsubscribe } from '@/phone';

/** One frame to mount a change, one for the canvas to follow it, and one to spare. */
const FRAMES_TO_SHOW = 3;
/**
 * `motionMs` is measured from this frame. The first frame's timestamp can predate the render that
 * started the animation by the whole duration of that render.
 */
const FRAMES_TO_START = 3;
/** No frame comes while the screen is off, so a wait must be able to end without one. */
const FRAME_TIMEOUT_MS = 2 * SECOND;

export type RequestFrame = (run: (timestamp: number) => void) => void;

/** Asks the phone for frames exactly as long as something needs them. */
export interface FrameGate {
  /** Holds frames until a change and its motion are on the screen. False if none came. */
  show(motionMs?: number): Promise<boolean>;
  /** Holds frames until released. */
  hold(): Unsubscribe;
}

interface Wait {
  motionMs: number;
  framesToStart: number;
  endsAt: number | null;
  framesLeft: number;
  done(shown: boolean): void;
}

export function createFrameGate(
  { overlay, clock }: Pick<Phone, 'overlay' | 'clock'>,
  requestFrame: RequestFrame,
): FrameGate {
  const waits = new Set<Wait>();
  const checkAt = movableDeadline(clock, checkForStall);
  let holds = 0;
  let lastFramesNeeded: boolean | null = null;
  let frameRequested = false;
  let hasRecentActivity = false;

  function updateFrameRequest(): void {
    const needed = holds > 0 || waits.size > 0;
    if (needed !== lastFramesNeeded) overlay.setFramesNeeded(needed);
    lastFramesNeeded = needed;
    if (waits.size === 0) return checkAt(null);
    if (!frameRequested) requestFrame(onFrame);
    frameRequested = true;
  }

  function finish(wait: Wait, shown: boolean): void {
    waits.delete(wait);
    wait.done(shown);
  }

  function onFrame(timestamp: number): void {
    frameRequested = false;
    hasRecentActivity = true;
    for (const wait of waits) {
      wait.framesToStart -= 1;
      if (wait.framesToStart > 0) continue;
      wait.endsAt ??= timestamp + wait.motionMs;
      if (timestamp >= wait.endsAt && --wait.framesLeft === 0) finish(wait, true);
    }
    updateFrameRequest();
  }

  function watchForStall(): void {
    hasRecentActivity = false;
    checkAt(clock.now() + FRAME_TIMEOUT_MS);
  }

  function checkForStall(): void {
    if (hasRecentActivity) return watchForStall();
    waits.forEach((wait) => finish(wait, false));
    updateFrameRequest();
  }

  function show(motionMs = 0): Promise<boolean> {
    return new Promise((done) => {
      if (waits.size === 0) watchForStall();
      else hasRecentActivity = true;
      const framesToStart = motionMs > 0 ? FRAMES_TO_START : 0;
      waits.add({ motionMs, framesToStart, endsAt: null, framesLeft: FRAMES_TO_SHOW, done });
      updateFrameRequest();
    });
  }

  function hold(): Unsubscribe {
    holds++;
    updateFrameRequest();
    return () => {
      holds--;
      void show();
    };
  }

  return { show, hold };
}
