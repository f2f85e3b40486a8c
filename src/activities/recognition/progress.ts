import type { RawNotification } from '@/phone';

import { othersOf } from './buttons';
import { bodyOf } from './message';
import type { ProgressReading } from './reading';
import type { Shape } from './shape';

export function readProgress(shape: Shape, raw: RawNotification): ProgressReading | null {
  const { bar, ongoing, flags, title, shortText } = shape;
  // Some apps leave the full bar on the notice that says they have finished.
  const underWay = bar !== null && (ongoing || bar.value < bar.max);
  if (raw.blockedByDnd || !(underWay || flags.includes('promotedOngoing'))) return null;
  const percent = bar?.percent ?? null;
  return {
    kind: 'progress',
    title,
    text: bodyOf(raw),
    shortText,
    percent,
    others: othersOf(shape),
  };
}
