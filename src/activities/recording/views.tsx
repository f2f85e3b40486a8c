import type { ReactNode } from 'react';

import {
  CARD_PICTURE,
  ControlRow,
  Headline,
  IslandText,
  RedDot,
  SlotText,
  Tile,
  useTones,
  type ActivityViews,
  type CardProps,
  type SlotProps,
} from '@/island/view/parts';

function Dot({ slot }: SlotProps<null>): ReactNode {
  return (
    <Tile size={slot.size}>
      <RedDot size={slot.size / 2} />
    </Tile>
  );
}

function Trailing({ wording, slot }: SlotProps<null>): ReactNode {
  return (
    <SlotText slot={slot} ink="red">
      {wording.value}
    </SlotText>
  );
}

function Card({ activity, wording, narrow }: CardProps<null>): ReactNode {
  const { well } = useTones();
  const picture = (
    <Tile size={CARD_PICTURE} color={well}>
      <RedDot size={22} />
    </Tile>
  );
  return (
    <>
      <Headline picture={picture} title={wording.title}>
        <IslandText variant={narrow ? 'title' : 'figure'} ink="red" tabular>
          {wording.value}
        </IslandText>
      </Headline>
      <ControlRow activity={activity} />
    </>
  );
}

export const recordingViews: ActivityViews<null> = { Leading: Dot, Trailing, Bubble: Dot, Card };
