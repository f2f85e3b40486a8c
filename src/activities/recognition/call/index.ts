import { cleanTitle } from '@/lib/text';
import type { RawNotification } from '@/phone';

import { othersOf } from '../buttons';
import { stringOf } from '../fields';
import type { CallReading, ReadingContext } from '../reading';
import type { Shape } from '../shape';
import { says, type Meaning } from '../words';
import { callButtons, endsOnlyCalls, type CallButtons } from './buttons';
import { callerOf, isCallPhrase, numberIn } from './caller';

type State = CallReading['state'];

const STATE_BY_CALL_TYPE = new Map<unknown, State>([
  ['incoming', 'ringing'],
  ['screening', 'ringing'],
  ['ongoing', 'active'],
]);

const CALL_CHANNEL = /\b(calls?|calling|incall|voip)\b/;
const LIVE_CHANNEL = /\b(voip|incall|(ongoing|active|current|in) calls?)\b/;
const BESIDE_CALLS_CHANNEL = /\b(missed|voicemail|record\w*|block\w*|spam|log|history)\b/;

function saysOfCall({ lines }: Shape, meaning: Meaning): boolean {
  return lines.some((line) => says(line, 'call') && says(line, meaning));
}

/** The state of a call that is posted without CallStyle; null if it is no call. */
function stateOf(shape: Shape, { answer, end }: CallButtons, fromDialer: boolean): State | null {
  const { category, channel, ongoing, urgent, ticker, lines, app } = shape;
  const filedAsCall = category === 'call' || CALL_CHANNEL.test(channel) || fromDialer;
  const worded = lines.some((line) => isCallPhrase(line, app));
  const handset = end !== null && endsOnlyCalls(end);
  const over = BESIDE_CALLS_CHANNEL.test(channel) || saysOfCall(shape, 'callOver');

  if (category === 'missed_call' || (over && (!end || (!ongoing && !urgent)))) return null;
  if (answer && end) {
    return filedAsCall || handset || (worded && (ongoing || urgent)) ? 'ringing' : null;
  }
  if (!ongoing && !urgent) return null;
  if (!filedAsCall) {
    // Several languages have one word for a call and for a connection, such as a VPN's.
    const endsCall = end !== null && worded && (ticker !== null || says(end.label, 'call'));
    return ongoing && (handset || endsCall) ? 'active' : null;
  }

  const onlyHangsUp = end !== null && shape.buttons.length === 1 && says(end.label, 'hangUp');
  const announced = urgent && (category === 'call' || worded);
  if (answer || (!ticker && !onlyHangsUp && (announced || saysOfCall(shape, 'incoming')))) {
    return 'ringing';
  }
  const filedFirmly =
    category === 'call' && (CALL_CHANNEL.test(channel) || shape.buttons.length > 0);
  // With nobody on the line, it is the app's call service starting or stopping.
  const namesSomeone =
    shape.title === app
      ? !says(shape.text, 'call') && shape.text !== ''
      : lines.some((line) => !isCallPhrase(line, app));
  const described = worded || filedFirmly || (LIVE_CHANNEL.test(channel) && !category);
  return ongoing && (end || ticker || (described && namesSomeone)) ? 'active' : null;
}

export function readCall(
  shape: Shape,
  raw: RawNotification,
  { defaultDialer, locale }: ReadingContext,
): CallReading | null {
  const { category, channel, ongoing, urgent, ticker, title } = shape;
  const declared = STATE_BY_CALL_TYPE.get(raw.callType);
  if (!(declared || ongoing || urgent || category === 'call' || CALL_CHANNEL.test(channel))) {
    return null;
  }
  const buttons = callButtons(shape, locale);
  const fromDialer = shape.packageName === defaultDialer;
  const state = declared ?? stateOf(shape, buttons, fromDialer);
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
