import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { EMPTY_SCENE } from '../scene';
import { paceScene } from './pace';

function start() {
  const scene = createStore(() => EMPTY_SCENE);
  const waiting = [];
  const drawn = [];
  const paced = paceScene(scene, { show: () => new Promise((done) => waiting.push(done)) });
  paced.subscribe(() => drawn.push(paced.current().front.id));
  const arrive = (from, to, state = 'compact') => {
    for (let id = from; id <= to; id++) scene.setState({ state, front: { id } });
  };
  const frames = async () => waiting.splice(0).forEach((done) => done(true));
  return { drawn, arrive, frames };
}

test('a flood is drawn once every few frames, and ends on the latest', async () => {
  const { drawn, arrive, frames } = start();
  arrive(1, 100);
  await frames();
  arrive(101, 200);
  await frames();
  await frames();
  arrive(201, 202);
  expect(drawn).toEqual([1, 2, 3, 4, 5, 100, 200, 201, 202]);
});

test('a card never waits behind a flood', () => {
  const { drawn, arrive } = start();
  arrive(1, 100);
  arrive(999, 999, 'expanded');
  expect(drawn.at(-1)).toBe(999);
});
