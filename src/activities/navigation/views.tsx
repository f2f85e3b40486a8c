import type { ReactNode } from 'react';

import {
  CARD_PICTURE,
  ControlRow,
  Glyph,
  Headline,
  Picture,
  PillButton,
  ProgressBar,
  SlotText,
  Tile,
  type ActivityViews,
  type CardProps,
  type SlotProps,
} from '@/island/view/parts';
import { FILLS } from '@/island/view/tones';

import type { NavigationPayload } from './index';

interface ArrowProps extends NavigationPayload {
  size: number;
  shape: 'round' | 'square';
}

// Apps draw their arrows in white, black or yellow on nothing, and all of those show on blue.
function Arrow({ arrow, size, shape }: ArrowProps): ReactNode {
  const generic = <Glyph name="navigate" size={size * 0.54} color={FILLS.blue.ink} />;
  return (
    <Tile size={size} shape={shape} color={FILLS.blue.ground}>
      <Picture id={arrow} size={size * 0.74} shape="square" fallback={generic} />
    </Tile>
  );
}

function SmallArrow({ activity, slot }: SlotProps<NavigationPayload>): ReactNode {
  return <Arrow arrow={activity.payload.arrow} size={slot.size} shape="round" />;
}

function Trailing({ wording, slot }: SlotProps<NavigationPayload>): ReactNode {
  return (
    <SlotText slot={slot} ink="blue">
      {wording.value || wording.title}
    </SlotText>
  );
}

function Card({ activity, wording, now, narrow }: CardProps<NavigationPayload>): ReactNode {
  const done = activity.progress?.(now) ?? null;
  const inlineControl =
    !narrow && activity.controls.length === 1 ? activity.controls[0] : undefined;
  return (
    <>
      <Headline
        picture={<Arrow arrow={activity.payload.arrow} size={CARD_PICTURE} shape="square" />}
        title={wording.value || 'Navigating'}
        large={Boolean(wording.value)}
        detail={wording.title}
        detailLines={2}
      >
        {inlineControl && <PillButton activity={activity} control={inlineControl} />}
      </Headline>
      {done !== null && <ProgressBar progress={done} ink="blue" />}
      {!inlineControl && <ControlRow activity={activity} />}
    </>
  );
}

export const navigationViews: ActivityViews<NavigationPayload> = {
  Leading: SmallArrow,
  Trailing,
  Bubble: SmallArrow,
  Card,
};
