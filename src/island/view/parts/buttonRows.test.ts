import { expect, test } from 'vitest';

import { buttonRows } from './buttonRows';

test.each([
  [[], []],
  [['Pause', '+1:00', 'Open'], [3]],
  [
    ['Open', 'Mark as read', 'Mute'],
    [2, 1],
  ],
  [
    ['Open', 'Like', 'Mute', 'Delete'],
    [2, 2],
  ],
  [
    ['Open', 'Discard', 'Like', 'Mute', 'Delete'],
    [3, 2],
  ],
])('%j', (labels, sizes) => {
  const rows = buttonRows(labels.map((label) => ({ label })));
  expect(rows.map((row) => row.length)).toEqual(sizes);
});
