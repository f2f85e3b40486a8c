import { expect, test } from './support';

test('grants and data survive a restart and a reload', async ({ phone, page }) => {
  await phone.open({ route: '/' });
  const kept = () =>
    phone.run(({ runtime: { stores, facts } }) => [
      stores.settings.getState().widthDp,
      facts.access.getState().granted.overlay,
    ]);
  await phone.run(({ runtime }) => runtime.stores.settings.setState({ widthDp: 300 }));

  await phone.restart();
  expect(await kept()).toEqual([300, true]);
  await page.reload();
  await phone.ready();
  expect(await kept()).toEqual([300, true]);
});
