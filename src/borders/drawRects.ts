import type { SkRect } from '@shopify/react-native-skia';

import { cornersOf, type Outline } from './outline';

function createRect(left: number, top: number, right: number, bottom: number): SkRect {
  'worklet';
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/**
 * Returns non-overlapping rectangles that cover the band from `inset` inside the outline to
 * `outset` outside it: four corners and four edges. Shading only these keeps the fill cost low.
 */
export function getDrawRects(outline: Outline, outset: number, inset: number): SkRect[] {
  'worklet';
  const corners = cornersOf(outline);
  const { x: left, y: top, width, height } = outline;
  const right = left + width;
  const bottom = top + height;
  const cornerSize = Math.min(
    Math.max(corners.bottom, corners.shoulder, inset),
    width / 2,
    height / 2,
  );
  const edgeInset = Math.min(inset, cornerSize);

  const outerLeft = left - corners.shoulder - outset;
  const outerRight = right + corners.shoulder + outset;
  const outerTop = corners.topEdge > 0 ? top - outset : top;
  const outerBottom = bottom + outset;
  const innerLeft = left + cornerSize;
  const innerRight = right - cornerSize;
  const innerTop = top + cornerSize;
  const innerBottom = bottom - cornerSize;
  return [
    createRect(outerLeft, outerTop, innerLeft, innerTop),
    createRect(innerRight, outerTop, outerRight, innerTop),
    createRect(outerLeft, innerBottom, innerLeft, outerBottom),
    createRect(innerRight, innerBottom, outerRight, outerBottom),
    createRect(innerLeft, outerTop, innerRight, top + edgeInset),
    createRect(innerLeft, bottom - edgeInset, innerRight, outerBottom),
    createRect(left - outset, innerTop, left + edgeInset, innerBottom),
    createRect(right - edgeInset, innerTop, right + outset, innerBottom),
  ];
}
