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

test('two clicks put music on the island, and the scaled phone takes the pointer truly', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await phone.open({ start: 'fresh', clock: 'still' });
  await expect(phone.frame).toBeInViewport({ ratio: 0.99 });
  await phone.press('Skip set-up');
  await phone.press('Play music');
  await expect(phone.island.getByTestId('island-waveform')).toBeVisible();

  await phone.hold();
  await phone.touchable();
  const { x, y, width, height } = await phone.card
    .getByRole('slider', { name: 'Position' })
    .evaluate((bar) => bar.getBoundingClientRect().toJSON());
  const middle = y + height / 2;
  await phone.drag({ x: x + width / 4, y: middle }, { x: x + width / 2, y: middle });
  const share = () =>
    phone.run(({ sim }) => {
      const [{ positionMs, durationMs }] = sim.state.getState().media;
      return positionMs / durationMs;
    });
  await expect.poll(share).toBeCloseTo(0.5, 1);
  await phone.card.getByRole('button', { name: 'Next' }).click();
  await expect(phone.desk.getByRole('log')).toContainText('media next');
});

test('a call, a timer and music carry on while Eyot restarts', async ({ phone }) => {
  await phone.open({ clock: 'still', weather: 'off' });
  for (const event of ['Play music', '1 min timer', 'Incoming call']) await phone.press(event);
  await phone.press('Restart process');
  await phone.ready();

  expect(await phone.scene()).toMatchObject({ order: ['calls', 'alarms', 'music'] });
  await phone.card.getByRole('button', { name: 'Answer' }).click();
  await expect.poll(() => phone.sent()).toEqual(['telecom answer']);
});

test('a touch that is inside the drawn area but off the island reaches what is beneath', async ({
  phone,
}) => {
  await phone.open({ clock: 'still' });
  const [{ x, y, height }] = await phone.touchable();
  const { drawn } = await phone.run(({ sim }) => sim.window.getState().area);
  expect(drawn.x).toBeLessThan(x - 2);

  await phone.tapAt({ x: x - 2, y: y + height / 2 });
  const shade = phone.system.getByRole('region', { name: 'Shade' });
  await expect(shade).toBeVisible();
  expect(await phone.scene()).toMatchObject({ state: 'compact' });
  await phone.page.keyboard.press('Escape');
  await expect(shade).toBeHidden();
});

test('Back goes through Eyot’s screens and then leaves it', async ({ phone, page }) => {
  await phone.open({ route: '/' });
  const home = phone.app.getByRole('switch', { name: 'Island' });
  await expect(home).toBeVisible();
  await phone.run((desk) => desk.openEyot('/about'));
  await expect(home).toBeHidden();

  await phone.system.getByRole('button', { name: 'System back' }).click();
  await expect(home).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(phone.system.getByRole('region', { name: 'Home screen' })).toBeVisible();
  expect(await phone.run(({ runtime }) => runtime.facts.appOpen.getState())).toBe(false);
});
