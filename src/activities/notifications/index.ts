import type { Activity } from '@/island/activity';
import { watch } from '@/lib/readable';
import { formatMinutes, MINUTE, nextBeat, SECOND } from '@/lib/time';
import { appIconId, type PictureId } from '@/phone';
import { showsOnIsland } from '@/stores/apps';

import { inertControls } from '../controls';
import { trackPosted } from '../feed';
import { exposureOf, HIDDEN_WHILE_LOCKED, type Exposure } from '../lockScreen';
import type { ActivityModule } from '../module';
import { lastMessageOf } from './conversation';
import { Inbox, type Note } from './inbox';
import { noteControls } from './noteControls';

export interface NotificationPayload {
  appIcon: PictureId | null;
  /** The sender's picture. */
  picture: PictureId | null;
  /** What the `reply` control would send. */
  draft: string;
  setDraft(draft: string): void;
}

interface Face {
  app: string;
  title: string;
  text: string;
  picture: PictureId | null;
}

function faceOf({ raw, reading, app }: Note, exposure: Exposure): Face {
  if (exposure === 'app') return { app, title: app, text: HIDDEN_WHILE_LOCKED, picture: null };
  return {
    app,
    title: reading.title,
    text: reading.sender ? `${reading.sender}: ${reading.text}` : reading.text,
    picture: lastMessageOf(raw)?.senderPicture ?? raw.largeIcon ?? null,
  };
}

function createActivityContent(
  { app, title, text }: Face,
  arrivedAt: number,
): Pick<Activity, 'kind' | 'priority' | 'wording' | 'nextTickAt'> {
  return {
    kind: 'notifications',
    priority: 40,
    wording(now) {
      const minutes = Math.floor((now - arrivedAt) / MINUTE);
      const status = minutes > 0 ? `${formatMinutes(minutes)} ago` : 'now';
      return { source: app, status, title, detail: text, value: title };
    },
    nextTickAt: (now, expanded) => (expanded ? nextBeat(arrivedAt, now, MINUTE) : null),
  };
}

export const notifications: ActivityModule<NotificationPayload> = {
  switchedBy: 'notifications',
  needs: 'notificationAccess',

  start({ phone, facts, stores, feed, own }, publish) {
    const inbox = new Inbox((name) => showsOnIsland(stores.appRules.getState(), name));
    const calls = trackPosted(feed, ({ reading }) => reading.kind === 'call' || null);
    let activityCache = new WeakMap<Note, Activity<NotificationPayload>>();

    function createActivity(note: Note, exposure: Exposure): Activity<NotificationPayload> {
      const { notifDisplaySec, notifPreviewLine } = stores.settings.getState();
      const { key, packageName } = note.raw;
      const face = faceOf(note, exposure);
      const unlocked = exposure === 'everything';
      const previews = notifPreviewLine && calls.getState().length === 0 && exposure !== 'app';

      function setDraft(draft: string): void {
        inbox.setDraft(key, draft);
        publishActivities();
      }

      return {
        id: `notification:${key}`,
        ...createActivityContent(face, note.arrivedAt),
        edition: note.edition,
        ruledBy: packageName,
        displayMs: note.draft ? undefined : notifDisplaySec * SECOND,
        still: note.draft !== '',
        previewLine: previews ? { sender: face.title, text: face.text } : undefined,
        controls: noteControls(phone, note, unlocked, () => setDraft('')),
        payload: {
          appIcon: appIconId(packageName),
          picture: face.picture,
          draft: unlocked ? note.draft : '',
          setDraft,
        },
        onSeen(expanded) {
          if (expanded) inbox.openedKey = key;
        },
        onDismissed() {
          inbox.drop(note);
          publishActivities();
        },
      };
    }

    function publishActivities(): void {
      const activities: Activity<NotificationPayload>[] = [];
      for (const note of inbox.notes.values()) {
        const exposure = exposureOf(note.raw, facts.screen.getState(), facts.system.getState());
        if (exposure !== 'nothing') {
          const activity = activityCache.get(note) ?? createActivity(note, exposure);
          activityCache.set(note, activity);
          activities.push(activity);
        } else if (!note.draft) {
          inbox.drop(note);
        }
      }
      publish(activities);
    }

    feed.subscribe((event) => {
      // Most notifications are removed long after their display time, which changes no activity.
      const isLateRemoval = event.type === 'removed' && !inbox.notes.has(event.key);
      inbox.receive(event, phone.clock.now());
      if (!isLateRemoval) publishActivities();
    });
    own(
      watch([facts.screen, facts.system, stores.settings, calls], () => {
        activityCache = new WeakMap();
        publishActivities();
      }),
    );
  },

  preview: (now) => ({
    ...createActivityContent(
      { app: 'App', title: 'Sender', text: 'A message shows here.', picture: null },
      now,
    ),
    id: 'notification:preview',
    controls: inertControls({ reply: 'Send', open: 'Open' }),
    payload: { appIcon: null, picture: null, draft: '', setDraft() {} },
  }),
};
