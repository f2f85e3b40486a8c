import type { ReactNode } from 'react';

import { faded, FILLS, type Hue } from '../tones';
import { useTones } from '../useIsland';
import { Glyph, type GlyphName } from './Glyph';
import { Tile, type TileShape } from './Tile';

interface GlyphWellProps {
  name: GlyphName;
  size: number;
  shape?: TileShape;
  /** Neutral without one. */
  hue?: Hue;
  /** Filled with the hue instead of washed with it. */
  solid?: boolean;
}

export function GlyphWell({ name, size, shape, hue, solid }: GlyphWellProps): ReactNode {
  const tones = useTones();
  const ink = tones[hue ?? 'muted'];
  const colors = hue && solid ? FILLS[hue] : { ground: faded(ink, 0.18), ink };
  return (
    <Tile size={size} shape={shape} color={colors.ground}>
      <Glyph name={name} size={size * (size > 32 ? 0.5 : 0.6)} color={colors.ink} />
    </Tile>
  );
}
