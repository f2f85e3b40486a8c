import { installedApps } from '../../dev/apps/catalogue';
import { postMessage } from '../island/events';
import { expect, test } from '../support';
import { control, expectText, openSetting, stored, tap } from './controls';

test('All off spares the dialer and the clock, and can be undone', async ({ phone }) => {
  await phone.open({ route: '/app-rules', weather: 'off', clock: 'still' });
  await control(phone, 'switch', 'Bank').click();
  const before = await stored(phone, 'appRules');

  await tap(phone, 'All off');
  await expectText(phone, /^2 of \d+ on$/);
  await expect(control(phone, 'switch', 'Clock')).toBeChecked();
  await tap(phone, 'Undo');
  await phone.restart();
  expect(await stored(phone, 'appRules')).toEqual(before);
});

test('an app with no launcher icon is found among 5,000 once it has posted', async ({ phone }) => {
  await phone.open({ route: '/', weather: 'off', clock: 'still' });
  await phone.run(({ sim }, apps) => sim.set({ apps }), installedApps(5000));
  await postMessage(phone, { packageName: 'org.example.quiet', appLabel: 'Sécurité Île' });
  const rule = control(phone, 'switch', 'Sécurité Île');
  const search = async () => {
    await openSetting(phone, 'App rules');
    await phone.app.getByRole('searchbox').fill('SECURITE ile');
  };

  await search();
  expect(await phone.scene()).toMatchObject({ kind: 'notifications' });
  await rule.click();
  await expect.poll(() => phone.scene()).toMatchObject({ order: [] });

  await phone.run(({ sim }) => sim.remove('chat'));
  await phone.restart();
  await search();
  await expect(rule).not.toBeChecked();
});

test('the hide list recovers from an error, and hides the island in its apps', async ({
  phone,
}) => {
  await phone.open({ route: '/', weather: 'off', clock: 'still' });
  await phone.run(({ sim }) => sim.refuse('apps'));
  await openSetting(phone, 'Hide');
  await expectText(phone, 'Couldn’t load your apps');
  await phone.run(({ sim }) => sim.allow('apps'));
  await tap(phone, 'Try again');
  await control(phone, 'switch', 'Books').click();

  await phone.restart();
  await expect(phone.island.getByTestId('island')).toBeVisible();
  await phone.run(({ sim }) => sim.set({ foreground: 'org.example.books' }));
  await expect(phone.island.getByTestId('island')).toBeHidden();
});

test('a package name is shown only for apps with the same label', async ({ phone }) => {
  const installed = [
    { packageName: 'org.example.bank', label: 'Bank' },
    { packageName: 'org.first.notes', label: 'Notes' },
    { packageName: 'org.second.notes', label: 'Notes' },
  ];
  await phone.open({ route: '/', weather: 'off', clock: 'still' });
  await phone.run(({ sim }, apps) => sim.set({ apps }), installed);
  await openSetting(phone, 'App rules');
  await expect(phone.app.getByText(/^org\./)).toHaveText(['org.first.notes', 'org.second.notes']);
});
