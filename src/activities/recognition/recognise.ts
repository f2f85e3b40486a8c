import type { RawNotification } from '@/phone';

import { readCall } from './call';
import { readClock } from './clock';
import { isCorrespondence, readMessage } from './message';
import { readNavigation } from './navigation';
import { readProgress } from './progress';
import type { Reading, ReadingContext } from './reading';
import { readRecording } from './recording';
import { shapeOf, type Shape } from './shape';

const IGNORE: Reading = { kind: 'ignore' };

function read(shape: Shape, raw: RawNotification, context: ReadingContext): Reading | null {
  if (isCorrespondence(shape) && !raw.callType) return readMessage(shape, raw);

  const call = readCall(shape, raw, context);
  if (call) return call.state === 'ringing' && raw.blockedByDnd ? null : call;

  // Music comes from the media session. Timers and recorders borrow MediaStyle without one.
  if (shape.hasMediaSession && shape.category !== 'alarm') return null;
  const live = readNavigation(shape, raw) ?? readRecording(shape) ?? readClock(shape, context);
  if (live || shape.template === 'MediaStyle') return live;

  return readProgress(shape, raw) ?? readMessage(shape, raw);
}

/** Says what a notification is. Its structure decides; words only settle what that leaves open. */
export function recognise(raw: RawNotification, context: ReadingContext): Reading {
  if (!raw || raw.suspended || raw.packageName === context.ownPackage) return IGNORE;
  return read(shapeOf(raw, context.now), raw, context) ?? IGNORE;
}
