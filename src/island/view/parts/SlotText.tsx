import type { ReactNode } from 'react';

import { clamp } from '@/lib/numbers';

import type { Slot } from '../contract';
import type { Ink } from '../tones';
import { IslandText } from './IslandText';

export const SLOT_GAP = 6;

const SMALLEST_TYPE = 8;
const CHARACTER_WIDTH = 0.62;
/** Text this short is a value, which shrinks to fit; longer text ends in an ellipsis. */
const LONGEST_VALUE = 7;

interface SlotTextProps {
  slot: Slot;
  children: string | undefined;
  ink?: Ink;
  /** It shares the slot with a picture. */
  beside?: boolean;
  /** A remark, lighter than a value. */
  quiet?: boolean;
}

/** Text sized for the compact island. It gives way where too little of it could be read. */
export function SlotText({ slot, children, ink, beside, quiet }: SlotTextProps): ReactNode {
  if (!children) return null;
  const room = slot.width - (beside ? slot.size * 0.8 + SLOT_GAP : 0);
  const usual = clamp(slot.size * 0.55, 10, 18) * (quiet ? 0.85 : 1);
  const fitting = room / (Math.min(children.length, LONGEST_VALUE) * CHARACTER_WIDTH);
  const fontSize = Math.floor(Math.min(usual, fitting));
  if (fontSize < SMALLEST_TYPE) return null;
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
