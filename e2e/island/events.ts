import type { MediaSession, RawNotification } from '../../src/phone';
import type { Settings } from '../../src/stores/settings';
import { expect, type PhonePage } from '../support';

export function choose(phone: PhonePage, settings: Partial<Settings>) {
  return phone.run(({ runtime }, chosen) => runtime.stores.settings.setState(chosen), settings);
}

/** A player that reports this and then never answers a command. */
export function playSong(phone: PhonePage, changes: Partial<MediaSession> = {}) {
  return phone.run(({ sim }, changed) => {
    const session: MediaSession = {
      id: 'song',
      packageName: 'org.example.tunes',
      appLabel: 'Player',
      title: 'Low Tide at Dusk',
      artist: 'The Harbour Lights',
      art: 'cover:dusk',
      state: 'playing',
      durationMs: 200_000,
      positionMs: 20_000,
      positionAt: sim.clock.now(),
      speed: 1,
      supports: ['play', 'pause', 'next', 'previous', 'seek'],
    };
    sim.set({ media: [{ ...session, ...changed }] });
  }, changes);
}

export function postMessage(phone: PhonePage, changes: Partial<RawNotification> = {}) {
  return phone.run(({ sim }, changed) => {
    sim.post({
      key: 'chat',
      packageName: 'com.google.android.apps.messaging',
      appLabel: 'Messages',
      postedAt: sim.clock.now(),
      category: 'msg',
      importance: 4,
      title: 'Petra Vale',
      text: 'The ferry is running ten minutes late. Meet at the north pier?',
      largeIcon: 'avatar:Petra Vale',
      hasContentIntent: true,
      actions: [{ title: 'Reply', semantic: 'reply', freeFormInput: true }],
      ...changed,
    });
  }, changes);
}

export function ring(phone: PhonePage) {
  return postMessage(phone, {
    key: 'call',
    packageName: 'org.thoughtcrime.securesms',
    appLabel: 'Signal',
    category: 'call',
    template: 'CallStyle',
    callType: 'incoming',
    flags: ['ongoing'],
    title: 'Mara Quill',
    text: 'Incoming call',
    largeIcon: undefined,
    actions: [],
  });
}

export function startRecording(phone: PhonePage) {
  return postMessage(phone, {
    key: 'recording',
    packageName: 'com.android.systemui',
    appLabel: 'System UI',
    category: undefined,
    channelId: 'screen_record',
    flags: ['ongoing', 'foregroundService'],
    title: 'Recording screen',
    text: undefined,
    actions: [{ title: 'Stop' }],
  });
}

/** Opens a phone on which nothing expires and nothing loops, so that the island comes to rest. */
export async function openCalm(phone: PhonePage) {
  await phone.open({ weather: 'off', clock: 'still', desk: 'off' });
  await phone.run(({ sim }) => sim.set({ batterySaver: true }));
}

export function framesNeeded(phone: PhonePage) {
  return phone.run(({ sim }) => sim.window.getState().framesNeeded);
}

/** Waits until the island is in this state and has stopped moving. */
export async function restsAs(phone: PhonePage, state: 'notch' | 'compact' | 'expanded') {
  await expect(phone.island.getByTestId(`island-${state}`)).toBeVisible();
  await expect.poll(() => framesNeeded(phone)).toBe(false);
}

/** Stops the page's clock, which must have been installed, so that a test can step its frames. */
export async function stopFrames({ page }: PhonePage) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}
