import type { CallReading } from '../reading';
import { describesService, type Button, type Shape } from '../shape';
import { says, saysOnly, type Meaning } from '../words';
import { endsOnlyCalls, type CallButtons } from './buttons';
import { isCallPhrase } from './caller';

const CALL_CHANNEL = /\b(calls?|calling|incall|voip)\b/;
const LIVE_CHANNEL = /\b(voip|incall|(ongoing|active|current|in) calls?)\b/;
const BESIDE_CALLS_CHANNEL = /\b(missed|voicemail|record\w*|block\w*|spam|log|history)\b/;
const NEVER_LIVE = ['missed_call', 'event', 'reminder'];
const END_OF_CLAUSE = /[,.，。、·•]| [-–—] /;

function saysOfCall({ lines }: Shape, meaning: Meaning): boolean {
  return lines.some((line) => says(line, 'call') && says(line, meaning));
}

/** Chinese and Japanese use the same string for "Call ended" and "End call". */
function hasCallEndedText(shape: Shape): boolean {
  const isEndCallLabel = (line: string): boolean =>
    says(line, 'dismiss') && saysOnly(line, 'dismiss', 'call');
  return saysOfCall(shape, 'callOver') || [shape.title, shape.text].some(isEndCallLabel);
}

function isWorded({ lines, app }: Shape): boolean {
  return lines.some((line) => isCallPhrase(line, app));
}

/** A call needs a foreground service, and some apps give no other sign than "Call in progress". */
function isCallService(shape: Shape): boolean {
  const reportsCall = (line: string): boolean => {
    const [clause = ''] = line.split(END_OF_CLAUSE);
    return (
      says(clause, 'call') &&
      says(clause, 'callStatus') &&
      saysOnly(clause, 'callStatus', 'call', 'callMedium', 'filler')
    );
  };
  return describesService(shape) && shape.lines.some(reportsCall);
}

/** Whether its buttons prove a call that neither its category nor its channel declares. */
function provesCall(shape: Shape, { answer, end }: CallButtons): boolean {
  if (!end) return false;
  // Several languages have one word for a call and for a connection, such as a VPN's.
  const backedUp = answer !== null || shape.ticker !== null || says(end.label, 'call');
  return endsOnlyCalls(end) || (backedUp && isWorded(shape));
}

function ringsWithoutAnswer(shape: Shape, end: Button | null): boolean {
  const sole = shape.buttons.length === 1 ? (end?.label ?? '') : '';
  const onlyHangsUp = says(sole, 'hangUp', 'call') && !says(sole, 'decline');
  if (shape.ticker || onlyHangsUp) return false;
  const announced = shape.urgent && (shape.category === 'call' || isWorded(shape));
  return announced || saysOfCall(shape, 'incoming');
}

/** With nobody on the line, it is only the app's call service starting or stopping. */
function describesCall(shape: Shape): boolean {
  const { category, channel, title, text, lines, app, buttons } = shape;
  const namesSomeone =
    title === app
      ? text !== '' && !says(text, 'call')
      : lines.some((line) => !isCallPhrase(line, app));
  const filedFirmly = category === 'call' && (CALL_CHANNEL.test(channel) || buttons.length > 0);
  return (
    namesSomeone && (filedFirmly || (!category && LIVE_CHANNEL.test(channel)) || isWorded(shape))
  );
}

/** The state of a call that is posted without CallStyle; null if it is no call. */
export function getCallState(
  shape: Shape,
  buttons: CallButtons,
  fromDialer: boolean,
): CallReading['state'] | null {
  const { category, channel, ongoing, urgent, ticker } = shape;
  const { answer, end } = buttons;
  if (NEVER_LIVE.includes(category)) return null;
  const besideCalls = BESIDE_CALLS_CHANNEL.test(channel);
  const filedAsCall = category === 'call' || CALL_CHANNEL.test(channel) || fromDialer;
  if (!filedAsCall && !provesCall(shape, buttons)) {
    return !besideCalls && isCallService(shape) ? 'active' : null;
  }

  const live = ongoing || urgent;
  const hasEnded = besideCalls || hasCallEndedText(shape);
  if (hasEnded && !(live && end)) return null;
  if (answer && (end || live)) return 'ringing';
  if (live && ringsWithoutAnswer(shape, end)) return 'ringing';
  return ongoing && (end || ticker || describesCall(shape)) ? 'active' : null;
}
