import { colord, type RgbColor } from 'colord';

import { readableOn, TEXT_CONTRAST, type Tones } from '../tones';

/** Art is reduced to a square of this many pixels a side, which is all that a blur needs. */
export const ART_GRID = 6;
const STRONGEST_WASH = 0.62;
const WASH_STEP = 0.04;
const LEAST_VIVID = 0.06;

function vividness({ r, g, b }: RgbColor): number {
  const brightest = Math.max(r, g, b);
  return ((brightest - Math.min(r, g, b)) / 255) * (brightest / 255);
}

/** The art's most vivid colour, made to stand out on the island. Grey art has none. */
export function accentOf(art: RgbColor[], { ground }: Tones): string | null {
  const [best] = [...art].sort((a, b) => vividness(b) - vividness(a));
  if (!best || vividness(best) < LEAST_VIVID) return null;
  const { h, s, l } = colord(best).toHsl();
  const lifted = colord(ground).isDark() ? Math.max(l, 70) : Math.min(l, 42);
  return readableOn(colord({ h, s: Math.max(s, 55), l: lifted }).toHex(), ground);
}

/** As much of a colour as can be laid over the island with its faintest text still readable. */
function washed(color: RgbColor, { ground, muted }: Tones): RgbColor {
  const base = colord(ground).toRgb();
  const faintest = colord(muted);
  for (let share = STRONGEST_WASH; share > 0; share -= WASH_STEP) {
    const mix = (channel: keyof RgbColor): number =>
      Math.round(base[channel] + (color[channel] - base[channel]) * share);
    const tried = { r: mix('r'), g: mix('g'), b: mix('b') };
    if (faintest.contrast(tried) >= TEXT_CONTRAST) return tried;
  }
  return base;
}

/** The backdrop's pixels as RGBA bytes. With no art they are the island's own colour. */
export function backdropOf(art: RgbColor[], tones: Tones): number[] {
  const plain = colord(tones.ground).toRgb();
  return Array.from({ length: ART_GRID ** 2 }, (_, index) => {
    const color = art[index];
    const { r, g, b } = color ? washed(color, tones) : plain;
    return [r, g, b, 255];
  }).flat();
}
