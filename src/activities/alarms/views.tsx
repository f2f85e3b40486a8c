import type { ReactNode } from 'react';

import {
  CARD_PICTURE,
  ControlRow,
  Glyph,
  GlyphWell,
  Headline,
  IslandText,
  ProgressRing,
  Pulse,
  SlotText,
  type ActivityViews,
  type CardProps,
  type GlyphName,
  type Ink,
  type SlotProps,
} from '@/island/view/parts';

import type { AlarmPayload } from './index';

const GLYPHS: Record<AlarmPayload['type'], GlyphName> = {
  alarm: 'alarm',
  timer: 'timer-outline',
  stopwatch: 'stopwatch-outline',
};

function glyphOf({ type, paused }: AlarmPayload): GlyphName {
  return paused ? 'pause' : GLYPHS[type];
}

function inkOf({ paused }: AlarmPayload): Ink {
  return paused ? 'muted' : 'amber';
}

function Dial({ activity, now, slot }: SlotProps<AlarmPayload>): ReactNode {
  const left = activity.progress?.(now) ?? null;
  const ink = inkOf(activity.payload);
  if (left !== null) {
    return (
      <ProgressRing progress={left} size={slot.size * 0.92} ink={ink}>
        {activity.payload.paused && <Glyph name="pause" size={slot.size * 0.42} ink={ink} />}
      </ProgressRing>
    );
  }
  return (
    <Pulse active={activity.ringing === true}>
      <Glyph name={GLYPHS[activity.payload.type]} size={slot.size * 0.84} ink={ink} />
    </Pulse>
  );
}

function Trailing({ activity, wording, slot }: SlotProps<AlarmPayload>): ReactNode {
  return (
    <SlotText slot={slot} ink={inkOf(activity.payload)}>
      {wording.value ?? (activity.payload.paused ? wording.status : wording.title)}
    </SlotText>
  );
}

function Card({ activity, wording, now, narrow }: CardProps<AlarmPayload>): ReactNode {
  const left = activity.progress?.(now) ?? null;
  const glyph = glyphOf(activity.payload);
  const ink = inkOf(activity.payload);
  const picture =
    left === null ? (
      <GlyphWell name={glyph} size={CARD_PICTURE} hue="amber" />
    ) : (
      <ProgressRing progress={left} size={CARD_PICTURE} ink={ink}>
        <Glyph name={glyph} size={24} ink={ink} />
      </ProgressRing>
    );
  return (
    <>
      <Headline picture={picture} title={wording.title} detail={wording.detail}>
        {wording.value !== undefined && (
          <IslandText variant={narrow ? 'title' : 'largeTitle'} font="semibold" ink={ink} tabular>
            {wording.value}
          </IslandText>
        )}
      </Headline>
      <ControlRow activity={activity} emphasis={{ dismiss: { hue: 'amber' } }} />
    </>
  );
}

export const alarmViews: ActivityViews<AlarmPayload> = {
  Leading: Dial,
  Trailing,
  Bubble: Dial,
  Card,
};
