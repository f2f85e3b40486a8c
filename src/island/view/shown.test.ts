import { expect, test } from 'vitest';

import { EMPTY_SCENE } from '../scene';
import { shownOf } from './shown';

const recording = { id: 'recording', redDot: true };
const call = { id: 'call' };

test.each([
  ['compact', call, { id: 'music' }, true],
  ['compact', recording, call, false],
  ['compact', call, recording, false],
  ['expanded', call, recording, true],
  ['expanded', recording, call, false],
])('a recording shows one red dot: %s, %o, %o', (state, front, bubble, shellDrawsIt) => {
  expect(shownOf({ ...EMPTY_SCENE, state, front, bubble, redDot: true }).redDot).toBe(shellDrawsIt);
});

test.each(['hidden', 'notch'])('no activity reaches the views when %s', (state) => {
  const busy = { ...EMPTY_SCENE, state, front: call, bubble: recording, pageCount: 2 };
  expect(shownOf(busy)).toEqual(shownOf({ ...EMPTY_SCENE, state }));
});
