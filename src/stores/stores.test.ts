import { describe, expect, it, vi } from 'vitest';

import { diskOfVersion1 } from '../../dev/cases/formats/disk';
import stored from '../../dev/cases/formats/stored-1.json';
import { createSimulatedPhone } from '../../dev/phone';
import { settle } from '../../dev/phone/clocks';
import { dataOf, openStores } from './index';

const fixture = (name) => structuredClone(stored[`eyot.${name}`].data);
const text = (data, version = 1) => JSON.stringify({ version, data });
const told = ({ saving }) =>
  saving.status.getState().setAside.map(({ name, cause }) => `${name} ${cause}`);

async function open(entries = {}) {
  const sim = createSimulatedPhone({ disk: new Map(Object.entries(entries)) });
  return { sim, stores: await openStores(sim.phone), restart: () => openStores(sim.phone) };
}

function rejectReads(sim, rejects) {
  return vi.spyOn(sim.phone.storage, 'get').mockImplementation(async (key) => {
    if (rejects(key)) throw new Error('Row too big');
    return sim.disk.get(key) ?? null;
  });
}

describe('version 1 of the stored data', () => {
  it('opens whole, and has every field off its default', async () => {
    const { stores } = await open(Object.fromEntries(diskOfVersion1()));
    for (const [name, defaults] of Object.entries(dataOf((await open()).stores))) {
      expect(stores[name].getState()).toEqual(fixture(name));
      for (const field in defaults) expect(fixture(name)[field]).not.toEqual(defaults[field]);
    }
    expect(told(stores)).toEqual([]);
  });

  it('is what Eyot writes', async () => {
    const { sim, stores } = await open();
    for (const name in dataOf(stores)) stores[name].setState(fixture(name));
    await settle();
    const written = [...sim.disk].map(([key, json]) => [key, JSON.parse(json)]);
    expect(Object.fromEntries(written)).toEqual(stored);
  });
});

describe('a bad value', () => {
  it('falls back alone, or to the end of its range', async () => {
    const bad = { bgColor: 'blue', widthDp: 9000, hapticOn: 'no' };
    const { stores } = await open({ 'eyot.settings': text({ ...fixture('settings'), ...bad }) });
    const repaired = { bgColor: '#000000', widthDp: 400, hapticOn: true };
    expect(stores.settings.getState()).toEqual({ ...fixture('settings'), ...repaired });
  });

  it('costs no other rule, hidden app or preset, and its original is kept', async () => {
    const [night, cafe] = fixture('presets').presets;
    const presets = text({ presets: [{ ...night, name: 7 }, { id: 'no look' }, cafe] });
    const { sim, stores } = await open({
      'eyot.presets': presets,
      'eyot.appRules': text({ rules: { 'org.bad': 3, ...fixture('appRules').rules } }),
      'eyot.hiddenApps': text({ packages: ['org.a', null, 'org.b'] }),
    });
    expect(stores.presets.getState().presets).toEqual([{ ...night, name: 'Unnamed' }, cafe]);
    expect(stores.appRules.getState()).toEqual(fixture('appRules'));
    expect(stores.hiddenApps.getState().packages).toEqual(['org.a', 'org.b']);
    expect(told(stores)).toEqual(['presets repaired', 'appRules repaired', 'hiddenApps repaired']);

    stores.presets.setState({ presets: [] });
    await settle();
    expect(sim.disk.get(`eyot.presets.original.${sim.clock.now()}`)).toBe(presets);
  });

  it('is no news if it is only missing', async () => {
    expect(told((await open({ 'eyot.settings': text({ widthDp: 300 }) })).stores)).toEqual([]);
  });
});

