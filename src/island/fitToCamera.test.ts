import { expect, it } from 'vitest';

import { DEFAULT_LOOK } from '@/stores/look';

import { fitToCamera } from './fitToCamera';

const moved = { ...DEFAULT_LOOK, offsetXDp: 90, offsetYDp: 120 };
const fit = (cutout) => fitToCamera(moved, { width: 390, cutout });

it('centres on a hole in the middle', () => {
  expect(fit({ x: 185, y: 16, width: 20, height: 20 })).toEqual(DEFAULT_LOOK);
});

it('moves to a hole in the corner', () => {
  expect(fit({ x: 24, y: 12, width: 22, height: 22 })).toMatchObject({
    offsetXDp: -160,
    offsetYDp: 5,
  });
});

it('joins the top edge and leaves room for both slots beside a wide notch', () => {
  expect(fit({ x: 115, y: 0, width: 160, height: 34 })).toMatchObject({
    style: 'older',
    widthDp: 304,
    heightDp: 38,
    offsetXDp: 0,
    offsetYDp: 0,
  });
});

it('returns to the top centre with no cutout', () => {
  expect(fit(null)).toEqual(DEFAULT_LOOK);
});
