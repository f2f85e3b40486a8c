import { expect, it } from 'vitest';

import { follow } from './source';

function followed() {
  const seen = [];
  let emit;
  const source = {
    subscribe(listener) {
      emit = listener;
      return () => {};
    },
    read: async () => 'snapshot',
  };
  return { seen, ...follow(source, (value) => seen.push(value)), emit };
}

it('delivers the snapshot, then each change', async () => {
  const { seen, ready, emit } = followed();
  await ready;
  emit('change');
  expect(seen).toEqual(['snapshot', 'change']);
});

it('drops a snapshot that a change overtook', async () => {
  const { seen, ready, emit } = followed();
  emit('change');
  await ready;
  expect(seen).toEqual(['change']);
});
