import { expect, test } from './support';

const MINUTE = 60_000;
const QUIET = { clock: 'still', weather: 'off' } as const;

test('acceptance 2: music shows a waveform, a hold opens its card, and Pause stops it', async ({
  phone,
}) => {
  await phone.open(QUIET);
  await phone.system.getByRole('button', { name: 'Player' }).click();
  await phone.system.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(phone.island.getByTestId('island-waveform')).toBeVisible();

  await phone.hold();
  await expect(phone.card.getByText('Low Tide at Dusk')).toBeVisible();
  await expect(phone.card.getByRole('slider', { name: 'Position' })).toBeVisible();
  const art = await phone.run(({ sim }) => sim.phone.pictures.load('cover:dusk'));
  await expect(phone.card.locator('img')).toHaveAttribute('src', art);

  await phone.card.getByRole('button', { name: 'Pause' }).click();
  await expect(phone.system.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await expect(phone.card.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  expect(await phone.sent()).toEqual(['media pause']);
});

test('acceptance 5: a call takes over from music, and Decline brings the music back', async ({
  phone,
}) => {
  await phone.open(QUIET);
  await phone.press('Play music');
  await expect(phone.island.getByTestId('island-waveform')).toBeVisible();

  await phone.press('Incoming call');
  await expect(phone.card.getByText('Mara Quill')).toBeVisible();
  await expect(phone.card.getByRole('button', { name: 'Answer' })).toBeVisible();
  await phone.card.getByRole('button', { name: 'Decline' }).click();

  await expect(phone.card).toBeHidden();
  await expect(phone.island.getByTestId('island-waveform')).toBeVisible();
  expect(await phone.run(({ apps }) => apps.calls.live.getState())).toEqual([]);
  expect(await phone.sent()).toEqual(['telecom end']);
});

test('acceptance 6: charging gives an estimate, and one alert at 100%', async ({ phone }) => {
  await phone.open(QUIET);
  await phone.press('Charger');
  await phone.press('+5 min');
  await expect(phone.pill).toContainText('55%');
  await phone.hold();
  await expect(phone.card).toContainText('45 min');
  await phone.swipe('up');
  await expect(phone.card).toBeHidden();

  await phone.skip(45 * MINUTE);
  await expect(phone.pill).toContainText('100%');
  await phone.hold();
  await expect(phone.card).toContainText('Fully charged');
  await phone.tapOutside();
  await expect(phone.card).toBeHidden();

  await phone.press('+1 min');
  await expect(phone.island.getByTestId('island-notch')).toBeVisible();
  await phone.press('100%');
  expect(await phone.scene()).toMatchObject({ state: 'notch', order: [] });
});

test('acceptance 9: offline, weather shows its cache with the time, and hides without one', async ({
  phone,
}) => {
  await phone.open({ clock: 'still' });
  await expect(phone.pill).toContainText('18°');
  await expect(phone.pill).not.toContainText('as of');

  await phone.press('+5 min');
  await phone.press('Airplane mode');
  await expect(phone.pill).toContainText('as of 08:00');
  await expect(phone.pill).toContainText('18°');

  await phone.press('Clear data');
  await phone.press('Skip set-up');
  await phone.ready();
  await expect(phone.island.getByTestId('island-notch')).toBeVisible();
  expect(await phone.scene()).toMatchObject({ order: [] });

  await phone.press('Airplane mode');
  await expect(phone.pill).toContainText('18°');
});

test('acceptance 10: the island goes in landscape and comes back upright', async ({ phone }) => {
  await phone.open(QUIET);
  await phone.press('Directions');
  await expect(phone.pill).toContainText('350 m');
  const upright = await phone.touchable();

  await phone.press('Landscape');
  await expect(phone.island.getByTestId('island')).toBeHidden();
  await expect.poll(() => phone.run(({ sim }) => sim.window.getState().area)).toBeNull();

  await phone.press('Landscape');
  await expect(phone.pill.getByText('350 m')).toBeVisible();
  expect(await phone.touchable()).toEqual(upright);
});

test('acceptance 12: a timer counts down, and Dismiss clears it when it rings', async ({
  phone,
}) => {
  await phone.open(QUIET);
  await phone.system.getByRole('button', { name: 'Clock' }).click();
  await phone.system.getByRole('button', { name: '1 min', exact: true }).click();
  await phone.system.getByRole('button', { name: 'Launcher' }).click();
  await expect(phone.pill).toContainText('1:00');
  await phone.press('+10 s');
  await expect(phone.pill).toContainText('0:50');

  await phone.skip(50_000);
  await expect(phone.card.getByRole('button', { name: 'Snooze' })).toBeVisible();
  await phone.card.getByRole('button', { name: 'Dismiss' }).click();

  await expect(phone.card).toBeHidden();
  expect(await phone.run(({ sim, apps }) => [sim.posted(), apps.timers.live.getState()])).toEqual([
    [],
    [],
  ]);
});
