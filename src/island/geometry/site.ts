import type { Outline } from '@/borders/outline';
import { clamp } from '@/lib/numbers';
import type { Rect, ScreenFacts } from '@/phone';
import type { Look } from '@/stores/look';

import { between, bottomOf, centreOf, grown, overlaps, rightOf } from './rect';

export type Screen = Pick<ScreenFacts, 'width' | 'height' | 'cutout'>;

const EDGE = 4;
const SHOULDER = 10;
const CAMERA_CLEARANCE = 4;
/** A cutout that ends lower than this is on another edge, as on a phone that has been turned. */
const LOWEST_TOP_CAMERA = 96;
const GAP_BETWEEN_SLOTS = 6;

/** Where an island stands. */
export interface Site {
  look: Look;
  /** The screen, less the strip of a cutout that is not at the top. */
  ground: Rect;
  /** The cutout at the top, which the island may cover and its content must avoid. */
  camera: Rect | null;
  /** Where the owner put the island's middle. */
  centreX: number;
  shoulder: number;
}

export function siteOf(look: Look, { width, height, cutout }: Screen): Site {
  const whole = { x: 0, y: 0, width, height };
  const shoulder = look.style === 'older' && look.cornersOn ? SHOULDER : 0;
  const centreX = width / 2 + look.offsetXDp;
  if (!cutout || bottomOf(cutout) <= LOWEST_TOP_CAMERA) {
    return { look, ground: whole, camera: cutout, centreX, shoulder };
  }
  const ground = [
    between(whole, rightOf(cutout), width),
    between(whole, 0, cutout.x),
    { ...whole, height: cutout.y },
  ].reduce((a, b) => (a.width * a.height >= b.width * b.height ? a : b));
  return { look, ground, camera: null, centreX, shoulder };
}

/** The stretch that a shape may take up with this margin at either side. */
export function laneOf({ ground, shoulder }: Site, margin: number = EDGE): Rect {
  return grown(ground, -Math.max(margin, shoulder), 0);
}

/** A row of about this width, as near to centred on `row` as the lane allows. */
export function fitted(row: Rect, wanted: number, lane: Rect): Rect {
  const width = Math.min(wanted, lane.width);
  const x = clamp(centreOf(row).x - width / 2, lane.x, rightOf(lane) - width);
  return { x, y: row.y, width, height: row.height };
}

/** The compact island as the owner sized and placed it, brought inside the screen. */
export function homeRow(site: Site, roomBelow = 0): Rect {
  const { widthDp, heightDp, offsetYDp } = site.look;
  const y = Math.max(Math.min(offsetYDp, site.ground.height - heightDp - roomBelow), 0);
  const spot = { x: site.centreX, y, width: 0, height: heightDp };
  return fitted(spot, widthDp, laneOf(site));
}

export function floating({ look }: Site, body: Rect, radius: number): Outline {
  const roundest = Math.min(body.width, body.height) / 2;
  return {
    ...body,
    radius: look.cornersOn ? Math.min(radius, roundest) : 0,
    shoulder: 0,
    joined: 0,
  };
}

/** The outline round a body. In the older style it reaches up to the top edge. */
export function outlineAround(site: Site, body: Rect, radius: number): Outline {
  if (site.look.style === 'newer') return floating(site, body, radius);
  const hanging = floating(site, { ...body, y: 0, height: bottomOf(body) }, radius);
  return { ...hanging, shoulder: site.shoulder, joined: 1 };
}

/**
 * Returns a slot on each side of the camera. If one side is narrower than `minWidth`, both slots go
 * on the wider side, split at `leadingFraction`, unless that would only narrow the second slot.
 */
export function splitRowIntoSlots(
  { camera }: Site,
  row: Rect,
  minWidth: number,
  leadingFraction: number,
): [Rect, Rect] {
  let availableRect = row;
  const avoided = camera && grown(camera, CAMERA_CLEARANCE, 0);
  if (avoided && overlaps(row, avoided)) {
    const before = between(row, row.x, avoided.x);
    const after = between(row, Math.min(rightOf(avoided), rightOf(row)), rightOf(row));
    if (Math.min(before.width, after.width) >= minWidth) return [before, after];
    availableRect = before.width > after.width ? before : after;
    const remainingWidth = availableRect.width - minWidth - GAP_BETWEEN_SLOTS;
    if (availableRect === before && after.width > remainingWidth) return [before, after];
  }
  const split =
    availableRect.x + clamp(availableRect.width * leadingFraction, minWidth, availableRect.width);
  const second = Math.min(split + GAP_BETWEEN_SLOTS, rightOf(availableRect));
  return [
    between(availableRect, availableRect.x, split),
    between(availableRect, second, rightOf(availableRect)),
  ];
}

/** The top of whatever spans the island under `row`: lower still if the camera is in its way. */
export function topUnder({ camera }: Site, row: Rect, height: number): number {
  const y = bottomOf(row);
  const avoided = camera && grown(camera, 0, CAMERA_CLEARANCE / 2);
  return avoided && overlaps({ ...row, y, height }, avoided) ? bottomOf(avoided) : y;
}
