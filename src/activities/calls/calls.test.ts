import { beforeEach, describe, expect, it } from 'vitest';

import { VIRTUAL_START } from '../../../dev/phone/clocks';
import { startReplay } from '../../../dev/replay';
import { activeCall, ringingCall } from '../../../dev/replay/samples';

const NUMBER = '+1 202-555-0143';
const voip = { key: 'voip', packageName: 'org.example.voip' };
const callStyle = { ...voip, template: 'CallStyle', callType: 'incoming', actions: [] };

let sim, play;

beforeEach(async () => {
  ({ sim, play } = await startReplay());
});

describe('answering', () => {
  it.each([
    ['by telecom', [ringingCall()], ['telecom answer']],
    [
      'after telecom fails',
      [{ refuse: ['telecom'] }, ringingCall()],
      ['telecom answer', 'action call 1'],
    ],
    [
      'without the permission',
      [{ permissions: { phone: false } }, ringingCall()],
      ['action call 1'],
    ],
    ['another app’s call', [ringingCall(voip)], ['action voip 1']],
    ['a CallStyle call', [ringingCall(callStyle)], ['call voip answer']],
    ['beside another app’s call', [activeCall(voip), ringingCall()], ['action call 1']],
  ])('%s', async (_, steps, sent) => {
    expect((await play(...steps, { press: 'answer' })).sent).toEqual(sent);
  });

  it('says so when every way fails', async () => {
    const view = await play({ refuse: ['telecom', 'action'] }, ringingCall(), { press: 'answer' });
    expect(view.text).toContain('Couldn’t answer the call');
  });
});

it('does not fall back to a button that has become Hang up', async () => {
  let giveUp;
  sim.phone.calls.answer = () => new Promise((_, reject) => (giveUp = reject));
  await play(ringingCall({ actions: [{ title: 'Answer' }, { title: 'Decline' }] }));
  const answering = play({ press: 'answer' });
  await play(activeCall());
  giveUp(new Error('No answer was heard'));
  expect(await answering).toMatchObject({ state: 'compact', sent: [] });
});

it.each([
  ['in the active call’s notification', [], 'action call 0'],
  ['just as that is cancelled', [{ remove: 'call' }, { wait: 50 }], 'action call 0'],
  ['after the first has ended', [{ remove: 'call' }, { wait: 2000 }], 'telecom end'],
])('declines a second call that rings %s', async (_, steps, command) => {
  await play(activeCall(), { wait: 60_000 }, ...steps, ringingCall(), { wait: 9000 });
  expect((await play(ringingCall({ title: 'Oskar' }), { press: 'decline' })).sent).toEqual([
    command,
  ]);
});

it.each(['call', undefined])(
  'does not hang up by telecom beside a blocked call of category %s',
  async (category) => {
    const blocked = ringingCall({ key: 'second', blockedByDnd: true, category });
    const view = await play(activeCall(), blocked, { gesture: 'hold' }, { press: 'hangUp' });
    expect(view).toMatchObject({ order: ['calls'], sent: ['action call 0'] });
  },
);

it('declines a call that is being screened by hanging up', async () => {
  const screened = ringingCall({ ...callStyle, callType: 'screening' });
  expect((await play(screened, { press: 'decline' })).sent).toEqual(['call voip hangUp']);
});

it('offers no Open while ringing, and no Hang up without a way to', async () => {
  expect((await play(ringingCall(voip))).buttons).toEqual(['decline', 'answer']);
  const bare = activeCall({ ...voip, actions: [], chronometer: {}, when: VIRTUAL_START });
  expect((await play(bare)).buttons).toEqual(['open']);
});

describe('the caller', () => {
  const call = ringingCall({ callerNumber: NUMBER, largeIcon: 'own' });
  const payload = () => sim.runtime.island.scene.getState().front.payload;

  it('comes from the contacts', async () => {
    sim.set({ contacts: { [NUMBER]: { name: 'Mum', picture: 'contact' } } });
    expect((await play(call)).text).toBe(`Phone · Incoming call · Mum · ${NUMBER}`);
    expect(payload().picture).toBe('contact');
  });

  it('is the number and a generic avatar without that permission', async () => {
    const view = await play({ permissions: { contacts: false } }, call);
    expect(view.text).toBe(`Phone · Incoming call · ${NUMBER}`);
    expect(payload()).toEqual({ picture: null, knownAs: null });
  });
});

it('keeps a call’s time through updates and a restart', async () => {
  const timed = { chronometer: {}, when: VIRTUAL_START };
  await play(activeCall(timed), { wait: 161_000 }, activeCall({ ...timed, postedAt: Infinity }));
  await sim.restart();
  expect(await play({})).toMatchObject({ kind: 'calls', text: expect.stringContaining('2:41') });
});
