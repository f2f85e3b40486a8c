import { expect, test } from 'vitest';

import { ACTIVITY_MODULES } from '@/activities/registry';

import { nextTickOf } from './ticks';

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
