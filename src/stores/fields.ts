import { z } from 'zod';

import { clamp } from '@/lib/numbers';
import { cleanTitle } from '@/lib/text';

export interface Range {
  min: number;
  max: number;
  step: number;
}

export function snapToRange(value: number, { min, max, step }: Range): number {
  return clamp(Number((Math.round(value / step) * step).toFixed(2)), min, max);
}

export function rangedField(range: Range, fallback: number): z.ZodType<number> {
  return z
    .number()
    .transform((value) => snapToRange(value, range))
    .catch(fallback);
}

export function switchField(fallback: boolean): z.ZodType<boolean> {
  return z.boolean().catch(fallback);
}

/** A list in which a bad entry is left out alone. */
export function listField<Entry>(entry: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(entry.nullable().catch(null))
    .transform((entries) => entries.filter((one) => one !== null))
    .catch([]);
}

/** Milliseconds since 1970, within the dates that can be written. */
export const timeField = z.number().min(0).max(8.64e15);

/** A name on one line, in the one form that its letters have. It reads as it did before. */
export function tidyName(name: string): string {
  return cleanTitle(name).normalize('NFC');
}
