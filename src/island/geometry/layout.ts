import type { Outline } from '@/borders/outline';

import type { IslandState } from '../scene';
import { cardLayout, type CardLayout } from './card';
import { compactLayout, notchOutline, type CompactLayout, type Extras } from './compact';
import type { Framing } from './framing';
import type { Pose } from './pose';
import type { Site } from './site';

export interface Layout {
  outline: Outline;
  /** Where the bubble stands or would stand, so that it has somewhere to come from. */
  bubble: Outline | null;
  /** The outlines that show. */
  shown: Outline[];
  compact: CompactLayout | null;
  card: CardLayout | null;
}

export function layoutOf(
  site: Site,
  state: IslandState,
  extras: Extras,
  cardHeight: number,
): Layout {
  const compact = state === 'compact' ? compactLayout(site, extras) : null;
  const card = state === 'expanded' ? cardLayout(site, cardHeight) : null;
  const outline = (compact ?? card)?.outline ?? notchOutline(site);
  const { bubble } = compactLayout(site, { ...extras, bubble: true });
  const shown = state === 'hidden' ? [] : [outline, ...(compact?.bubble ? [compact.bubble] : [])];
  return { outline, bubble, shown, compact, card };
}

export function poseOf({ outline, bubble, shown, compact }: Layout, framing: Framing): Pose {
  return {
    ...outline,
    ...framing,
    opacity: shown.length > 0 ? 1 : 0,
    split: compact?.bubble ? 1 : 0,
    bubbleX: (bubble ?? outline).x,
    bubbleY: (bubble ?? outline).y,
    bubbleSize: bubble?.width ?? 0,
    bubbleRadius: bubble?.radius ?? 0,
  };
}
