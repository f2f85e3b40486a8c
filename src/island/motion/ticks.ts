import { movableDeadline } from '@/lib/deadline';
import { clamp } from '@/lib/numbers';
import { MINUTE, SECOND } from '@/lib/time';
import type { Clock, Unsubscribe } from '@/phone';

import type { Activity } from '../activity';

/** A rim that fills is redrawn about this many times from empty to full. */
const RIM_STEPS = 120;

/** When an activity must next be redrawn: for its own sake, or for a border that fills with it. */
export function nextTickOf(
  activity: Activity,
  now: number,
  expanded: boolean,
  showsProgress: boolean,
): number | null {
  const own = activity.nextTickAt?.(now, expanded) ?? null;
  if (own !== null || !showsProgress) return own;
  const progressAt = (at: number): number => activity.progress?.(at) ?? 0;
  const perSecond = Math.abs(progressAt(now + SECOND) - progressAt(now));
  if (!(perSecond > 0)) return null;
  return now + Math.round(clamp(SECOND / (perSecond * RIM_STEPS), SECOND, MINUTE));
}

/** Runs `onTick` at each moment that `nextAfter` names. A slow render cannot hold the next one up. */
export function followTicks(
  clock: Clock,
  since: number,
  nextAfter: (now: number) => number | null,
  onTick: (now: number) => void,
): Unsubscribe {
  const wakeAt = movableDeadline(clock, tick);

  function tick(): void {
    const now = clock.now();
    onTick(now);
    wakeAt(nextAfter(now));
  }

  const first = nextAfter(since);
  if (first !== null && first <= clock.now()) tick();
  else wakeAt(first);
  return () => wakeAt(null);
}
