import { MARKED_DAY, MARKED_NUMBER, MARKER } from '../dev/replay/markedDay';
import { expect, test } from './support';

function recordConsoleAndRequests(context) {
  const entries = [];
  context.on('console', (message) => entries.push(message.text()));
  context.on('request', (request) => {
    if (request.url().startsWith('http')) entries.push(`${request.url()} ${request.postData()}`);
  });
  return entries;
}

async function typeDraft(phone) {
  const replyField = phone.card.getByRole('textbox', { name: 'Reply' });
  await replyField.click();
  await replyField.fill(`${MARKER}-draft`);
  await expect(phone.card.getByRole('button', { name: 'Discard' })).toBeVisible();
}

/** Returns the kinds of the cards that were rendered. */
async function renderEveryCard(phone) {
  const { order } = await phone.scene();
  for (const kind of order) {
    const title = await phone.run(
      ({ runtime }) => runtime.island.scene.getState().front.wording(0).title,
    );
    await expect(phone.card.getByText(title).last()).toBeVisible();
    if (kind === 'notifications') await typeDraft(phone);
    await phone.playSteps({ gesture: 'swipeLeft' });
  }
  return new Set(order);
}

async function shareBackupAndCrashReport(phone) {
  // The expanded island would cover the buttons.
  await phone.playSteps({ settings: { enabled: false } });
  await phone.run((desk) => desk.openEyot('/backup'));
  await phone.app.getByRole('button', { name: 'Export' }).click();
  await phone.run((desk) => desk.openEyot('/troubleshooting'));
  await phone.app.getByText('1 report on this phone').click();
  await phone.screen.getByRole('button', { name: 'Share reports' }).click();
  await expect.poll(() => phone.run(({ sim }) => sim.shared)).toHaveLength(2);
}

test('no marker reaches storage, a backup, a crash report, the console or a request', async ({
  phone,
  page,
  context,
}) => {
  const consoleAndRequests = recordConsoleAndRequests(context);
  await phone.open({ clock: 'still', desk: 'off' });
  await phone.playSteps(...MARKED_DAY);
  const renderedKinds = await renderEveryCard(phone);
  expect(renderedKinds.size).toBe(10);
  // The error is created in the phone's iframe, so that it is an `Error` in Eyot's realm.
  await phone.island.evaluate(
    (_element, marker) => window.parent.desk.sim.crash(new TypeError(marker)),
    MARKER,
  );
  await shareBackupAndCrashReport(phone);

  const storage = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(storage).toContain('TypeError');
  const sharedFiles = await phone.run(({ sim }) => sim.shared);
  const allOutput = JSON.stringify([storage, sharedFiles, consoleAndRequests]);
  expect(allOutput).not.toContain(MARKER);
  expect(allOutput).not.toContain(MARKED_NUMBER);
});
