import { describe, expect, it, vi } from 'vitest';

import { dataOf, openStores } from '@/stores';
import { DEFAULT_LOOK } from '@/stores/look';

import version1 from '../../dev/cases/formats/backup-1.json';
import { diskOfVersion1 } from '../../dev/cases/formats/disk';
import { createSimulatedPhone } from '../../dev/phone';
import { exportBackup, importBackup, pickBackup } from './index';
import { readBackup } from './read';
import { summariseArrivals } from './summary';

const TEXT = JSON.stringify(version1, null, 2);
const [NIGHT, CAFE] = version1.presets;
const preset = (name, id = name) => ({ ...NIGHT, id, name, settingsSnapshot: DEFAULT_LOOK });

async function openPhone(disk = new Map()) {
  const sim = createSimulatedPhone({ disk });
  const context = {
    phone: sim.phone,
    facts: { system: sim.state },
    stores: await openStores(sim.phone),
  };
  return {
    ...sim,
    ...context,
    onDisk: async () => dataOf(await openStores(sim.phone)),
    presets: () => context.stores.presets.getState().presets,
    async take(text) {
      sim.offerFile('backup.json', text);
      const offered = await pickBackup(context);
      await importBackup(context, offered.backup);
      return offered;
    },
  };
}

function edited(edit) {
  const backup = structuredClone(version1);
  edit(backup);
  return JSON.stringify(backup);
}

function pathsOf(value) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsOf(inner).map((path) => [key, ...path]),
  ]);
}

describe('version 1 of the backup file', () => {
  it('is what Eyot exports, with no coordinates', async () => {
    const phone = await openPhone(diskOfVersion1());
    await exportBackup(phone);
    const [{ name, json }] = phone.shared;
    expect(name).toMatch(/^eyot-backup-\d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(json)).toEqual({ ...version1, createdAt: expect.any(String) });
    expect(json).not.toMatch(/"lat"|33\.87|48\.86/);
  });

  it('opens whole, and leaves the phone its own place', async () => {
    const phone = await openPhone();
    const manualPlace = { lat: 1, lon: 2 };
    phone.stores.weatherSettings.setState({ manualPlace });
    const { weatherCache, setup, crashes } = dataOf(phone.stores);
    await phone.take(TEXT);

    const source = dataOf((await openPhone(diskOfVersion1())).stores);
    const weatherSettings = { ...source.weatherSettings, manualPlace };
    const expected = { ...source, weatherSettings, weatherCache, setup, crashes };
    expect(dataOf(phone.stores)).toEqual(expected);
    expect(await phone.onDisk()).toEqual(expected);
  });

  it.each([
    ['a byte-order mark', `\ufeff${TEXT}`],
    ['CRLF', TEXT.replaceAll('\n', '\r\n')],
    ['decomposed accents', TEXT.normalize('NFD')],
  ])('reads the same with %s', (_, text) => expect(readBackup(text)).toEqual(version1));

  it.each(['2027-01-05 09:30:00Z', '2027-01-05T10:30:00+0100'])('may be dated %j', (createdAt) => {
    expect(readBackup(JSON.stringify({ ...version1, createdAt })).createdAt).toBe(createdAt);
  });

  it('can be read even if the stores held ids that name nothing', async () => {
    const phone = await openPhone();
    phone.stores.settings.setState({ activePresetId: 'gone', borderStyleId: 'gone' });
    await exportBackup(phone);
    expect(readBackup(phone.shared[0].json).settings).toMatchObject(DEFAULT_LOOK);
  });
});

