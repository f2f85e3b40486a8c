import { expect, it } from 'vitest';

import { createPictureCache } from './pictureCache';

it('asks the phone for a picture once', async () => {
  const asked = [];
  const cache = createPictureCache({ load: async (id) => `uri ${asked.push(id)}` });
  await Promise.all([cache.load('a'), cache.load('a')]);
  expect([await cache.load('a'), cache.peek('a'), asked]).toEqual(['uri 1', 'uri 1', ['a']]);
});

it('forgets the picture used longest ago', async () => {
  const cache = createPictureCache({ load: async (id) => id.repeat(900_000) });
  for (const id of ['a', 'b', 'a', 'c']) await cache.load(id);
  expect(['a', 'b', 'c'].map((id) => cache.peek(id) !== null)).toEqual([true, false, true]);
});

it('gives null for a picture that fails', async () => {
  const cache = createPictureCache({ load: () => Promise.reject(new Error('gone')) });
  expect(await cache.load('a')).toBeNull();
});
