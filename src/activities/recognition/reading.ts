import type { ActionRef } from '@/phone';

/** One of a notification's own buttons, under its own label. */
export interface LabelledAction {
  ref: ActionRef;
  label: string;
}

interface WithActions {
  /** Its labelled buttons that have no meaning of their own in this reading and take no text. */
  others: LabelledAction[];
}

export interface MessageReading extends WithActions {
  kind: 'notification';
  title: string;
  text: string;
  /** Who wrote the last message, where the title names a group. */
  sender: string | null;
  /** The action that takes a typed reply. */
  reply: number | null;
}

export interface CallReading extends WithActions {
  kind: 'call';
  state: 'ringing' | 'active';
  name: string;
  number: string | null;
  /** When the call's own timer started, if it has one. */
  startedAt: number | null;
  answer: ActionRef | null;
  decline: ActionRef | null;
  hangUp: ActionRef | null;
}

export interface NavigationReading extends WithActions {
  kind: 'navigation';
  instruction: string;
  distanceText: string;
  /** What it says of the whole trip, such as the time of arrival. */
  trip: string;
  /** How much of the trip is done, from 0 to 100. */
  percent: number | null;
}

export interface AlarmReading extends WithActions {
  kind: 'alarm';
  label: string;
  detail: string;
  snooze: ActionRef | null;
  dismiss: ActionRef | null;
}

export interface TimerReading extends WithActions {
  kind: 'timer';
  state: 'running' | 'paused' | 'ringing';
  /** What the notification calls it, without the time; may be empty. */
  label: string;
  endsAt: number | null;
  /** What a paused timer has left. */
  remainingMs: number | null;
  /** Its full length, where the notification tells. */
  durationMs: number | null;
  snooze: ActionRef | null;
  dismiss: ActionRef | null;
}

export interface StopwatchReading extends WithActions {
  kind: 'stopwatch';
  running: boolean;
  /** When a running stopwatch read zero. */
  startedAt: number | null;
  /** What a paused stopwatch reads. */
  elapsedMs: number | null;
}

export interface RecordingReading extends WithActions {
  kind: 'recording';
  paused: boolean;
  startedAt: number | null;
}

export interface ProgressReading extends WithActions {
  kind: 'progress';
  title: string;
  text: string;
  shortText: string;
  percent: number | null;
}

/** What a notification is, with its text cleaned and cut to the limits. */
export type Reading =
  | MessageReading
  | CallReading
  | NavigationReading
  | AlarmReading
  | TimerReading
  | StopwatchReading
  | RecordingReading
  | ProgressReading
  | { kind: 'ignore' };

export interface ReadingContext {
  now: number;
  locale: string;
  ownPackage: string;
  defaultDialer: string | null;
  clockApps: string[];
}
