import type { ReactNode } from 'react';

import {
  CARD_PICTURE,
  ControlRow,
  Glyph,
  Headline,
  IslandText,
  SlotText,
  Tile,
  useTones,
  type ActivityViews,
  type CardProps,
  type SlotProps,
  type TrailingProps,
} from '@/island/view/parts';

import type { WeatherPayload } from './index';
import { SkyGlyph } from './SkyGlyph';

/** Relative to the slot's size. */
const ICON_SCALE = 0.75;

function Sign({ report, size }: WeatherPayload & { size: number }): ReactNode {
  if (!report) return <Glyph name="location" size={size} ink="muted" />;
  return <SkyGlyph sky={report.sky} size={size} />;
}

function SmallSign({ activity, slot }: SlotProps<WeatherPayload>): ReactNode {
  return <Sign report={activity.payload.report} size={slot.size * ICON_SCALE} />;
}

/** When false, the temperature renders in the trailing slot. */
function canFitTemperature({ width, size }: SlotProps<WeatherPayload>['slot']): boolean {
  return width >= size * 2.4;
}

function Leading(props: SlotProps<WeatherPayload>): ReactNode {
  const { slot, wording } = props;
  return (
    <>
      <SmallSign {...props} />
      {canFitTemperature(slot) && (
        <SlotText slot={slot} iconWidth={slot.size * ICON_SCALE}>
          {wording.value}
        </SlotText>
      )}
    </>
  );
}

function Trailing(props: TrailingProps<WeatherPayload>): ReactNode {
  const { activity, wording, slot, leadingSlot } = props;
  const { report } = activity.payload;
  if (!report || !canFitTemperature(leadingSlot)) {
    return <SlotText slot={slot}>{wording.value ?? wording.title}</SlotText>;
  }
  return (
    <SlotText slot={slot} quiet neverTruncate={report.stale}>
      {report.stale ? wording.status : wording.title}
    </SlotText>
  );
}

function Card({ activity, wording }: CardProps<WeatherPayload>): ReactNode {
  const { well } = useTones();
  const { report } = activity.payload;
  const picture = (
    <Tile size={CARD_PICTURE} color={well}>
      <Sign report={report} size={30} />
    </Tile>
  );
  if (!report) {
    return (
      <>
        <Headline picture={picture} title={wording.title} detail={wording.detail} />
        <ControlRow activity={activity} />
      </>
    );
  }
  return (
    <Headline
      picture={picture}
      large
      title={report.temperature}
      detail={wording.title}
      detailLines={2}
    >
      <IslandText variant="caption" ink="muted">
        {wording.detail}
      </IslandText>
    </Headline>
  );
}

export const weatherViews: ActivityViews<WeatherPayload> = {
  Leading,
  Trailing,
  Bubble: SmallSign,
  Card,
};
