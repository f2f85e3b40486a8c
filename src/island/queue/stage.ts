import { SECOND } from '@/lib/time';

import type { Activity } from '../activity';
import type { IslandState, Scene } from '../scene';
import type { Conditions } from './conditions';
import { byRank, leavesAt, type Entry, type Lineup } from './lineup';

export const BRIEF_MOTION_MS = 5 * SECOND;

const RINGS = 1;
const EXPANDS = 2;

function urgencyOf({ ringing, demandsAttention }: Activity): number {
  if (demandsAttention) return EXPANDS;
  return ringing ? RINGS : 0;
}

function chooseBubble(others: Entry[]): Entry | undefined {
  const candidates = others.filter(({ activity }) => !activity.ambient);
  const passing = candidates.filter(({ activity }) => activity.displayMs !== undefined);
  return (
    candidates.find(({ activity }) => activity.ringing) ??
    passing.sort((a, b) => b.arrival - a.arrival)[0] ??
    candidates[0]
  );
}

/** Decides which activity is in front and how large the island is. */
export class Stage {
  touching = false;
  /** The card that has the keyboard. */
  typingIn: string | null = null;
  /** Waits for its card to be open, and goes when that is put away. */
  failure: { id: string; message: string } | null = null;
  expandedId: string | null = null;
  private chosenId: string | null = null;
  private previewId: string | null = null;
  private lastSwipe: { id: string; turn: -1 | 1 } | null = null;
  /** The start of the delay after which a card collapses or an idle island shrinks. */
  private stirredAt = -Infinity;
  private changedAt = -Infinity;
  private wasBusy = false;

  constructor(
    private readonly lineup: Lineup,
    public conditions: Conditions,
  ) {}

  /** Shows the island at full size for another delay. */
  stir(now: number): void {
    this.stirredAt = now;
    this.changedAt = now;
  }

  expand(id: string, now: number): void {
    this.expandedId = id;
    this.previewId = null;
    this.lastSwipe = null;
    this.stir(now);
  }

  collapse(now: number): void {
    if (this.expandedId === null) return;
    this.leaveCardFor(null);
    this.lastSwipe = null;
    this.stir(now);
  }

  retractPreviewLine(): void {
    this.previewId = null;
  }

  turnPage(turn: -1 | 1, now: number): void {
    const pages = this.pages();
    const front = this.front();
    const next = front && pages.at((pages.indexOf(front) + turn) % pages.length);
    if (!next || next === front) return;
    const { id } = next.activity;
    if (this.expandedId !== null) this.leaveCardFor(id);
    this.chosenId = id;
    this.previewId = null;
    this.lastSwipe = { id, turn };
    this.stir(now);
  }

  /** Applies every rule that holds at `now`. */
  settle(now: number): void {
    // A clock that was set back must not stretch a delay.
    this.stirredAt = Math.min(this.stirredAt, now);
    this.changedAt = Math.min(this.changedAt, now);

    this.welcome(this.lineup.refresh(now), now);
    this.heedUrgency(now);

    const { hidden, locked } = this.conditions;
    if (hidden) this.touching = false;
    const card = this.find(this.expandedId);
    if (!card || (hidden && !card.activity.ringing) || this.collapsesAt() <= now) {
      this.collapse(now);
    }
    if (this.typingIn !== this.expandedId || hidden || locked) this.typingIn = null;
    if (this.failure && !this.find(this.failure.id)) this.failure = null;
    if (!this.find(this.previewId) || this.previewEndsAt() <= now) this.previewId = null;
    if (!this.lineup.order.some(({ activity }) => activity.id === this.chosenId)) {
      this.chosenId = null;
    }

    const busy = this.lineup.order.some(({ activity }) => !activity.letsIslandRest);
    if (this.wasBusy && !busy && this.expandedId === null) this.stirredAt = now;
    this.wasBusy = busy;

    // What a finger has come down on must still be there when the hold is complete.
    this.lineup.runDisplayTimes(now, ({ waitsToBeSeen }) =>
      hidden ? !waitsToBeSeen : this.expandedId === null && !this.touching,
    );
  }

