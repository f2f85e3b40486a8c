import { colord } from 'colord';

import { DASH } from './families/dash';
import { GLOW } from './families/glow';
import { RAINBOW } from './families/rainbow';
import { HAIRLINE, STATIC } from './families/static';
import { SWEEP } from './families/sweep';
import { partsOf } from './layer';
import { layerReach } from './paintBorder';
import { FAMILIES, NO_ALBUM_COLOR, type BorderStyle, type Designs, type Family } from './style';
import type { Track } from './track';

const DESIGNS = { rainbow: RAINBOW, glow: GLOW, dash: DASH, sweep: SWEEP, static: STATIC };

function styleOf(family: Family, [key, name, design]: Designs[number]): BorderStyle {
  return { id: `${family}-${key}`, name, family, ...design };
}

export const BORDER_STYLES = FAMILIES.flatMap((family) =>
  DESIGNS[family].map((entry) => styleOf(family, entry)),
);

const BY_ID = new Map(BORDER_STYLES.map((style) => [style.id, style]));
const FALLBACK = styleOf('static', HAIRLINE);

/** An unknown id, such as one from a newer version's backup, gives the default border. */
export function borderStyle(id: string): BorderStyle {
  return BY_ID.get(id) ?? FALLBACK;
}

function changesBy(id: string, by: Track['by']): boolean {
  return borderStyle(id).layers.some(({ values }) =>
    values.some((value) => typeof value !== 'number' && value.by === by),
  );
}

export function borderMoves(id: string): boolean {
  return changesBy(id, 'time');
}

export function borderFollowsProgress(id: string): boolean {
  return changesBy(id, 'progress');
}

/** How many dp it can draw beyond the outline and its shoulders. */
export function borderReach(id: string, thickness: number): number {
  return Math.max(0, ...borderStyle(id).layers.map((layer) => layerReach(layer, thickness)));
}

/** Its main colours, at least two, for a gradient that stands for it where there is no canvas. */
export function borderColors(id: string, fgColor: string): [string, string, ...string[]] {
  const { layers, own: follows } = borderStyle(id);
  const [red, green, blue] = NO_ALBUM_COLOR;
  const album = { r: red * 255, g: green * 255, b: blue * 255 };
  const followed = follows === 'text' ? colord(fgColor).toRgb() : album;
  const a = Math.max(...layers.map(({ opacity }) => opacity));
  const colors = layers
    .flatMap(({ inks }) => inks.map(partsOf))
    .map(({ base, own }) => {
      const fixed = colord(base).toRgb();
      const mix = (channel: 'r' | 'g' | 'b'): number =>
        fixed[channel] * (1 - own) + followed[channel] * own;
      return colord({ r: mix('r'), g: mix('g'), b: mix('b'), a }).toHex();
    });
  const [first = '#00000000', second = first, ...rest] = new Set(colors);
  return [first, second, ...rest];
}
