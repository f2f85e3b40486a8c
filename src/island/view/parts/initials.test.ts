import { expect, test } from 'vitest';

import { initialsOf } from './initials';

test.each([
  ['Mara Quill', 'MQ'],
  ['anna maria de vries', 'AV'],
  ['Mum ❤️', 'M'],
  ['e\u0301lodie', 'E\u0301'],
  ['王小明', '王'],
  ['مريم حسن', 'م'],
  ['+1 202-555-0143', ''],
  ['', ''],
])('%s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
