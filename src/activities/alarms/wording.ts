import type { Wording } from '@/island/activity';
import { formatTimeOfDay, type TimeSettings } from '@/lib/localTime';
import { formatCountdown, formatElapsed, nextBeat } from '@/lib/time';

import { timeLeft, type ClockReading } from './timepiece';

const TIMER_STATUS = { running: undefined, paused: 'Paused', ringing: 'Time’s up' };

export function getWording(
  reading: ClockReading,
  now: number,
  timeSettings: TimeSettings,
): Omit<Wording, 'source'> {
  if (reading.kind === 'alarm') {
    return { status: 'Ringing', title: reading.label || 'Alarm', detail: reading.detail };
  }
  if (reading.kind === 'timer') {
    const left = timeLeft(reading, now);
    const value = left === null ? undefined : formatCountdown(left);
    const endsAt = reading.state === 'running' ? reading.endsAt : null;
    const detail = endsAt === null ? undefined : `Ends at ${formatTimeOfDay(endsAt, timeSettings)}`;
    return { status: TIMER_STATUS[reading.state], title: reading.label || 'Timer', detail, value };
  }
  const { running, startedAt, elapsedMs } = reading;
  const elapsed = running && startedAt !== null ? now - startedAt : elapsedMs;
  const value = elapsed === null ? undefined : formatElapsed(elapsed);
  return { status: running ? undefined : 'Paused', title: 'Stopwatch', value };
}

export function nextTickOf(reading: ClockReading, now: number): number | null {
  if (reading.kind === 'timer' && reading.state === 'running' && reading.endsAt !== null) {
    return now < reading.endsAt ? nextBeat(reading.endsAt, now) : null;
  }
  if (reading.kind === 'stopwatch' && reading.running && reading.startedAt !== null) {
    return nextBeat(reading.startedAt, now);
  }
  return null;
}