describe('a file that is refused', () => {
  it.each([
    [' \n', 'is empty'],
    ['%PDF-1.7', 'not an Eyot backup'],
    ['{"version":1,"settings":{}}', 'not an Eyot backup'],
    ['{"format":"eyot-backup","version":2}', 'newer version'],
    [TEXT.slice(0, 60), 'cut short'],
    ['{"format":"eyot-backup",}', 'not valid JSON'],
    [[...'{"format":"eyot-backup"}'].join('\0'), 'not saved as UTF-8'],
  ])('%j is said to be %j', (text, cause) => expect(() => readBackup(text)).toThrow(cause));

  it.each([
    ['9000 for settings.widthDp', (b) => (b.settings.widthDp = 9000)],
    ['"false" for modules.music', (b) => (b.modules.music = 'false')],
    ['"glow-new" for settings.borderStyleId', (b) => (b.settings.borderStyleId = 'glow-new')],
    ['"gone" for settings.activePresetId', (b) => (b.settings.activePresetId = 'gone')],
    ['for presets[1].id', (b) => (b.presets[1].id = NIGHT.id)],
    ['"" for presets[1].name', (b) => (b.presets[1].name = '')],
    ['for presets[1]', (b) => b.presets.splice(1, 0, {})],
    ['"my game" for hiddenApps[0]', (b) => (b.hiddenApps[0] = 'my game')],
    ['cannot use weather.manualPlace', (b) => (b.weather.manualPlace = { lat: 1, lon: 2 })],
    ['theme.accent is missing', (b) => delete b.theme.accent],
    ['settings is missing', (b) => delete b.settings],
  ])('names %j and changes nothing', async (cause, edit) => {
    const phone = await openPhone();
    await expect(phone.take(edited(edit))).rejects.toThrow(cause);
    expect(phone.disk.size).toBe(0);
  });

  it('is any with a value damaged or missing, wherever it is', () => {
    for (const path of pathsOf(version1)) {
      const isWholeRule = path.length === 2 && path[0] === 'appRules';
      for (const damage of [isWholeRule ? null : undefined, [[]], -1e9]) {
        const text = edited((backup) => {
          path.slice(0, -1).reduce((inner, key) => inner[key], backup)[path.at(-1)] = damage;
        });
        expect(() => readBackup(text), path.join()).toThrow(/is damaged|not an Eyot backup/);
      }
    }
  });

  it('is not even read if it is over 1 MB', async () => {
    const phone = await openPhone();
    const readText = vi.fn();
    phone.phone.files.pick = async () => ({ name: 'film.mp4', bytes: 2 ** 20 + 1, readText });
    await expect(pickBackup(phone)).rejects.toThrow('1 MB');
    expect(readText).not.toHaveBeenCalled();
  });
});

describe('an import', () => {
  it('changes nothing, then or later, if its write fails', async () => {
    const phone = await openPhone();
    const before = dataOf(phone.stores);
    phone.set({ storageFails: true });
    await expect(phone.take(TEXT)).rejects.toThrow();
    phone.set({ storageFails: false });
    await phone.stores.saving.flush();
    expect([dataOf(phone.stores), await phone.onDisk()]).toEqual([before, before]);
  });

  it('never overwrites a preset, and adds nothing the second time', async () => {
    const phone = await openPhone();
    const own = [preset('NIGHT', NIGHT.id), { ...CAFE, name: 'Renamed' }];
    phone.stores.presets.setState({ presets: own });

    for (const summary of [
      '1 to add, 1 already here\n“Night” comes in as “Night (2)”',
      'None to add, 2 already here',
    ]) {
      expect(summariseArrivals((await phone.take(TEXT)).arrivals)).toBe(summary);
      const id = phone.stores.settings.getState().activePresetId;
      expect(id).not.toBe(NIGHT.id);
      expect(phone.presets()).toEqual([...own, { ...NIGHT, id, name: 'Night (2)' }]);
    }
  });

  it('does not take a number that another of its presets has', async () => {
    const phone = await openPhone();
    phone.stores.presets.setState({ presets: [preset('Night')] });
    await phone.take(edited((backup) => (backup.presets[1].name = 'Night (2)')));
    expect(phone.presets().map(({ name }) => name)).toEqual(['Night', 'Night (3)', 'Night (2)']);
  });

  it('is refused past 200 presets', async () => {
    const phone = await openPhone();
    const presets = Array.from({ length: 199 }, (_, n) => preset(`Look ${n}`));
    phone.stores.presets.setState({ presets });
    await expect(phone.take(TEXT)).rejects.toThrow('201 presets, and Eyot keeps 200 at most');

    phone.stores.presets.setState({ presets: presets.slice(1) });
    await phone.take(TEXT);
    expect(phone.presets()).toHaveLength(200);
  });
});
