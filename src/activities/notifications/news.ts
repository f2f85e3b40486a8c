import { BODY_LIMIT } from '@/lib/text';
import type { RawMessage, RawNotification } from '@/phone';

const MOST_REMEMBERED = 500;

interface Content {
  fingerprint: string;
  /** A message carries its own time, so the same words sent again differ from it. */
  timed: boolean;
}

export function lastMessageOf({ messages }: RawNotification): RawMessage | undefined {
  return Array.isArray(messages) ? messages.at(-1) : undefined;
}

function contentOf(raw: RawNotification): Content {
  const { title, text, bigText } = raw;
  const last = lastMessageOf(raw);
  // A chat's title is left out, since apps put the unread count in it.
  const parts = last ? [last.sender, last.text, last.at] : [title, text, bigText];
  return {
    fingerprint: parts.map((part) => String(part).slice(0, BODY_LIMIT)).join('\n'),
    timed: last?.at !== undefined,
  };
}

function asksToAlertOnce({ flags, messages, category }: RawNotification): boolean {
  const isCorrespondence = Boolean(messages?.length) || category === 'msg' || category === 'email';
  return !isCorrespondence && Array.isArray(flags) && flags.includes('onlyAlertOnce');
}

/** Tells a new notification from a re-post of one that was already seen. */
export class News {
  private seen = new Map<string, Content>();

  /** Remembers the notification, and says whether it should alert. */
  take(raw: RawNotification): boolean {
    const before = this.seen.get(raw.key);
    const content = contentOf(raw);
    this.seen.delete(raw.key);
    this.seen.set(raw.key, content);
    if (this.seen.size >= MOST_REMEMBERED * 2) {
      this.seen = new Map([...this.seen].slice(-MOST_REMEMBERED));
    }
    return !before || (before.fingerprint !== content.fingerprint && !asksToAlertOnce(raw));
  }

  /** Chats are cleared and posted again as they were; anything else that comes back is new. */
  cleared(key: string): void {
    if (!this.seen.get(key)?.timed) this.seen.delete(key);
  }

  keys(): string[] {
    return [...this.seen.keys()];
  }
}
