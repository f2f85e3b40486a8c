import { beforeEach, describe, expect, it } from 'vitest';

import { HOUR } from '@/lib/time';

import { DIALER_PACKAGE } from '../../../dev/phone/state';
import { startReplay } from '../../../dev/replay';
import * as sample from '../../../dev/replay/samples';

const { activeCall, directions, message, plugged, ringingAlarm, ringingCall, song } = sample;
const gesture = (name) => ({ gesture: name });
const hold = gesture('hold');

let sim, play;
const scene = () => sim.runtime.island.scene.getState();

beforeEach(async () => {
  ({ sim, play } = await startReplay());
});

describe('the order', () => {
  it('follows the priorities', async () => {
    const view = await play(
      { modules: { weather: true }, settings: { showProgress: true } },
      sample.earbuds(true),
      message(),
      plugged(50),
      sample.runningTimer(),
      ringingCall(),
      sample.download(),
      directions(),
      song(),
      ringingAlarm(),
      sample.screenRecording(),
    );
    expect(view.order.join(' ')).toBe(
      'calls alarms navigation recording alarms music notifications progress battery bluetooth weather',
    );
  });

  it('puts a ringing call before a newer active one', async () => {
    await play(ringingCall(), activeCall({ key: 'other' }));
    expect(scene().order.map(({ id }) => id)).toEqual(['call:call', 'call:other']);
  });

  it('keeps a swiped choice until a new activity outranks it', async () => {
    expect((await play(directions(), song(), gesture('swipeLeft'), message())).kind).toBe('music');
    expect((await play(sample.runningTimer())).kind).toBe('navigation');
  });

  it('ends the cards with the glance, and leaves it out of the compact island', async () => {
    expect((await play(song(), gesture('swipeLeft'))).kind).toBe('music');
    expect((await play(hold, gesture('swipeLeft'))).kind).toBe('glance');
    expect(await play(gesture('swipeUp'))).toMatchObject({ state: 'compact', kind: 'music' });
  });
});

describe('the bubble', () => {
  it('takes the newest passing event, else the highest other, and never weather', async () => {
    expect((await play({ modules: { weather: true } }, directions())).bubble).toBeNull();
    expect((await play(song(), plugged(50))).bubble).toBe('music');
    expect((await play(message(), sample.earbuds(true))).bubble).toBe('bluetooth');
    expect((await play({ wait: 4000 })).bubble).toBe('notifications');
  });

  it('holds an outranked alarm, which expands once the call ends', async () => {
    const during = await play(activeCall(), ringingAlarm(), message());
    expect(during).toMatchObject({ state: 'compact', kind: 'calls', bubble: 'alarms' });
    expect(await play({ remove: 'call' })).toMatchObject({ state: 'expanded', kind: 'alarms' });
  });
});

describe('a card', () => {
  it('stays when anything arrives that does not ring', async () => {
    expect(await play(song(), hold, directions())).toMatchObject({
      state: 'expanded',
      kind: 'music',
    });
  });

  it('collapses after the delay, but not under a finger', async () => {
    await play(song(), hold);
    sim.runtime.island.setTouching(true);
    expect((await play({ wait: 20_000 })).state).toBe('expanded');
    sim.runtime.island.setTouching(false);
    expect((await play({ wait: 7999 })).state).toBe('expanded');
    expect((await play({ wait: 1 })).state).toBe('compact');
  });

  it('of an alarm comes back after the call that took it away', async () => {
    const view = await play(ringingAlarm(), ringingCall(), { remove: 'call' });
    expect(view).toMatchObject({ state: 'expanded', kind: 'alarms' });
  });

  it('of a ringing call stays collapsed through an update', async () => {
    expect((await play(ringingCall(), gesture('swipeUp'), ringingCall())).state).toBe('compact');
  });

  it('of a call collapses when it is answered or its app comes to the front', async () => {
    const inApp = { device: { foreground: DIALER_PACKAGE } };
    expect((await play(ringingCall(), inApp)).state).toBe('compact');
    expect((await play({ device: { foreground: null } })).state).toBe('expanded');
    expect((await play(activeCall())).state).toBe('compact');
  });

  it('opens to say that a tap failed', async () => {
    const view = await play({ refuse: ['launch'] }, song(), gesture('tap'));
    expect(view.state).toBe('expanded');
    expect(view.text).toContain('Couldn’t open the app');
  });

  it('opens on what the finger came down on, although its time ran out meanwhile', async () => {
    await play(message(), { wait: 4800 });
    sim.runtime.island.setTouching(true);
    expect((await play({ wait: 400 }, hold)).kind).toBe('notifications');
  });

  it('tells of a failure that came while it was away, once', async () => {
    await play({ refuse: ['reply'] }, message(), hold);
    await Promise.all([play({ reply: 'ok' }), play(ringingCall())]);
    expect(scene().failure).toBeNull();
    expect((await play({ remove: 'call' }, hold)).text).toContain('Couldn’t send');
    expect((await play(gesture('swipeUp'), hold)).text).not.toContain('Couldn’t send');
  });

  it('ignores a button that was replaced since it was drawn', async () => {
    await play(sample.runningTimer(), hold);
    const drawn = scene().front;
    await play(ringingAlarm({ key: 'timer' }));
    await sim.runtime.island.press(drawn, drawn.controls[0]);
    expect(sim.sent).toEqual([]);
  });

  it('sends the reply as it stands, not as it was last drawn', async () => {
    await play(message(), hold, { draft: 'On my wya' });
    const drawn = scene().front;
    await play({ draft: 'On my way' });
    await sim.runtime.island.press(drawn, drawn.controls[0]);
    expect(sim.sent).toEqual(['reply message On my way']);
  });

  it('opens with a haptic only if the owner wants one', async () => {
    await play(song(), hold, gesture('outside'), { settings: { hapticOn: false } }, hold);
    expect(sim.haptics).toEqual(['expand']);
  });
});

