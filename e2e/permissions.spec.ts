import { expect, test, type PhonePage } from './support';

const RED = 'rgb(255, 107, 107)';

const button = (phone: PhonePage, name: string) =>
  phone.app.getByRole('button', { name, exact: true });
const heading = (phone: PhonePage, name: string) => phone.app.getByRole('heading', { name });
const system = (phone: PhonePage, name: string) =>
  phone.system.getByRole('button', { name, exact: true }).click();

/** On the system page that is open: flips Eyot's switch and goes back. */
async function flipAndReturn(phone: PhonePage) {
  await phone.system.getByRole('switch', { name: 'Allow Eyot' }).click();
  await system(phone, 'Navigate up');
}

/** Waits until the page before it has slid away. */
async function expectPage(phone: PhonePage, title: string) {
  await expect(phone.app.getByRole('heading')).toHaveText([title]);
}

async function next(phone: PhonePage, ...titles: string[]) {
  for (const title of titles) {
    await button(phone, 'Next').click();
    await expectPage(phone, title);
  }
}

test('acceptance 1: a fresh install shows onboarding, and Finish waits for overlay and accessibility', async ({
  phone,
}) => {
  await phone.open({ start: 'fresh', clock: 'still' });
  const finish = button(phone, 'Finish');
  const hint = phone.app.getByRole('button', { name: 'To finish' });

  await expectPage(phone, 'App list');
  await button(phone, 'Grant App list').click();
  await expect(phone.app.getByText('Granted · 44 apps found')).toBeVisible();
  await next(
    phone,
    'Display over other apps',
    'Notification access',
    'Accessibility',
    'Optional extras',
  );
  await button(phone, 'Grant Location').click();
  await system(phone, 'Allow');
  await expect(button(phone, 'Grant Location')).toBeHidden();
  await expect(finish).toBeDisabled();

  await hint.click();
  await expectPage(phone, 'Display over other apps');
  await button(phone, 'Grant Display over other apps').click();
  await flipAndReturn(phone);
  await expect(
    phone.app.getByText('Granted', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await next(phone, 'Notification access', 'Accessibility', 'Optional extras');
  await expect(finish).toBeDisabled();

  await hint.click();
  await expectPage(phone, 'Accessibility');
  await expect(phone.app.getByText('It cannot read your screen')).toBeVisible();
  await button(phone, 'Agree and grant Accessibility').click();
  await flipAndReturn(phone);
  await next(phone, 'Optional extras');
  await finish.click();
  await expect(heading(phone, 'Eyot')).toBeVisible();
  await expect(phone.island.getByTestId('island')).toBeVisible();
  // Notification access was never granted, so it is red but is not a loss.
  await expect(phone.app.getByText('Notification access', { exact: true })).toHaveCSS('color', RED);
  await expect(phone.app.getByRole('alert')).toHaveCount(0);

  await phone.run(({ sim }) => sim.grant({ accessibility: false }));
  await expect(phone.app.getByRole('alert')).toHaveText([/The island has stopped/]);
  await phone.restart();
  await expect(heading(phone, 'Eyot')).toBeVisible();
});

test('acceptance 11: revoking accessibility stops the island and shows a red banner', async ({
  phone,
}) => {
  await phone.open({ route: '/', clock: 'still' });
  const island = phone.island.getByTestId('island');
  await expect(island).toBeVisible();

  await phone.run(({ apps }) =>
    apps.system.openPage({ page: 'permission', name: 'accessibility' }),
  );
  await flipAndReturn(phone);
  const banner = phone.app.getByRole('alert');
  await expect(banner).toContainText('Accessibility is off');
  await expect(banner.getByText('The island has stopped')).toHaveCSS('color', RED);
  await expect(island).toBeHidden();
  expect((await phone.scene()).state).toBe('hidden');
  expect((await phone.sent()).filter((command) => command === 'notice')).toHaveLength(1);

  await button(phone, 'Grant again').click();
  await flipAndReturn(phone);
  await expect(banner).toHaveCount(0);
  await expect(island).toBeVisible();
});

test('the notice of a loss opens onboarding at that permission, with a way out', async ({
  phone,
}) => {
  await phone.open();
  await phone.run(({ sim, openEyot }) => {
    sim.grant({ notificationAccess: false, appList: false });
    openEyot('/onboarding');
  });
  await expectPage(phone, 'Notification access');
  await button(phone, 'Close set-up').click();
  await expect(phone.app.getByRole('alert')).toContainText('Notification access is off');
  await expect(phone.app.getByRole('button', { name: 'Needs access' })).toHaveCount(6);
  await expect(phone.app.getByRole('switch', { name: 'Music' })).not.toBeChecked();
});

test('system Back returns to the previous onboarding page', async ({ phone }) => {
  await phone.open({ start: 'fresh' });
  await next(phone, 'Display over other apps');
  await phone.screen.getByRole('button', { name: 'System back' }).click();
  await expectPage(phone, 'App list');
});

test('system Back on the first onboarding page leaves the app', async ({ phone }) => {
  await phone.open({ start: 'fresh' });
  await expectPage(phone, 'App list');
  await phone.screen.getByRole('button', { name: 'System back' }).click();
  await expect(heading(phone, 'App list')).toBeHidden();
});

test('granting a lost permission again removes its notice', async ({ phone }) => {
  const getPostedKeys = () => phone.run(({ sim }) => sim.posted().map(({ key }) => key));
  await phone.open();
  await phone.playSteps({ permissions: { accessibility: false } });
  expect(await getPostedKeys()).toContain('permission-lost');
  await phone.playSteps({ permissions: { accessibility: true } });
  expect(await getPostedKeys()).not.toContain('permission-lost');
});

test('the pages turn with a swipe', async ({ phone }) => {
  await phone.open({ start: 'fresh' });
  await expectPage(phone, 'App list');
  await phone.drag({ x: 330, y: 150 }, { x: 40, y: 150 });
  await expectPage(phone, 'Display over other apps');
  await expect(phone.app.getByLabel('Page 2 of 5')).toBeVisible();
  await phone.drag({ x: 40, y: 420 }, { x: 330, y: 420 });
  await expectPage(phone, 'App list');
});

test('coming back without the grant explains restricted settings', async ({ phone }) => {
  await phone.open({ start: 'fresh' });
  await phone.run(({ apps }) => apps.system.state.setState({ restricted: true }));
  await next(phone, 'Display over other apps', 'Notification access');
  const help = phone.app.getByRole('alert');
  await expect(help).toHaveCount(0);

  await button(phone, 'Grant Notification access').click();
  await phone.system.getByRole('switch', { name: 'Allow Eyot' }).click();
  await system(phone, 'OK');
  await system(phone, 'Navigate up');
  await expect(help).toContainText('Allow restricted settings');

  await button(phone, 'Open App info').click();
  await system(phone, 'Allow restricted settings');
  await system(phone, 'Navigate up');
  await button(phone, 'Grant Notification access').click();
  await flipAndReturn(phone);
  await expect(help).toHaveCount(0);

  await phone.run(({ sim }) => sim.set({ advancedProtection: true }));
  await next(phone, 'Accessibility');
  await expect(help).toContainText('Advanced Protection is on');
});

test('an app list that comes back empty opens App info', async ({ phone }) => {
  await phone.open({ start: 'fresh' });
  await phone.run(({ sim }) => sim.set({ apps: [] }));
  await button(phone, 'Grant App list').click();
  await expect(phone.system.getByRole('heading', { name: 'App info' })).toBeVisible();
  await system(phone, 'Navigate up');
  await expect(phone.app.getByRole('alert')).toContainText('Your phone listed no apps');
  await expect(button(phone, 'Grant App list')).toBeVisible();
});

test('Home does not open the accessibility page without consent', async ({ phone }) => {
  await phone.open({ route: '/' });
  await phone.run(({ sim, runtime }) => {
    runtime.stores.setup.setState({ accessibilityConsented: false });
    sim.grant({ accessibility: false });
  });
  const dialog = phone.screen.getByRole('dialog', { name: 'How Eyot uses accessibility' });
  await button(phone, 'Grant Accessibility').click();
  await dialog.getByRole('button', { name: 'Not now' }).click();
  expect(await phone.run(({ sim }) => sim.pages)).toEqual([]);

  await button(phone, 'Grant again').click();
  await dialog.getByRole('button', { name: 'Agree and grant' }).click();
  await flipAndReturn(phone);
  await expect(button(phone, 'All 9 granted')).toBeVisible();
});

test('switching on a module that lacks its permission asks for it', async ({ phone }) => {
  await phone.open({ route: '/' });
  await phone.run(({ sim }) => sim.grant({ bluetooth: false }));
  const bluetooth = phone.app.getByRole('switch', { name: 'Bluetooth' });
  await expect(bluetooth).not.toBeChecked();
  await bluetooth.click();
  await system(phone, 'Allow');
  await expect(bluetooth).toBeChecked();

  await phone.press('Buds');
  await button(phone, 'Bluetooth, 1 device').click();
  await expect(phone.app.getByText('Buds', { exact: true })).toBeVisible();
  // Home has given up its canvas.
  await expect(phone.app.getByTestId('island-preview')).toHaveCount(1);
});