describe('data that cannot be read', () => {
  it.each([
    ['{"version":1,"data":{"widthDp":3', 'unreadable'],
    ['', 'unreadable'],
    ['null', 'unreadable'],
    ['{"data":{}}', 'unreadable'],
    [text('words'), 'unreadable'],
    [text({ widthDp: 300 }, 2), 'newer'],
    ['{"version":2,"shape":"new"}', 'newer'],
  ])('%j is %s: it stays untouched while new choices are kept', async (damaged, cause) => {
    const { sim, stores, restart } = await open({ 'eyot.settings': damaged });
    expect(stores.settings.getState().widthDp).toBe(220);
    stores.settings.setState({ widthDp: 111 });
    await settle();

    const later = await restart();
    expect(later.settings.getState().widthDp).toBe(111);
    expect(told(later)).toEqual([`settings ${cause}`]);
    expect(sim.disk.get('eyot.settings')).toBe(damaged);
  });

  it('is news until the owner dismisses it', async () => {
    const { stores, restart } = await open({ 'eyot.theme': '?' });
    stores.saving.dismissSetAside();
    await settle();
    expect([told(stores), told(await restart())]).toEqual([[], []]);
  });

  it('is not overwritten when its read rejects, and comes back once it reads', async () => {
    const { sim, restart } = await open(Object.fromEntries(diskOfVersion1()));
    const reads = rejectReads(sim, (key) => key === 'eyot.theme');
    const stores = await restart();
    expect(told(stores)).toEqual(['theme unavailable']);
    stores.theme.setState({ theme: 'black' });
    stores.saving.dismissSetAside();
    await settle();
    expect((await restart()).theme.getState().theme).toBe('black');

    reads.mockRestore();
    expect((await restart()).theme.getState()).toEqual(fixture('theme'));
    await settle();
    rejectReads(sim, (key) => key === 'eyot.theme');
    expect(told(await restart())).toEqual(['theme unavailable']);
  });

  it('is not overwritten when every read rejects', async () => {
    const { sim, restart } = await open(Object.fromEntries(diskOfVersion1()));
    const reads = rejectReads(sim, () => true);
    const stores = await restart();
    stores.settings.setState({ widthDp: 111 });
    expect(await stores.saving.flush()).toBe(false);

    reads.mockRestore();
    expect(await stores.saving.flush()).toBe(true);
    expect(Object.fromEntries(sim.disk)).toMatchObject(Object.fromEntries(diskOfVersion1()));
  });
});

describe('writing', () => {
  it('writes nothing while nothing changes', async () => {
    const { sim, stores } = await open();
    stores.settings.setState({ widthDp: 220 });
    await settle();
    expect(sim.disk.size).toBe(0);
  });

  it('folds all that changes during a write into one next write', async () => {
    const { sim, stores } = await open();
    const pending = [];
    const set = vi
      .spyOn(sim.phone.storage, 'set')
      .mockImplementation(() => new Promise((finish) => pending.push(finish)));
    for (let widthDp = 80; widthDp <= 400; widthDp += 1) {
      stores.settings.setState({ widthDp });
      await settle();
    }
    stores.theme.setState({ theme: 'light' });
    expect(set).toHaveBeenCalledTimes(1);

    pending[0]();
    await settle();
    pending[1]();
    await settle();
    expect(set).toHaveBeenCalledTimes(2);
    expect(set).toHaveBeenLastCalledWith({
      'eyot.settings': expect.stringContaining('"widthDp":400'),
      'eyot.theme': expect.stringContaining('light'),
    });
  });

  it.each([
    ['a retry', ({ saving }) => saving.flush()],
    ['any later change', ({ modules }) => modules.setState({ music: false })],
  ])('shows a failed write, which %s makes good', async (_, act) => {
    const { sim, stores, restart } = await open();
    sim.set({ storageFails: true });
    stores.settings.setState({ widthDp: 300 });
    await settle();
    expect(stores.saving.status.getState().failed).toBe(true);

    stores.saving.dismissFailure();
    expect(stores.saving.status.getState().failed).toBe(false);
    await stores.saving.flush();
    expect(stores.saving.status.getState().failed).toBe(true);

    sim.set({ storageFails: false });
    act(stores);
    await settle();
    expect(stores.saving.status.getState().failed).toBe(false);
    expect((await restart()).settings.getState().widthDp).toBe(300);
  });
});
