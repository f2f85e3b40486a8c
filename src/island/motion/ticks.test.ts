import { expect, test } from 'vitest';

import { ACTIVITY_MODULES } from '@/activities/registry';

import { createSimulatedPhone } from '../../../dev/phone';
import { followTicks, nextTickOf } from './ticks';

const { music, alarms, battery } = ACTIVITY_MODULES;

test('compact music ticks only for a rim that fills, and then seldom', () => {
  expect(nextTickOf(music.preview(0), 0, false, false)).toBeNull();
  expect(nextTickOf(music.preview(0), 0, false, true)).toBe(1850);
});

test('a countdown keeps its own beat', () => {
  expect(nextTickOf(alarms.preview(0), 0, false, true)).toBe(1000);
});

test('progress that time does not move needs no tick', () => {
  expect(nextTickOf(battery.preview(0), 0, false, true)).toBeNull();
});

test('ticks catch up with one that was missed, follow each other, and stop', async () => {
  const sim = createSimulatedPhone();
  const start = sim.clock.now();
  const timer = alarms.preview(start);
  const ticks = [];
  await sim.clock.advance(1500);
  const stop = followTicks(
    sim.phone.clock,
    start,
    (now) => nextTickOf(timer, now, false, false),
    (now) => ticks.push(now - start),
  );
  await sim.clock.advance(2000);
  stop();
  await sim.clock.advance(5000);
  expect(ticks).toEqual([1500, 2000, 3000]);
});
