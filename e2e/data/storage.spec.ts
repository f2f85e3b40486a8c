import { readFile } from 'node:fs/promises';

import backup from '../../dev/cases/formats/backup-1.json';
import { expect, test, type PhonePage } from '../support';
import { control, expectAccessibleDialog, expectText, openSetting, stored, tap } from './controls';

async function pick(phone: PhonePage, text: string) {
  const chooser = phone.page.waitForEvent('filechooser');
  await tap(phone, 'Import');
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

test('damaged data is set aside, and the owner is told until they dismiss it', async ({
  phone,
}) => {
  const damaged = '{"version":1,"data":{"theme":"li';
  await phone.open({ route: '/', weather: 'off' });
  await phone.run(({ sim }, text) => void sim.disk.set('eyot.theme', text), damaged);
  await phone.restart();
  await expectText(phone, 'Eyot found damage in your theme.');
  await phone.run(({ runtime }) => runtime.stores.theme.setState({ theme: 'black' }));
  await tap(phone, 'Dismiss');

  await phone.restart();
  await expect(phone.app.getByRole('heading', { name: 'Eyot' })).toBeVisible();
  await expect(phone.app.getByRole('alert')).toBeHidden();
  expect(await stored(phone, 'theme')).toMatchObject({ theme: 'black' });
  expect(await phone.run(({ sim }) => sim.disk.get('eyot.theme'))).toBe(damaged);
});

test('a failed write is shown, and trying again loses nothing', async ({ phone }) => {
  await phone.open({ route: '/appearance', weather: 'off', clock: 'still' });
  await phone.run(({ sim }) => sim.set({ storageFails: true, reduceMotion: true }));
  await control(phone, 'radio', 'Older').click();
  await tap(phone, 'Save');
  await expectText(phone, 'Couldn’t save your changes');
  await expect(phone.app.getByRole('status')).toBeHidden();

  await phone.run(({ sim }) => sim.set({ storageFails: false }));
  await tap(phone, 'Try saving again');
  await expect(phone.app.getByRole('alert')).toBeHidden();
  await phone.restart();
  expect(await stored(phone, 'settings')).toMatchObject({ style: 'older' });
});

test('a backup is shown first, survives a restart and exports as it came', async ({
  phone,
  page,
}) => {
  await phone.open({ route: '/backup', clock: 'still' });
  await pick(phone, `\ufeff${JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n')}`);
  await expectText(phone, '2 to add');
  expect(await stored(phone, 'presets')).toEqual({ presets: [] });
  await tap(phone, 'Import this backup');
  await expectText(phone, '2 presets');

  await phone.restart();
  await openSetting(phone, 'Backup');
  const download = page.waitForEvent('download');
  await tap(phone, 'Export');
  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported).toEqual({ ...backup, createdAt: expect.any(String) });
});

test('a backup that is damaged, or cannot be saved, changes nothing', async ({ phone }) => {
  await phone.open({ route: '/backup', clock: 'still' });
  await phone.run(({ sim }) => sim.set({ reduceMotion: true }));
  const before = await stored(phone, 'settings');
  await pick(phone, JSON.stringify({ ...backup, theme: { theme: 'neon', accent: 'rose' } }));
  await expectText(phone, 'Eyot cannot use "neon" for theme.theme');
  await expectAccessibleDialog(phone);
  await tap(phone, 'OK');

  await phone.run(({ sim }) => sim.set({ storageFails: true }));
  await pick(phone, JSON.stringify(backup));
  await tap(phone, 'Import this backup');
  await expectText(phone, 'The backup could not be saved');
  expect(await stored(phone, 'settings')).toEqual(before);
});
