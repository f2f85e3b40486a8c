import { activeCall, directions, message, screenRecording, song } from '../../dev/replay/samples';
import { expect, test } from '../support';
import { openCalm, restsAs, stopFrames } from './events';

// Each test pauses the page's clock before a transition, so it asserts on the first frame.
test.beforeEach(async ({ phone, page }) => {
  await page.clock.install();
  await openCalm(phone);
});

async function pauseAfter(phone, steps) {
  await phone.playSteps(...steps);
  await restsAs(phone, 'compact');
  await stopFrames(phone);
}

/** The product of the opacities of the element and its ancestors. */
function getEffectiveOpacity(locator) {
  return locator.evaluate((element) => {
    let opacity = 1;
    for (let node = element; node; node = node.parentElement) {
      opacity *= Number(getComputedStyle(node).opacity);
    }
    return opacity;
  });
}

test('locking removes a secret notification’s bubble icon without a fade', async ({ phone }) => {
  await pauseAfter(phone, [song(), message('Ferry is late', { visibility: 'secret' })]);
  const icon = phone.island.locator('img');
  await expect(icon).toHaveCount(1);

  await phone.playSteps({ device: { locked: true } });
  await expect(icon).toHaveCount(0);
});

test('locking removes a private message line without a fade', async ({ phone }) => {
  await pauseAfter(phone, [message('Ferry is late')]);
  await expect(phone.island).toContainText('Ferry is late');

  await phone.playSteps({ device: { locked: true } });
  await expect(phone.island).not.toContainText(/Petra Vale|Ferry is late/);
});

for (const locked of [true, false]) {
  test(`${locked ? 'locking' : 'unlocking'} leaves public content opaque`, async ({ phone }) => {
    await pauseAfter(phone, [{ device: { locked: !locked } }, directions()]);

    await phone.playSteps({ device: { locked } });
    expect(await getEffectiveOpacity(phone.pill.getByText('350 m'))).toBe(1);
  });
}

test('the trailing value does not jump onto a red dot that is fading out', async ({ phone }) => {
  await pauseAfter(phone, [activeCall(), directions(), screenRecording()]);

  await phone.playSteps({ remove: 'recording' });
  expect(await getEffectiveOpacity(phone.pill.getByText('0:00'))).toBe(0);
});
