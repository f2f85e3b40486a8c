import { CHAT_PACKAGE, message } from '../dev/replay/samples';
import { expect, test, type PhonePage } from './support';

const press = (phone: PhonePage, name: string) =>
  phone.screen.getByRole('button', { name }).click();
const lastPage = (phone: PhonePage) => phone.run(({ sim }) => sim.pages.at(-1));

test.beforeEach(({ phone }) =>
  phone.open({ route: '/troubleshooting', clock: 'still', weather: 'off' }),
);

test('the test shows on the real island, or says why it cannot', async ({ phone }) => {
  await press(phone, 'Test the island');
  expect(await phone.scene()).toMatchObject({ state: 'compact', kind: 'notifications' });
  await phone.skip(6000);
  await expect(phone.app.getByRole('status')).toBeHidden();

  await phone.run(({ runtime }) => runtime.stores.settings.setState({ enabled: false }));
  await press(phone, 'Test the island');
  await expect(phone.app.getByRole('status')).toContainText('The island is switched off');
  expect((await phone.scene()).order).toEqual([]);
});

test('a service that is granted but not connected has its own remedy', async ({ phone }) => {
  const stalled = phone.app.getByText('Granted, but not connected');
  await phone.run(({ sim }) => sim.set({ listenerBound: false, accessibilityBound: false }));
  await expect(stalled).toHaveCount(2);
  await press(phone, 'Reconnect');
  await expect(stalled).toHaveCount(1);
  await press(phone, 'Open Accessibility settings');
  expect(await lastPage(phone)).toEqual({ page: 'permission', name: 'accessibility' });
});

test('battery restrictions lead to their system page', async ({ phone }) => {
  await phone.run(({ sim }) => sim.set({ batteryRestricted: true }));
  await press(phone, 'Open battery settings');
  expect(await lastPage(phone)).toEqual({ page: 'batteryRestrictions' });
});

test('double pop-ups lead to the notification settings of an app that posted', async ({
  phone,
}) => {
  await phone.run(({ sim }, { post }) => sim.post(post), message());
  await press(phone, 'Double pop-ups');
  await press(phone, 'Notification settings of Chat');
  expect(await lastPage(phone)).toEqual({
    page: 'notificationSettings',
    packageName: CHAT_PACKAGE,
  });
});

test('a crash report can be read, shared and deleted, and holds no message', async ({ phone }) => {
  await phone.app.evaluate(() => parent.desk.sim.crash(new TypeError('Ferry is late')));
  await press(phone, 'Crash reports, 1 report');
  await expect(phone.screen.getByRole('dialog')).toContainText('TypeError');
  await press(phone, 'Share reports');
  const [{ json }] = await phone.run(({ sim }) => sim.shared);
  expect(JSON.parse(json)).toMatchObject([{ type: 'TypeError' }]);
  expect(json).not.toContain('Ferry');

  await press(phone, 'Crash reports, 1 report');
  await press(phone, 'Delete reports');
  await phone.restart();
  expect(await phone.run(({ runtime }) => runtime.crashes.reports.getState().reports)).toEqual([]);
});

test('a screen that fails to draw is reported, and can be tried again', async ({
  phone,
  faults,
}) => {
  const setPresets = (presets) =>
    phone.run(({ runtime }, value) => runtime.stores.presets.setState({ presets: value }), presets);
  await setPresets(null);
  await phone.run((desk) => desk.openEyot('/style'));
  await expect(phone.app.getByText('Something went wrong')).toBeVisible();
  await setPresets([]);
  await phone.app.getByRole('button', { name: 'Try again' }).dispatchEvent('click');
  await expect(phone.app.getByRole('heading').first()).toBeVisible();
  expect(
    await phone.run(({ runtime }) => runtime.crashes.reports.getState().reports),
  ).toMatchObject([{ type: 'TypeError' }]);
  expect(faults.splice(0).join()).toContain('TypeError');
});
