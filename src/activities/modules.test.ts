import { beforeEach, describe, expect, it } from 'vitest';

import { HOUR } from '@/lib/time';

import { VIRTUAL_START } from '../../dev/phone/clocks';
import { startReplay } from '../../dev/replay';
import * as sample from '../../dev/replay/samples';
import { ACTIVITY_MODULES } from './registry';

const { download, earbuds, plugged, screenRecording, song } = sample;

let sim, play;

beforeEach(async () => {
  ({ sim, play } = await startReplay());
});

it.each(Object.keys(ACTIVITY_MODULES))(
  'a sample of %s shows briefly and sends nothing',
  async (kind) => {
    sim.runtime.island.showSample(kind);
    const view = await play(song());
    expect(view.kind).toBe(kind);
    await play(...view.buttons.map((press) => ({ press })));
    expect(await play({ wait: 5000 })).toMatchObject({ order: ['music'], sent: [] });
  },
);

it.each([
  [
    'directions posted again as they were',
    sample.directions(),
    sample.directions({ postedAt: VIRTUAL_START + 9000 }),
  ],
  ['another app opening during music', song(), { device: { foreground: 'org.example.notes' } }],
])('leaves the scene alone for %s', async (_, first, next) => {
  await play(first, { wait: 9000 });
  const scene = sim.runtime.island.scene.getState();
  await play(next);
  expect(sim.runtime.island.scene.getState()).toBe(scene);
});

describe('music', () => {
  it('is not hidden by a player whose rule is off', async () => {
    await play(song(), { appRule: { packageName: 'video', showOnIsland: false } });
    const [playing] = sim.state.getState().media;
    const media = [{ ...playing, id: 'video', packageName: 'video', title: 'Clip' }, playing];
    expect((await play({ device: { media } })).text).toContain('Low Tide');
  });

  it('hides while its player is in front, if chosen', async () => {
    const inPlayer = { device: { foreground: sample.PLAYER_PACKAGE } };
    expect((await play(song(), inPlayer)).kind).toBe('music');
    expect((await play({ settings: { hideMusicInPlayer: true } })).kind).toBeNull();
  });

  it('comes back when it plays again after leaving', async () => {
    expect((await play(song(), song(false), { wait: HOUR }, song(false))).kind).toBeNull();
    expect((await play(song())).kind).toBe('music');
  });

  it('offers only what the player supports', async () => {
    const radio = { media: { ...song().media, supports: ['pause'] } };
    expect((await play(radio)).buttons).toEqual(['pause', 'open']);
  });
});

describe('battery', () => {
  it('says for four seconds that charging is held', async () => {
    expect((await play(plugged(80), plugged(80, false))).text).toContain('Charging paused');
    expect((await play({ wait: 4000 }, plugged(80, false))).order).toEqual([]);
  });

  it('shows charging only briefly, if chosen', async () => {
    const briefly = (chargingOnlyBriefly) => ({ settings: { chargingOnlyBriefly } });
    expect((await play(briefly(true), plugged(50), { wait: 4000 }, plugged(51))).kind).toBeNull();
    expect((await play(briefly(false))).kind).toBe('battery');
  });

  it('says that it is full once for each plug-in, and not again after a restart', async () => {
    const unplugged = { battery: { percent: 100, charging: false, plug: 'none' } };
    expect((await play(plugged(99), plugged(100), plugged(100, false))).text).toContain('Fully');
    expect((await play(plugged(99), plugged(100))).order).toEqual([]);
    expect((await play(unplugged, plugged(100))).text).toContain('Fully');
    await sim.restart();
    expect((await play(plugged(99), plugged(100))).order).toEqual([]);
  });

  it('keeps an unseen alert through a night of dipping and refilling', async () => {
    await play({ device: { screenOn: false } }, plugged(100), { wait: HOUR });
    const view = await play(plugged(99), plugged(100), { device: { screenOn: true } });
    expect(view.text).toContain('Fully charged');
  });

  it('forgets a waiting alert on unplugging', async () => {
    const unplugged = { battery: { percent: 100, charging: false, plug: 'none' } };
    await play({ device: { screenOn: false } }, plugged(100), unplugged, { wait: HOUR });
    expect((await play({ device: { screenOn: true } })).order).toEqual([]);
  });
});

describe('Bluetooth', () => {
  it('takes a late level in place', async () => {
    expect((await play(earbuds(true, -1))).text).toContain('—');
    expect((await play({ wait: 3000 }, earbuds(true, 80))).text).toContain('80%');
    expect((await play({ wait: 1000 })).order).toEqual([]);
  });

  it('announces each disconnection and reconnection', async () => {
    expect((await play(earbuds(true), { wait: HOUR }, earbuds(false))).text).toContain(
      'Disconnected',
    );
    expect((await play({ wait: HOUR }, earbuds(true))).text).toContain('Connected');
  });

  it('announces nothing on a restart or a change of permission', async () => {
    await play(earbuds(true), { wait: HOUR });
    await sim.restart();
    const access = (bluetooth) => ({ permissions: { bluetooth } });
    expect((await play(access(false), access(true))).order).toEqual([]);
  });
});

describe('recording', () => {
  it('keeps its dot and its time whatever the app’s rule', async () => {
    const rule = { appRule: { packageName: 'com.android.systemui', showOnIsland: false } };
    const again = screenRecording({ postedAt: VIRTUAL_START + 12_000 });
    const view = await play(rule, screenRecording(), { wait: 12_000 }, again);
    expect(view).toMatchObject({ redDot: true, text: expect.stringContaining('0:12') });
  });

  it('brings back a listener that had dropped away', async () => {
    expect((await play({ device: { listenerBound: false } }, screenRecording())).redDot).toBe(true);
  });
});

it('asks for a listener that stays unbound, and restores what is live', async () => {
  expect((await play(song(), { device: { listenerBound: false } })).order).toEqual([]);
  expect((await play({ wait: 5000 })).order).toEqual(['music']);
});

describe('progress', () => {
  it('shows only if chosen, and keeps to the lock screen’s rules', async () => {
    expect((await play(download())).order).toEqual([]);
    expect((await play({ settings: { showProgress: true } })).text).toBe('Files · plan.pdf · 45%');
    const locked = await play({ device: { locked: true } });
    expect(locked).toMatchObject({ text: 'Files · Unlock to read', buttons: ['open'] });
  });
});

describe('the glance card', () => {
  it('lists battery, weather, the next alarm and connected devices', async () => {
    const alarm = { device: { nextAlarmAt: VIRTUAL_START + 23 * HOUR } };
    await play({ modules: { weather: true } }, alarm, earbuds(true, 80), { wait: 20_000 });
    expect((await play({ gesture: 'tap' })).text).toBe(
      'Fri 15 Jan · At a glance · 50% On battery · 18° Partly cloudy · 07:00 Tomorrow · Buds 80%',
    );
  });
});

describe('the permission-lost notice', () => {
  it('comes for notification access too, but not while the island is switched off', async () => {
    await play({ permissions: { notificationAccess: false } }, { settings: { enabled: false } });
    expect((await play({ permissions: { overlay: false } })).sent).toEqual(['notice']);
  });
});
