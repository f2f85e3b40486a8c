import { z } from 'zod';

import { rangedField, switchField, type Range } from './fields';

export const LOOK_RANGES = {
  widthDp: { min: 80, max: 400, step: 1 },
  heightDp: { min: 20, max: 80, step: 1 },
  offsetYDp: { min: 0, max: 200, step: 1 },
  offsetXDp: { min: -200, max: 200, step: 1 },
  cornerRadiusDp: { min: 0, max: 40, step: 1 },
  sideMarginDp: { min: 0, max: 32, step: 1 },
  borderSpeed: { min: 0.5, max: 3, step: 0.1 },
  borderThicknessDp: { min: 1, max: 6, step: 1 },
} as const satisfies Record<string, Range>;

export const DEFAULT_BORDER_ID = 'static-hairline';

const hexColor = z.string().regex(/^#[0-9a-f]{6}$/i);

/** How the island looks. A preset holds exactly this. */
export const lookSchema = z.object({
  style: z.enum(['older', 'newer']).catch('newer'),
  widthDp: rangedField(LOOK_RANGES.widthDp, 220),
  heightDp: rangedField(LOOK_RANGES.heightDp, 36),
  offsetYDp: rangedField(LOOK_RANGES.offsetYDp, 8),
  offsetXDp: rangedField(LOOK_RANGES.offsetXDp, 0),
  cornerRadiusDp: rangedField(LOOK_RANGES.cornerRadiusDp, 18),
  cornersOn: switchField(true),
  sideMarginDp: rangedField(LOOK_RANGES.sideMarginDp, 11),
  bgColor: hexColor.catch('#000000'),
  fgColor: hexColor.catch('#ffffff'),
  borderStyleId: z.string().max(60).catch(DEFAULT_BORDER_ID),
  borderSpeed: rangedField(LOOK_RANGES.borderSpeed, 1),
  borderThicknessDp: rangedField(LOOK_RANGES.borderThicknessDp, 2),
});

export type Look = z.infer<typeof lookSchema>;

export const DEFAULT_LOOK: Look = lookSchema.parse({});

const LOOK_FIELDS = Object.keys(DEFAULT_LOOK) as (keyof Look)[];

/** The look alone, out of anything that holds one. */
export function lookOf(holder: Look): Look {
  return lookSchema.parse(holder);
}

export function sameLook(a: Look, b: Look): boolean {
  return LOOK_FIELDS.every((field) => a[field] === b[field]);
}
