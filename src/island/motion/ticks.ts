import { clamp } from '@/lib/numbers';
import { MINUTE, SECOND } from '@/lib/time';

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
