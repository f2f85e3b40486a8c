import Ionicons from '@expo/vector-icons/Ionicons';

export type GlyphName = keyof typeof Ionicons.glyphMap;

export function glyph(name: GlyphName): string {
  return String.fromCodePoint(Number(Ionicons.glyphMap[name]));
}
