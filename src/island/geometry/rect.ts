import type { Rect } from '@/phone';

export function rightOf({ x, width }: Rect): number {
  'worklet';
  return x + width;
}

export function bottomOf({ y, height }: Rect): number {
  'worklet';
  return y + height;
}

export function centreOf({ x, y, width, height }: Rect): { x: number; y: number } {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

/** The part of a row from `left` to `right`; empty if they have crossed. */
export function between({ y, height }: Rect, left: number, right: number): Rect {
  return { x: left, y, width: Math.max(right - left, 0), height };
}

export function grown({ x, y, width, height }: Rect, sideways: number, upright: number): Rect {
  'worklet';
  return {
    x: x - sideways,
    y: y - upright,
    width: Math.max(width + sideways * 2, 0),
    height: Math.max(height + upright * 2, 0),
  };
}

export function union(a: Rect, b: Rect): Rect {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  const width = Math.max(rightOf(a), rightOf(b)) - x;
  return { x, y, width, height: Math.max(bottomOf(a), bottomOf(b)) - y };
}

export function intersection(a: Rect, b: Rect): Rect {
  'worklet';
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.max(Math.min(rightOf(a), rightOf(b)) - x, 0);
  return { x, y, width, height: Math.max(Math.min(bottomOf(a), bottomOf(b)) - y, 0) };
}

/** Sums of fractions that should meet can differ by this much. */
const ROUNDING = 1e-6;

export function overlaps(a: Rect, b: Rect): boolean {
  const { width, height } = intersection(a, b);
  return width > ROUNDING && height > ROUNDING;
}

export function contains(outer: Rect, inner: Rect): boolean {
  const { width, height } = union(outer, inner);
  return width <= outer.width + ROUNDING && height <= outer.height + ROUNDING;
}