  /** The next moment at which `settle` would change anything. */
  nextDeadline(now: number): number | null {
    const { hidden, autoHideMs } = this.conditions;
    const idle = !hidden && !this.wasBusy && this.expandedId === null;
    const motionEnds = this.changedAt + BRIEF_MOTION_MS;
    const moments = [
      ...this.lineup.order.map(leavesAt),
      this.collapsesAt(),
      this.previewEndsAt(),
      idle ? this.stirredAt + autoHideMs : Infinity,
      this.loops(now) && !this.loops(motionEnds) ? motionEnds : Infinity,
    ];
    const next = Math.min(...moments.filter((moment) => moment > now));
    return Number.isFinite(next) ? next : null;
  }

  scene(now: number): Scene {
    const { order } = this.lineup;
    const front = this.front();
    const bubble = chooseBubble(order.filter((entry) => entry !== front));
    const previewed = [front, bubble].find((entry) => entry?.activity.id === this.previewId);
    const pages = this.pages();
    const state = this.state(now);
    return {
      state,
      front: front?.activity ?? null,
      bubble: bubble?.activity ?? null,
      order: order.map(({ activity }) => activity),
      pageIndex: front ? pages.indexOf(front) : 0,
      pageCount: pages.length,
      turn: this.lastSwipe && this.lastSwipe.id === front?.activity.id ? this.lastSwipe.turn : 0,
      previewLine: state === 'compact' ? (previewed?.activity.previewLine ?? null) : null,
      redDot: order.some(({ activity }) => activity.redDot),
      failure: this.failure?.id === this.expandedId ? this.failure.message : null,
      typing: this.typingIn !== null,
      looping: this.loops(now),
    };
  }

  private welcome(arrivals: Entry[], now: number): void {
    const chosen = this.find(this.chosenId);
    for (const entry of arrivals) {
      const { id, previewLine } = entry.activity;
      if (chosen && byRank(entry, chosen) < 0) this.chosenId = null;
      if (previewLine && id !== this.expandedId) this.previewId = id;
      if (this.expandedId === null) this.stir(now);
    }
  }

  private heedUrgency(now: number): void {
    for (const entry of this.lineup.order) {
      const urgency = urgencyOf(entry.activity);
      if (urgency >= entry.heeded) continue;
      entry.heeded = urgency;
      if (entry.activity.id === this.expandedId) this.collapse(now);
    }

    const [top] = this.lineup.order;
    if (!top || urgencyOf(top.activity) === top.heeded) return;
    const displaced = this.find(this.expandedId);
    // One that still rings gets its card back afterwards.
    if (displaced) displaced.heeded = 0;
    top.heeded = urgencyOf(top.activity);
    this.chosenId = null;
    if (top.heeded === EXPANDS) this.expand(top.activity.id, now);
    else this.collapse(now);
  }

  private leaveCardFor(id: string | null): void {
    if (this.failure?.id === this.expandedId) this.failure = null;
    this.expandedId = id;
  }

  /** The line goes with its activity, or after the usual delay where that one stays. */
  private previewEndsAt(): number {
    const previewed = this.find(this.previewId);
    const stays = previewed && previewed.activity.displayMs === undefined;
    return stays && this.expandedId === null
      ? this.stirredAt + this.conditions.autoHideMs
      : Infinity;
  }

  private collapsesAt(): number {
    const card = this.find(this.expandedId);
    const stays = !card || card.activity.ringing || this.touching || this.typingIn !== null;
    return stays ? Infinity : this.stirredAt + this.conditions.autoHideMs;
  }

  private state(now: number): IslandState {
    const { hidden, autoHideMs, whenIdle } = this.conditions;
    if (hidden) return 'hidden';
    if (this.expandedId !== null) return 'expanded';
    return this.wasBusy || now < this.stirredAt + autoHideMs ? 'compact' : whenIdle;
  }

  private loops(now: number): boolean {
    const { looping } = this.conditions;
    const state = this.state(now);
    if (looping === 'never' || state === 'hidden') return false;
    if (looping === 'always') return true;
    if (state === 'notch') return false;
    if (now < this.changedAt + BRIEF_MOTION_MS) return true;
    return looping === 'whileActive' && this.lineup.order.some(({ activity }) => !activity.still);
  }

  private cards(): Entry[] {
    const { order, spare } = this.lineup;
    return spare ? [...order, spare] : order;
  }

  private pages(): Entry[] {
    return this.expandedId === null ? this.lineup.order : this.cards();
  }

  private find(id: string | null): Entry | undefined {
    return id === null ? undefined : this.cards().find(({ activity }) => activity.id === id);
  }

  private front(): Entry | undefined {
    return this.find(this.expandedId) ?? this.find(this.chosenId) ?? this.lineup.order[0];
  }
}
