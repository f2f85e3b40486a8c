import { SECOND } from '@/lib/time';

import { othersOf } from '../buttons';
import { clockFaceIn } from '../figures';
import type { AlarmReading, ReadingContext, StopwatchReading, TimerReading } from '../reading';
import type { Shape } from '../shape';
import { clockButtons, type ClockButtons } from './buttons';
import { isPaused, startOf, timerLabel, writtenTime } from './face';
import { instrumentNamed, isFromClock, isRinging, SLACK_MS, whatCounts, whatRings } from './signs';

const NOT_TIMEKEEPING = ['reminder', 'event', 'workout', 'promo'];

function ringingAlarm(shape: Shape, buttons: ClockButtons): AlarmReading {
  const snooze = buttons.snooze ?? buttons.addTime;
  const [label = '', detail = ''] = shape.lines;
  return {
    kind: 'alarm',
    label,
    detail,
    snooze: snooze?.ref ?? null,
    dismiss: buttons.dismiss?.ref ?? null,
    others: othersOf(shape, snooze, buttons.dismiss),
  };
}

function ringingTimer(shape: Shape, buttons: ClockButtons): TimerReading {
  const { snooze, dismiss, others } = ringingAlarm(shape, buttons);
  return {
    kind: 'timer',
    state: 'ringing',
    label: timerLabel(shape),
    endsAt: shape.ticker?.countDown ? shape.ticker.zeroAt : null,
    remainingMs: null,
    durationMs: null,
    snooze,
    dismiss,
    others,
  };
}

function timeLeft(shape: Shape, paused: boolean): number | null {
  const { ticker, when, postedAt } = shape;
  if (ticker) return ticker.zeroAt - postedAt;
  const untilWhen = when > postedAt + SLACK_MS ? when - postedAt : null;
  return paused ? (writtenTime(shape) ?? untilWhen) : (untilWhen ?? writtenTime(shape));
}

/** A bar that counts the timer's own seconds or milliseconds tells its full length. */
function fullLength({ bar }: Shape, left: number | null): number | null {
  if (!bar || left === null) return null;
  const unit = [SECOND, 1].find((ms) => Math.abs((bar.max - bar.value) * ms - left) < SECOND);
  return unit && bar.max !== 100 ? bar.max * unit : null;
}

function countingTimer(shape: Shape, buttons: ClockButtons): TimerReading | null {
  const paused = isPaused(shape, buttons);
  const left = timeLeft(shape, paused);
  // Without a time, it takes a timer's channel and its controls to tell it from a note about timers.
  const surelyTimer = instrumentNamed(shape.channel) === 'timer' && (paused || buttons.pause);
  if (left === null ? !surelyTimer : left < -SLACK_MS) return null;
  return {
    kind: 'timer',
    state: paused ? 'paused' : 'running',
    label: timerLabel(shape),
    endsAt: paused || left === null ? null : shape.postedAt + left,
    remainingMs: paused ? left : null,
    durationMs: fullLength(shape, left),
    snooze: null,
    dismiss: null,
    others: othersOf(shape),
  };
}

function stopwatch(shape: Shape, buttons: ClockButtons): StopwatchReading {
  const running = !isPaused(shape, buttons);
  const start = startOf(shape);
  return {
    kind: 'stopwatch',
    running,
    startedAt: running ? start : null,
    elapsedMs: running || start === null ? null : shape.postedAt - start,
    others: othersOf(shape),
  };
}

/** An app that is not named like a clock may still ring like one, or keep a countdown. */
function readOtherApp(shape: Shape): AlarmReading | TimerReading | null {
  const { ongoing, urgent, ticker, bar, category, shortText } = shape;
  if (!ongoing || NOT_TIMEKEEPING.includes(category)) return null;
  const buttons = clockButtons(shape);
  if (urgent && buttons.snooze && buttons.dismiss) return ringingAlarm(shape, buttons);
  const countsDown = ticker
    ? ticker.countDown && (!bar || buttons.pause)
    : (clockFaceIn(shortText) && isPaused(shape, buttons)) ||
      (buttons.pause && /\p{Nd}/u.test(buttons.addTime?.label ?? ''));
  return countsDown ? countingTimer(shape, buttons) : null;
}

/** Several clocks post a running timer without the ongoing flag. */
function staysPosted(shape: Shape, { pause, resume }: ClockButtons): boolean {
  const { ongoing, ticker, bar, template, buttons, flags } = shape;
  if (ongoing || ticker || bar) return true;
  if (template === 'DecoratedCustomViewStyle') return buttons.length > 0;
  return Boolean(pause ?? resume) && !flags.includes('autoCancel') && writtenTime(shape) !== null;
}

export function readClock(
  shape: Shape,
  { clockApps }: ReadingContext,
): AlarmReading | TimerReading | StopwatchReading | null {
  if (!isFromClock(shape, clockApps)) return readOtherApp(shape);
  const buttons = clockButtons(shape);
  if (isRinging(shape, buttons)) {
    return (whatRings(shape, buttons) === 'timer' ? ringingTimer : ringingAlarm)(shape, buttons);
  }
  const instrument = staysPosted(shape, buttons) ? whatCounts(shape, buttons) : null;
  if (instrument === null) return null;
  return (instrument === 'timer' ? countingTimer : stopwatch)(shape, buttons);
}
