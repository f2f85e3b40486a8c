import { expect, test, type PhonePage } from '../support';
import { control, expectText, stored, tap } from './controls';

const MINUTE = 60_000;
const reading = async (phone: PhonePage) => (await stored(phone, 'weatherCache')).reading;

test.beforeEach(async ({ phone }) => {
  await phone.open({ route: '/weather', clock: 'still' });
  await expect(phone.island.getByText('18°')).toBeVisible();
});

test('units and interval change the island and survive a restart', async ({ phone }) => {
  await control(phone, 'radio', '°F').click();
  await control(phone, 'radio', '30 min').click();
  await phone.restart();
  await expect(phone.island.getByText('65°')).toBeVisible();

  await phone.skip(30 * MINUTE);
  await phone.hold();
  await expect(phone.island.getByText('Updated 08:30')).toBeVisible();
});

test('without location access, a typed place brings the weather back', async ({ phone }) => {
  await phone.run(({ sim }) => sim.grant({ location: false }));
  await expectText(phone, 'Location access is off');
  await tap(phone, 'Refresh now');
  await expectText(phone, 'Set a location first');
  await phone.skip(MINUTE);

  await control(phone, 'textbox', 'Latitude').pressSequentially('95');
  await control(phone, 'textbox', 'Longitude').pressSequentially('151,2');
  await tap(phone, 'Save place');
  await expectText(phone, 'A latitude lies between −90 and 90.');
  expect(await stored(phone, 'weatherSettings')).toMatchObject({ manualPlace: null });
  await tap(phone, 'Back to Settings', 'Keep editing');

  await control(phone, 'textbox', 'Latitude').fill('33.9 S');
  await tap(phone, 'Save place');
  await expect(phone.island.getByText('18°')).toBeVisible();
  expect(await reading(phone)).toMatchObject({ lat: -33.9, lon: 151.2 });
});

test('a pasted place fills both fields and survives a restart', async ({ phone }) => {
  await control(phone, 'radio', 'Manual location').click();
  await expect(phone.island.getByText('18°')).toBeHidden();
  await control(phone, 'textbox', 'Latitude').fill('48.8566, 2.3522');
  await expect(control(phone, 'textbox', 'Latitude')).toHaveValue('48.8566');
  await expect(control(phone, 'textbox', 'Longitude')).toHaveValue('2.3522');
  await tap(phone, 'Save place');
  await expectText(phone, 'Place saved');

  await phone.restart();
  await expect(phone.island.getByText('18°')).toBeVisible();
  expect(await reading(phone)).toMatchObject({ lat: 48.86, lon: 2.35 });
});

test('Refresh now says what happened', async ({ phone }) => {
  await phone.skip(5 * MINUTE);
  for (const [world, words] of [
    [{}, 'Weather updated'],
    [{ weather: 'fail' }, 'Couldn’t reach MET Norway'],
    [{ weather: 'unreadable' }, 'couldn’t read'],
    [{ weather: 'refuse' }, 'turned the request down'],
    [{ online: false }, 'You’re offline'],
  ] as const) {
    await phone.run(({ sim }, change) => sim.set(change), world);
    await tap(phone, 'Refresh now');
    await expect(phone.app.getByRole('status')).toContainText(words);
  }
  await expectText(phone, 'Last updated 08:05');
});
