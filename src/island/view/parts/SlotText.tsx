import type { ReactNode } from 'react';

import { clamp } from '@/lib/numbers';

import type { Slot } from '../contract';
import type { Ink } from '../tones';
import { IslandText } from './IslandText';
import { fitFontSize, isNumericValue } from './slotFontSize';

export const SLOT_GAP = 6;

interface SlotTextProps {
  slot: Slot;
  children: string | undefined;
  ink?: Ink;
  /** The width of an icon that shares the slot. */
  iconWidth?: number;
  /** A remark, lighter than a value. */
  quiet?: boolean;
  /** Shrinks instead of ending in an ellipsis, as a numeric value always does. */
  neverTruncate?: boolean;
}

/** Text sized for the compact island. Renders nothing if the slot is too narrow to read it. */
export function SlotText(props: SlotTextProps): ReactNode {
  const { slot, children, ink, iconWidth, quiet, neverTruncate } = props;
  if (!children) return null;
  const fontSize = fitFontSize(children, {
    maxWidth: slot.width - (iconWidth ? iconWidth + SLOT_GAP : 0),
    maxFontSize: clamp(slot.size * 0.55, 10, 18) * (quiet ? 0.85 : 1),
    allowEllipsis: !neverTruncate && !isNumericValue(children),
  });
  if (fontSize === null) return null;
  return (
    <IslandText
      tabular={/\d/.test(children)}
      allowFontScaling={false}
      font={quiet ? 'medium' : 'semibold'}
      ink={ink ?? (quiet ? 'muted' : 'text')}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.35) }}
    >
      {children}
    </IslandText>
  );
}
