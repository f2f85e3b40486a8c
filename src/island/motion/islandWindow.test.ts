import { describe, expect, test, vi } from 'vitest';

import { createSimulatedPhone } from '../../../dev/phone';
import { openIslandWindow } from './islandWindow';
import { trackTouches } from './touches';

const FRAME_MS = 16;
const START_DELAY_FRAMES = 2;
const FRAMES_TO_SHOW = 3;
const areaOf = (width, height) => {
  const rect = { x: 200 - width / 2, y: 0, width, height };
  return { drawn: rect, touchable: [rect] };
};
const PILL = areaOf(220, 44);
const CARD = areaOf(368, 200);

/** As on Android, frames come only while they are asked for and the screen is on. */
function start(overlay = {}) {
  const sim = createSimulatedPhone();
  const waiting = [];
  const phone = { clock: sim.phone.clock, overlay: { ...sim.phone.overlay, ...overlay } };
  const needed = () => sim.window.getState().framesNeeded;

  /** Returns how many frames ran. */
  async function pass(ms, { screenOn = true } = {}) {
    let frames = 0;
    for (let passed = 0; passed < ms; passed += FRAME_MS) {
      await sim.clock.advance(FRAME_MS);
      if (!needed() || !screenOn) continue;
      frames++;
      waiting.splice(0).forEach((run) => run(sim.clock.now()));
    }
    return frames;
  }

  const area = () => sim.window.getState().area;
  return {
    ...openIslandWindow(phone, (run) => waiting.push(run)),
    sim,
    needed,
    area,
    pass,
    waiting,
  };
}

describe('frames', () => {
  test('a change takes three frames, and then nothing runs', async () => {
    const { gate, pass, needed, waiting } = start();
    void gate.show();
    expect(await pass(5000)).toBe(3);
    expect([needed(), waiting]).toEqual([false, []]);
  });

  test('a countdown holds frames for about a twentieth of the time', async () => {
    const { gate, pass } = start();
    let frames = 0;
    for (let second = 0; second < 10; second++) {
      void gate.show();
      frames += await pass(1000);
    }
    expect((frames * FRAME_MS) / 10_000).toBeCloseTo(0.05, 2);
  });

  test('motion gets all of its frames even when the first comes late', async () => {
    const { gate, pass } = start();
    void gate.show(320);
    await pass(500, { screenOn: false });
    expect(await pass(1000)).toBe(START_DELAY_FRAMES + 320 / FRAME_MS + FRAMES_TO_SHOW);
  });

  test('a stale timestamp on the first frame does not shorten the animation', async () => {
    const { gate, pass, sim, waiting } = start();
    void gate.show(320);
    waiting.pop()(sim.clock.now() - 150);
    expect(await pass(1000)).toBeGreaterThan(320 / FRAME_MS + FRAMES_TO_SHOW);
  });

  test('frames that never come are given up', async () => {
    const { gate, pass, needed } = start();
    const shown = gate.show(320);
    await pass(2100, { screenOn: false });
    expect([await shown, needed()]).toEqual([false, false]);
  });

  test('frames last until every hold is released', async () => {
    const { gate, pass, needed } = start();
    const [first, second] = [gate.hold(), gate.hold()];
    first();
    await pass(5000);
    expect(needed()).toBe(true);
    second();
    await pass(100);
    expect(needed()).toBe(false);
  });

  test('a root that has gone cannot take frames or room from the next', async () => {
    const { makeRoom, own, sim, pass, needed, area } = start();
    const giveUp = own();
    makeRoom(CARD, 0, () => {});
    makeRoom(PILL, 320, () => {});
    await pass(32);
    giveUp();
    await sim.phone.overlay.setArea(CARD);
    await pass(1000);
    expect([needed(), area()]).toEqual([true, CARD]);
  });
});

describe('room', () => {
  async function showing(first, overlay) {
    const window = start(overlay);
    window.makeRoom(first, 0, () => {});
    await window.pass(100);
    return window;
  }

  test('the island grows only once the window has', async () => {
    const answers = [];
    const { makeRoom, pass } = await showing(PILL, {
      setArea: () => new Promise((answer) => answers.push(answer)),
    });
    const grow = vi.fn();
    makeRoom(CARD, 320, grow);
    answers[0]();
    await pass(100);
    expect(grow).not.toHaveBeenCalled();
    answers[1]();
    await pass(FRAME_MS);
    expect(grow).toHaveBeenCalledOnce();
  });

  test('it shrinks at once and lets touches through, and the window follows', async () => {
    const { makeRoom, pass, area } = await showing(CARD);
    const shrink = vi.fn();
    makeRoom(PILL, 320, shrink);
    expect(shrink).toHaveBeenCalledOnce();
    await pass(300);
    expect(area()).toEqual({ drawn: CARD.drawn, touchable: PILL.touchable });
    await pass(200);
    expect(area()).toEqual(PILL);
  });

  test('a reversal in mid-flight keeps the large window', async () => {
    const { makeRoom, pass, sim } = await showing(CARD);
    makeRoom(PILL, 320, () => {});
    await pass(100);
    makeRoom(CARD, 320, () => {});
    await pass(1000);
    expect(sim.areas.map(({ drawn }) => drawn)).toEqual([CARD.drawn, CARD.drawn, CARD.drawn]);
  });

  test('an island that hides takes no touch while it fades, and then has no window', async () => {
    const { makeRoom, pass, area, needed } = await showing(PILL);
    makeRoom(null, 320, () => {});
    expect(area().touchable).toEqual([]);
    await pass(500);
    expect([area(), needed()]).toEqual([null, false]);
  });

  test('after the screen was off, the window stays shut until old content has been replaced', async () => {
    const { makeRoom, pass, area } = await showing(CARD);
    makeRoom(null, 0, () => {});
    expect(area()).toBeNull();
    await pass(5000, { screenOn: false });
    makeRoom(PILL, 0, () => {});
    await pass(FRAME_MS);
    expect(area()).toBeNull();
    await pass(100);
    expect(area()).toEqual(PILL);
  });

  test('one that starts hidden still tells the phone', async () => {
    const { sim, needed } = await showing(null);
    expect([sim.areas, needed()]).toEqual([[null], false]);
  });

  test('a window that refuses does not stop the island', async () => {
    const { makeRoom, pass } = await showing(PILL, { setArea: () => Promise.reject(new Error()) });
    const grow = vi.fn();
    makeRoom(CARD, 320, grow);
    await pass(FRAME_MS);
    expect(grow).toHaveBeenCalledOnce();
  });
});

test('a swipe presses no button, and frames end once the island has relaxed', async () => {
  const { gate, pass, needed } = start();
  const press = vi.fn();
  const touches = trackTouches({ press, setTouching() {} }, gate, 320);
  touches.setTouching(true);
  touches.startDrag();
  touches.setTouching(false);
  await touches.press();
  expect(press).not.toHaveBeenCalled();

  await pass(500);
  await touches.press();
  expect(press).toHaveBeenCalledOnce();
  expect(needed()).toBe(false);
});
