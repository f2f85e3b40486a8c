import type { HapticMeaning, OverlayArea } from '@/phone';

import type { PageRequest } from './commands';

export const MOST_RECORDED = 1000;

/** A stretch of time in which frames were asked for. `to` is null while it lasts. */
export interface FrameSpan {
  from: number;
  to: number | null;
}

/** What Eyot did, oldest first. Each list holds the latest thousand. */
export interface Records {
  /** Every command, whether or not it worked. */
  sent: string[];
  haptics: HapticMeaning[];
  areas: (OverlayArea | null)[];
  frameSpans: FrameSpan[];
  pages: PageRequest[];
  shared: { name: string; json: string }[];
}

export function createRecords(): Records {
  return { sent: [], haptics: [], areas: [], frameSpans: [], pages: [], shared: [] };
}

export function record<Entry>(list: Entry[], entry: Entry): void {
  if (list.push(entry) > MOST_RECORDED) list.shift();
}
