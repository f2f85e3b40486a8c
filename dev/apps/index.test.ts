import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { MINUTE } from '@/lib/time';

import { startSetUpPhone } from '../phone/setUp';
import { takeStep } from '../replay/steps';
import { installedApps } from './catalogue';
import { startApps } from './index';
import { parseShapes, shapeAt } from './shapes';

const shapes = parseShapes(readFileSync('dev/cases/notifications.jsonl', 'utf8'));

async function start() {
  const sim = await startSetUpPhone({
    choose: ({ modules }) => modules.setState({ weather: false }),
  });
  const front = () => sim.runtime.island.scene.getState().front;
  return {
    sim,
    apps: startApps(sim, shapes),
    press: (press) => takeStep(sim, { press }),
    words: () => front()?.wording(sim.clock.now()),
  };
}

test('a shape moves in time as a whole, and a time of zero stays unset', () => {
  const at = (id) =>
    shapeAt(
      shapes.find((shape) => shape.id === id),
      1000,
    );
  expect(at('deskclock-timer-running-en')).toMatchObject({
    postedAt: 1000,
    customView: { chronometer: { at: 62_000 } },
  });
  expect(at('deskclock-alarm-ringing-en').when).toBe(0);
  expect(at('dialer-incoming-en').largeIcon).toBe('avatar:Mara Quill');
});

test('5,000 installed apps all differ', () => {
  expect(new Set(installedApps(5000).map(({ packageName }) => packageName)).size).toBe(5000);
});

test('the player goes on to the next track by itself and on command', async () => {
  const { sim, apps, press, words } = await start();
  apps.player.play();
  await sim.clock.advance(222_000);
  expect(words().title).toBe('Above the Treeline');
  await press('next');
  expect(words().title).toBe('Paper Lanterns');
});

test.each(['dialer', 'signal'])('a %s call is answered, timed and hung up', async (app) => {
  const { sim, apps, press, words } = await start();
  apps.calls.ring(app);
  await press('answer');
  await sim.clock.advance(5000);
  expect(words()).toMatchObject({ title: 'Mara Quill', value: '0:05' });
  await press('hangUp');
  expect([sim.posted(), apps.calls.live.getState()]).toEqual([[], []]);
});

test('a timer pauses, resumes, rings and takes another minute', async () => {
  const { sim, apps, press, words } = await start();
  apps.timers.start(MINUTE);
  await sim.clock.advance(20_000);
  await press('action:0');
  await sim.clock.advance(5 * MINUTE);
  expect(words().value).toBe('0:40');
  await press('action:0');
  await sim.clock.advance(40_000);
  await press('snooze');
  expect(words().value).toBe('1:00');
  expect(sim.posted()).toHaveLength(1);
});

test('the stopwatch counts, and stands when paused', async () => {
  const { sim, apps, press, words } = await start();
  apps.stopwatch.startOrPause();
  await sim.clock.advance(7000);
  await press('action:0');
  await sim.clock.advance(7000);
  expect(words().value).toBe('0:07');
});

test('a snoozed alarm rings again after ten minutes', async () => {
  const { sim, apps, press, words } = await start();
  apps.alarm.ring();
  await press('snooze');
  expect(words()).toBeUndefined();
  await sim.clock.advance(10 * MINUTE);
  expect(words().title).toBe('Alarm');
});

test('directions count down to each turn and end on arrival', async () => {
  const { sim, apps, words } = await start();
  apps.maps.start();
  await sim.clock.advance(10_000);
  expect(words().value).toBe('300 m');
  await sim.clock.advance(10 * MINUTE);
  expect(sim.posted()).toEqual([]);
});

test('a dialog that was refused twice gives way to App info', async () => {
  const { sim, apps } = await start();
  sim.grant({ location: false });
  for (let asked = 0; asked < 3; asked++) {
    expect(apps.system.state.getState().pages).toEqual([]);
    await sim.phone.permissions.request('location');
    apps.system.answerDialog(false);
  }
  expect(apps.system.state.getState().pages).toEqual([{ page: 'appInfo' }]);
});
