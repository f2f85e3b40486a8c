import type { RawNotification } from '@/phone';

import { VIRTUAL_START } from '../phone/clocks';
import { CLOCK_PACKAGE, DIALER_PACKAGE } from '../phone/state';
import type { Step } from './steps';

export const CHAT_PACKAGE = 'org.example.chat';
export const PLAYER_PACKAGE = 'org.example.player';

type Change = Partial<RawNotification>;

function createPostFactory(
  shape: Omit<RawNotification, 'postedAt'>,
): (change?: Change) => { post: RawNotification } {
  const defaults = { postedAt: VIRTUAL_START, importance: 4, hasContentIntent: true };
  // On Node 20, a leading spread gives each object its own hidden class, which skews the benchmark.
  return (change) => ({ post: { visibility: 'private', ...defaults, ...shape, ...change } });
}

const chat = createPostFactory({
  key: 'message',
  packageName: CHAT_PACKAGE,
  appLabel: 'Chat',
  category: 'msg',
  template: 'MessagingStyle',
  title: 'Petra Vale',
  actions: [
    { title: 'Mark as read', semantic: 'markAsRead' },
    { title: 'Reply', semantic: 'reply', freeFormInput: true },
  ],
});

export function message(
  text: string = 'Ferry is late',
  change?: Change,
): { post: RawNotification } {
  const sender = change?.title ?? 'Petra Vale';
  return chat({ text, messages: [{ sender, text, at: change?.when ?? VIRTUAL_START }], ...change });
}

const call = { key: 'call', packageName: DIALER_PACKAGE, appLabel: 'Phone', title: 'Mara Quill' };
const clock = { packageName: CLOCK_PACKAGE, appLabel: 'Clock', category: 'alarm' };

export const ringingCall = createPostFactory({
  ...call,
  category: 'call',
  flags: ['ongoing'],
  hasFullScreenIntent: true,
  actions: [{ title: 'Decline' }, { title: 'Answer' }],
});

export const activeCall = createPostFactory({
  ...call,
  category: 'call',
  flags: ['ongoing'],
  actions: [{ title: 'Hang up' }],
});

export const ringingAlarm = createPostFactory({
  ...clock,
  key: 'alarm',
  flags: ['ongoing'],
  title: 'Alarm',
  hasFullScreenIntent: true,
  actions: [{ title: 'Snooze' }, { title: 'Dismiss' }],
});

export const runningTimer = createPostFactory({
  ...clock,
  key: 'timer',
  channelId: 'timers',
  flags: ['ongoing'],
  title: 'Pasta',
  when: VIRTUAL_START + 600_000,
  chronometer: { countDown: true },
  actions: [{ title: 'Pause' }, { title: 'Add 1 min' }],
});

export const directions = createPostFactory({
  key: 'directions',
  packageName: 'org.example.maps',
  appLabel: 'Maps',
  category: 'navigation',
  flags: ['ongoing'],
  title: 'Turn left onto Quince Street',
  text: '350 m',
});

export const screenRecording = createPostFactory({
  key: 'recording',
  packageName: 'com.android.systemui',
  appLabel: 'System UI',
  channelId: 'screen_record',
  flags: ['ongoing'],
  title: 'Recording screen',
  actions: [{ title: 'Stop' }],
});

export const download = createPostFactory({
  key: 'download',
  packageName: 'org.example.files',
  appLabel: 'Files',
  flags: ['ongoing'],
  title: 'plan.pdf',
  progress: { value: 45, max: 100 },
  actions: [{ title: 'Cancel' }],
});

export function song(playing: boolean = true): Step {
  const track = { title: 'Low Tide at Dusk', artist: 'The Harbour Lights', durationMs: 222_000 };
  return { media: { ...track, sessionPackage: PLAYER_PACKAGE, playing } };
}

export function plugged(percent: number, charging: boolean = true): Step {
  return { battery: { percent, charging, plug: 'ac' } };
}

export function earbuds(connected: boolean, batteryPercent: number | null = null): Step {
  return { bluetooth: { address: '00:00:5E:00:53:01', name: 'Buds', connected, batteryPercent } };
}
