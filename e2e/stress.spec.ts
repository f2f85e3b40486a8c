import { message, ringingCall } from '../dev/replay/samples';
import { openCalm, playSong, postMessage } from './island/events';
import { expect, test } from './support';

/** Posts a message every 5 ms until Eyot sends a command. A call rings after the 100th. */
function startNotificationLoad(phone) {
  return phone.run(
    ({ sim }, { chat, call }) => {
      let messageCount = 0;
      const intervalId = setInterval(() => {
        if (sim.sent.length > 0) return clearInterval(intervalId);
        messageCount += 1;
        const messages = [{ sender: 'A', text: `${messageCount}` }];
        sim.post({ ...chat, key: `${messageCount % 100}`, messages });
        if (messageCount === 100) sim.post(call);
      }, 5);
    },
    { chat: message().post, call: ringingCall().post },
  );
}

test.beforeEach(({ phone }) => openCalm(phone));

test('a call can be answered during 200 notifications a second', async ({ phone }) => {
  await startNotificationLoad(phone);
  await phone.card.getByRole('button', { name: 'Answer' }).click();
  await expect.poll(() => phone.sent()).toEqual(['telecom answer']);
});

test('a 1 MB text does not push the buttons off the screen', async ({ phone }) => {
  await postMessage(phone, { text: 'Nine char\n'.repeat(100_000) });
  await phone.hold();
  await expect(phone.card.getByRole('button', { name: 'Open' })).toBeInViewport({ ratio: 1 });
});

test('markup in a title renders as text', async ({ phone }) => {
  const markup = '<img src=x onerror=alert(1)>';
  await postMessage(phone, { title: markup });
  await phone.hold();
  await expect(phone.card.getByText(markup, { exact: true })).toBeVisible();
});

test('a right-to-left override is removed from a title', async ({ phone }) => {
  await postMessage(phone, { title: 'Petra\u202e Vale' });
  await phone.hold();
  await expect(phone.card.getByText('Petra Vale', { exact: true })).toBeVisible();
});

test('music with undecodable art can be paused', async ({ phone }) => {
  await phone.run(({ sim }) => {
    sim.phone.pictures.load = async () => 'data:image/png;base64,AAAA';
  });
  await playSong(phone);
  await phone.hold();
  await phone.card.getByRole('button', { name: 'Pause' }).click();
  await expect.poll(() => phone.sent()).toEqual(['media pause']);
});
