import type { Gesture } from '../scene';

/** A short drag is projected this far ahead at its release velocity. */
const PROJECTION_SECONDS = 0.08;
/** Longer drags ignore velocity, because a dropped frame can give its estimate the wrong sign. */
const MAX_PROJECTED_DRAG_DP = 72;
const MIN_SWIPE_DP = 24;
/** The top of the screen leaves little room for a swipe up. */
const MIN_SWIPE_UP_DP = 10;

interface Release {
  translationX: number;
  translationY: number;
  velocityX: number;
  velocityY: number;
}

/** Returns null if the drag is below the swipe threshold, or was reversing at release. */
export function classifySwipe(release: Release): Gesture | null {
  'worklet';
  const { translationX, translationY, velocityX, velocityY } = release;
  const isShortDrag = Math.hypot(translationX, translationY) < MAX_PROJECTED_DRAG_DP;
  const projectionSeconds = isShortDrag ? PROJECTION_SECONDS : 0;
  const x = translationX + velocityX * projectionSeconds;
  const y = translationY + velocityY * projectionSeconds;
  if (Math.abs(x) > Math.abs(y)) {
    if (Math.abs(x) < MIN_SWIPE_DP || x * translationX < 0) return null;
    return x < 0 ? 'swipeLeft' : 'swipeRight';
  }
  if (y * translationY < 0) return null;
  if (y <= -MIN_SWIPE_UP_DP) return 'swipeUp';
  return y >= MIN_SWIPE_DP ? 'swipeDown' : null;
}
