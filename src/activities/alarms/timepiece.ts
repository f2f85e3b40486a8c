import { MINUTE, SECOND } from '@/lib/time';

import type { Posted } from '../feed';
import type { AlarmReading, StopwatchReading, TimerReading } from '../recognition/reading';

export type ClockReading = AlarmReading | TimerReading | StopwatchReading;

/** An alarm, a timer or a stopwatch, with what only its earlier posts can tell. */
export interface Timepiece extends Posted<ClockReading> {
  ringingSince: number | null;
  /** The most that a timer was seen to have left, which stands for a full ring. */
  fullMs: number;
}

// Apps that write the time as text post it each second, a little early or late.
const JITTER_MS = 1.5 * SECOND;

function steady(at: number | null, before: number | null): number | null {
  return at !== null && before !== null && Math.abs(at - before) < JITTER_MS ? before : at;
}

function steadied(reading: ClockReading, before: ClockReading | undefined): ClockReading {
  if (reading.kind === 'timer' && before?.kind === 'timer') {
    return { ...reading, endsAt: steady(reading.endsAt, before.endsAt) };
  }
  if (reading.kind === 'stopwatch' && before?.kind === 'stopwatch') {
    return { ...reading, startedAt: steady(reading.startedAt, before.startedAt) };
  }
  return reading;
}

export function rings(reading: ClockReading): boolean {
  return reading.kind === 'alarm' || (reading.kind === 'timer' && reading.state === 'ringing');
}

export function timeLeft({ state, endsAt, remainingMs }: TimerReading, now: number): number | null {
  if (state === 'ringing') return 0;
  if (state === 'paused') return remainingMs;
  return endsAt === null ? null : Math.max(endsAt - now, 0);
}

function fullMsOf(timer: TimerReading, at: number, before: Timepiece | undefined): number {
  if (timer.durationMs) return timer.durationMs;
  const left = timeLeft(timer, at);
  if (before?.reading.kind !== 'timer' || rings(before.reading)) return left ?? 0;
  if (left === null) return before.fullMs;
  // One notification can stand for several timers, and turns to a new one that ends sooner.
  const isAnother = left < (timeLeft(before.reading, at) ?? 0) - MINUTE;
  return isAnother ? left : Math.max(left, before.fullMs);
}

export function trackTimepiece(
  { raw, reading, app }: Posted,
  before: Timepiece | undefined,
): Timepiece | null {
  if (reading.kind !== 'alarm' && reading.kind !== 'timer' && reading.kind !== 'stopwatch') {
    return null;
  }
  return {
    raw,
    app,
    reading: steadied(reading, before?.reading),
    ringingSince: rings(reading) ? (before?.ringingSince ?? raw.postedAt) : null,
    fullMs: reading.kind === 'timer' ? fullMsOf(reading, raw.postedAt, before) : 0,
  };
}
