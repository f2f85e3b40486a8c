import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { EMPTY_SCENE } from '../scene';
import { throttleScene } from './throttleScene';

function createFixture() {
  const scene = createStore(() => EMPTY_SCENE);
  const screen = createStore(() => ({ locked: false }));
  const frameResolvers = [];
  const gate = { show: () => new Promise((resolve) => frameResolvers.push(resolve)) };
  const emittedIds = [];
  const throttled = throttleScene(scene, screen, gate);
  throttled.subscribe(() => emittedIds.push(throttled.getSnapshot().front.id));

  function publishRange(firstId, lastId, state = 'compact') {
    for (let id = firstId; id <= lastId; id++) scene.setState({ state, front: { id } });
  }

  async function flushFrames() {
    frameResolvers.splice(0).forEach((resolve) => resolve(true));
  }

  return { screen, emittedIds, publishRange, flushFrames };
}

test('after the burst limit, emits only the latest scene of each interval', async () => {
  const { emittedIds, publishRange, flushFrames } = createFixture();
  publishRange(1, 100);
  await flushFrames();
  publishRange(101, 200);
  await flushFrames();
  expect(emittedIds).toEqual([1, 2, 3, 4, 5, 100, 200]);
});

test('stops throttling after an interval with no update', async () => {
  const { emittedIds, publishRange, flushFrames } = createFixture();
  publishRange(1, 100);
  await flushFrames();
  await flushFrames();
  publishRange(101, 102);
  expect(emittedIds.slice(-2)).toEqual([101, 102]);
});

test('does not defer an expanded scene', () => {
  const { emittedIds, publishRange } = createFixture();
  publishRange(1, 100);
  publishRange(101, 101, 'expanded');
  expect(emittedIds.at(-1)).toBe(101);
});

test('does not defer an update while the screen is locked', () => {
  const { screen, emittedIds, publishRange } = createFixture();
  publishRange(1, 100);
  screen.setState({ locked: true });
  publishRange(101, 101);
  expect(emittedIds.at(-1)).toBe(101);
});
