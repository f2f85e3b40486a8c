import type { Activity, Control } from '@/island/activity';
import type { TimeSettings } from '@/lib/localTime';
import { watch } from '@/lib/readable';
import { MINUTE } from '@/lib/time';
import type { Phone } from '@/phone';

import { inertControls, openControl, ownControls } from '../controls';
import { trackPosted } from '../feed';
import type { ActivityModule } from '../module';
import { rings, timeLeft, trackTimepiece, type ClockReading, type Timepiece } from './timepiece';
import { getWording, nextTickOf } from './wording';

const TIMER_STAYS_MS = MINUTE;
const RINGING_LABELS = { snooze: 'Snooze', dismiss: 'Dismiss' };

export interface AlarmPayload {
  type: ClockReading['kind'];
  paused: boolean;
}

function createActivityContent(
  { app, reading, fullMs }: Pick<Timepiece, 'app' | 'reading' | 'fullMs'>,
  timeSettings: TimeSettings,
): Omit<Activity<AlarmPayload>, 'id' | 'controls'> {
  const ringing = rings(reading);
  const paused =
    (reading.kind === 'timer' && reading.state === 'paused') ||
    (reading.kind === 'stopwatch' && !reading.running);
  return {
    kind: 'alarms',
    priority: ringing ? 90 : 55,
    ringing,
    demandsAttention: ringing,
    still: paused,
    payload: { type: reading.kind, paused },
    wording: (now) => ({ source: app, ...getWording(reading, now, timeSettings) }),
    nextTickAt: (now) => nextTickOf(reading, now),
    progress(now) {
      const left = reading.kind === 'timer' && !ringing ? timeLeft(reading, now) : null;
      return left === null || fullMs === 0 ? null : Math.min(left / fullMs, 1);
    },
  };
}

function controlsOf(phone: Phone, { raw, reading }: Timepiece): Control[] {
  const known = (['snooze', 'dismiss'] as const).flatMap((id): Control[] => {
    const action = reading.kind !== 'stopwatch' && rings(reading) ? reading[id] : null;
    if (action === null) return [];
    const run = (): Promise<void> => phone.notifications.fireAction(raw.key, action);
    return [{ id, label: RINGING_LABELS[id], run, failure: `Couldn’t ${id} it — use the app` }];
  });
  if (known.length === 2) return known;
  return [...ownControls(phone, raw.key, reading.others), openControl(phone, raw), ...known];
}

function createActivity(
  phone: Phone,
  timepiece: Timepiece,
  timeSettings: TimeSettings,
): Activity<AlarmPayload> {
  const { raw, reading, ringingSince } = timepiece;
  const isCountingDown = reading.kind === 'timer' && reading.state !== 'paused';
  const endsAt = isCountingDown ? (reading.endsAt ?? ringingSince) : null;
  return {
    ...createActivityContent(timepiece, timeSettings),
    id: `alarm:${raw.key}`,
    ruledBy: raw.packageName,
    expiresAt: endsAt === null ? undefined : endsAt + TIMER_STAYS_MS,
    controls: controlsOf(phone, timepiece),
  };
}

export const alarms: ActivityModule<AlarmPayload> = {
  switchedBy: 'alarms',
  needs: 'notificationAccess',

  start({ phone, facts, feed, own }, publish) {
    const live = trackPosted(feed, trackTimepiece);
    own(
      watch([live, facts.system], () => {
        const timeSettings = facts.system.getState();
        publish(live.getState().map((timepiece) => createActivity(phone, timepiece, timeSettings)));
      }),
    );
  },

  preview(now, timeSettings) {
    const timer: ClockReading = {
      kind: 'timer',
      state: 'running',
      label: '',
      endsAt: now + 7 * MINUTE,
      remainingMs: null,
      durationMs: null,
      snooze: null,
      dismiss: null,
      others: [],
    };
    return {
      ...createActivityContent({ app: 'Clock', reading: timer, fullMs: 10 * MINUTE }, timeSettings),
      id: 'alarm:preview',
      controls: inertControls({ 'action:0': 'Pause', open: 'Open' }),
    };
  },
};
