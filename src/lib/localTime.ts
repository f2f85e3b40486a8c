import dayjs, { type Dayjs } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';

import type { SystemFacts } from '@/phone';

import { clamp } from './numbers';

dayjs.extend(utcPlugin);

export type TimeSettings = Pick<SystemFacts, 'timeZone' | 'uses24Hour'>;

/** `Intl` throws on a timestamp outside `Date`'s range, and a notification can contain any. */
const MAX_TIMESTAMP = Date.UTC(9999, 0);

/** Hermes on Android treats `h23` as `h24` unless the locale's default is `h23`. */
const LOCALE = 'en-GB';
const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  hourCycle: 'h23',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
};

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(LOCALE, { ...FORMAT_OPTIONS, timeZone });
  } catch {
    // `Intl` rejects a custom id such as "GMT+08:00", but defaults to the system's current zone.
    return new Intl.DateTimeFormat(LOCALE, FORMAT_OPTIONS);
  }
}

/** Cached, because construction is slow and a running timer formats a time every second. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the wall-clock time of `timestamp` in `timeZone`, to the minute, for display.
 * `dayjs(timestamp)` is wrong after a time zone change, because Hermes caches `Date`'s UTC offset.
 */
export function toLocalTime(timestamp: number, timeZone: string): Dayjs {
  const parts = getFormatter(timeZone).formatToParts(clamp(timestamp, 0, MAX_TIMESTAMP));
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const monthIndex = getPart('month') - 1;
  return dayjs.utc(
    Date.UTC(getPart('year'), monthIndex, getPart('day'), getPart('hour'), getPart('minute')),
  );
}

export function formatTimeOfDay(timestamp: number, { timeZone, uses24Hour }: TimeSettings): string {
  return toLocalTime(timestamp, timeZone).format(uses24Hour ? 'HH:mm' : 'h:mm A');
}
