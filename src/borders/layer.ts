import { colord } from 'colord';

import { MARK_SETTINGS } from './painters/marks';
import { RIBBON_SETTINGS } from './painters/ribbon';
import { RAMP_STOPS, type RIM_SETTINGS } from './painters/rim';
import { peakOf, type Value } from './track';

/** A fixed colour, or one mixed with a share of the style's own: the text's or the album's. */
export type Ink = string | { base: string; own: number };

export const OWN: Ink = { base: '#000000', own: 1 };
export const OWN_PALE: Ink = { base: '#ffffff', own: 0.4 };

/** One pass of one painter. */
export interface Layer {
  painter: 'ribbon' | 'marks';
  inks: Ink[];
  /** At its strongest. */
  opacity: number;
  /** The uniforms that never change, then those of the painter's settings. */
  ramp: number[];
  values: Value[];
  /** The maximum distance it draws from the outline, on either side, in its settings' units. */
  reach: { thicknesses: number; haloes: number };
}

type Settings<Defaults> = Record<keyof Defaults, Value>;
export type RibbonSettings = Partial<Settings<typeof RIBBON_SETTINGS>>;
export type MarkSettings = Partial<Settings<typeof MARK_SETTINGS>>;

export function partsOf(ink: Ink): Exclude<Ink, string> {
  return typeof ink === 'string' ? { base: ink, own: 0 } : ink;
}

function rampOf(inks: Ink[]): number[] {
  const stops = inks.map(partsOf).map(({ base, own }) => {
    const { r, g, b } = colord(base).toRgb();
    return [...[r, g, b].map((channel) => (channel / 255) * (1 - own)), own];
  });
  const wrapped = Array.from({ length: RAMP_STOPS }, (_, stop) => stops[stop % stops.length] ?? []);
  return [inks.length, ...wrapped.flat()];
}

function createLayer(
  painter: Layer['painter'],
  inks: Ink[],
  settings: Settings<typeof RIM_SETTINGS>,
  maxDisplacement: number,
): Layer {
  const { alpha, width, lift, offset, glow, spread } = settings;
  return {
    painter,
    inks,
    opacity: peakOf(alpha),
    ramp: rampOf(inks),
    values: Object.values(settings),
    reach: {
      thicknesses: Math.abs(peakOf(lift)) + peakOf(width) / 2,
      haloes: Math.abs(peakOf(offset)) + maxDisplacement + (peakOf(glow) > 0 ? peakOf(spread) : 0),
    },
  };
}

export function ribbon(inks: Ink[], overrides?: RibbonSettings): Layer {
  const settings = { ...RIBBON_SETTINGS, ...overrides };
  return createLayer('ribbon', inks, settings, peakOf(settings.wave) + peakOf(settings.wobble));
}

export function marks(inks: Ink[], overrides: MarkSettings): Layer {
  const settings = { ...MARK_SETTINGS, ...overrides };
  return createLayer('marks', inks, settings, peakOf(settings.rise));
}

/** Round marks, `size` thicknesses across. */
export function dots(inks: Ink[], size: number, overrides: MarkSettings): Layer {
  return marks(inks, { width: size, stub: size, ...overrides });
}

/** The faint line that a light or a filling rim runs on. */
export function rail(ink: Ink): Layer {
  return ribbon([ink], { width: 0.6, alpha: 0.26 });
}
