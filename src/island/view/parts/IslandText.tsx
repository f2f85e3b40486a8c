import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';

import type { Ink } from '../tones';
import { useTones } from '../useIsland';

/** A card has only so much room, however large the phone's text is. */
export const LARGEST_TEXT_SCALE = 1.25;

interface IslandTextProps extends Omit<TextProps, 'tone'> {
  ink?: Ink;
}

/** One line unless told otherwise. */
export function IslandText({ ink = 'text', color, style, ...rest }: IslandTextProps): ReactNode {
  const tones = useTones();
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      color={color ?? tones[ink]}
      style={[{ flexShrink: 1 }, style]}
      {...rest}
    />
  );
}
