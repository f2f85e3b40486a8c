import { SECOND } from '@/lib/time';

import type { Shape } from '../shape';
import { says, type Meaning } from '../words';
import type { ClockButtons } from './buttons';
import { writtenTime } from './face';

export type Instrument = 'alarm' | 'timer' | 'stopwatch';

/** Clock apps round a timer's end up, and post a moment early or late. */
export const SLACK_MS = 2 * SECOND;

const POPS_UP = 4;
const CLOCK_PACKAGE = /clock|alarm|timer|stopwatch|pomodoro/i;
const INSTRUMENT_NAME = /\b(alarm|timer|countdown|pomodoro|stop ?watch)(?=s?\b)/g;
const RINGING_CHANNEL = /\b(firing|fired|ring|ringing|expired|finished|alert)\b/;
const NOT_DUE_CHANNEL = /\b(upcoming|next|early|pre|missed|snooz\w+|reminders?|bedtime)\b/;

/** The last instrument in a name, as in "simple alarm timer"; none for "alarms and timers". */
export function instrumentNamed(name: string): Instrument | null {
  const last = name.match(INSTRUMENT_NAME)?.at(-1);
  if (!last || / and /.test(name)) return null;
  if (last === 'alarm') return last;
  return last.startsWith('stop') ? 'stopwatch' : 'timer';
}

function mentions({ lines }: Shape, meaning: Meaning): boolean {
  return lines.some((line) => says(line, meaning));
}

export function isFromClock({ category, channel, packageName }: Shape, apps: string[]): boolean {
  return (
    category === 'alarm' ||
    category === 'stopwatch' ||
    // Calendars call their reminders alarms.
    (category !== 'event' && channel.search(INSTRUMENT_NAME) >= 0) ||
    apps.includes(packageName) ||
    CLOCK_PACKAGE.test(packageName)
  );
}

function hasRunOut(shape: Shape, { dismiss, pause }: ClockButtons): boolean {
  const { ticker, postedAt, channel, buttons } = shape;
  if (ticker) {
    const atZero = ticker.zeroAt <= postedAt || mentions(shape, 'timesUp');
    return dismiss !== null && ticker.countDown && ticker.running && atZero;
  }
  const ofTimer = instrumentNamed(channel) === 'timer';
  const left = writtenTime(shape);
  if (left !== null && (left < 0 || (left === 0 && ofTimer && buttons.length > 0))) return true;
  if (!dismiss || (pause && left)) return false;
  return mentions(shape, 'timesUp') || (ofTimer && says(dismiss.label, 'alarm'));
}

/** A snoozed alarm is often ongoing too, with a button to dismiss it, so this takes two signs. */
function soundsLikeAlarm(shape: Shape, { snooze, dismiss }: ClockButtons): boolean {
  const signs = [
    shape.category === 'alarm' && instrumentNamed(shape.channel) !== 'timer',
    shape.importance >= POPS_UP,
    snooze,
    snooze && shape.flags.includes('foregroundService'),
  ];
  return (
    dismiss !== null &&
    !shape.ticker &&
    signs.filter(Boolean).length >= 2 &&
    !mentions(shape, 'notDue')
  );
}

export function isRinging(shape: Shape, buttons: ClockButtons): boolean {
  const { category, channel, ongoing, ticker, postedAt } = shape;
  const { snooze, dismiss, pause, resume } = buttons;
  if (ticker?.countDown && ticker.zeroAt > postedAt + SLACK_MS) return false;
  // Some languages have one word for pause and for stop or snooze.
  const pausable = pause !== null && pause !== dismiss && pause !== snooze;
  if (pausable && (writtenTime(shape) ?? 0) > 0) return false;
  if (shape.urgent) return category !== 'reminder' || dismiss !== null;

  if (NOT_DUE_CHANNEL.test(channel)) return false;
  if (RINGING_CHANNEL.test(channel) && (ongoing || (category === 'alarm' && dismiss))) return true;
  const ofTimer = instrumentNamed(channel) === 'timer';
  if (resume || pausable || (ofTimer && pause && pause === snooze)) return false;
  if (ongoing) return hasRunOut(shape, buttons) || soundsLikeAlarm(shape, buttons);
  return category === 'alarm' && ofTimer && dismiss !== null && hasRunOut(shape, buttons);
}

export function whatRings(shape: Shape, { snooze, addTime, dismiss }: ClockButtons): Instrument {
  const named = instrumentNamed(shape.channel) ?? instrumentNamed(shape.group);
  if (shape.ticker?.countDown || named === 'timer') return 'timer';
  // The owner may call an alarm anything, so its buttons speak before its title.
  if (snooze) return 'alarm';
  // An alarm may offer "10 min" too, but under a title and a time of day.
  const signs = [addTime, !shape.title, (writtenTime(shape) ?? 1) <= 0];
  if (signs.filter(Boolean).length >= 2) return 'timer';
  if (named === 'alarm' && !mentions(shape, 'timesUp')) return 'alarm';
  const worded = mentions(shape, 'timer') || mentions(shape, 'timesUp');
  return worded || says(dismiss?.label ?? '', 'timer') ? 'timer' : 'alarm';
}

/** Whether a clock's notification that does not ring is of a timer or a stopwatch. */
export function whatCounts(shape: Shape, buttons: ClockButtons): Instrument | null {
  const { ticker, category, when, postedAt } = shape;
  const named = instrumentNamed(shape.channel);
  const controlled = Boolean(buttons.pause ?? buttons.resume ?? buttons.addTime);
  const awaitsAlarm =
    NOT_DUE_CHANNEL.test(shape.channel) ||
    (named === null ? mentions(shape, 'alarm') : named === 'alarm');
  if (awaitsAlarm && !controlled && !mentions(shape, 'timer')) return null;

  if (ticker) return ticker.countDown ? 'timer' : 'stopwatch';
  if (named === 'timer' || named === 'stopwatch') return named;
  if (mentions(shape, 'stopwatch')) return 'stopwatch';
  if (mentions(shape, 'timer') || buttons.addTime || when > postedAt + SLACK_MS) return 'timer';
  if (category === 'stopwatch') return 'stopwatch';
  return controlled ? 'timer' : null;
}
