import { expect, it } from 'vitest';

import { conditionsFor } from './symbols';

const falls = ['rain', 'sleet', 'snow'].flatMap((fall) => [`light${fall}`, fall, `heavy${fall}`]);
const asTheProviderSpells = (base) => base.replace(/^light(?=s\w+showersand)/, 'lights');
const withLight = [
  'clearsky',
  'fair',
  'partlycloudy',
  ...falls.flatMap((fall) => [`${fall}showers`, asTheProviderSpells(`${fall}showersandthunder`)]),
];
const withoutLight = ['cloudy', 'fog', ...falls.flatMap((fall) => [fall, `${fall}andthunder`])];

it('has a picture for all 83 codes, and words of its own for each of the 41 conditions', () => {
  const codes = [
    ...withLight.flatMap((base) => ['day', 'night', 'polartwilight'].map((at) => `${base}_${at}`)),
    ...withoutLight,
  ];
  const all = codes.map(conditionsFor);
  expect(all).toHaveLength(83);
  expect(all.filter(({ sky }) => sky === 'unknown')).toEqual([]);
  expect(new Set(all.map(({ words }) => words)).size).toBe(41);
});

it.each([
  ['clearsky_night', 'moon', 'Clear sky'],
  ['partlycloudy_day', 'sunAndCloud', 'Partly cloudy'],
  ['lightsleet', 'sleet', 'Light sleet'],
  ['heavyrainshowers_day', 'rain', 'Heavy rain showers'],
  ['lightssnowshowersandthunder_day', 'thunder', 'Light snow showers and thunder'],
  ['lightsnowshowersandthunder_day', 'thunder', 'Light snow showers and thunder'],
  ['volcanicash', 'unknown', 'Weather'],
  ['', 'unknown', 'Weather'],
])('reads "%s"', (code, sky, words) => {
  expect(conditionsFor(code)).toEqual({ sky, words });
});
