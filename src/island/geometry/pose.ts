import type { Outline } from '@/borders/outline';
import { clamp } from '@/lib/numbers';

import type { Framing } from './framing';
import { centreOf, grown, intersection, rightOf } from './rect';

/** How far a finger can move the island's edge outwards. The window keeps this much spare. */
export const PLAY = { sideways: 9, down: 5 };
const MOST_SQUASH = 12;
const SWELL = { dp: 4, most: 0.08 };
const TUCKED_BUBBLE = 0.6;
/** The bubble's icon fades in over this much travel, centred on where the outlines separate. */
const ICON_FADE_DISTANCE = 10;

/** The island at one moment of a morph. Every field is a number, so that poses can be mixed. */
export interface Pose extends Outline, Framing {
  opacity: number;
  /** 0 while the bubble is inside the pill, 1 once it stands apart. */
  split: number;
  bubbleX: number;
  bubbleY: number;
  bubbleSize: number;
  bubbleRadius: number;
}

/** What a finger is doing to it. */
export interface Touch {
  press: number;
  bubblePress: number;
  pullX: number;
  pullY: number;
}

export const UNTOUCHED: Touch = { press: 0, bubblePress: 0, pullX: 0, pullY: 0 };

/** What is drawn in one frame. */
export interface Shape {
  pill: Outline;
  /** The pill before it swelled, in which its content is laid out. */
  content: Outline;
  swell: number;
  bubble: Outline;
  pose: Pose;
}

/** Follows a pull closely at first, and never gets as far as `limit`. */
export function resisted(pull: number, limit: number): number {
  'worklet';
  return limit > 0 ? (pull * limit) / (Math.abs(pull) + limit * 1.5) : 0;
}

function bubbleOf(pose: Pose, pill: Outline, press: number): Outline {
  'worklet';
  const { split, bubbleX, bubbleY, bubbleSize: size } = pose;
  const tuckedX = clamp(bubbleX, pill.x, rightOf(pill) - size);
  const scale = TUCKED_BUBBLE + (1 - TUCKED_BUBBLE) * split + press * SWELL.most;
  const box = { x: tuckedX + (bubbleX - tuckedX) * split, y: bubbleY, width: size, height: size };
  const growth = (size * (scale - 1)) / 2;
  return {
    ...grown(box, growth, growth),
    radius: pose.bubbleRadius * scale,
    shoulder: 0,
    joined: 0,
  };
}

export function shapeOf(pose: Pose, touch: Touch, screenWidth: number): Shape {
  'worklet';
  const { x, y, width, height, radius, shoulder, joined } = pose;
  const swelling = SWELL.dp * touch.press;
  const give = touch.pullY > 0 ? PLAY.down - swelling : Math.min(height / 10, MOST_SQUASH);
  const content = {
    x: clamp(x + resisted(touch.pullX, PLAY.sideways - swelling), 0, screenWidth - width),
    y,
    width,
    height: height + resisted(touch.pullY, give),
    radius,
    shoulder,
    joined,
  };
  const room = clamp(Math.min(content.x, screenWidth - rightOf(content)), 0, SWELL.dp);
  const growth =
    touch.press * Math.min((room * 2) / Math.max(width, content.height * 2), SWELL.most);
  const swollen = grown(content, (width * growth) / 2, (content.height * growth) / 2);
  const pill = { ...content, ...swollen, y: Math.max(swollen.y, 0), radius: radius * (1 + growth) };
  return {
    pill,
    content,
    swell: 1 + growth,
    bubble: bubbleOf(pose, pill, touch.bubblePress),
    pose,
  };
}

/**
 * A canvas may show a picture a frame after the views round it have moved. Content keeps to what
 * this frame's shape and the last one's share, so that it spills over neither.
 */
export function insideBoth(shape: Shape, last: Shape): Shape {
  'worklet';
  return {
    ...shape,
    pill: { ...shape.pill, ...intersection(shape.pill, last.pill) },
    content: { ...shape.content, ...intersection(shape.content, last.content) },
    bubble: { ...shape.bubble, ...intersection(shape.bubble, last.bubble) },
  };
}

/** A card keeps its layout while the shape morphs, and is scaled about its top centre to fit. */
export function cardScale({ content }: Shape, cardWidth: number): number {
  'worklet';
  return Math.min(content.width / cardWidth, 1);
}

/** The bubble's icon is drawn above the pill, so it is transparent until it has cleared the pill. */
export function getBubbleIconOpacity({ bubble, pose }: Shape): number {
  'worklet';
  const gap = Math.max(bubble.x - rightOf(pose), pose.x - rightOf(bubble));
  return clamp((gap + ICON_FADE_DISTANCE / 2) / ICON_FADE_DISTANCE, 0, 1);
}

/** The waist that joins a bubble to the pill as it pulls away, as the ends of two curves. */
interface Neck {
  fromX: number;
  toX: number;
  y: number;
  /** Half its height at either end, and at the curves' control point. */
  end: number;
  control: number;
}

export function neckOf({ pill, bubble }: Shape, breaksAt: number): Neck | null {
  'worklet';
  const centre = centreOf(bubble);
  const side = centre.x > centreOf(pill).x ? 1 : -1;
  const pillEdge = side > 0 ? rightOf(pill) : pill.x;
  const radius = bubble.width / 2;
  const gap = (centre.x - pillEdge) * side - radius;
  if (gap >= breaksAt || gap < -radius) return null;
  const angle = Math.min(Math.sqrt((breaksAt - gap) / radius) * 1.3, 1.2);
  const sunk = radius * (1 - Math.cos(angle));
  const end = radius * Math.sin(angle);
  return {
    fromX: pillEdge - side * sunk,
    toX: pillEdge + side * (gap + sunk),
    y: centre.y,
    end,
    control: Math.max(end - (gap / 2 + sunk) / Math.tan(angle), -end),
  };
}
