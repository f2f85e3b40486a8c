import { expect, test } from 'vitest';

import {
  choosePhone,
  costBetween,
  cpuTicks,
  frameCounts,
  memoryMegabytes,
  wakeUps,
} from './readings';

// The samples are written after the tools' known formats; none was captured from a phone.
const listing = (...rows) => ['List of devices attached', ...rows, ''].join('\r\n');

test('one ready phone is chosen, or the one that is named', () => {
  expect(choosePhone(listing('A1\tdevice'))).toBe('A1');
  expect(choosePhone(listing('A1\tdevice', 'B2\tdevice'), 'B2')).toBe('B2');
});

test.each([
  [[], /No phone/],
  [['A1\tunauthorized'], /allow USB debugging/],
  [['A1\tdevice', 'B2\tdevice'], /ANDROID_SERIAL/],
])('%j is refused with its remedy', (rows, message) => {
  expect(() => choosePhone(listing(...rows))).toThrow(message);
});

test('processor time is user plus system, whatever the process is called', () => {
  const rest = 'S 801 801 0 0 -1 1077936448 52011 0 12 0 431 96 7 3 10 -10 58 0 99120';
  expect(cpuTicks(`4242 (app.eyot) ${rest}`)).toBe(527);
  expect(cpuTicks(`4242 (a) b (c) ${rest}`)).toBe(527);
});

test('wake-ups leave out the times that the thread was pushed aside', () => {
  expect(wakeUps('nonvoluntary_ctxt_switches:\t9\nvoluntary_ctxt_switches:\t310\n')).toBe(310);
});

test('frames are those of the process, not of one window', () => {
  const gfxinfo = `** Graphics info for pid 4242 [app.eyot] **
Total frames rendered: 912
Janky frames: 18 (1.97%)
Janky frames (legacy): 40 (4.39%)

Window: Eyot
Total frames rendered: 600
Janky frames: 2 (0.33%)`;
  expect(frameCounts(gfxinfo)).toEqual({ frames: 912, jankyFrames: 18 });
});

test.each([
  'TOTAL PSS:   122880    TOTAL RSS:   204800',
  'TOTAL:   122880    TOTAL SWAP PSS:   12',
])('memory is read from "%s"', (summary) =>
  expect(memoryMegabytes(`  TOTAL   1   2\n App Summary\n  ${summary}`)).toBe(120),
);

test.each([cpuTicks, wakeUps, frameCounts, memoryMegabytes])(
  '%o never makes up a figure',
  (parse) => {
    expect(() => parse('No process found for: app.eyot')).toThrow(/did not report/);
  },
);

test('costs are rates over the time between two readings', () => {
  const first = { seconds: 5, ticks: 500, wakeUps: 100, frames: 50, jankyFrames: 4 };
  const last = { seconds: 35, ticks: 650, wakeUps: 1900, frames: 950, jankyFrames: 13 };
  expect(costBetween(first, last)).toEqual({
    cpuPercent: 5,
    wakeUpsPerSecond: 60,
    framesPerSecond: 30,
    jankyPercent: 1,
  });
  expect(Object.values(costBetween(first, { ...first, seconds: 35 }))).toEqual([0, 0, 0, 0]);
});
