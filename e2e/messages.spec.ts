import { expect, test, type PhonePage } from './support';

const REAL_MESSAGES = [
  {
    app: 'Signal',
    shape: 'signal-message-says-incoming-call-en',
    text: 'Incoming call from the vet',
  },
  { app: 'WhatsApp', shape: 'whatsapp-message-en', text: 'Soup or salad?' },
  { app: 'Messages', shape: 'google-messages-sms-en', text: 'Gate is open' },
];

async function replyFromIsland(phone: PhonePage, { to, text }: { to: string; text: string }) {
  await expect(phone.island.getByTestId('island-preview-line')).toContainText(to);
  await phone.hold();
  await expect(phone.card).toContainText(to);
  const field = phone.card.getByRole('textbox', { name: 'Reply' });
  await field.click();
  await expect.poll(() => phone.run(({ sim }) => sim.window.getState().focusable)).toBe(true);
  await expect(field).toBeFocused();
  await phone.page.keyboard.type(text);
  await phone.card.getByRole('button', { name: 'Send' }).click();
  await expect(phone.card).toBeHidden();
}

async function launch(phone: PhonePage, app: string) {
  await phone.system.getByRole('button', { name: 'Launcher' }).click();
  await phone.system.getByRole('button', { name: app }).click();
  return phone.system.getByRole('region', { name: app });
}

test('acceptance 3: a typed reply is delivered and the island collapses', async ({ phone }) => {
  await phone.open({ clock: 'still', weather: 'off' });
  await phone.press('Text');
  await replyFromIsland(phone, { to: 'The ferry is running', text: 'ok' });

  expect(await phone.sent()).toEqual(['reply chat-messages ok']);
  expect(await phone.scene()).toMatchObject({ state: 'compact', order: [] });
  expect(await phone.run(({ sim }) => sim.window.getState().focusable)).toBe(false);
  const thread = await launch(phone, 'Messages');
  await expect(thread.getByRole('listitem')).toHaveText([/^The ferry/, 'ok']);
});

test('acceptance 4: nothing appears from an app whose rule is off', async ({ phone }) => {
  await phone.open({ clock: 'still', weather: 'off', route: '/app-rules' });
  await phone.app.getByPlaceholder('Search').fill('WhatsApp');
  const rule = phone.app.getByRole('switch', { name: 'WhatsApp' });
  await rule.click();
  await expect(rule).not.toBeChecked();

  await phone.press('WhatsApp');
  expect(await phone.run(({ sim }) => sim.posted())).toMatchObject([
    { packageName: 'com.whatsapp' },
  ]);
  expect(await phone.scene()).toMatchObject({ state: 'notch', order: [] });

  await phone.press('Signal');
  await expect(phone.island).toContainText('Oskar Fenn');
  await expect(phone.island).not.toContainText('Rhea Dunmore');
  expect(await phone.scene()).toMatchObject({ order: ['notifications'] });
});

for (const { app, shape, text } of REAL_MESSAGES) {
  test(`a real ${app} notification takes a reply over the home screen and over an app`, async ({
    phone,
  }) => {
    await phone.open({ clock: 'still', weather: 'off' });
    await phone.desk.getByRole('combobox', { name: 'Notification shape' }).selectOption(shape);
    await expect(phone.system.getByRole('region', { name: 'Home screen' })).toBeVisible();
    await phone.press('Post');
    await replyFromIsland(phone, { to: text, text: 'one' });

    await expect(
      (await launch(phone, 'Maps')).getByRole('button', { name: 'Start' }),
    ).toBeVisible();
    await phone.press('+10 s');
    await phone.press('Post');
    await replyFromIsland(phone, { to: text, text: 'two' });

    const thread = await launch(phone, app);
    await expect(thread.getByRole('listitem')).toContainText([text, 'one', text, 'two']);
  });
}
