import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { MOST_PER_MODULE } from '@/activities/feed';
import { BODY_LIMIT } from '@/lib/text';
import { HOUR } from '@/lib/time';
import { showsOnIsland } from '@/stores/apps';
import { MODULE_NAMES } from '@/stores/modules';

import { DIALER_PACKAGE } from '../../dev/phone/state';
import { startReplay } from '../../dev/replay';
import * as sample from '../../dev/replay/samples';

const SEEDED = { seed: 20270107, numRuns: 300 };
const NEEDS_NO_TOUCH = ['weather', 'notice'];

const oneOf = fc.constantFrom;
const words = (list) => oneOf(...list.split(' '));
const flag = (names) => fc.tuple(names, fc.boolean()).map(([name, on]) => ({ [name]: on }));
const keys = fc.nat(40).map(String);
const packages = oneOf(sample.CHAT_PACKAGE, sample.PLAYER_PACKAGE, DIALER_PACKAGE);
const shapes = oneOf(
  sample.ringingCall,
  sample.activeCall,
  sample.ringingAlarm,
  sample.runningTimer,
  sample.directions,
  sample.screenRecording,
  sample.download,
);

const steps = fc.oneof(
  fc.tuple(shapes, fc.nat(5)).map(([shape, key]) => shape({ key: String(key) })),
  fc.tuple(fc.string({ minLength: 1 }), keys).map(([text, key]) => sample.message(text, { key })),
  fc.record({ remove: fc.nat(5).map(String) }),
  oneOf(sample.song(), sample.song(false), { media: null }, { reconnect: [] }, { restart: true }),
  fc.tuple(fc.nat(100), fc.boolean()).map((report) => sample.plugged(...report)),
  fc.boolean().map(sample.earbuds),
  fc.record({ gesture: words('hold tap bubble outside swipeLeft swipeRight swipeUp swipeDown') }),
  fc.record({ press: words('open answer decline hangUp snooze dismiss pause action:0') }),
  oneOf({ draft: 'On my' }, { reply: 'ok' }, { refuse: ['reply'] }, { refuse: ['telecom'] }),
  fc.record({ device: flag(words('locked screenOn screenOn landscape online')) }),
  fc.record({ device: fc.record({ foreground: fc.option(packages) }) }),
  fc.record({ permissions: flag(words('overlay notificationAccess phone contacts bluetooth')) }),
  fc.record({ modules: flag(oneOf(...MODULE_NAMES)) }),
  fc.record({ settings: flag(words('enabled showProgress hideLandscape chargingOnlyBriefly')) }),
  fc.record({ appRule: fc.record({ packageName: packages, showOnIsland: fc.boolean() }) }),
  fc.record({ wait: oneOf(100, 4000, 9000, 61_000) }),
  fc.record({ jump: fc.integer({ min: -24 * HOUR, max: 24 * HOUR }) }),
);

/** Plays random days, calling the check that `watch` returns after every step. */
function holdsAllDay(watch) {
  const days = fc.array(steps, { maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(days, async (day) => {
    const { sim, play } = await startReplay();
    const check = watch(sim);
    for (const step of day) {
      if (step.jump) await sim.clock.jump(step.jump);
      if (step.restart) await sim.restart();
      await play(step);
      check(sim.runtime.island.scene.getState(), step);
    }
  });
  return fc.assert(property, SEEDED);
}

it('never hides a ringing call behind another activity', () =>
  holdsAllDay((sim) => {
    let turnedAway = false;
    return ({ front, bubble }, { gesture }) => {
      const { modules, appRules } = sim.runtime.stores;
      const rings =
        sim.posted().some((raw) => raw.category === 'call' && raw.hasFullScreenIntent) &&
        sim.state.getState().granted.notificationAccess &&
        modules.getState().calls &&
        showsOnIsland(appRules.getState(), DIALER_PACKAGE);
      // Only the owner can move it from the front, and then no further than the bubble.
      turnedAway = rings && (turnedAway || ['swipeLeft', 'swipeRight', 'bubble'].includes(gesture));
      if (!rings) return;
      const call = expect.objectContaining({ kind: 'calls', ringing: true });
      expect(turnedAway ? [front, bubble] : [front]).toContainEqual(call);
    };
  }));

it('lets nothing but a draft outlive its source', () =>
  holdsAllDay((sim) => {
    let drafted = false;
    return ({ order }, step) => {
      drafted ||= 'draft' in step || 'reply' in step;
      const { media, battery, locked } = sim.state.getState();
      const posted = sim.posted().map(({ key }) => key);
      for (const { id, kind, payload } of order) {
        const mayHoldDraft = kind === 'notifications' && (locked ? drafted : payload.draft);
        if (kind === 'music') expect(media).not.toEqual([]);
        else if (payload?.news === 'charging') expect(battery.charging).toBe(true);
        else if (/^\w+:\d+$/.test(id) && !mayHoldDraft) expect(posted).toContain(id.split(':')[1]);
      }
    };
  }));

it('sends no command to another app without a touch', () =>
  holdsAllDay((sim) => (_, step) => {
    const commands = sim.sent.splice(0).filter((command) => !NEEDS_NO_TOUCH.includes(command));
    const asked = 'press' in step || 'reply' in step || ['tap', 'swipeDown'].includes(step.gesture);
    if (!asked) expect(commands).toEqual([]);
  }));

it('holds the keyboard only for an open card on an unlocked phone', () =>
  holdsAllDay((sim) => ({ state }) => {
    if (!sim.window.getState().focusable) return;
    expect([state, sim.state.getState().locked]).toEqual(['expanded', false]);
  }));

it('stays bounded, and lets a call be answered, under 200 notifications a second', async () => {
  const { play } = await startReplay();
  await play({ settings: { showProgress: true } }, sample.ringingCall());
  for (let n = 0; n < 2000; n++) {
    const flood =
      n % 2
        ? sample.message(`${n}`, { key: `${n % 500}` })
        : sample.download({ key: `${n % 500}` });
    const view = await play(flood, { wait: 5 });
    expect(view).toMatchObject({ state: 'expanded', kind: 'calls' });
    expect(view.order.length).toBeLessThanOrEqual(2 * MOST_PER_MODULE + 1);
  }
  expect((await play({ press: 'answer' })).sent).toEqual(['telecom answer']);
});

it('goes on after a notification with any field missing, wrong or enormous', async () => {
  const fields = words(
    'appLabel postedAt when category channelId importance visibility template title text ' +
      'bigText messages actions customView chronometer progress metrics largeIcon callerNumber',
  );
  const values = fc.oneof(
    oneOf(undefined, '', NaN, [null], '\u202e<b>'.repeat(2e5)),
    fc.jsonValue(),
  );
  const posts = fc.oneof(
    fc.constant(sample.message()),
    shapes.map((shape) => shape()),
  );
  const damage = fc.dictionary(fields, values, { maxKeys: 3 });
  const property = fc.asyncProperty(posts, damage, async ({ post }, change) => {
    const { play } = await startReplay();
    const { text } = await play(
      { settings: { showProgress: true } },
      { post: { ...post, ...change } },
    );
    expect(text.length).toBeLessThan(2 * BODY_LIMIT);
    expect(text).not.toMatch(/\u202e|NaN|undefined|\[object/);
    const next = await play(sample.ringingCall({ key: 'next' }));
    expect(next).toMatchObject({ state: 'expanded', kind: 'calls' });
  });
  await fc.assert(property, { ...SEEDED, numRuns: 1000 });
});
