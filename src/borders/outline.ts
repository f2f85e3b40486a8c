import type { Skia as SkiaModule, SkPath } from '@shopify/react-native-skia';

import { clamp } from '@/lib/numbers';

export type SkiaApi = typeof SkiaModule;

/** The island's shape, in dp. Every field is a number, so one outline can morph into another. */
export interface Outline {
  x: number;
  y: number;
  width: number;
  height: number;
  radius: number;
  /** How far each concave shoulder flares beyond the body once it is joined. */
  shoulder: number;
  /** 0 floats; 1 hangs from the screen's edge, which lies at `y`. */
  joined: number;
}

interface Corners {
  top: number;
  bottom: number;
  shoulder: number;
  /** From 0 to 1: how much of a top edge there is to draw a border along. */
  topEdge: number;
}

/** The radii that fit. While joining, the top corners first square off and then grow shoulders. */
export function cornersOf({ width, height, radius, shoulder, joined }: Outline): Corners {
  'worklet';
  const bottom = clamp(radius, 0, Math.min(width, height) / 2);
  const topEdge = clamp(1 - 2 * joined, 0, 1);
  return {
    top: bottom * topEdge,
    bottom,
    shoulder: clamp(shoulder, 0, height / 2) * clamp(2 * joined - 1, 0, 1),
    topEdge,
  };
}

/** The closed path of an outline. The caller disposes of it. */
export function outlinePath(Skia: SkiaApi, outline: Outline): SkPath {
  'worklet';
  const { top, bottom, shoulder } = cornersOf(outline);
  const { x: left, y, width, height } = outline;
  // Skia fills and clips a rounded rectangle analytically. Any other path needs a mask per frame.
  if (top === bottom && shoulder === 0) {
    return Skia.Path.RRect({ rect: { x: left, y, width, height }, rx: bottom, ry: bottom });
  }
  const right = left + width;
  const base = y + height;
  const quarterCircle = Math.SQRT1_2;
  const builder = Skia.PathBuilder.Make()
    .moveTo(right - top + shoulder, y)
    .conicTo(right, y, right, y + top + shoulder, quarterCircle)
    .lineTo(right, base - bottom)
    .conicTo(right, base, right - bottom, base, quarterCircle)
    .lineTo(left + bottom, base)
    .conicTo(left, base, left, base - bottom, quarterCircle)
    .lineTo(left, y + top + shoulder)
    .conicTo(left, y, left + top - shoulder, y, quarterCircle)
    .close();
  const path = builder.detach();
  builder.dispose();
  return path;
}
