import { expect, test } from 'vitest';

import { loopAdvance } from './beat';

test.each([60, 62.5, 90, 120, 144])(
  'at %d Hz, motion draws 30 times a second and keeps time',
  (hz) => {
    const frameMs = 1000 / hz;
    const steps = Array.from({ length: hz * 10 }, (_, frame) =>
      loopAdvance(1234.567 + frame * frameMs, frameMs),
    ).filter((step) => step > 0);
    expect(steps).toHaveLength(300);
    expect(steps.reduce((sum, step) => sum + step)).toBeCloseTo(10_000);
  },
);

test('a stall does not make motion leap', () => {
  expect(loopAdvance(90_000, 60_000)).toBeCloseTo(200);
});
