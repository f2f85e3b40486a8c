import { beforeEach, describe, expect, it } from 'vitest';

import { HOUR } from '@/lib/time';

import { VIRTUAL_START } from '../../../dev/phone/clocks';
import { startReplay } from '../../../dev/replay';
import { activeCall, message, ringingCall, song } from '../../../dev/replay/samples';

const hold = { gesture: 'hold' };
const swipeUp = { gesture: 'swipeUp' };
const lock = { device: { locked: true } };
const plain = (text, change) =>
  message(text, { messages: [], category: undefined, template: undefined, actions: [], ...change });

let sim, play;
const scene = () => sim.runtime.island.scene.getState();
const drafts = () => scene().order.flatMap(({ payload }) => payload.draft || []);

beforeEach(async () => {
  ({ sim, play } = await startReplay());
});

describe('after one has been shown', () => {
  const removed = { remove: 'message' };
  const once = { flags: ['onlyAlertOnce'] };

  it.each([
    ['the same words sent again', [message('ok')], message('ok', { when: VIRTUAL_START + 1 }), 1],
    ['a new message from an app that alerts once', [message('a', once)], message('b', once), 1],
    ['the same notice, cleared in between', [plain('Door'), removed], plain('Door'), 1],
    ['the same message, cleared in between', [message(), removed], message(), 0],
    ['a message uncovered by deleting the next', [message('a'), message('b')], message('a'), 0],
    ['a notice that changes back', [plain('Open'), plain('Shut')], plain('Open'), 1],
    ['only a new unread count', [message()], message(undefined, { conversationTitle: '(2)' }), 0],
    ['an update that asks to be quiet', [plain('1 left', once)], plain('0 left', once), 0],
    ['one that was blocked', [message(undefined, { blockedByDnd: true })], message(), 0],
  ])('%s', async (_, before, again, alerts) => {
    expect((await play(...before, { wait: 6000 }, again)).order).toHaveLength(alerts);
  });
});

describe('the display time', () => {
  it('stops while any card is expanded and starts afresh on collapse', async () => {
    await play(song(), message(), { wait: 4000 }, hold, { wait: 7000 }, swipeUp);
    expect((await play({ wait: 4999 })).bubble).toBe('notifications');
    expect((await play({ wait: 1 })).bubble).toBeNull();
  });
});

describe('the queue', () => {
  const flood = (count, change) =>
    Array.from({ length: count }, (_, n) => message(`${n}`, { key: `${n}`, ...change }));

  it('holds twenty and drops the oldest that has no draft', async () => {
    await play(message(), hold, { draft: 'On my' }, ...flood(30));
    expect(scene().order).toHaveLength(20);
    expect(scene().order.at(-2).id).toBe('notification:11');
    expect(drafts()).toEqual(['On my']);
  });

  it('does not push out the card that is being read', async () => {
    await play(message(), hold, ...flood(30));
    expect(scene()).toMatchObject({ state: 'expanded', front: { id: 'notification:message' } });
    expect(scene().order).toHaveLength(20);
  });

  it('loses nothing to an app whose rule is off', async () => {
    const muted = { appRule: { packageName: 'muted', showOnIsland: false } };
    const view = await play(muted, ...flood(20), message('x', { packageName: 'muted' }));
    expect(view.order).toHaveLength(20);
  });
});

describe('the preview line', () => {
  it('shows from the bubble too', async () => {
    await play(song(), message());
    expect(scene().previewLine).toEqual({ sender: 'Petra Vale', text: 'Ferry is late' });
  });

  it('goes although a draft keeps its message', async () => {
    await play(message(), hold, { draft: 'On my' }, swipeUp, message('Hello?'), { wait: 7999 });
    expect(scene().previewLine.text).toBe('Hello?');
    await play({ wait: 1 });
    expect([scene().previewLine, drafts()]).toEqual([null, ['On my']]);
  });

  it.each([[activeCall()], [lock], [{ settings: { notifPreviewLine: false } }]])(
    'is left out in case %#',
    async (step) => {
      await play(step, message());
      expect(scene().previewLine).toBeNull();
    },
  );
});

