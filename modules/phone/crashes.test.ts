import { expect, test } from 'vitest';

import { createVirtualClock } from '../../dev/phone/clocks';
import { captureCrashes } from './crashes';

function setUp(listener, { logMessages = false } = {}) {
  const passedOn = [];
  let handler = (error, isFatal) => passedOn.push({ error, isFatal });
  const errors = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
  const clock = createVirtualClock(0);
  const stop = captureCrashes({ errors, clock, logMessages }).subscribe(listener);
  return { passedOn, clock, stop, crash: (error) => handler(error, true) };
}

test('the process ends only once the report is stored', async () => {
  let stored;
  const { passedOn, clock, crash } = setUp(() => new Promise((resolve) => (stored = resolve)));
  crash(new Error('broken'));
  await clock.advance(500);
  expect(passedOn).toEqual([]);
  stored();
  await clock.advance(0);
  expect(passedOn).toMatchObject([{ isFatal: true }]);
});

test.each([
  ['hangs', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('disk full'))],
])('a report that %s does not swallow the crash', async (_, listener) => {
  const { passedOn, clock, crash } = setUp(listener);
  crash(new Error('broken'));
  await clock.advance(2000);
  expect(passedOn).toHaveLength(1);
});

test('the system log gets the type and the stack, but no message', async () => {
  const { passedOn, clock, crash } = setUp(async () => {});
  crash(new TypeError('Meet at the north pier'));
  await clock.advance(0);
  const { message, stack } = passedOn[0].error;
  expect(message).toBe('TypeError');
  expect(stack).toMatch(/^TypeError\n {4}at /);
  expect(stack).not.toContain('pier');
});

test('a debug build shows the whole error, and unsubscribing restores the usual handler', async () => {
  const heard = [];
  const error = new Error('broken');
  const { passedOn, clock, crash, stop } = setUp(async (caught) => heard.push(caught), {
    logMessages: true,
  });
  crash(error);
  await clock.advance(0);
  stop();
  crash(error);
  expect(heard).toEqual([error]);
  expect(passedOn.map((passed) => passed.error)).toEqual([error, error]);
});
