import type { ReactNode } from 'react';

import {
  CARD_PICTURE,
  Glyph,
  GlyphWell,
  Headline,
  IslandText,
  ProgressBar,
  Pulse,
  SlotText,
  type ActivityViews,
  type CardProps,
  type GlyphName,
  type Hue,
  type SlotProps,
} from '@/island/view/parts';

import { Cell } from './Cell';
import type { ChargeNews } from './charge';
import type { BatteryPayload } from './index';
import { SHORT_TITLES } from './wording';

const SIGNS: Record<ChargeNews, { glyph: GlyphName; hue?: Hue }> = {
  charging: { glyph: 'flash', hue: 'green' },
  held: { glyph: 'pause', hue: 'amber' },
  full: { glyph: 'checkmark-circle', hue: 'green' },
  unplugged: { glyph: 'flash-off' },
  low: { glyph: 'alert-circle', hue: 'red' },
};

/** Widths relative to the slot's size. */
const ICON_SCALE = 0.7;
const CELL_SCALE = 0.9;

function Leading({ activity, slot }: SlotProps<BatteryPayload>): ReactNode {
  const { news } = activity.payload;
  return (
    <>
      <Pulse briefly active={news === 'charging'}>
        <Glyph
          name={SIGNS[news].glyph}
          size={slot.size * ICON_SCALE}
          ink={SIGNS[news].hue ?? 'muted'}
        />
      </Pulse>
      <SlotText slot={slot} iconWidth={slot.size * ICON_SCALE}>
        {SHORT_TITLES[news]}
      </SlotText>
    </>
  );
}

function Level({ activity, slot }: SlotProps<BatteryPayload>): ReactNode {
  const { news, percent } = activity.payload;
  const ink = SIGNS[news].hue ?? 'text';
  return <Cell percent={percent} width={slot.size * CELL_SCALE} ink={ink} />;
}

function Trailing(props: SlotProps<BatteryPayload>): ReactNode {
  return (
    <>
      <SlotText
        slot={props.slot}
        ink={SIGNS[props.activity.payload.news].hue}
        iconWidth={props.slot.size * CELL_SCALE}
      >
        {props.wording.value}
      </SlotText>
      <Level {...props} />
    </>
  );
}

function Card({ activity, wording, narrow }: CardProps<BatteryPayload>): ReactNode {
  const { news, percent } = activity.payload;
  const { glyph, hue } = SIGNS[news];
  const picture = (
    <Pulse briefly active={news === 'charging'}>
      <GlyphWell name={glyph} size={CARD_PICTURE} hue={hue} />
    </Pulse>
  );
  return (
    <>
      <Headline picture={picture} title={wording.title} detail={wording.detail}>
        <IslandText variant={narrow ? 'title' : 'figure'} ink={hue} tabular>
          {wording.value}
        </IslandText>
      </Headline>
      <ProgressBar progress={percent / 100} ink={hue} />
    </>
  );
}

export const batteryViews: ActivityViews<BatteryPayload> = {
  Leading,
  Trailing,
  Bubble: Level,
  Card,
};