describe('a tap expands', () => {
  it.each([
    ['where there is no app', [plugged(50)]],
    ['what is ringing', [ringingAlarm({ actions: [] }), gesture('swipeUp')]],
    ['always, if chosen', [{ settings: { onTap: 'expand' } }, song()]],
  ])('%s', async (_, steps) => {
    expect(await play(...steps, gesture('tap'))).toMatchObject({ state: 'expanded', sent: [] });
  });
});

describe('idle', () => {
  it('shows a change of look at full size, then hides fully if chosen', async () => {
    expect((await play({ settings: { whenIdle: 'hidden' } })).state).toBe('hidden');
    expect((await play({ settings: { widthDp: 300 } }, { wait: 7999 })).state).toBe('compact');
    expect((await play({ wait: 1 })).state).toBe('hidden');
  });

  it('is reached while the screen is off', async () => {
    await play(message(), { device: { screenOn: false } }, { wait: HOUR });
    expect(await play({ device: { screenOn: true } })).toMatchObject({ state: 'notch', order: [] });
  });
});

describe('hidden', () => {
  it.each([
    [{ settings: { enabled: false } }],
    [{ permissions: { overlay: false } }],
    [{ device: { screenOn: false } }],
    [{ device: { landscape: true } }],
    [{ hiddenApps: ['game'], device: { foreground: 'game' } }],
  ])('by %j takes no touch and lets deadlines run', async (step) => {
    expect(await play(message(), hold, step, gesture('tap'))).toMatchObject({ state: 'hidden' });
    const view = await play({ wait: 5000 }, { device: { screenOn: true } });
    expect(view.order).toEqual([]);
    expect(view.sent).not.toContain('open message');
  });
});

describe('switching off', () => {
  const rule = (showOnIsland) => ({ appRule: { packageName: sample.CHAT_PACKAGE, showOnIsland } });
  const access = (notificationAccess) => ({ permissions: { notificationAccess } });
  const modules = (on) => ({ modules: { notifications: on, calls: on } });

  it.each([rule, access, modules])('removes at once, and restores what is live', async (turn) => {
    await play(message(), activeCall({ packageName: sample.CHAT_PACKAGE }));
    expect((await play(turn(false))).order).toEqual([]);
    expect((await play(turn(true))).order).toEqual(['calls']);
  });
});

describe('looping motion', () => {
  async function loops(...steps) {
    await play(...steps);
    const atFirst = scene().looping;
    await play({ wait: 20_000 });
    return [atFirst, scene().looping];
  }

  it.each([
    ['music', [song()], [true, true]],
    ['paused music', [song(), song(false)], [true, false]],
    ['charging', [plugged(50)], [true, false]],
    ['the bare notch', [], [false, false]],
    ['music, briefly', [{ settings: { loopingMotion: 'briefly' } }, song()], [true, false]],
    ['the bare notch, always', [{ settings: { loopingMotion: 'always' } }], [true, true]],
    ['battery saver', [{ device: { batterySaver: true } }, song()], [false, false]],
    ['reduce-motion', [{ device: { reduceMotion: true } }, song()], [false, false]],
    ['a screen that is off', [{ device: { screenOn: false } }, song()], [false, false]],
  ])('with %s', async (_, steps, expected) => {
    expect(await loops(...steps)).toEqual(expected);
  });
});
