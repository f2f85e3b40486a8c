import type { Basics } from '@/activities/module';
import { movableDeadline } from '@/lib/deadline';
import { watch } from '@/lib/readable';
import { SECOND } from '@/lib/time';

/** Android usually binds the listener by itself within this time. */
const PATIENCE_MS = 5 * SECOND;

/**
 * A grant can outlive the listener's binding. This asks for it back when that is noticed, and
 * whenever the accessibility service sees an ongoing notification, such as a recorder's, go unread.
 */
export function keepListenerConnected({ phone, facts, own }: Basics): void {
  function isAstray(): boolean {
    const { granted, listenerConnected } = facts.access.getState();
    return granted.notificationAccess && !listenerConnected;
  }

  function reconnect(): void {
    // If it stays away, Home and Troubleshooting say so.
    if (isAstray()) phone.notifications.reconnect().catch(() => {});
  }

  const reconnectAt = movableDeadline(phone.clock, reconnect);
  own(
    watch([facts.access], () => reconnectAt(isAstray() ? phone.clock.now() + PATIENCE_MS : null)),
  );
  own(phone.notifications.onOngoingSignal(reconnect));
  own(() => reconnectAt(null));
}
