import type { Outline } from '@/borders/outline';
import type { OverlayArea, Rect } from '@/phone';

import { cardLayout, TALLEST_BODY } from './card';
import { compactLayout } from './compact';
import { PLAY } from './pose';
import { bottomOf, grown, intersection, rightOf, union } from './rect';
import type { Screen, Site } from './site';

/** All that these outlines can draw on with their borders, under a finger too, in whole dp. */
function drawnAround(outlines: Outline[], reach: number, { width, height }: Screen): Rect {
  const all = outlines
    .map((outline) => grown(outline, outline.shoulder + reach + PLAY.sideways, reach + PLAY.down))
    .reduce(union);
  const x = Math.floor(all.x);
  const y = Math.floor(all.y);
  const whole = { x, y, width: Math.ceil(rightOf(all)) - x, height: Math.ceil(bottomOf(all)) - y };
  return intersection(whole, { x: 0, y: 0, width, height });
}

/** What the window needs for an island, and its bubble, at rest. */
export function areaAround(outlines: Outline[], reach: number, screen: Screen): OverlayArea {
  return {
    drawn: drawnAround(outlines, reach, screen),
    touchable: outlines.map(({ x, y, width, height }) => ({ x, y, width, height })),
  };
}

/** The smallest canvas that holds the island in every state. */
export function canvasBounds(site: Site, reach: number, screen: Screen): Rect {
  const compact = [false, true]
    .flatMap((line) => [false, true].map((bubble) => ({ line, bubble, dot: false })))
    .map((extras) => compactLayout(site, extras))
    .flatMap(({ outline, bubble }) => (bubble ? [outline, bubble] : [outline]));
  return drawnAround([...compact, cardLayout(site, TALLEST_BODY).outline], reach, screen);
}
