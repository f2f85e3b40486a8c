const BEAT_MS = 1000 / 30;
/** After a stall, looping motion carries on from where it was instead of leaping. */
const MOST_BEATS_AT_ONCE = 6;

/**
 * How far looping motion advances in the frame at `timestamp`: nothing, unless a new beat has
 * begun. Beats count from the display's own time, so all that loops draws in the same frames.
 */
export function loopAdvance(timestamp: number, sinceLastFrame: number): number {
  'worklet';
  const beats =
    Math.floor(timestamp / BEAT_MS) - Math.floor((timestamp - sinceLastFrame) / BEAT_MS);
  return Math.min(beats, MOST_BEATS_AT_ONCE) * BEAT_MS;
}
