import { BODY_LIMIT } from '@/lib/text';
import type { RawNotification } from '@/phone';

import { lastMessageOf } from './conversation';

const MOST_REMEMBERED = 500;
const MOST_PER_CHAT = 8;

interface Content {
  /** The latest last. */
  fingerprints: number[];
  /** A message carries its own time, so the same words sent again differ from it. */
  timed: boolean;
}

/** FNV-1a, so that nobody's words are kept once they have left the island. */
function fingerprintOf(raw: RawNotification): number {
  const { title, text, bigText } = raw;
  const last = lastMessageOf(raw);
  // A chat's title is left out, since apps put the unread count in it.
  const parts = last ? [last.sender, last.text, last.at] : [title, text, bigText];
  const words = parts.map((part) => String(part).slice(0, BODY_LIMIT)).join('\n');
  let hash = 0x811c9dc5;
  for (let at = 0; at < words.length; at++)
    hash = Math.imul(hash ^ words.charCodeAt(at), 0x01000193);
  return hash;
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
    const fingerprint = fingerprintOf(raw);
    const timed = lastMessageOf(raw)?.at !== undefined;
    // Deleting a chat's last message brings back the one before it, which is no news.
    const earlier =
      timed && before ? before.fingerprints.filter((each) => each !== fingerprint) : [];
    const fingerprints = [...earlier, fingerprint].slice(-MOST_PER_CHAT);
    this.seen.delete(raw.key);
    this.seen.set(raw.key, { fingerprints, timed });
    if (this.seen.size >= MOST_REMEMBERED * 2) {
      this.seen = new Map([...this.seen].slice(-MOST_REMEMBERED));
    }
    return !before || (!before.fingerprints.includes(fingerprint) && !asksToAlertOnce(raw));
  }

  /** Chats are cleared and posted again as they were; anything else that comes back is new. */
  cleared(key: string): void {
    if (!this.seen.get(key)?.timed) this.seen.delete(key);
  }

  keys(): string[] {
    return [...this.seen.keys()];
  }
}
