import type { ReactNode } from 'react';

import { glyph, type GlyphName } from '../art/glyphs';

export function Glyph({ name }: { name: GlyphName }): ReactNode {
  return <i className="glyph" data-glyph={glyph(name)} aria-hidden />;
}
