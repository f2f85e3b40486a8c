export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export type FontName = keyof typeof FONTS;

export interface TypeStyle {
  font: FontName;
  size: number;
  lineHeight: number;
  letterSpacing?: number;
}

export const TYPE = {
  largeTitle: { font: 'bold', size: 34, lineHeight: 41, letterSpacing: -0.6 },
  figure: { font: 'semibold', size: 28, lineHeight: 34, letterSpacing: -0.3 },
  title: { font: 'semibold', size: 20, lineHeight: 26 },
  headline: { font: 'semibold', size: 16, lineHeight: 22 },
  label: { font: 'medium', size: 15, lineHeight: 20 },
  body: { font: 'regular', size: 14, lineHeight: 20 },
  strong: { font: 'semibold', size: 14, lineHeight: 20 },
  caption: { font: 'regular', size: 12, lineHeight: 16 },
  overline: { font: 'medium', size: 12, lineHeight: 16, letterSpacing: 0.8 },
  mono: { font: 'mono', size: 12, lineHeight: 16 },
} as const satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE;

export const WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
  mono: '400',
} as const satisfies Record<FontName, string>;

// Inter has Latin, Greek and Cyrillic. Emoji and signs fall back one by one and look right.
const LETTER_BEYOND_INTER = /(?![\u0000-\u052f\u1d00-\u218f])\p{L}/u;

export function needsSystemFont(text: string): boolean {
  return LETTER_BEYOND_INTER.test(text);
}
