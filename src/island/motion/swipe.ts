import type { Gesture } from '../scene';

/** A flick counts for where it would be this many seconds later. */
const FOLLOW_THROUGH = 0.08;
const FAR_ENOUGH = 24;
/** The top of the screen leaves little room for a swipe up. */
const FAR_ENOUGH_UP = 10;

interface Release {
  translationX: number;
  translationY: number;
  velocityX: number;
  velocityY: number;
}

/** Null for a drag that stayed short, or that was being taken back as the finger lifted. */
export function swipeOf(release: Release): Gesture | null {
  'worklet';
  const { translationX, translationY, velocityX, velocityY } = release;
  const x = translationX + velocityX * FOLLOW_THROUGH;
  const y = translationY + velocityY * FOLLOW_THROUGH;
  if (Math.abs(x) > Math.abs(y)) {
    if (Math.abs(x) < FAR_ENOUGH || x * translationX < 0) return null;
    return x < 0 ? 'swipeLeft' : 'swipeRight';
  }
  if (y * translationY < 0) return null;
  if (y <= -FAR_ENOUGH_UP) return 'swipeUp';
  return y >= FAR_ENOUGH ? 'swipeDown' : null;
}
