import { beforeEach, describe, expect, it } from 'vitest';

import { HOUR, MINUTE } from '@/lib/time';

import { OWN_PACKAGE } from '../../../dev/phone/state';
import { startReplay } from '../../../dev/replay';

const on = { modules: { weather: true } };
const OSLO = { lat: 59.9139, lon: 10.7522 };
const inOslo = { settings: { locationSource: 'manual', manualPlace: OSLO } };

let sim, play;
const fetches = () => sim.sent.filter((command) => command === 'weather').length;
const cache = () => sim.runtime.stores.weatherCache.getState();

beforeEach(async () => {
  ({ sim, play } = await startReplay());
});

describe('refreshing', () => {
  it('happens once the interval has passed, and shows the island again', async () => {
    expect(
      (await play(on, { settings: { refreshMin: 30 } }, { wait: 30 * MINUTE - 1 })).state,
    ).toBe('notch');
    expect(await play({ wait: 1 })).toMatchObject({
      state: 'compact',
      sent: ['weather', 'weather'],
    });
  });

  it.each([
    ['the screen', (isOn) => ({ device: { screenOn: isOn } })],
    ['the island', (isOn) => ({ settings: { enabled: isOn } })],
    ['the module', (isOn) => ({ modules: { weather: isOn } })],
    ['the network', (isOn) => ({ device: { online: isOn } })],
  ])('waits while %s is off, also in the background task', async (_, turn) => {
    await play(on, turn(false), { wait: 5 * HOUR });
    await sim.runtime.weather.refreshIfDue();
    expect(fetches()).toBe(1);
    await play(turn(true));
    expect(fetches()).toBe(2);
  });

  it('does not happen on a restart with a fresh cache', async () => {
    await play(on);
    await sim.restart();
    expect(await play({})).toMatchObject({ kind: 'weather', sent: ['weather'] });
  });

  it('by hand waits only for the provider’s expiry', async () => {
    await play(on);
    expect(await sim.runtime.weather.refreshNow()).toBe('updated');
    const reading = { ...cache().reading, expiresAt: sim.clock.now() + MINUTE };
    sim.runtime.stores.weatherCache.setState({ reading });
    expect(await sim.runtime.weather.refreshNow()).toBe('upToDate');
    expect(fetches()).toBe(2);
    await sim.clock.jump(-24 * HOUR);
    expect(await sim.runtime.weather.refreshNow()).toBe('updated');
  });
});

describe('a setback', () => {
  it.each(['fail', 'timeout', 'unreadable', 'refuse'])('(%s) keeps the cache', async (weather) => {
    const view = await play(on, { device: { weather } }, { wait: HOUR + 30_000 });
    expect(view.text).toMatch(/as of 08:00.*18°/);
  });

  it('is not a slow answer', async () => {
    const view = await play(on, { device: { weather: 'slow' } }, { wait: HOUR + 1000 });
    expect(view.text).toMatch(/Updated 08:00.*18°/);
  });

  it('is not waited out for longer because the clock was set back', async () => {
    await play({ device: { weather: 'fail' } }, on, { device: { weather: 'ok', screenOn: false } });
    await sim.clock.jump(-24 * HOUR);
    expect((await play({ device: { screenOn: true } })).text).toContain('18°');
  });

  it('is retried less and less often', async () => {
    const view = await play({ device: { weather: 'fail' } }, on, { wait: HOUR });
    expect([view.order, fetches()]).toEqual([[], 4]);
  });
});

describe('the place', () => {
  it('is asked for when location is denied and no coordinates are set', async () => {
    const view = await play({ permissions: { location: false } }, on);
    expect(view).toMatchObject({ text: expect.stringContaining('Set location'), sent: [] });
    expect((await play({ settings: { manualPlace: OSLO } })).text).toContain('18°');
  });

  it('drops the cache when it changes', async () => {
    expect((await play(on, { device: { online: false } }, inOslo)).order).toEqual([]);
  });

  it('is not given the answer for the one before', async () => {
    await play({ device: { weather: 'slow' } }, on, inOslo, { wait: MINUTE });
    expect([cache().reading.lat, cache().reading.lon, fetches()]).toEqual([59.91, 10.75, 2]);
  });

  it('is read from the device only while the app is open, and kept to two decimals', async () => {
    await play({ device: { position: OSLO } }, on, { wait: 2 * HOUR });
    expect(cache().devicePlace).toEqual({ lat: 52.5, lon: 13.4 });
    await play({ device: { foreground: OWN_PACKAGE } });
    expect(cache().devicePlace).toEqual({ lat: 59.91, lon: 10.75 });
  });
});

it('shows again on unlock, and stays if the owner wants', async () => {
  await play(on, { device: { locked: true } }, { wait: MINUTE });
  expect((await play({ device: { locked: false } })).state).toBe('compact');
  const kept = { settings: { weatherStaysShowing: true, units: 'f' } };
  expect(await play(kept, { wait: MINUTE })).toMatchObject({
    state: 'compact',
    text: expect.stringContaining('65°'),
  });
});
