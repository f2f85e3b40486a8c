import { expect, it } from 'vitest';

import { formatTimeOfDay, toLocalTime } from './localTime';

it.each([
  ['2027-01-15T19:05:00Z', 'UTC', '2027-01-15 19:05'],
  ['2027-01-15T18:35:00Z', 'Asia/Kolkata', '2027-01-16 00:05'],
  ['2027-01-01T02:00:00Z', 'America/Los_Angeles', '2026-12-31 18:00'],
  ['2027-03-28T00:59:00Z', 'Europe/Oslo', '2027-03-28 01:59'],
  ['2027-03-28T01:00:00Z', 'Europe/Oslo', '2027-03-28 03:00'],
])('converts %s in %s to %s', (isoTime, timeZone, expected) => {
  expect(toLocalTime(Date.parse(isoTime), timeZone).format('YYYY-MM-DD HH:mm')).toBe(expected);
});

it.each([
  [true, '19:05'],
  [false, '7:05 PM'],
])('formats a time with uses24Hour %s as %s', (uses24Hour, expected) => {
  const timestamp = Date.parse('2027-01-15T19:05:00Z');
  expect(formatTimeOfDay(timestamp, { timeZone: 'UTC', uses24Hour })).toBe(expected);
});

it.each([
  [2 ** 63, 9999],
  [-(2 ** 63), 1970],
])('clamps the out-of-range timestamp %d to the year %d', (timestamp, expectedYear) => {
  expect(toLocalTime(timestamp, 'UTC').year()).toBe(expectedYear);
});

it('uses the system time zone for an id that Intl rejects', () => {
  const timestamp = Date.parse('2027-01-15T19:05:00Z');
  expect(toLocalTime(timestamp, 'GMT+00:00').format('HH:mm')).toBe('19:05');
});
