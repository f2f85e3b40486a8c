import type { Activity, Control, Wording } from '@/island/activity';
import { watch } from '@/lib/readable';
import { formatCountdown, formatElapsed, MINUTE, nextBeat } from '@/lib/time';
import type { Phone } from '@/phone';

import { inertControls, openControl, ownControls } from '../controls';
import { trackPosted } from '../feed';
import type { ActivityModule } from '../module';
import { rings, timeLeft, trackTimepiece, type ClockReading, type Timepiece } from './timepiece';

const TIMER_STAYS_MS = MINUTE;
const TIMER_STATUS = { running: undefined, paused: 'Paused', ringing: 'Time’s up' };
const RINGING_LABELS = { snooze: 'Snooze', dismiss: 'Dismiss' };

export interface AlarmPayload {
  type: ClockReading['kind'];
  paused: boolean;
}

function wordsOf(reading: ClockReading, now: number): Omit<Wording, 'source'> {
  if (reading.kind === 'alarm') {
    return { status: 'Ringing', title: reading.label || 'Alarm', detail: reading.detail };
  }
  if (reading.kind === 'timer') {
    const left = timeLeft(reading, now);
    const value = left === null ? undefined : formatCountdown(left);
    return { status: TIMER_STATUS[reading.state], title: reading.label || 'Timer', value };
  }
  const { running, startedAt, elapsedMs } = reading;
  const elapsed = running && startedAt !== null ? now - startedAt : elapsedMs;
  const value = elapsed === null ? undefined : formatElapsed(elapsed);
  return { status: running ? undefined : 'Paused', title: 'Stopwatch', value };
}

function nextTickOf(reading: ClockReading, now: number): number | null {
  if (reading.kind === 'timer' && reading.state === 'running' && reading.endsAt !== null) {
    return now < reading.endsAt ? nextBeat(reading.endsAt, now) : null;
  }
  if (reading.kind === 'stopwatch' && reading.running && reading.startedAt !== null) {
    return nextBeat(reading.startedAt, now);
  }
  return null;
}

function shown(
  app: string,
  reading: ClockReading,
  fullMs: number,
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
    wording: (now) => ({ source: app, ...wordsOf(reading, now) }),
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

function activityOf(phone: Phone, timepiece: Timepiece): Activity<AlarmPayload> {
  const { raw, reading, app, ringingSince, fullMs } = timepiece;
  const counts = reading.kind === 'timer' && reading.state !== 'paused';
  const endsAt = counts ? (reading.endsAt ?? ringingSince) : null;
  return {
    ...shown(app, reading, fullMs),
    id: `alarm:${raw.key}`,
    ruledBy: raw.packageName,
    expiresAt: endsAt === null ? undefined : endsAt + TIMER_STAYS_MS,
    controls: controlsOf(phone, timepiece),
  };
}

export const alarms: ActivityModule<AlarmPayload> = {
  switchedBy: 'alarms',
  needs: 'notificationAccess',

  start({ phone, feed, own }, publish) {
    const live = trackPosted(feed, trackTimepiece);
    own(watch([live], () => publish(live.getState().map((each) => activityOf(phone, each)))));
  },

  preview(now) {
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
      ...shown('Clock', timer, 10 * MINUTE),
      id: 'alarm:preview',
      controls: inertControls({ 'action:0': 'Pause', open: 'Open' }),
    };
  },
};
