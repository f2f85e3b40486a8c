import type { ReactNode } from 'react';

import { ProgressRing, SlotText, type Ink, type SlotProps } from '@/island/view/parts';

interface ValueWithRingProps extends Pick<SlotProps<unknown>, 'slot'> {
  value: string | undefined;
  /** No ring without it. */
  progress: number | null;
  ink: Ink;
}

/** A trailing slot that gives a level both as a figure and as a ring. */
export function ValueWithRing({ slot, value, progress, ink }: ValueWithRingProps): ReactNode {
  const ringSize = slot.size * 0.75;
  return (
    <>
      <SlotText slot={slot} iconWidth={progress === null ? undefined : ringSize}>
        {value}
      </SlotText>
      {progress !== null && <ProgressRing progress={progress} size={ringSize} ink={ink} />}
    </>
  );
}
