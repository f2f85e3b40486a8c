import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

dayjs.extend(duration);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** Whole seconds gone by: 0:07, 12:07, 1:02:07. */
export function formatElapsed(ms: number): string {
  const span = dayjs.duration(Math.max(ms, 0));
  const hours = Math.floor(span.asHours());
  return hours > 0 ? `${hours}:${span.format('mm:ss')}` : span.format('m:ss');
}

/** Rounds up, so that it reads 0:00 only at the end. */
export function formatCountdown(ms: number): string {
  return formatElapsed(Math.ceil(ms / SECOND) * SECOND);
}

export function formatMinutes(minutes: number): string {
  if (minutes < 120) return `${minutes} min`;
  const rest = minutes % 60;
  return `${Math.floor(minutes / 60)} h${rest > 0 ? ` ${rest} min` : ''}`;
}

/** The first moment after `now` that lies a whole number of periods from `anchor`. */
export function nextBeat(anchor: number, now: number, period: number = SECOND): number {
  return anchor + (Math.floor((now - anchor) / period) + 1) * period;
}
