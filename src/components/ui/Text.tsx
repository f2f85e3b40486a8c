import { Children, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { Tone } from '@/theme/palette';
import {
  FONTS,
  needsSystemFont,
  TYPE,
  WEIGHTS,
  type FontName,
  type TypeStyle,
  type TypeVariant,
} from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  /** Another weight than the variant's. */
  font?: FontName;
  tone?: Tone;
  /** For text that is not on one of the theme's surfaces. It wins over `tone`. */
  color?: string;
  /** Digits of one width, for numbers that tick. */
  tabular?: boolean;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  font,
  tone = 'text',
  color,
  tabular,
  centred,
  style,
  ...rest
}: TextProps): ReactNode {
  const palette = usePalette();
  const type: TypeStyle = TYPE[variant];
  const face = font ?? type.font;
  const foreign = Children.toArray(rest.children).some(
    (child) => typeof child === 'string' && needsSystemFont(child),
  );
  const own: TextStyle = {
    ...(foreign ? { fontWeight: WEIGHTS[face] } : { fontFamily: FONTS[face] }),
    ...(tabular && { fontVariant: ['tabular-nums'] }),
    ...(centred && { textAlign: 'center' }),
    color: color ?? palette[tone],
    fontSize: type.size,
    lineHeight: type.lineHeight,
    letterSpacing: type.letterSpacing,
    includeFontPadding: false,
  };
  return <NativeText {...rest} style={[own, style]} />;
}
