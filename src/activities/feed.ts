import { createStore } from 'zustand/vanilla';

import type { Readable } from '@/lib/readable';
import { cleanTitle } from '@/lib/text';
import type { NotificationEvent, RawNotification } from '@/phone';

import type { Basics } from './module';
import type { Reading } from './recognition/reading';
import { recognise } from './recognition/recognise';

/** The most notifications that one module puts in the queue. */
export const MOST_PER_MODULE = 20;

export interface Posted<Read extends Reading = Reading> {
  raw: RawNotification;
  reading: Read;
  /** The name of the app that posted it. */
  app: string;
}

export type FeedEvent =
  | { type: 'posted' | 'ranked'; posted: Posted }
  | { type: 'removed'; key: string }
  | { type: 'snapshot'; all: Posted[] };

/** The phone's notifications, each read once for all modules. */
export interface Feed {
  subscribe(listener: (event: FeedEvent) => void): void;
  /** Labels, by package, of the apps that have posted since Eyot started. */
  postingApps: Readable<Record<string, string>>;
}

export function openFeed({ phone, facts, own }: Basics): Feed {
  const listeners: ((event: FeedEvent) => void)[] = [];
  const postingApps = createStore<Record<string, string>>(() => ({}));

  function read(given: RawNotification): Posted {
    const now = phone.clock.now();
    const raw = given.postedAt > 0 && given.postedAt <= now ? given : { ...given, postedAt: now };
    const { locale, defaultDialer, clockApps } = facts.system.getState();
    const ownPackage = phone.identity.packageName;
    try {
      const reading = recognise(raw, { now, locale, ownPackage, defaultDialer, clockApps });
      const app = cleanTitle(raw.appLabel) || cleanTitle(raw.packageName);
      if (app && raw.packageName !== ownPackage && !(raw.packageName in postingApps.getState())) {
        postingApps.setState({ [raw.packageName]: app });
      }
      return { raw, reading, app };
    } catch {
      // Another app wrote it, so it may hold anything. It is skipped alone.
      return { raw, reading: { kind: 'ignore' }, app: '' };
    }
  }

  function translate(event: NotificationEvent): FeedEvent {
    if (event.type === 'removed') return event;
    if (event.type === 'snapshot') return { type: 'snapshot', all: event.notifications.map(read) };
    return { type: event.type, posted: read(event.notification) };
  }

  own(
    phone.notifications.subscribe((event) => {
      const translated = translate(event);
      listeners.forEach((listener) => listener(translated));
    }),
  );
  return { subscribe: (listener) => void listeners.push(listener), postingApps };
}

/** Apps post the same again each second. What these three fields mean is in the reading. */
function substanceOf({ raw, reading }: Posted): string {
  return JSON.stringify([{ ...raw, postedAt: 0, when: 0, progress: 0 }, reading]);
}

/**
 * What `track` makes of each notification that is still posted, oldest first. It gets what it
 * made of the same one before, and returns null for those that are not its own.
 */
export function trackPosted<Tracked>(
  feed: Feed,
  track: (posted: Posted, before: Tracked | undefined) => Tracked | null,
): Readable<Tracked[]> {
  const store = createStore<Tracked[]>(() => []);
  const byKey = new Map<string, { tracked: Tracked; substance: string }>();

  function take(posted: Posted): boolean {
    const { key } = posted.raw;
    const before = byKey.get(key);
    const tracked = track(posted, before?.tracked);
    if (tracked === null) return byKey.delete(key);
    const substance = substanceOf(posted);
    if (substance === before?.substance) return false;
    byKey.set(key, { tracked, substance });
    return true;
  }

  function changes(event: FeedEvent): boolean {
    if (event.type === 'removed') return byKey.delete(event.key);
    if (event.type !== 'snapshot') return take(event.posted);
    const posted = new Set(event.all.map(({ raw }) => raw.key));
    for (const key of byKey.keys()) if (!posted.has(key)) byKey.delete(key);
    event.all.forEach(take);
    return true;
  }

  feed.subscribe((event) => {
    if (!changes(event)) return;
    for (const key of byKey.keys()) if (byKey.size > MOST_PER_MODULE) byKey.delete(key);
    store.setState(
      Array.from(byKey.values(), ({ tracked }) => tracked),
      true,
    );
  });
  return store;
}
