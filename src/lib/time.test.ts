import { expect, it } from 'vitest';

import { formatCountdown, formatElapsed, formatMinutes, HOUR, nextBeat } from './time';

it.each([
  [-5, '0:00', '0:00'],
  [1, '0:00', '0:01'],
  [59_001, '0:59', '1:00'],
  [HOUR + 127_000, '1:02:07', '1:02:07'],
  [49 * HOUR, '49:00:00', '49:00:00'],
])('writes %d ms as %s gone by and %s left', (ms, elapsed, left) => {
  expect([formatElapsed(ms), formatCountdown(ms)]).toEqual([elapsed, left]);
});

it('turns to hours from two hours on', () => {
  expect([119, 120, 135].map(formatMinutes)).toEqual(['119 min', '2 h', '2 h 15 min']);
});

it('finds the next beat from an anchor in the past or the future', () => {
  expect([nextBeat(250, 3250), nextBeat(9250, 3000)]).toEqual([4250, 3250]);
});
