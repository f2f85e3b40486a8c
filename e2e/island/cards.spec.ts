import { expect, test } from '../support';
import { choose, openCalm, playSong, postMessage, restsAs, ring, startRecording } from './events';

test.beforeEach(({ phone }) => openCalm(phone));

async function expand(phone) {
  await restsAs(phone, 'compact');
  await phone.hold();
  await restsAs(phone, 'expanded');
}

test('the seek bar sends one seek, and waits there for the player', async ({ phone }) => {
  await playSong(phone);
  await expand(phone);
  const bar = phone.island.getByRole('slider', { name: 'Position' });
  const box = await bar.evaluate((element) => element.getBoundingClientRect().toJSON());
  const at = (share) => ({ x: box.x + box.width * share, y: box.y + box.height / 2 });

  await phone.drag(at(0.1), at(0.7525));
  await expect.poll(() => phone.sent()).toEqual([expect.stringMatching(/seek.* 150\d{3}$/)]);
  await phone.skip(1000);
  await expect(bar).toHaveAttribute('aria-valuetext', '2:30 of 3:20');
  expect(await phone.scene()).toMatchObject({ state: 'expanded', kind: 'music' });

  await phone.skip(3000);
  await expect(bar).toHaveAttribute('aria-valuetext', '0:24 of 3:20');
});

test('a live stream has no seek bar, and cannot skip', async ({ phone }) => {
  await playSong(phone, { durationMs: 0, supports: ['play', 'pause'], art: 'gone' });
  await expand(phone);
  await expect(phone.island.getByRole('slider')).toHaveCount(0);
  await expect(phone.island.getByRole('button', { name: 'Next' })).toBeDisabled();
  await expect(phone.island.getByRole('button', { name: 'Pause' })).toBeEnabled();
});

test('a failure message has an opaque background over the music backdrop', async ({ phone }) => {
  await playSong(phone);
  await expand(phone);
  await phone.run(({ sim }) => sim.refuse('media'));
  await phone.card.getByRole('button', { name: 'Pause' }).click();
  await expect(phone.card.getByRole('alert')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});

test('a draft outlives a call, a rotation, a collapse and a failed send', async ({
  phone,
  page,
}) => {
  const field = phone.island.getByRole('textbox', { name: 'Reply' });
  const focusable = () => phone.run(({ sim }) => sim.window.getState().focusable);
  await choose(phone, { hideLandscape: false });
  await postMessage(phone);
  await expand(phone);
  await field.click();
  await expect.poll(focusable).toBe(true);
  await page.keyboard.type('On my way');

  await ring(phone);
  await expect(phone.island.getByRole('button', { name: 'Answer' })).toBeVisible();
  expect(await focusable()).toBe(false);
  await phone.run(({ sim }) => sim.remove('call'));
  await phone.run(({ sim }) => sim.set({ landscape: true }));
  await expand(phone);
  await expect(field).toHaveValue('On my way');

  await phone.run(({ sim }) => sim.refuse('reply'));
  await phone.island.getByRole('button', { name: 'Send' }).click();
  await expect(phone.island.getByRole('alert')).toContainText('Couldn’t send — open app');
  await expect(field).toHaveValue('On my way');

  await phone.run(({ sim }) => sim.allow('reply'));
  await field.click();
  await page.keyboard.press('Enter');
  await expect.poll(() => phone.scene()).toMatchObject({ state: 'compact', order: [] });
  expect((await phone.sent()).at(-1)).toMatch(/^reply .*On my way/);
  expect(await focusable()).toBe(false);
});

test('a recording shows exactly one red dot, whatever is in front', async ({ phone }) => {
  const dots = phone.island.getByTestId('island-red-dot');
  await startRecording(phone);
  await restsAs(phone, 'compact');
  await expect(dots).toHaveCount(1);
  await ring(phone);
  await restsAs(phone, 'expanded');
  await expect(dots).toHaveCount(1);
  await postMessage(phone);
  await phone.tapOutside();
  await restsAs(phone, 'compact');
  expect(await phone.scene()).toMatchObject({ kind: 'calls', bubble: 'notifications' });
  await expect(dots).toHaveCount(1);
});

test('a card that throws is contained, and the island goes on', async ({ phone, faults }) => {
  await playSong(phone);
  await postMessage(phone);
  await phone.run(({ runtime }) => {
    runtime.island.scene.getState().front.payload.positionAt = () => {
      throw new RangeError('planted');
    };
  });
  await expand(phone);
  await expect(phone.island.getByText('This couldn’t be shown')).toBeVisible();
  await expect(phone.island.getByRole('button', { name: 'Pause' })).toBeEnabled();
  await expect
    .poll(() => phone.run(({ runtime }) => runtime.crashes.reports.getState().reports))
    .toHaveLength(1);

  await phone.swipe('left');
  await expect(phone.island.getByRole('textbox', { name: 'Reply' })).toBeVisible();
  expect(faults.splice(0).filter((fault) => !fault.includes('planted'))).toEqual([]);
});
