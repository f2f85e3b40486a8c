import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { Ink } from '../tones';
import { useTones } from '../useIsland';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size: number;
  ink?: Ink;
  /** For an icon that is not on the island's own ground. It wins over `ink`. */
  color?: string;
}

export function Glyph({ name, size, ink = 'text', color }: GlyphProps): ReactNode {
  const tones = useTones();
  return <Ionicons aria-hidden name={name} size={Math.round(size)} color={color ?? tones[ink]} />;
}
