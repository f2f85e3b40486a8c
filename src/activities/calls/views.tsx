import type { ReactNode } from 'react';

import {
  Avatar,
  CARD_PICTURE,
  ControlRow,
  Glyph,
  Headline,
  IslandText,
  Pulse,
  SlotText,
  type ActivityViews,
  type CardProps,
  type Emphasis,
  type SlotProps,
} from '@/island/view/parts';

import type { CallPayload } from './index';

const EMPHASIS: Record<string, Emphasis> = {
  answer: { hue: 'green', icon: 'call' },
  decline: { hue: 'red', icon: 'close' },
  hangUp: { hue: 'red' },
};

function Handset({ activity, slot }: SlotProps<CallPayload>): ReactNode {
  return (
    <Pulse active={activity.ringing === true}>
      <Glyph name="call" size={slot.size * 0.66} ink="green" />
    </Pulse>
  );
}

function Leading(props: SlotProps<CallPayload>): ReactNode {
  const { picture, knownAs } = props.activity.payload;
  const { width, size } = props.slot;
  return (
    <>
      {width >= size * 2 && <Avatar picture={picture} name={knownAs} size={size} />}
      <Handset {...props} />
    </>
  );
}

function Trailing({ activity, wording, slot }: SlotProps<CallPayload>): ReactNode {
  return (
    <SlotText slot={slot} ink={activity.ringing ? 'text' : 'green'}>
      {wording.value}
    </SlotText>
  );
}

function Card({ activity, wording }: CardProps<CallPayload>): ReactNode {
  const { picture, knownAs } = activity.payload;
  return (
    <>
      <Headline
        picture={<Avatar picture={picture} name={knownAs} size={CARD_PICTURE} />}
        title={wording.title}
        detail={wording.detail}
      >
        {!activity.ringing && (
          <IslandText variant="title" ink="green" tabular>
            {wording.value}
          </IslandText>
        )}
      </Headline>
      <ControlRow activity={activity} emphasis={EMPHASIS} />
    </>
  );
}

export const callViews: ActivityViews<CallPayload> = { Leading, Trailing, Bubble: Handset, Card };
