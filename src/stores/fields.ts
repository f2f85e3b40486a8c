import { z } from 'zod';

import { clamp } from '@/lib/numbers';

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
