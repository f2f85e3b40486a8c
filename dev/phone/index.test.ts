import { describe, expect, test } from 'vitest';

import { fitToCamera } from '@/island/fitToCamera';
import { DEFAULT_LOOK } from '@/stores/look';

import { createVirtualClock, VIRTUAL_START } from './clocks';
import { createSimulatedPhone } from './index';
import { KEPT_FOR_REPLY_MS, MOST_POSTED } from './notifications';
import { MOST_RECORDED } from './records';
import { startSetUpPhone } from './setUp';
import { everyGrant, OWN_PACKAGE } from './state';

const message = {
  key: 'm',
  packageName: 'org.example.chat',
  postedAt: VIRTUAL_START,
  title: 'Petra Vale',
  hasContentIntent: true,
  actions: [{ title: 'Reply', freeFormInput: true }],
};
const song = {
  id: 's',
  packageName: 'org.example.player',
  title: 'Low Tide at Dusk',
  state: 'playing',
  durationMs: 222_000,
  positionMs: 0,
  positionAt: VIRTUAL_START,
  speed: 1,
  supports: ['pause', 'seek'],
};
const permitted = (state = {}) =>
  createSimulatedPhone({ state: { granted: everyGrant(true), ...state } });

function heard(source) {
  const events = [];
  source.subscribe((event) => events.push(event));
  return events;
}

describe('the clock', () => {
  test('runs each deadline at its own time, also one set by a promise on the way', async () => {
    const clock = createVirtualClock(0);
    const times = [];
    const note = () => times.push(clock.now());
    clock.schedule(30, note);
    clock.schedule(10, () => Promise.resolve().then(() => clock.schedule(20, note)));
    clock.schedule(25, note)();
    await clock.advance(100);
    expect([...times, clock.now()]).toEqual([20, 30, 100]);
  });

  test('runs deadlines late after a jump', async () => {
    const clock = createVirtualClock(0);
    const times = [];
    clock.schedule(10, () => times.push(clock.now()));
    await clock.jump(100);
    expect(times).toEqual([100]);
  });

  test('runs a deadline that is already past without being moved', async () => {
    const clock = createVirtualClock(100);
    const ranAt = new Promise((resolve) => clock.schedule(10, () => resolve(clock.now())));
    expect(await ranAt).toBe(100);
  });

  test('holds Eyot’s deadlines until the screen comes on', async () => {
    const sim = permitted({ screenOn: false });
    const times = [];
    sim.phone.clock.schedule(VIRTUAL_START + 10, () => times.push(sim.clock.now()));
    await sim.clock.advance(500);
    expect(times).toEqual([]);
    sim.set({ screenOn: true });
    expect(times).toEqual([VIRTUAL_START + 500]);
  });
});

describe('permissions', () => {
  test('notification access brings a snapshot and the sessions, and takes them away', () => {
    const sim = createSimulatedPhone();
    const events = heard(sim.phone.notifications);
    const sessions = heard(sim.phone.media.sessions);
    sim.post(message);
    sim.set({ media: [song] });
    sim.grant({ notificationAccess: true });
    sim.grant({ notificationAccess: false });
    expect(events.map((event) => event.notifications)).toEqual([[message], []]);
    expect(sessions).toEqual([[song], []]);
  });

  test('nothing works without its own', async () => {
    const sim = createSimulatedPhone({ state: { media: [song], foreground: OWN_PACKAGE } });
    const { phone } = sim;
    sim.post(message);
    const outcomes = await Promise.allSettled([
      phone.notifications.open('m'),
      phone.notifications.reply('m', 0, 'ok'),
      phone.media.send('s', 'pause'),
      phone.calls.answer(),
      phone.calls.findContact('1'),
      phone.overlay.openShade(),
    ]);
    expect(outcomes.filter(({ status }) => status !== 'rejected')).toEqual([]);
    expect(await phone.bluetooth.read()).toBeNull();
    expect(await phone.location.read()).toBeNull();
    expect(await phone.foregroundApp.read()).toBeNull();
    expect(await phone.apps.list()).toEqual([]);
  });

  test('the position can be read only while Eyot is open', async () => {
    const sim = permitted();
    expect(await sim.phone.location.read()).toBeNull();
    sim.set({ foreground: OWN_PACKAGE });
    expect(await sim.phone.location.read()).toEqual({ lat: 52.5, lon: 13.4 });
  });

  test('each loss gets one notice, even with the process dead', () => {
    const sim = permitted();
    sim.phone.permissions.noticeLossOf(['overlay']);
    sim.killProcess();
    sim.grant({ overlay: false });
    sim.grant({ overlay: false, accessibility: false });
    expect(sim.sent).toEqual(['notice']);
  });
});

describe('commands', () => {
  test('only a reply outlives its notification, and only for a while', async () => {
    const sim = permitted();
    const { notifications } = sim.phone;
    sim.post(message);
    sim.remove('m');
    await expect(notifications.fireAction('m', 0)).rejects.toThrow();
    await expect(notifications.reply('m', 0, 'ok')).resolves.toBeUndefined();
    await sim.clock.advance(KEPT_FOR_REPLY_MS);
    await expect(notifications.reply('m', 0, 'ok')).rejects.toThrow();
  });

  test('a refused one fails and is still logged', async () => {
    const sim = permitted({ media: [song] });
    sim.refuse('media');
    await expect(sim.phone.media.seek('s', 1500)).rejects.toThrow();
    expect(sim.sent).toEqual(['media seek 1500']);
  });

  test.each([
    ['slow', 'ok'],
    ['timeout', 'unreachable'],
    ['fail', 'unreachable'],
    ['refuse', 'refused'],
  ])('weather that is set to %s ends as %s', async (weather, status) => {
    const sim = permitted({ weather });
    const fetching = sim.phone.weather.fetch(1, 2);
    await sim.clock.advance(10_000);
    expect((await fetching).status).toBe(status);
  });
});

test('the default look already fits its camera', async () => {
  expect(fitToCamera(DEFAULT_LOOK, await permitted().phone.screen.read())).toEqual(DEFAULT_LOOK);
});

test('it stays bounded under 100,000 events', async () => {
  const sim = permitted();
  for (let count = 0; count < 100_000; count++) {
    sim.post({ ...message, key: `m${count}` });
    await sim.phone.notifications.open(`m${count}`);
  }
  expect(sim.posted()).toHaveLength(MOST_POSTED);
  expect(sim.sent).toHaveLength(MOST_RECORDED);
});

test('a restarted Eyot finds its data and what the phone is doing', async () => {
  const sim = await startSetUpPhone({
    choose: ({ modules }) => modules.setState({ weather: false }),
  });
  expect(sim.runtime.island.scene.getState().state).toBe('notch');
  sim.set({ media: [song] });
  const { stores, island } = await sim.restart();
  expect(stores.setup.getState().finished).toBe(true);
  expect(island.scene.getState().front.kind).toBe('music');
  expect(sim.sent).toEqual([]);
});
