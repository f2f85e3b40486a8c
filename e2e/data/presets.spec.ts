import backup from '../../dev/cases/formats/backup-1.json';
import { choose, playSong } from '../island/events';
import { expect, test, type PhonePage } from '../support';
import {
  colourAt,
  control,
  expectAccessibleDialog,
  expectText,
  shapeOf,
  stored,
  tap,
} from './controls';

const EMPTY = 'No presets yet — save your current look';

async function name(phone: PhonePage, text: string, button = 'Create') {
  await control(phone, 'textbox', 'Name').fill(text);
  await tap(phone, button);
}

async function create(phone: PhonePage, text: string) {
  await tap(phone, 'Save current look');
  await name(phone, text);
}

test.beforeEach(async ({ phone }) => {
  await phone.open({ route: '/presets', weather: 'off', clock: 'still' });
  await phone.run(({ sim }) => sim.set({ reduceMotion: true }));
  await playSong(phone);
});

test('acceptance 8: deleting the active preset leaves the look unchanged', async ({ phone }) => {
  await choose(phone, { widthDp: 280 });
  await expectText(phone, EMPTY);
  await create(phone, 'Night');
  await expect(control(phone, 'radio', 'Night')).toBeChecked();
  const before = await stored(phone, 'settings');

  await tap(phone, 'Options for Night', 'Delete');
  await expectText(phone, 'Delete “Night”?');
  await tap(phone, 'Delete');
  await expectText(phone, EMPTY);
  expect(await stored(phone, 'settings')).toEqual({ ...before, activePresetId: null });
  await expect.poll(() => shapeOf(phone)).toMatchObject({ width: 280 });
});

test('an empty or taken name is refused, and a rename survives a restart', async ({ phone }) => {
  await create(phone, 'Night');
  await create(phone, '  ');
  await expectText(phone, 'Give the preset a name.');
  await name(phone, ' NIGHT');
  await expectText(phone, 'You already have a preset with this name.');
  await expectAccessibleDialog(phone);

  await tap(phone, 'Cancel', 'Options for Night');
  await expectAccessibleDialog(phone);
  await tap(phone, 'Rename');
  await name(phone, ' Dusk ', 'Rename');
  await expect(control(phone, 'radio', 'Dusk')).toBeChecked();
  await phone.restart();
  expect(await stored(phone, 'presets')).toMatchObject({ presets: [{ name: 'Dusk' }] });
});

test('activating offers Undo, and an edited preset offers Update', async ({ phone }) => {
  await create(phone, 'Plain');
  await create(phone, 'Wide');
  await expect(control(phone, 'radio', 'Wide')).toBeChecked();
  await choose(phone, { widthDp: 300 });

  await control(phone, 'radio', 'Plain').click();
  await expect.poll(() => shapeOf(phone)).toMatchObject({ width: 220 });
  await tap(phone, 'Undo', 'Update Wide');
  await expect.poll(() => shapeOf(phone)).toMatchObject({ width: 300 });
  const { presets } = await stored(phone, 'presets');
  expect(presets.map(({ settingsSnapshot }) => settingsSnapshot.widthDp)).toEqual([220, 300]);
});

test('with 30 presets listed, the real island still draws', async ({ phone }) => {
  const presets = Array.from({ length: 30 }, (_, n) => ({
    ...backup.presets[0],
    id: `${n}`,
    name: `Look ${n}`,
  }));
  await phone.run(({ runtime }, all) => runtime.stores.presets.setState({ presets: all }), presets);
  for (let n = 29; n >= 0; n -= 1)
    await control(phone, 'radio', `Look ${n}`).scrollIntoViewIfNeeded();

  await control(phone, 'radio', 'Look 0').click();
  await expect.poll(() => colourAt(phone, { x: 130, y: 22 })).toBe('#12275c');
});

test('Undo stays on screen beside a name of the maximum width', async ({ phone }) => {
  const widestName = 'W'.repeat(30);
  await create(phone, widestName);
  await create(phone, 'Plain');
  await control(phone, 'radio', widestName).click();
  await expect(control(phone, 'button', 'Undo')).toBeInViewport({ ratio: 1 });
});

test('a name error is fully visible at 640 × 320', async ({ phone }) => {
  await phone.run(({ sim }) => sim.set({ size: { width: 320, height: 640 }, landscape: true }));
  await create(phone, '');
  await expect(phone.screen.getByText('Give the preset a name.')).toBeInViewport({ ratio: 0.99 });
});
