import { clamp } from '@/lib/numbers';
import type { Rect } from '@/phone';

import { bottomOf, centreOf, rightOf } from './rect';
import type { Screen } from './site';

const MARGIN = 8;
/** A preview zooms out this far to keep the top of the screen in view, and then pans instead. */
const FURTHEST_ZOOM = 0.6;

export interface Size {
  width: number;
  height: number;
}

/** The point of the screen that lies at a viewport's top left corner, and its magnification. */
export interface Framing {
  left: number;
  top: number;
  zoom: number;
}

/** Shows the screen's whole width in a viewport, with the island in view wherever it is. */
export function frameIsland(island: Rect, screenWidth: number, viewport: Size): Framing {
  const widest = Math.min(viewport.width / screenWidth, 1);
  const bottom = bottomOf(island) + MARGIN;
  const own = bottom - Math.max(island.y - MARGIN, 0);
  const zoom = Math.min(
    clamp(viewport.height / bottom, widest * FURTHEST_ZOOM, widest),
    viewport.height / own,
  );
  return {
    left: (screenWidth - viewport.width / zoom) / 2,
    top: Math.max(bottom - viewport.height / zoom, 0),
    zoom,
  };
}

/** The screen as it is when held upright, with its cutout at the top. */
export function upright({ width, height, cutout }: Screen): Screen {
  if (width <= height) return { width, height, cutout };
  const turned = cutout && {
    ...(centreOf(cutout).x < width / 2
      ? { x: height - bottomOf(cutout), y: cutout.x }
      : { x: cutout.y, y: width - rightOf(cutout) }),
    width: cutout.height,
    height: cutout.width,
  };
  return { width: height, height: width, cutout: turned };
}
