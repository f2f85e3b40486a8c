import type { Activity, Control } from '@/island/activity';
import { watch } from '@/lib/readable';
import { MINUTE } from '@/lib/time';
import type { Phone } from '@/phone';

import { inertControls, openControl, ownControls } from '../controls';
import { trackPosted } from '../feed';
import type { ActivityModule } from '../module';
import { rings, timeLeft, trackTimepiece, type ClockReading, type Timepiece } from './timepiece';
import { nextTickOf, wordsOf } from './wording';

const TIMER_STAYS_MS = MINUTE;
const RINGING_LABELS = { snooze: 'Snooze', dismiss: 'Dismiss' };

export interface AlarmPayload {
  type: ClockReading['kind'];
  paused: boolean;
}

function shown(
  { app, reading, fullMs }: Pick<Timepiece, 'app' | 'reading' | 'fullMs'>,
  uses24Hour: boolean,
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
    wording: (now) => ({ source: app, ...wordsOf(reading, now, uses24Hour) }),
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

function activityOf(
  phone: Phone,
  timepiece: Timepiece,
  uses24Hour: boolean,
): Activity<AlarmPayload> {
  const { raw, reading, ringingSince } = timepiece;
  const counts = reading.kind === 'timer' && reading.state !== 'paused';
  const endsAt = counts ? (reading.endsAt ?? ringingSince) : null;
  return {
    ...shown(timepiece, uses24Hour),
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
        const { uses24Hour } = facts.system.getState();
        publish(live.getState().map((each) => activityOf(phone, each, uses24Hour)));
      }),
    );
  },

  preview(now, uses24Hour = true) {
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
      ...shown({ app: 'Clock', reading: timer, fullMs: 10 * MINUTE }, uses24Hour),
      id: 'alarm:preview',
      controls: inertControls({ 'action:0': 'Pause', open: 'Open' }),
    };
  },
};
