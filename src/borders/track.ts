/** A number that changes: evenly spaced keys, walked once per loop or as the progress grows. */
export interface Track {
  by: 'time' | 'progress';
  keys: number[];
  eased: boolean;
  /** Whole passes per loop, so that the loop closes. */
  times: number;
  /** How far into a pass it is when the loop starts. */
  lead: number;
}

export type Value = number | Track;

type Timing = Partial<Pick<Track, 'times' | 'lead'>>;

/** Eases from key to key. */
export function through(keys: number[], timing?: Timing): Track {
  return { by: 'time', keys, eased: true, times: 1, lead: 0, ...timing };
}

/** Goes one way at an even pace, then starts again. */
export function ramp(from: number, to: number, timing?: Timing): Track {
  return { ...through([from, to], timing), eased: false };
}

/** Whole turns of something that wraps round. A negative count turns the other way. */
export function turns(count = 1, from = 0): Track {
  return ramp(from, from + count);
}

/** There and back. */
export function sway(from: number, to: number, timing?: Timing): Track {
  return through([from, to, from], timing);
}

/** One turn, in equal steps with a rest before each. */
export function steps(count: number): Track {
  return through(Array.from({ length: 2 * count + 1 }, (_, key) => Math.floor(key / 2) / count));
}

export function byProgress(empty: number, full: number): Track {
  return { ...ramp(empty, full), by: 'progress' };
}

export function peakOf(value: Value): number {
  return typeof value === 'number' ? value : Math.max(...value.keys);
}

/** `phase` and `progress` both run from 0 to 1. */
export function valueAt(value: Value, phase: number, progress: number): number {
  'worklet';
  if (typeof value === 'number') return value;
  const { by, keys, eased, times, lead } = value;
  const place = (by === 'time' ? (phase * times + lead) % 1 : progress) * (keys.length - 1);
  const from = keys[Math.floor(place)] ?? 0;
  const to = keys[Math.ceil(place)] ?? 0;
  const share = place % 1;
  return from + (to - from) * (eased ? (1 - Math.cos(share * Math.PI)) / 2 : share);
}
