import { expect, test } from '../support';
import { choose, framesNeeded, playSong, restsAs, startRecording, stopFrames } from './events';

const SETTLING = { timeout: 60_000 };

test.beforeEach(async ({ phone, page }) => {
  await page.clock.install();
  await phone.open({ weather: 'off', clock: 'still', desk: 'off' });
  await phone.skip(10_000);
  await restsAs(phone, 'notch');
  await stopFrames(phone);
  await phone.island.evaluate(() => {
    const { prototype } = window.CanvasKit.Surface;
    const { flush } = prototype;
    window.draws = 0;
    prototype.flush = function (...rest) {
      window.draws++;
      return flush.apply(this, rest);
    };
  });
});

/** Counted over two seconds of the page's clock, which are a whole number of its 16 ms frames. */
async function drawsInASecond(phone) {
  const draws = () => phone.island.evaluate(() => window.draws);
  const before = await draws();
  await phone.page.clock.runFor(2000);
  return ((await draws()) - before) / 2;
}

async function expectRest(phone) {
  await expect
    .poll(
      async () => ({ draws: await drawsInASecond(phone), frames: await framesNeeded(phone) }),
      SETTLING,
    )
    .toEqual({ draws: 0, frames: false });
}

test('a waveform and a moving border share 30 draws a second, and stop', async ({ phone }) => {
  await choose(phone, { borderStyleId: 'rainbow-spectrum' });
  await playSong(phone);
  await expect.poll(() => drawsInASecond(phone), SETTLING).toBe(30);
  expect(await framesNeeded(phone)).toBe(true);

  await phone.run(({ sim }) => sim.set({ batterySaver: true }));
  await expectRest(phone);

  await phone.run(({ sim }) => sim.set({ batterySaver: false, screenOn: false }));
  await expectRest(phone);
  expect(await phone.run(({ sim }) => sim.window.getState().area)).toBeNull();

  await phone.run(({ sim }) => sim.set({ screenOn: true }));
  await playSong(phone, { state: 'paused' });
  await phone.skip(6000);
  await expectRest(phone);
  await expect(phone.island.getByTestId('island-compact')).toBeVisible();
});

test('charging settles, and a running time asks for frames only as it ticks', async ({ phone }) => {
  await phone.run(({ sim }) => sim.set({ battery: { percent: 64, charging: true, plug: 'ac' } }));
  await phone.skip(6000);
  await expectRest(phone);
  await expect(phone.island.getByText('64%')).toBeVisible();

  await startRecording(phone);
  await phone.page.clock.runFor(100);
  await phone.skip(6000);
  await expectRest(phone);

  await phone.skip(1000);
  await expect(phone.island.getByText('0:07')).toBeVisible();
  expect(await framesNeeded(phone)).toBe(true);
  await phone.page.clock.runFor(64);
  expect(await framesNeeded(phone)).toBe(false);
  await phone.skip(1000);
  expect(await drawsInASecond(phone)).toBe(0);
});

test('with reduced motion, the island takes its shape without a morph', async ({ phone, page }) => {
  await phone.run(({ sim }) => sim.set({ reduceMotion: true }));
  await playSong(phone);
  const widths = new Set();
  for (let frame = 0; frame < 10; frame++) {
    widths.add((await phone.island.getByTestId('island').boundingBox()).width);
    await page.clock.runFor(16);
  }
  expect([...widths].filter((width) => width !== 96)).toEqual([220]);
});
