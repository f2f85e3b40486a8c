import { expect, it } from 'vitest';

import { DEFAULT_LOOK } from '@/stores/look';

import { startSetUpPhone } from '../../dev/phone/setUp';

async function offsetAfterFirstRun(look) {
  const { runtime } = await startSetUpPhone({
    state: { camera: 'corner' },
    choose({ setup, settings }) {
      setup.setState({ fittedToCamera: false });
      settings.setState(look);
    },
  });
  return runtime.stores.settings.getState().offsetXDp;
}

it('fits the island to the camera on first run', async () => {
  expect(await offsetAfterFirstRun(DEFAULT_LOOK)).toBeLessThan(-100);
});

it('never moves an island that the owner has placed', async () => {
  expect(await offsetAfterFirstRun({ ...DEFAULT_LOOK, offsetXDp: 12 })).toBe(12);
});
