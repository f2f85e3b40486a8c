import { createStore } from 'zustand/vanilla';

import { clamp } from '@/lib/numbers';
import type { Readable } from '@/lib/readable';
import { MINUTE } from '@/lib/time';
import type { BatteryFacts } from '@/phone';

import type { Basics } from '../module';

const LOW_LEVELS = [20, 10];
const SAMPLES_FOR_RATE = 10;
const SHORTEST_SPAN_MS = 3 * MINUTE;
const MOST_SAMPLES = 101;

export type ChargePhase = 'charging' | 'held' | 'full' | 'unplugged';
export type ChargeNews = ChargePhase | 'low';

interface Sample {
  time: number;
  percent: number;
}

export interface Charge {
  percent: number;
  plug: BatteryFacts['plug'];
  phase: ChargePhase;
  phaseSince: number;
  samples: Sample[];
  /** The lowest level since it was unplugged. A gauge can waver, so a level may be met twice. */
  lowest: number;
  /** What the island has to say. The edition counts up with each thing to announce. */
  news: ChargeNews | null;
  edition: number;
}

/** Charging is restored on starting; nothing that happened before is announced. */
export function firstCharge(facts: BatteryFacts, now: number): Charge {
  const percent = clamp(Math.round(facts.percent) || 0, 0, 100);
  let phase: ChargePhase = facts.charging ? 'charging' : 'held';
  if (percent === 100) phase = 'full';
  if (facts.plug === 'none') phase = 'unplugged';
  return {
    percent,
    plug: facts.plug,
    phase,
    phaseSince: now,
    samples: phase === 'unplugged' ? [] : [{ time: now, percent }],
    lowest: percent,
    news: phase === 'charging' ? 'charging' : null,
    edition: 0,
  };
}

function samplesAfter(last: Charge, next: Charge, now: number): Sample[] {
  if (last.phase === 'unplugged' || next.phase === 'unplugged') return next.samples;
  // Hours held at a limit say nothing about the rate.
  const heldMs = last.phase === 'held' && next.phase !== 'held' ? now - last.phaseSince : 0;
  const kept = last.samples.map(({ time, percent }) => ({
    time: Math.min(time + heldMs, now),
    percent,
  }));
  return next.percent === last.percent ? kept : [...kept, ...next.samples].slice(-MOST_SAMPLES);
}

export function nextCharge(last: Charge, facts: BatteryFacts, now: number): Charge {
  if (!Number.isFinite(facts.percent)) return last;
  const next = firstCharge(facts, now);
  const { phase, percent } = next;
  const fellLow =
    phase !== 'charging' && LOW_LEVELS.some((level) => last.lowest > level && percent <= level);
  const charge: Charge = {
    ...next,
    phaseSince: phase === last.phase ? last.phaseSince : now,
    samples: samplesAfter(last, next, now),
    lowest:
      last.plug === 'none' && phase === 'unplugged' ? Math.min(last.lowest, percent) : percent,
    news: last.news,
    edition: last.edition,
  };
  if (fellLow) return { ...charge, news: 'low', edition: last.edition + 1 };
  if (phase === last.phase) return charge;
  return { ...charge, news: phase, edition: last.edition + 1 };
}

/** Null while there is too little to go on, or the level is not rising. */
export function minutesToFull({ samples }: Pick<Charge, 'samples'>): number | null {
  const last = samples.at(-1);
  if (!last) return null;
  const first = samples
    .slice(0, Math.max(samples.length - SAMPLES_FOR_RATE, 0) + 1)
    .findLast(({ time }) => last.time - time >= SHORTEST_SPAN_MS);
  if (!first || last.percent <= first.percent) return null;
  const percentPerMinute = (last.percent - first.percent) / ((last.time - first.time) / MINUTE);
  return Math.max(Math.round((100 - last.percent) / percentPerMinute), 1);
}

export function followCharge({ phone: { clock }, facts, own }: Basics): Readable<Charge> {
  const charge = createStore(() => firstCharge(facts.battery.getState(), clock.now()));
  own(
    facts.battery.subscribe((battery) =>
      charge.setState((last) => nextCharge(last, battery, clock.now())),
    ),
  );
  return charge;
}
