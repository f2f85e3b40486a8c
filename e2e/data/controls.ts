import { AxeBuilder } from '@axe-core/playwright';

import type { StoredData, StoreName } from '../../src/stores';
import { expect, type PhonePage } from '../support';

export function control(
  phone: PhonePage,
  role: 'button' | 'radio' | 'switch' | 'textbox' | 'slider',
  name: string | RegExp,
) {
  return phone.screen.getByRole(role, { name, exact: true });
}

export async function tap(phone: PhonePage, ...buttons: (string | RegExp)[]) {
  for (const name of buttons) await control(phone, 'button', name).click();
}

export function expectText(phone: PhonePage, text: string | RegExp) {
  return expect(phone.screen.getByText(text).filter({ visible: true })).toBeVisible();
}

/** Goes from Home to a screen under Settings. */
export async function openSetting(phone: PhonePage, title: string) {
  await phone.app.getByRole('tab', { name: 'Settings' }).click();
  await tap(phone, new RegExp(`^${title}`));
}

export function stored<Name extends StoreName>(phone: PhonePage, name: Name) {
  const read = phone.run(({ runtime }, store: StoreName) => runtime.stores[store].getState(), name);
  return read as Promise<StoredData[Name]>;
}

/** Drags a slider, watching its visible value, until that is the one wanted. */
export async function slide(phone: PhonePage, label: string, wanted: number) {
  const slider = control(phone, 'slider', label);
  const shown = async () => {
    await slider.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))),
    );
    const words = await slider.locator('xpath=ancestor::*[normalize-space()][1]').innerText();
    return parseFloat(words.replace(label, '').replace('−', '-'));
  };
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;
  let [left, right] = [x, x + width];
  await phone.page.mouse.down();
  await expect(async () => {
    if (right - left < 0.05) [left, right] = [x, x + width];
    const middle = (left + right) / 2;
    await phone.page.mouse.move(middle, y + height / 2);
    const value = await shown();
    if (value < wanted) left = middle;
    if (value > wanted) right = middle;
    expect(value).toBe(wanted);
  }).toPass({ intervals: [0], timeout: 30_000 });
  await phone.page.mouse.up();
}

/** The colour that is really on the phone's screen at a point. */
export async function colourAt(phone: PhonePage, point: { x: number; y: number }) {
  const clip = { ...(await phone.toPage(point)), width: 1, height: 1 };
  const png = await phone.page.screenshot({ clip });
  return phone.page.evaluate(
    async (bytes) => {
      const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
      canvas.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      const channels = [...canvas.getImageData(0, 0, 1, 1).data.slice(0, 3)];
      return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
    },
    [...png],
  );
}

/** Where the real island, or another part with a test id, lies on the phone's screen. */
export function shapeOf(phone: PhonePage, which = 'island') {
  return phone.screen
    .getByTestId(which)
    .filter({ visible: true })
    .evaluate((shape) => {
      const box = shape.getBoundingClientRect();
      const [x, y, width, height] = [box.x, box.y, box.width, box.height].map(Math.round);
      return { x, y, width, height };
    });
}

export async function expectAccessibleDialog(phone: PhonePage) {
  await expect(phone.screen.getByRole('dialog')).toBeVisible();
  const axe = new AxeBuilder({ page: phone.page }).include(['iframe', '[role="dialog"]']);
  const faults = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(faults).toEqual([]);
}
