import { expect, it } from 'vitest';

import { createReport, unitsOfLocale } from './report';

it.each([
  [18.2, 'c', '18°'],
  [18.2, 'f', '65°'],
  [-0.4, 'c', '0°'],
  [-7.6, 'c', '−8°'],
])('writes %d °C in °%s as %s', (temperatureC, units, temperature) => {
  const reading = { temperatureC, symbolCode: 'fog', fetchedAt: 0 };
  expect(
    createReport(reading, {
      units,
      timeSettings: { timeZone: 'UTC', uses24Hour: true },
      stale: false,
    }),
  ).toMatchObject({
    temperature,
  });
});

it.each([
  ['en-US', 'f'],
  ['zh-Hans-US', 'f'],
  ['en-GB', 'c'],
  ['de', 'c'],
  ['en-US-u-mu-celsius', 'c'],
  ['de-DE-u-fw-mon-mu-fahrenhe', 'f'],
])('takes the units of %s to be °%s', (locale, units) => {
  expect(unitsOfLocale(locale)).toBe(units);
});
