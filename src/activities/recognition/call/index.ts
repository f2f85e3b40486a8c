import { cleanTitle } from '@/lib/text';
import type { RawNotification } from '@/phone';

import { othersOf } from '../buttons';
import { stringOf } from '../fields';
import type { CallReading, ReadingContext } from '../reading';
import type { Shape } from '../shape';
import { callButtons } from './buttons';
import { callerOf, isCallPhrase, numberIn } from './caller';
import { getCallState } from './state';

const STATE_BY_CALL_TYPE = new Map<unknown, CallReading['state']>([
  ['incoming', 'ringing'],
  ['screening', 'ringing'],
  ['ongoing', 'active'],
]);

export function readCall(
  shape: Shape,
  raw: RawNotification,
  { defaultDialer, locale }: ReadingContext,
): CallReading | null {
  const { category, ongoing, urgent, ticker, title } = shape;
  const declared = STATE_BY_CALL_TYPE.get(raw.callType);
  if (!(declared || ongoing || urgent || category === 'call')) return null;
  const buttons = callButtons(shape, locale);
  const fromDialer = shape.packageName === defaultDialer;
  const state = declared ?? getCallState(shape, buttons, fromDialer);
  if (!state) return null;

  const rings = state === 'ringing';
  const answer = rings ? buttons.answer : null;
  const end = buttons.end?.ref ?? null;
  const titleIsPerson = (declared || fromDialer) && title && !isCallPhrase(title, shape.app);
  return {
    kind: 'call',
    state,
    name: titleIsPerson ? title : callerOf(shape, locale),
    number: cleanTitle(stringOf(raw.callerNumber)) || numberIn(shape),
    startedAt: !rings && ticker && !ticker.countDown ? ticker.zeroAt : null,
    answer: answer?.ref ?? null,
    decline: rings ? end : null,
    hangUp: rings ? null : end,
    others: othersOf(shape, answer, buttons.end),
  };
}
