import { choose, playSong } from '../island/events';
import { expect, test, type PhonePage } from '../support';
import {
  colourAt,
  control,
  expectAccessibleDialog,
  expectText,
  shapeOf,
  slide,
  stored,
  tap,
} from './controls';

async function typeColour(phone: PhonePage, part: string, text: string) {
  await tap(phone, new RegExp(`^${part} colour`));
  await control(phone, 'textbox', 'Hex colour').fill(text);
  await tap(phone, 'Done');
}

test.beforeEach(async ({ phone }) => {
  await phone.open({ route: '/appearance', weather: 'off', clock: 'still' });
  await phone.run(({ sim }) => sim.set({ reduceMotion: true }));
  await playSong(phone);
});

test('acceptance 7: the preview and the overlay match after Save', async ({ phone }) => {
  await slide(phone, 'Width', 300);
  await slide(phone, 'Corner radius', 0);
  await control(phone, 'switch', 'Rounded corners').click();
  // The preview shows the screen's whole width, a little smaller.
  const zoom = (await shapeOf(phone, 'island-preview')).width / 390;
  await expect
    .poll(() => shapeOf(phone, 'island-preview-shape'))
    .toMatchObject({ width: Math.round(300 * zoom), height: Math.round(36 * zoom) });
  expect(await shapeOf(phone)).toMatchObject({ width: 220 });

  await tap(phone, 'Save');
  await expect.poll(() => shapeOf(phone)).toMatchObject({ width: 300, height: 36 });
  for (const which of ['island', 'island-preview-shape']) {
    const { x, y } = await shapeOf(phone, which);
    await expect.poll(() => colourAt(phone, { x: x + 3, y: y + 3 })).toBe('#000000');
  }
  expect(await stored(phone, 'settings')).toMatchObject({ cornerRadiusDp: 0, cornersOn: false });
});

test('size, position and colours change the island and survive a restart', async ({ phone }) => {
  await slide(phone, 'Width', 240);
  await slide(phone, 'Height', 40);
  await slide(phone, 'Vertical offset', 4);
  await slide(phone, 'Horizontal offset', -20);
  await slide(phone, 'Side margin', 30);
  await typeColour(phone, 'Background', 'ff8800');
  await typeColour(phone, 'Text', ' #003 ');
  await tap(phone, 'Save');

  await phone.restart();
  await expect.poll(() => shapeOf(phone)).toEqual({ x: 55, y: 4, width: 240, height: 40 });
  await expect.poll(() => colourAt(phone, { x: 130, y: 24 })).toBe('#ff8800');
  await phone.hold();
  await expect.poll(() => shapeOf(phone)).toMatchObject({ x: 30, width: 330 });
  await expect(phone.island.getByText('Low Tide at Dusk')).toHaveCSS('color', 'rgb(0, 0, 51)');
});

const SHAPES = {
  'corners off': [(phone) => control(phone, 'switch', 'Rounded corners').click(), { x: 88, y: 11 }],
  'a small corner radius': [(phone) => slide(phone, 'Corner radius', 2), { x: 88, y: 11 }],
  'the older style': [(phone) => control(phone, 'radio', 'Older').click(), { x: 140, y: 3 }],
} as const;

for (const [name, [change, newlyCovered]] of Object.entries(SHAPES)) {
  test(`${name} changes the island’s shape and survives a restart`, async ({ phone }) => {
    await choose(phone, { bgColor: '#5c1229' });
    await expect.poll(() => colourAt(phone, { x: 140, y: 24 })).toBe('#5c1229');
    expect(await colourAt(phone, newlyCovered)).not.toBe('#5c1229');
    await change(phone);
    await tap(phone, 'Save');
    await phone.restart();
    await expect.poll(() => colourAt(phone, newlyCovered)).toBe('#5c1229');
  });
}

test('a colour comes from the picker or a swatch, and a wrong one changes nothing', async ({
  phone,
}) => {
  const hex = control(phone, 'textbox', 'Hex colour');
  await typeColour(phone, 'Background', '#ff88zz');
  await expectText(phone, 'Use only 0 to 9 and A to F');
  await expectAccessibleDialog(phone);
  await tap(phone, 'Cancel', 'Background colour, #000000');

  await control(phone, 'slider', 'Saturation and brightness').click();
  await expect(hex).toHaveValue(/^#[78].([34].)\1$/);
  await control(phone, 'radio', 'Cream').click();
  await tap(phone, 'Done', 'Fix the text colour');
  await expect(control(phone, 'button', 'Background colour, #F7EAD0')).toBeVisible();
  await expect(phone.app.getByText('Hard to read')).toBeHidden();
});

test('Fit to camera and Reset change only the editor until Save', async ({ phone }) => {
  await choose(phone, { widthDp: 260, offsetXDp: 40 });
  await tap(phone, 'Fit to camera');
  await expect(phone.app.getByText('40 dp')).toBeHidden();
  await expectText(phone, '260 dp');
  await tap(phone, 'Reset');
  await expectText(phone, '220 dp');
  expect(await stored(phone, 'settings')).toMatchObject({ widthDp: 260, offsetXDp: 40 });

  await phone.run(({ sim }) => sim.set({ camera: 'notch' }));
  await tap(phone, 'Fit to camera', 'Save');
  await expect.poll(() => shapeOf(phone)).toMatchObject({ y: 0 });
});

test('leaving asks before unsaved changes are dropped', async ({ phone }) => {
  const older = control(phone, 'radio', 'Older');
  await older.click();
  await tap(phone, 'Back to Style', 'Keep editing');
  await expect(older).toBeChecked();

  await tap(phone, 'System back', 'Discard');
  await expect(older).toBeHidden();
  expect(await stored(phone, 'settings')).toMatchObject({ style: 'newer' });
});
