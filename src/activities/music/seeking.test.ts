import { expect, test } from 'vitest';

import { shownPosition } from './seeking';

test.each([
  ['has not moved yet', 20_000, 90_000],
  ['is still further on', 150_000, 90_000],
  ['has caught up and plays on', 91_500, 91_500],
])('after a seek to 1:30, with a player that %s', (_, reported, shown) => {
  expect(shownPosition(reported, { toMs: 90_000, at: 0 })).toBe(shown);
});
