import type { Locator } from '@playwright/test';

import { choose, playSong } from './island/events';
import { expect, test, type PhonePage } from './support';

const radio = (phone: PhonePage, name: string) =>
  phone.app.getByRole('radio', { name, exact: true });
const button = (phone: PhonePage, name: string | RegExp) =>
  phone.screen.getByRole('button', { name });
const settings = (phone: PhonePage) =>
  phone.run(({ runtime }) => runtime.stores.settings.getState());

async function picture(part: Locator) {
  return part.page().screenshot({ clip: await part.boundingBox() });
}

/** The share of a shape's bottom edge that is Limelight's green. */
async function limeAlongEdge(shape: Locator) {
  const { x, y, width, height } = await shape.boundingBox();
  const clip = { x: x + width / 4, y: y + height - 4, width: width / 2, height: 10 };
  const png = await shape.page().screenshot({ clip });
  return shape.page().evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const columns = new Set();
      for (let at = 0; at < data.length; at += 4) {
        const [red, green, blue] = data.subarray(at, at + 3);
        if (green > red + 10 && green > blue + 50) columns.add((at / 4) % image.width);
      }
      return columns.size / image.width;
    },
    [...png],
  );
}

/** Whether two pictures of it, taken a few frames apart, differ. */
async function moves(part: Locator) {
  const before = await picture(part);
  for (let frame = 0; frame < 6; frame++)
    await part.evaluate(() => new Promise(requestAnimationFrame));
  return !before.equals(await picture(part));
}

test.beforeEach(async ({ phone }) => {
  await phone.open({ route: '/style', weather: 'off', clock: 'still', desk: 'off' });
  await button(phone, /^Borders/).click();
  await expect(radio(phone, 'Spectrum')).toBeVisible();
});

async function scrollTo(phone: PhonePage, name: string) {
  await expect(async () => {
    await phone.app.getByRole('radio').evaluateAll((cells) => {
      const top = (cell) => cell.getBoundingClientRect().top;
      cells
        .sort((a, b) => top(a) - top(b))
        .findLast((cell) => top(cell) < innerHeight)
        .scrollIntoView({ block: 'nearest' });
    });
    await expect(radio(phone, name)).toBeAttached({ timeout: 250 });
  }).toPass({ intervals: [50] });
}

test('a style is previewed first, and is on the overlay once applied', async ({ phone }) => {
  await playSong(phone);
  const overlay = phone.island.getByTestId('island');
  const preview = phone.app.getByTestId('island-preview-shape');
  await scrollTo(phone, 'Limelight');
  expect(await limeAlongEdge(preview)).toBe(0);

  await radio(phone, 'Limelight').click();
  await expect(radio(phone, 'Limelight')).toBeChecked();
  await expect.poll(() => limeAlongEdge(preview)).toBe(1);
  expect(await limeAlongEdge(overlay)).toBe(0);

  await button(phone, 'Apply').click();
  await expect(phone.app.getByText('Limelight applied')).toBeVisible();
  await expect.poll(() => limeAlongEdge(overlay)).toBe(1);

  await phone.hold();
  await expect.poll(async () => (await overlay.boundingBox()).height).toBeGreaterThan(150);
  await expect.poll(() => limeAlongEdge(overlay)).toBe(1);
});

test('speed and thickness are applied, and the rest of the look is kept', async ({ phone }) => {
  await choose(phone, { widthDp: 180 });
  for (const name of ['Speed', 'Thickness']) {
    const slider = phone.app.getByRole('slider', { name });
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width - 1, y: height / 2 } });
  }
  await expect(phone.app.getByText('3.0×', { exact: true })).toBeVisible();
  await expect(phone.app.getByText('6 dp', { exact: true })).toBeVisible();
  expect(await settings(phone)).toMatchObject({ borderSpeed: 1, borderThicknessDp: 2 });

  await button(phone, 'Apply').click();
  expect(await settings(phone)).toMatchObject({
    borderSpeed: 3,
    borderThicknessDp: 6,
    borderStyleId: 'static-hairline',
    widthDp: 180,
  });
});

test('leaving asks before an unapplied choice is dropped', async ({ phone }) => {
  await radio(phone, 'Aurora').click();
  await button(phone, /^Back to/).click();
  await button(phone, 'Keep editing').click();
  await expect(radio(phone, 'Aurora')).toBeChecked();

  await button(phone, /^Back to/).click();
  await button(phone, 'Discard').click();
  await expect(radio(phone, 'Aurora')).toHaveCount(0);
  expect((await settings(phone)).borderStyleId).toBe('static-hairline');
});

test('thumbnails move, also far down the list, except in battery saver', async ({ phone }) => {
  await expect.poll(() => moves(radio(phone, 'Spectrum'))).toBe(true);

  await scrollTo(phone, 'Comet');
  const comet = radio(phone, 'Comet');
  await comet.scrollIntoViewIfNeeded();
  await expect.poll(() => moves(comet)).toBe(true);

  await phone.run(({ sim }) => sim.set({ batterySaver: true }));
  await expect.poll(() => moves(comet)).toBe(false);
  await phone.run(({ sim }) => sim.set({ batterySaver: false }));
  await expect.poll(() => moves(comet)).toBe(true);
});
