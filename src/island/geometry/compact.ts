import type { Outline } from '@/borders/outline';
import { clamp } from '@/lib/numbers';
import type { Rect } from '@/phone';

import { between, bottomOf, centreOf, contains, grown, overlaps, rightOf } from './rect';
import {
  fitted,
  floating,
  homeRow,
  laneOf,
  outlineAround,
  splitRowIntoSlots,
  topUnder,
  type Site,
} from './site';

export const BUBBLE_GAP = 8;
const LARGEST_BUBBLE = 52;
const NOTCH = { width: 96, height: 36, rim: 4 };
const LINE = { height: 20, below: 8, inset: 12, roundest: 30, islandWidth: 276 };
const DOT_GAP = 9;

/** What the compact island has to hold besides its two slots. */
export interface Extras {
  bubble: boolean;
  line: boolean;
  dot: boolean;
}

export interface CompactLayout {
  outline: Outline;
  leading: Rect;
  trailing: Rect;
  pictureSize: number;
  dot: Rect | null;
  line: Rect | null;
  bubble: Outline | null;
}

/** The side of the picture in a pill or a bubble of this height. */
export function pictureSizeFor(height: number): number {
  return Math.round(clamp((height * 2) / 3, 14, 44));
}

/** The bare notch: what is left of the island round the camera. */
export function notchOutline(site: Site): Outline {
  const row = homeRow(site);
  const camera = site.camera && overlaps(row, site.camera) ? site.camera : null;
  const core = camera ? grown(camera, NOTCH.rim, NOTCH.rim) : { ...fitted(row, 0, row), height: 0 };
  const { x, y } = centreOf(core);
  const height = Math.min(Math.max(NOTCH.height, core.height), row.height);
  // Round a corner camera it is no wider than it must be, since the status bar's clock stands close.
  const inCorner = Math.min(x - site.ground.x, rightOf(site.ground) - x) < NOTCH.width;
  const width = Math.max(inCorner ? 0 : NOTCH.width, core.width + NOTCH.rim, height);
  const top = clamp(y - height / 2, row.y, bottomOf(row) - height);
  const body = fitted({ ...core, y: top, height }, width, row);
  return outlineAround(site, body, site.look.cornerRadiusDp);
}

/** Narrows the row at both ends until a bubble fits, but never so as to uncover the camera. */
function withBubbleOn(side: -1 | 1, site: Site, row: Rect): { row: Rect; bubble: Rect } {
  const size = Math.min(row.height, LARGEST_BUBBLE);
  const lane = laneOf(site);
  const spare = side > 0 ? rightOf(lane) - rightOf(row) : row.x - lane.x;
  const trim = Math.max(size + BUBBLE_GAP - spare, 0);
  const covered = site.camera && overlaps(row, site.camera) ? site.camera : fitted(row, 0, row);
  const kept = grown(covered, NOTCH.rim, 0);
  const narrowed = between(
    row,
    clamp(kept.x, row.x, row.x + trim),
    clamp(rightOf(kept), rightOf(row) - trim, rightOf(row)),
  );
  const beside = (other: Rect): Rect => ({
    x: side > 0 ? rightOf(other) + BUBBLE_GAP : other.x - BUBBLE_GAP - size,
    y: centreOf(row).y - size / 2,
    width: size,
    height: size,
  });
  const blocked = site.camera && overlaps(beside(narrowed), site.camera) ? site.camera : null;
  return { row: narrowed, bubble: beside(blocked ?? narrowed) };
}

function withBubble(site: Site, row: Rect): { row: Rect; bubble: Rect | null } {
  const [best] = [withBubbleOn(1, site, row), withBubbleOn(-1, site, row)]
    .filter(({ bubble }) => contains(site.ground, bubble))
    .sort((a, b) => Math.round(b.row.width - a.row.width));
  return best ?? { row, bubble: null };
}

type Slots = Pick<CompactLayout, 'leading' | 'trailing' | 'dot'>;

/** Takes the red dot's space from the trailing slot, or from the leading one if that is too narrow. */
function reserveDot(slots: Slots, size: number): Slots {
  const name = slots.trailing.width >= size ? 'trailing' : 'leading';
  const slot = slots[name];
  if (slot.width < size) return slots;
  const x = rightOf(slot) - size;
  return {
    ...slots,
    [name]: between(slot, slot.x, x - DOT_GAP),
    dot: { x, y: centreOf(slot).y - size / 2, width: size, height: size },
  };
}

/** Narrows each slot, towards its own end of the pill, to at most its width in `limits`. */
function limitSlotWidths({ leading, trailing, dot }: Slots, limits: Slots): Slots {
  const trailingWidth = Math.min(trailing.width, limits.trailing.width);
  return {
    leading: { ...leading, width: Math.min(leading.width, limits.leading.width) },
    trailing: { ...trailing, x: rightOf(trailing) - trailingWidth, width: trailingWidth },
    dot,
  };
}

export function compactLayout(site: Site, extras: Extras): CompactLayout {
  const home = homeRow(site, extras.line ? LINE.height + LINE.below : 0);
  const width = Math.max(home.width, extras.line ? LINE.islandWidth : 0);
  const wide = fitted(home, width, laneOf(site));
  const { row, bubble } = extras.bubble ? withBubble(site, wide) : { row: wide, bubble: null };

  // A line widens the pill but not its slots, whose content would reflow before the pill had grown.
  const withoutLine = extras.line ? compactLayout(site, { ...extras, line: false }) : null;
  const pictureSize =
    withoutLine?.pictureSize ?? pictureSizeFor(Math.min(row.height, row.width / 3.5));
  const padding = Math.min(Math.round(pictureSize / 3) + (row.height > 60 ? 4 : 0), row.width / 12);
  const inside = between(row, row.x + padding, rightOf(row) - padding * 1.4);
  const [leading, trailing] = splitRowIntoSlots(site, inside, pictureSize, 0.48);
  let slots: Slots = { leading, trailing, dot: null };
  if (extras.dot) slots = reserveDot(slots, clamp(pictureSize / 3, 6, 10));
  if (withoutLine) slots = limitSlotWidths(slots, withoutLine);

  const line = extras.line
    ? {
        ...grown(row, -Math.max(LINE.inset, padding), 0),
        y: topUnder(site, row, LINE.height),
        height: LINE.height,
      }
    : null;
  const height = line ? bottomOf(line) + LINE.below - row.y : row.height;
  const { cornerRadiusDp } = site.look;
  const radius = line
    ? Math.min(Math.min(cornerRadiusDp, row.height / 2) * 1.2, LINE.roundest)
    : cornerRadiusDp;
  return {
    outline: outlineAround(site, { ...row, height }, radius),
    ...slots,
    pictureSize,
    line,
    bubble: bubble && floating(site, bubble, cornerRadiusDp),
  };
}