describe('a draft', () => {
  beforeEach(async () => {
    await play(message(), hold, { draft: 'On my way' });
  });

  it('holds the window’s focus and its card, even through taps on the keyboard', async () => {
    expect((await play({ wait: HOUR }, { gesture: 'outside' })).state).toBe('expanded');
    expect(sim.window.getState().focusable).toBe(true);
    sim.pressBack();
    expect((await play({})).state).toBe('compact');
    expect(sim.window.getState().focusable).toBe(false);
  });

  it.each([
    ['a call', [ringingCall(), { wait: HOUR }, { remove: 'call' }]],
    ['a swipe', [{ gesture: 'swipeLeft' }]],
    ['a collapse', [swipeUp]],
    ['a rotation', [{ device: { landscape: true } }]],
    ['locking', [lock, { wait: HOUR }, { device: { locked: false } }]],
    ['a new message', [message('Hello?')]],
    ['a failed send', [{ refuse: ['reply'] }, { press: 'reply' }]],
    ['opening the app', [{ press: 'open' }]],
    ['the source clearing it', [{ remove: 'message' }]],
  ])('outlives %s', async (_, steps) => {
    await play(...steps, { wait: HOUR });
    expect(drafts()).toEqual(['On my way']);
  });

  it('can be sent after the source has cleared it', async () => {
    const view = await play({ remove: 'message' }, { press: 'reply' });
    expect(view).toMatchObject({ order: [], sent: ['reply message On my way'] });
  });

  it('gives the keyboard up when another app comes to the front', async () => {
    await play({ device: { foreground: 'org.example.notes' } });
    expect([sim.window.getState().focusable, drafts()]).toEqual([false, ['On my way']]);
  });

  it('never goes to another person whose message takes the same key', async () => {
    const other = message('Lunch?', { title: 'Oskar Fenn' });
    const view = await play(other, { remove: 'message' }, { press: 'reply' });
    expect(view.text).toMatch(/Petra Vale.*Couldn’t send/);
    expect([view.sent, drafts()]).toEqual([[], ['On my way']]);
  });

  it('is sent after the chat’s name has gained an unread count', async () => {
    const more = message('Hello?', { conversationTitle: 'Petra Vale (2 messages)' });
    expect((await play(more, { press: 'reply' })).sent).toEqual(['reply message On my way']);
  });

  it('can be discarded', async () => {
    expect(await play({ press: 'discard' })).toMatchObject({ order: [], sent: [] });
  });

  it('is sent once on a double tap', async () => {
    await Promise.all([play({ press: 'reply' }), play({ press: 'reply' })]);
    expect(sim.sent).toEqual(['reply message On my way']);
  });

  it('is refused whole past 5,000 characters', async () => {
    const view = await play({ reply: 'x'.repeat(5001) });
    expect(view.text).toContain('A reply holds 5,000 characters at most');
    expect([view.sent, drafts()[0].length]).toEqual([[], 5001]);
    expect((await play({ reply: '👍🏽'.repeat(5000) })).sent).toHaveLength(1);
  });

  it('of spaces is not sent', async () => {
    expect(await play({ reply: '  ' })).toMatchObject({ state: 'expanded', sent: [] });
  });
});

describe('its buttons', () => {
  it('fire the action that they name', async () => {
    const view = await play(message(), hold, { press: 'action:0' });
    expect(view).toMatchObject({ order: [], sent: ['action message 0'] });
  });

  it('go when a silent update changes the actions under them', async () => {
    const silent = message(undefined, { importance: 2, actions: [{ title: 'Delete' }] });
    expect((await play(message(), hold, silent)).buttons).toEqual([]);
  });
});

describe('locking', () => {
  it('withholds what is already showing', async () => {
    const view = await play(message('Gate code 4471', { largeIcon: 'face' }), hold, lock);
    expect(view).toMatchObject({ text: 'Chat · now · Unlock to read', buttons: ['open'] });
    expect(scene().front.payload.picture).toBeNull();
  });

  it('leaves a public one its text but no reply', async () => {
    const view = await play(lock, message('Rain at 9', { visibility: 'public' }));
    expect(view).toMatchObject({ text: expect.stringContaining('Rain at 9'), buttons: ['open'] });
  });

  it('obeys a silent update that makes a public one private', async () => {
    await play(lock, message('Rain at 9', { visibility: 'public' }));
    expect((await play(message('Rain at 9', { importance: 2 }))).text).toBe(
      'Chat · now · Unlock to read',
    );
  });

  it('never shows a secret one, even after unlocking', async () => {
    const secret = message('x', { visibility: 'secret' });
    expect((await play(lock, secret, { device: { locked: false } })).order).toEqual([]);
  });
});
