import { MOST_PER_MODULE, type FeedEvent, type Posted } from '../feed';
import type { MessageReading } from '../recognition/reading';
import { sameConversation } from './conversation';
import { News } from './news';

export interface Note extends Posted<MessageReading> {
  edition: number;
  arrivedAt: number;
  draft: string;
  /** Once cleared, or replaced by another conversation, it stays only for the draft. */
  atSource: 'posted' | 'cleared' | 'replaced';
}

function sameActions(a: Posted, b: Posted): boolean {
  return JSON.stringify(a.raw.actions) === JSON.stringify(b.raw.actions);
}

/** The notifications that are on the island, oldest first, with their drafts. */
export class Inbox {
  readonly notes = new Map<string, Note>();
  /** The one whose card was opened last. Newer ones do not push it out. */
  openedKey: string | null = null;
  private readonly news = new News();
  private editions = 0;

  /** An app that may not show must not push the others out either. */
  constructor(private readonly mayShow: (packageName: string) => boolean) {}

  receive(event: FeedEvent, now: number): void {
    if (event.type === 'removed') return this.clear(event.key);
    if (event.type !== 'snapshot') return this.take(event.posted, event.type === 'posted', now);
    const posted = new Set(event.all.map(({ raw }) => raw.key));
    for (const key of this.news.keys()) if (!posted.has(key)) this.clear(key);
    for (const backlog of event.all) this.take(backlog, false, now);
  }

  setDraft(key: string, draft: string): void {
    const note = this.notes.get(key);
    if (note) this.notes.set(key, { ...note, draft });
  }

  /** A newer message under the same key stays. */
  drop({ raw: { key }, edition }: Note): void {
    if (this.notes.get(key)?.edition !== edition) return;
    this.notes.delete(key);
    if (this.openedKey === key) this.openedKey = null;
  }

  private take(posted: Posted, mayAlert: boolean, now: number): void {
    const { raw, reading, app } = posted;
    const shown = this.notes.get(raw.key);
    if (reading.kind !== 'notification' && reading.kind !== 'ignore') return this.clear(raw.key);

    const isNews = this.news.take(raw);
    if (shown?.draft && !sameConversation(shown.raw, raw)) {
      // Some apps use one key for every chat. A draft must never go to someone else.
      this.notes.set(raw.key, { ...shown, atSource: 'replaced' });
    } else if (reading.kind === 'ignore') {
      if (shown) this.takeQuietUpdate(shown, posted);
    } else if (isNews && mayAlert && this.mayShow(raw.packageName)) {
      const draft = shown?.draft ?? '';
      const edition = ++this.editions;
      this.notes.delete(raw.key);
      this.notes.set(raw.key, {
        raw,
        reading,
        app,
        edition,
        arrivedAt: now,
        draft,
        atSource: 'posted',
      });
      this.trim();
    } else if (shown) {
      this.notes.set(raw.key, { ...shown, raw, reading, atSource: 'posted' });
    }
  }

  /** The words stay as they were announced, but the lock screen's rules for them are the latest. */
  private takeQuietUpdate(shown: Note, update: Posted): void {
    const { key, visibility, visibilityOverride } = update.raw;
    const note = { ...shown, raw: { ...shown.raw, visibility, visibilityOverride } };
    this.notes.set(key, note);
    // A button must never fire another action than the one that it names.
    if (!sameActions(shown, update)) this.withdraw(note);
  }

  private clear(key: string): void {
    this.news.cleared(key);
    const note = this.notes.get(key);
    if (note) this.withdraw(note);
  }

  private withdraw(note: Note): void {
    if (!note.draft) return this.drop(note);
    if (note.atSource === 'posted') this.notes.set(note.raw.key, { ...note, atSource: 'cleared' });
  }

  private trim(): void {
    for (const note of this.notes.values()) {
      if (this.notes.size <= MOST_PER_MODULE) return;
      if (!note.draft && note.raw.key !== this.openedKey) this.drop(note);
    }
  }
}
