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
} from '@/island/view/parts';

import type { WeatherPayload } from './index';
import { SkyGlyph } from './SkyGlyph';

function Sign({ report, size }: WeatherPayload & { size: number }): ReactNode {
  if (!report) return <Glyph name="location" size={size} ink="muted" />;
  return <SkyGlyph sky={report.sky} size={size} />;
}

function SmallSign({ activity, slot }: SlotProps<WeatherPayload>): ReactNode {
  return <Sign report={activity.payload.report} size={slot.size * 0.75} />;
}

/** In a narrow island the temperature needs the trailing slot to itself. */
function isRoomy({ width, size }: SlotProps<WeatherPayload>['slot']): boolean {
  return width >= size * 2.4;
}

function Leading(props: SlotProps<WeatherPayload>): ReactNode {
  return (
    <>
      <SmallSign {...props} />
      <SlotText slot={props.slot} beside>
        {isRoomy(props.slot) ? props.wording.value : undefined}
      </SlotText>
    </>
  );
}

function Trailing({ activity, wording, slot }: SlotProps<WeatherPayload>): ReactNode {
  const { report } = activity.payload;
  if (!report || !isRoomy(slot))
    return <SlotText slot={slot}>{wording.value ?? wording.title}</SlotText>;
  return (
    <SlotText slot={slot} quiet>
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
