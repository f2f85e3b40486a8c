import { beforeEach, expect, it } from 'vitest';

import { MINUTE } from '@/lib/time';

import { VIRTUAL_START } from '../../../dev/phone/clocks';
import { startReplay } from '../../../dev/replay';
import { ringingAlarm, runningTimer } from '../../../dev/replay/samples';

let sim, play;
const front = () => sim.runtime.island.scene.getState().front;

beforeEach(async () => {
  ({ sim, play } = await startReplay());
});

it('counts a timer down, with a ring and its own buttons', async () => {
  const view = await play(runningTimer(), { wait: 4 * MINUTE + 300 });
  expect(view.text).toBe('Clock · Pasta · Ends at 08:10 · 6:00');
  expect(front().progress(sim.clock.now())).toBeCloseTo(0.6);
  expect(front().nextTickAt(sim.clock.now())).toBe(sim.clock.now() + 700);
  expect(front().controls.map(({ label }) => label)).toEqual(['Pause', 'Add 1 min', 'Open']);
});

it('starts with a full ring for a shorter timer that takes over the notification', async () => {
  await play(runningTimer(), runningTimer({ when: VIRTUAL_START + MINUTE }));
  expect(front().progress(sim.clock.now())).toBe(1);
});

it('restores a timer after a restart', async () => {
  await play(runningTimer(), { wait: MINUTE });
  await sim.restart();
  expect((await play({})).text).toContain('9:00');
});

it('drops a timer a minute after its end', async () => {
  expect((await play(runningTimer(), { wait: 11 * MINUTE - 1 })).kind).toBe('alarms');
  expect(await play({ wait: 1 }, runningTimer())).toMatchObject({ order: [], sent: [] });
});

it('counts that minute from the start of ringing when the end is unknown', async () => {
  const ringing = (postedAt) =>
    ringingAlarm({ title: 'Timer', channelId: 'timer', actions: [{ title: 'Stop' }], postedAt });
  await play(ringing(VIRTUAL_START), { wait: 50_000 }, ringing(VIRTUAL_START + 50_000));
  expect((await play({ wait: 9999 })).kind).toBe('alarms');
  expect((await play({ wait: 1 })).kind).toBeNull();
});

it('keeps a paused timer still for as long as it is posted', async () => {
  const chronometer = { at: VIRTUAL_START + 95_000, countDown: true, running: false };
  const actions = [{ title: 'Resume' }];
  const paused = runningTimer({ chronometer: undefined, customView: { chronometer }, actions });
  expect((await play(paused, { wait: 30 * MINUTE })).text).toBe('Clock · Paused · Pasta · 1:35');
  expect(front().nextTickAt(sim.clock.now())).toBeNull();
});

it('does not stutter when an app posts the time a little late', async () => {
  await play(runningTimer(), runningTimer({ when: VIRTUAL_START + 600_400 }));
  expect((await play({})).text).toContain('10:00');
});

it('shows several timers', async () => {
  const view = await play(runningTimer(), runningTimer({ key: 'eggs', title: 'Eggs' }));
  expect(view).toMatchObject({ order: ['alarms', 'alarms'], bubble: 'alarms' });
});

it('offers only Open for an alarm with no actions', async () => {
  expect((await play(ringingAlarm({ actions: [] }))).buttons).toEqual(['open']);
});

it('shows actions that it cannot tell apart under their own labels', async () => {
  await play(ringingAlarm({ actions: [{ title: 'Qapla' }, { title: 'Mev' }] }));
  expect(front().controls.map(({ label }) => label)).toEqual(['Qapla', 'Mev', 'Open']);
});
