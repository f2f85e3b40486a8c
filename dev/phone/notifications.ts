import { MINUTE } from '@/lib/time';
import type {
  ActionRef,
  NotificationEvent,
  Notifications,
  RawNotification,
  Unsubscribe,
} from '@/phone';

import { createChannel } from './channel';
import type { Core } from './core';
import { accessibilityConnected, listenerConnected } from './state';

export const MOST_POSTED = 1000;
const MOST_KEPT_FOR_REPLY = 50;
export const KEPT_FOR_REPLY_MS = 30 * MINUTE;

export interface Shade {
  post(notification: RawNotification): void;
  remove(key: string): void;
  /** Changes only the ranking of one that is posted. */
  rank(key: string, change: Partial<RawNotification>): void;
  /** The listener reconnects and finds exactly these. */
  reconnect(notifications: RawNotification[]): void;
  /** All that is posted, oldest first. The same list until something changes. */
  posted(): RawNotification[];
  /** One that is posted, or that went recently enough to take a reply. */
  recall(key: string): RawNotification | undefined;
  /** Hears of every change, whatever Eyot is allowed to hear. */
  onShadeChange(listener: (event: NotificationEvent) => void): Unsubscribe;
}

function hasAction(notification: RawNotification | undefined, action: ActionRef): boolean {
  return typeof action === 'number'
    ? notification?.actions?.[action] !== undefined
    : Boolean(notification?.customView?.buttons?.some(({ id }) => id === action));
}

export function simulateNotifications(core: Core): { notifications: Notifications; shade: Shade } {
  const { state, clock, send } = core;
  const events = core.toProcess<NotificationEvent>();
  const ongoingSignals = core.toProcess<string>();
  const changes = createChannel<NotificationEvent>();
  const live = new Map<string, RawNotification>();
  const gone = new Map<string, { notification: RawNotification; until: number }>();
  const connected = (): boolean => listenerConnected(state.getState());
  const reachable = (key: string): RawNotification | undefined =>
    connected() ? live.get(key) : undefined;
  let list: RawNotification[] | null = null;

  function ranked(notification: RawNotification): RawNotification {
    const blocked = state.getState().doNotDisturb && notification.category !== 'alarm';
    return blocked ? { ...notification, blockedByDnd: true } : notification;
  }

  function announce(event: NotificationEvent): void {
    list = null;
    if (connected()) events.emit(event);
    changes.emit(event);
  }

  function requestSnapshot(): void {
    events.emit({ type: 'snapshot', notifications: connected() ? shade.posted() : [] });
  }

  const shade: Shade = {
    post(notification) {
      live.set(notification.key, notification);
      if (notification.flags?.includes('ongoing') && accessibilityConnected(state.getState())) {
        ongoingSignals.emit(notification.packageName);
      }
      announce({ type: 'posted', notification: ranked(notification) });
      if (live.size > MOST_POSTED) shade.remove(live.keys().next().value!);
    },
    remove(key) {
      const notification = live.get(key);
      if (!notification) return;
      live.delete(key);
      gone.delete(key);
      gone.set(key, { notification, until: clock.now() + KEPT_FOR_REPLY_MS });
      if (gone.size > MOST_KEPT_FOR_REPLY) gone.delete(gone.keys().next().value!);
      announce({ type: 'removed', key });
    },
    rank(key, change) {
      const before = live.get(key);
      if (!before) return;
      const notification = { ...before, ...change };
      live.set(key, notification);
      announce({ type: 'ranked', notification: ranked(notification) });
    },
    reconnect(notifications) {
      live.clear();
      notifications.forEach((notification) => live.set(notification.key, notification));
      announce({ type: 'snapshot', notifications: notifications.map(ranked) });
    },
    posted: () => (list ??= Array.from(live.values(), ranked)),
    recall(key) {
      const kept = gone.get(key);
      return live.get(key) ?? (kept && clock.now() < kept.until ? kept.notification : undefined);
    },
    onShadeChange: changes.subscribe,
  };

  core.onChange(listenerConnected, requestSnapshot);
  core.onChange(
    ({ doNotDisturb }) => doNotDisturb,
    () => [...live.keys()].forEach((key) => shade.rank(key, {})),
  );

  const notifications: Notifications = {
    subscribe: events.subscribe,
    requestSnapshot,
    onOngoingSignal: ongoingSignals.subscribe,
    fireAction: (key, action) =>
      send({ type: 'action', key, action }, hasAction(reachable(key), action)),
    fireCallIntent: (key, verb) =>
      send({ type: 'call', key, verb }, Boolean(reachable(key)?.callType)),
    reply: (key, actionIndex, text) =>
      send(
        { type: 'reply', key, text },
        connected() && Boolean(shade.recall(key)?.actions?.[actionIndex]?.freeFormInput),
      ),
    open: (key) => send({ type: 'open', key }, Boolean(reachable(key)?.hasContentIntent)),
    async reconnect() {
      core.demand('reconnect', state.getState().granted.notificationAccess);
      state.setState({ listenerBound: true });
    },
  };
  return { notifications, shade };
}
