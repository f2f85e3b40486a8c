import { expect, test } from 'vitest';

import { classifySwipe } from './swipe';

test.each([
  ['a slow drag left', [-60, 8, 0, 0], 'swipeLeft'],
  ['a short flick right', [10, 0, 600, 40], 'swipeRight'],
  ['a short way up, to the top of the screen', [2, -12, 0, 0], 'swipeUp'],
  ['a pull down', [12, 70, 0, 200], 'swipeDown'],
  ['a long drag left with a reversed velocity estimate', [-83, 0, 4116, 0], 'swipeLeft'],
  ['a drag below the threshold', [9, 6, 20, 0], null],
  ['a drag left that reverses at release', [-50, 0, 1500, 0], null],
  ['a pull down that reverses at release', [0, 50, 0, -1500], null],
])('%s', (_, [translationX, translationY, velocityX, velocityY], gesture) => {
  expect(classifySwipe({ translationX, translationY, velocityX, velocityY })).toBe(gesture);
});
