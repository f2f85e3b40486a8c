import { clamp } from '@/lib/numbers';
import { cleanTitle } from '@/lib/text';
import type { ActionRef, NotificationFlag, RawNotification } from '@/phone';

import { listOf, nameOf, numberOf, stringOf } from './fields';

export interface Button {
  ref: ActionRef;
  label: string;
  /** The words of its icon's or view's resource name. */
  name: string;
  /** It answers with a message, whether typed here or in the app. */
  replies: boolean;
  takesText: boolean;
}

/** A time that Android keeps ticking, from the header, a custom view or a metric. */
export interface Ticker {
  countDown: boolean;
  running: boolean;
  /** When it reads zero; for a paused one, when it would if it ran on from `postedAt`. */
  zeroAt: number;
}

export interface Bar {
  value: number;
  max: number;
  percent: number;
}

/** A notification that is safe to read: every field is there, of its type, clean and short. */
export interface Shape {
  packageName: string;
  app: string;
  postedAt: number;
  when: number;
  category: string;
  template: string;
  /** The words of the channel's id. */
  channel: string;
  /** The words of the group's key. */
  group: string;
  importance: number;
  flags: NotificationFlag[];
  /** Flagged ongoing, or held by a foreground service. */
  ongoing: boolean;
  /** It takes the whole screen or repeats its sound. */
  urgent: boolean;
  hasMediaSession: boolean;
  title: string;
  text: string;
  subText: string;
  shortText: string;
  viewTexts: { name: string; text: string }[];
  /** The title, the text and what a custom view or a metric shows, less the empty ones. */
  lines: string[];
  buttons: Button[];
  ticker: Ticker | null;
  bar: Bar | null;
  endlessBar: boolean;
}

const DEFAULT_IMPORTANCE = 3;

function lineOf(value: unknown): string {
  return value ? cleanTitle(stringOf(value)) : '';
}

function buttonsOf({ actions, customView }: RawNotification): Button[] {
  const own = listOf(actions).map((action, ref) => ({
    ref,
    label: lineOf(action?.title),
    name: nameOf(action?.iconName),
    replies: action?.semantic === 'reply',
    takesText: action?.freeFormInput === true,
  }));
  const drawn = listOf(customView?.buttons).map((button) => ({
    ref: stringOf(button?.id),
    label: lineOf(button?.label),
    name: nameOf(button?.id),
    replies: false,
    takesText: false,
  }));
  return [...own, ...drawn.filter(({ ref }) => ref !== '')];
}

function tickerOf(raw: RawNotification, postedAt: number, when: number): Ticker | null {
  const times = listOf(raw.metrics).filter(
    (metric) => numberOf(metric?.zeroAt ?? metric?.pausedMs) !== null,
  );
  const metric = times.find((each) => each?.critical) ?? times[0];
  if (metric) {
    const countDown = metric.countDown === true;
    const zeroAt = numberOf(metric.zeroAt);
    const ahead = (numberOf(metric.pausedMs) ?? 0) * (countDown ? 1 : -1);
    return { countDown, running: zeroAt !== null, zeroAt: zeroAt ?? postedAt + ahead };
  }
  const drawn = raw.customView?.chronometer;
  const zeroAt = numberOf(drawn?.at);
  if (drawn && zeroAt !== null) {
    return { countDown: drawn.countDown === true, running: drawn.running === true, zeroAt };
  }
  if (!raw.chronometer) return null;
  return { countDown: raw.chronometer.countDown === true, running: true, zeroAt: when };
}

function barOf({ progress }: RawNotification): Bar | null {
  const max = numberOf(progress?.max) ?? 0;
  if (max <= 0 || progress?.indeterminate) return null;
  const value = clamp(numberOf(progress?.value) ?? 0, 0, max);
  return { value, max, percent: Math.round((value / max) * 100) };
}

export function shapeOf(raw: RawNotification, now: number): Shape {
  const postedAt = numberOf(raw.postedAt) ?? now;
  const when = numberOf(raw.when) || postedAt;
  const flags = listOf(raw.flags).filter((flag) => typeof flag === 'string');
  const title = lineOf(raw.title);
  const text = lineOf(raw.text);
  const viewTexts = listOf(raw.customView?.texts)
    .map((each) => ({ name: nameOf(each?.id), text: lineOf(each?.text) }))
    .filter((each) => each.text !== '');
  const metricLabels = listOf(raw.metrics).map((metric) => lineOf(metric?.label));
  return {
    packageName: lineOf(raw.packageName),
    app: lineOf(raw.appLabel),
    postedAt,
    when,
    category: stringOf(raw.category),
    template: stringOf(raw.template),
    channel: nameOf(raw.channelId),
    group: nameOf(raw.group),
    importance: numberOf(raw.importance) ?? DEFAULT_IMPORTANCE,
    flags,
    ongoing: flags.includes('ongoing') || flags.includes('foregroundService'),
    urgent: raw.hasFullScreenIntent === true || flags.includes('insistent'),
    hasMediaSession: raw.hasMediaSession === true,
    title,
    text,
    subText: lineOf(raw.subText),
    shortText: lineOf(raw.shortCriticalText),
    viewTexts,
    lines: [title, text, ...viewTexts.map((each) => each.text), ...metricLabels].filter(Boolean),
    buttons: buttonsOf(raw),
    ticker: tickerOf(raw, postedAt, when),
    bar: barOf(raw),
    endlessBar: raw.progress?.indeterminate === true,
  };
}

/** Whether its words are a running service's own, and not the name of a song, a file or a note. */
export function describesService(shape: Shape): boolean {
  const { flags, hasMediaSession, category, bar, endlessBar } = shape;
  const quotes = hasMediaSession || category === 'transport' || bar !== null || endlessBar;
  return flags.includes('foregroundService') && !quotes;
}
