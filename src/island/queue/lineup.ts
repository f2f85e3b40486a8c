import type { Activity } from '../activity';

export interface Entry {
  activity: Activity;
  /** Higher is newer. */
  arrival: number;
  /** When its display time last started; null while that is stopped. */
  shownSince: number | null;
  /** The urgency that the island has already acted on. */
  heeded: number;
  dismissed: boolean;
}

/** What one module offers, with the owner's rules on whether each may show. */
export interface Offer {
  activities: Activity[];
  admits(activity: Activity): boolean;
}

/** Negative when `a` comes first. */
export function byRank(a: Entry, b: Entry): number {
  return (
    b.activity.priority - a.activity.priority ||
    Number(b.activity.ringing ?? false) - Number(a.activity.ringing ?? false) ||
    b.arrival - a.arrival
  );
}

export function leavesAt({ activity, shownSince }: Entry): number {
  const shownUntil = (shownSince ?? Infinity) + (activity.displayMs ?? Infinity);
  return Math.min(shownUntil, activity.expiresAt ?? Infinity);
}

/** The activities on offer, in order, each with the time that it has had. */
export class Lineup {
  /** What is queued, highest first. */
  order: Entry[] = [];
  /** The card that opens on request. */
  spare: Entry | null = null;
  private offers = new Map<string, Offer>();
  private entries = new Map<string, Entry>();
  private arrivals = 0;

  constructor(private readonly onDismissed: (activity: Activity) => void) {}

  offer(module: string, offer: Offer): void {
    this.offers.set(module, offer);
  }

  /** It stays away until its module offers a new edition. */
  dismiss({ id, edition }: Activity): void {
    const entry = this.entries.get(id);
    if (entry && entry.activity.edition === edition) this.retire(entry);
  }

  /** Brings the order up to date and returns what has just arrived. */
  refresh(now: number): Entry[] {
    const lastArrival = this.arrivals;
    const entries = new Map<string, Entry>();
    for (const { activities, admits } of this.offers.values()) {
      for (const activity of activities) {
        const entry = this.entryFor(activity);
        if (!admits(activity) || leavesAt(entry) <= now) {
          // What is still live may come back; a passing event has had its moment.
          if (activity.displayMs === undefined) continue;
          this.retire(entry);
        }
        entries.set(activity.id, entry);
      }
    }
    this.entries = entries;
    const present = [...entries.values()].filter((entry) => !entry.dismissed);
    this.spare = present.find((entry) => entry.activity.onRequest) ?? null;
    this.order = present.filter((entry) => !entry.activity.onRequest).sort(byRank);
    return this.order.filter((entry) => entry.arrival > lastArrival);
  }

  /** Starts or stops each display time. One that was stopped starts afresh. */
  runDisplayTimes(now: number, runs: (activity: Activity) => boolean): void {
    for (const entry of this.order) {
      const running = entry.activity.displayMs !== undefined && runs(entry.activity);
      entry.shownSince = running ? Math.min(entry.shownSince ?? now, now) : null;
    }
  }

  private entryFor(activity: Activity): Entry {
    const known = this.entries.get(activity.id);
    if (known && known.activity.edition === activity.edition) {
      known.activity = activity;
      return known;
    }
    return { activity, arrival: ++this.arrivals, shownSince: null, heeded: 0, dismissed: false };
  }

  private retire(entry: Entry): void {
    if (entry.dismissed) return;
    entry.dismissed = true;
    this.onDismissed(entry.activity);
  }
}
