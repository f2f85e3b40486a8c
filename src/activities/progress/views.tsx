import type { ReactNode } from 'react';

import {
  ControlRow,
  GlyphWell,
  Headline,
  IslandText,
  Picture,
  ProgressBar,
  ProgressRing,
  type ActivityViews,
  type CardProps,
  type SlotProps,
} from '@/island/view/parts';

import { ValueWithRing } from '../ValueWithRing';
import type { ProgressPayload } from './index';

function Source({ appIcon, size }: ProgressPayload & { size: number }): ReactNode {
  const generic = <GlyphWell name="arrow-down" size={size} hue="blue" solid />;
  return <Picture id={appIcon} size={size} fallback={generic} />;
}

function Leading({ activity, slot }: SlotProps<ProgressPayload>): ReactNode {
  return <Source appIcon={activity.payload.appIcon} size={slot.size} />;
}

function Trailing({ activity, wording, now, slot }: SlotProps<ProgressPayload>): ReactNode {
  const done = activity.progress?.(now) ?? null;
  return <ValueWithRing slot={slot} value={wording.value} progress={done} ink="blue" />;
}

function Bubble(props: SlotProps<ProgressPayload>): ReactNode {
  const done = props.activity.progress?.(props.now) ?? null;
  if (done === null) return <Leading {...props} />;
  return (
    <ProgressRing progress={done} size={props.slot.size} ink="blue">
      <Source appIcon={props.activity.payload.appIcon} size={props.slot.size * 0.58} />
    </ProgressRing>
  );
}

function Card({ activity, wording, now }: CardProps<ProgressPayload>): ReactNode {
  const done = activity.progress?.(now) ?? null;
  return (
    <>
      <Headline
        picture={<Source appIcon={activity.payload.appIcon} size={48} />}
        title={wording.title}
        detail={wording.detail}
        detailLines={2}
      >
        <IslandText variant="title" ink="blue" tabular style={{ maxWidth: '30%' }}>
          {wording.value}
        </IslandText>
      </Headline>
      {done !== null && <ProgressBar progress={done} ink="blue" />}
      <ControlRow activity={activity} />
    </>
  );
}

export const progressViews: ActivityViews<ProgressPayload> = { Leading, Trailing, Bubble, Card };
