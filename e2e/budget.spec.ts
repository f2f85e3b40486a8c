import { installCounters } from '../dev/profiling/counters';
import {
  ANIMATED_SCENARIOS,
  SEEK_BAR_SCENARIO,
  STATIC_SCENARIOS,
  TICKING_SCENARIOS,
} from '../dev/profiling/scenarios';
import { stopFrames } from './island/events';
import { expect, test } from './support';
import { countWorkDuring } from './support/workCounts';

const NO_WORK = {
  drawCount: 0,
  renderCount: 0,
  timerCount: 0,
  frameCallbackCount: 0,
  framesNeededMs: 0,
};

// The page's and the phone's clocks are both fake, so no count depends on the machine's speed.
test.beforeEach(async ({ phone, page }) => {
  await page.clock.install();
  await page.addInitScript(installCounters);
  await phone.open({ weather: 'off', clock: 'still', desk: 'off' });
  await phone.run(({ runtime }) => runtime.pictures.load('cover:dusk'));
  await stopFrames(phone);
});

/** Runs every frame for the first `steppedMs` of each second, and fast-forwards the remainder. */
async function advanceClocks(phone, { seconds, steppedMs }) {
  for (let second = 0; second < seconds; second++) {
    await phone.skip(1000);
    await phone.page.clock.runFor(steppedMs);
    await phone.page.clock.fastForward(1000 - steppedMs);
  }
}

async function setUpScenario(phone, { steps, expectedScene }) {
  // Frames run between steps, so that an animation starts before a later step stops it.
  for (const step of steps) {
    await phone.playSteps(step);
    await phone.page.clock.runFor(64);
  }
  await advanceClocks(phone, { seconds: 3, steppedMs: 96 });
  expect(await phone.scene()).toMatchObject(expectedScene);
}

/** Retries, because images decode in real time and a late one causes a render. */
function expectWorkCounts(phone, interval) {
  const countWork = () => countWorkDuring(phone, () => advanceClocks(phone, interval));
  return expect.poll(countWork, { timeout: 120_000 });
}

for (const [name, scenario] of Object.entries(STATIC_SCENARIOS)) {
  test(`${name}: no draw, render, timer or frame request`, async ({ phone }) => {
    await setUpScenario(phone, scenario);
    const seconds = scenario.durationMs / 1000;
    await expectWorkCounts(phone, { seconds, steppedMs: 0 }).toMatchObject(NO_WORK);
    expect(await phone.scene()).toMatchObject(scenario.expectedScene);
  });
}

for (const [name, scenario] of Object.entries(TICKING_SCENARIOS)) {
  test(`${name}: one update a second, with frames released in between`, async ({ phone }) => {
    await setUpScenario(phone, scenario);
    const counts = await countWorkDuring(phone, () =>
      advanceClocks(phone, { seconds: 20, steppedMs: 160 }),
    );
    expect(counts).toMatchObject({ drawCount: 0, renderCount: 20, timerCount: 20 });
    expect(counts.framesNeededMs / counts.elapsedMs).toBeLessThan(0.15);
  });
}

for (const name of ['music', 'music, moving border']) {
  test(`${name}: 30 draws a second, with no render or timer`, async ({ phone }) => {
    await setUpScenario(phone, ANIMATED_SCENARIOS[name]);
    await expectWorkCounts(phone, { seconds: 2, steppedMs: 1000 }).toMatchObject({
      drawCount: 60,
      renderCount: 0,
      timerCount: 0,
    });
  });
}

test('expanded seek bar: one update a second', async ({ phone }) => {
  await setUpScenario(phone, SEEK_BAR_SCENARIO);
  await expectWorkCounts(phone, { seconds: 4, steppedMs: 48 }).toMatchObject({
    renderCount: 4,
    timerCount: 4,
  });
});

test('the counters detect a polling timer', async ({ phone }) => {
  await setUpScenario(phone, STATIC_SCENARIOS.idle);
  await phone.island.evaluate(() => setInterval(() => {}, 500));
  await expectWorkCounts(phone, { seconds: 2, steppedMs: 1000 }).toMatchObject({ timerCount: 4 });
});

test('the counters detect a requestAnimationFrame loop', async ({ phone }) => {
  await setUpScenario(phone, STATIC_SCENARIOS.idle);
  await phone.island.evaluate(() => {
    const requestFrame = () => requestAnimationFrame(requestFrame);
    requestFrame();
  });
  await expectWorkCounts(phone, { seconds: 2, steppedMs: 1000 }).toMatchObject({
    frameCallbackCount: 125,
  });
});
