import type { ReactNode } from 'react';

import type { GlyphName } from '../art/glyphs';
import { Glyph } from '../parts/Glyph';

interface RoundButtonProps {
  label: string;
  glyph: GlyphName;
  look?: string;
  /** Without one, it submits its form. */
  onPress?(): void;
}

export function RoundButton({ label, glyph, look = '', onPress }: RoundButtonProps): ReactNode {
  return (
    <button className={`round ${look}`} aria-label={label} onClick={() => onPress?.()}>
      <Glyph name={glyph} />
    </button>
  );
}
