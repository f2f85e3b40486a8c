import type { ReactNode } from 'react';

import { viewsOf } from '@/activities/views';

import type { Activity } from '../../activity';
import { CARD_PADDING, type CardLayout } from '../../geometry/card';
import { Contained } from '../Contained';
import type { Painting } from '../paint/painting';
import { usePainting } from '../paint/usePainting';
import { ControlRow } from '../parts/ControlRow';
import { IslandText } from '../parts/IslandText';
import { useMoment, useShift } from '../useShell';
import { BODY_TOP, CardFrame, type CardSetting } from './CardFrame';

const TRAVEL = 44;
/** The backdrop starts to show this far above the body, which is still below the camera. */
const BACKDROP_LEAD = 10;
const NARROW_CARD_WIDTH = 330;
const BROKEN = { source: 'Eyot', title: 'This couldn’t be shown' };

interface CardFaceProps extends CardSetting {
  activity: Activity;
}

function sceneryOf(
  activity: Activity,
  layout: CardLayout,
): Pick<Painting, 'waveform' | 'backdrop'> {
  const { scenery } = viewsOf(activity);
  if (!scenery) return { waveform: null, backdrop: null };
  const own = scenery.waveformInCard;
  const bodyTop = layout.body.y - layout.outline.y;
  const rect = { ...own, x: own.x - CARD_PADDING, y: own.y + bodyTop + BODY_TOP };
  return {
    waveform: { rect, playing: scenery.isPlaying(activity) },
    backdrop: { cardWidth: layout.outline.width, plainTop: bodyTop - BACKDROP_LEAD },
  };
}

export function CardFace({ activity, ...setting }: CardFaceProps): ReactNode {
  const { now, progress } = useMoment(activity, true);
  const shift = useShift(TRAVEL);
  usePainting(activity, shift, { on: 'pill', progress, ...sceneryOf(activity, setting.layout) });
  const { Card } = viewsOf(activity);
  const wording = activity.wording(now);
  const narrow = setting.layout.body.width < NARROW_CARD_WIDTH;
  return (
    <CardFrame {...setting} wording={wording} shift={shift}>
      <Card activity={activity} wording={wording} now={now} narrow={narrow} />
    </CardFrame>
  );
}

/** Stands in for a card that threw. Its buttons stay, so that a call can still be answered. */
export function BrokenCardFace({ activity, ...setting }: CardFaceProps): ReactNode {
  const shift = useShift(TRAVEL);
  return (
    <CardFrame {...setting} wording={BROKEN} shift={shift}>
      <IslandText ink="muted" centred>
        {BROKEN.title}
      </IslandText>
      <Contained retryOn={activity}>
        <ControlRow activity={activity} />
      </Contained>
    </CardFrame>
  );
}
