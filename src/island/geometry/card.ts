import type { Outline } from '@/borders/outline';
import { clamp } from '@/lib/numbers';
import type { Rect } from '@/phone';

import { centreOf, grown, overlaps } from './rect';
import {
  fitted,
  homeRow,
  laneOf,
  outlineAround,
  splitRowIntoSlots,
  topUnder,
  type Site,
} from './site';

export const CARD_PADDING = 18;
/** A taller body scrolls. */
export const TALLEST_BODY = 340;
const WIDEST_CARD = 408;
const TOP_ROW = { height: 36, inset: 24, leastSlot: 48, mostDrop: 10 };
const BOTTOM_MARGIN = 8;
/** A card rises to cover a camera that a very thin pill leaves sticking out. */
const CAMERA_RIM = 4;

export interface CardLayout {
  outline: Outline;
  source: Rect;
  status: Rect;
  /** All under the top row, padding included. */
  body: Rect;
}

/** The default 18 gives 34. Beyond that it grows more slowly, so that corners clear the content. */
function cardRadius(setting: number): number {
  return Math.min((setting * 34) / 18, setting + 16);
}

export function cardLayout(site: Site, contentHeight: number): CardLayout {
  const { look, ground, camera } = site;
  const floor = ground.height - BOTTOM_MARGIN;
  const wanted = Math.min(contentHeight, TALLEST_BODY);
  const home = homeRow(site);
  const overCamera = camera && overlaps(home, camera) ? camera.y - CAMERA_RIM : home.y;
  const top = Math.max(Math.min(home.y, overCamera, floor - wanted - TOP_ROW.height), 0);
  const lane = laneOf(site, look.sideMarginDp);
  const row = fitted({ ...home, y: top, height: TOP_ROW.height }, WIDEST_CARD, lane);
  // The top row's words line up with a camera that sits a little low.
  if (camera && overlaps(row, camera)) {
    row.y += clamp(centreOf(camera).y - centreOf(row).y, 0, TOP_ROW.mostDrop);
  }

  const y = topUnder(site, row, wanted);
  const body = { ...row, y, height: Math.min(wanted, floor - y) };
  const whole = { ...row, y: top, height: y + body.height - top };
  const outline = outlineAround(site, whole, cardRadius(look.cornerRadiusDp));
  const inside = grown(row, -Math.max(TOP_ROW.inset, outline.radius * 0.6), 0);
  const [source, status] = splitRowIntoSlots(site, inside, TOP_ROW.leastSlot, 0.45);
  return { outline, source, status, body };
}
