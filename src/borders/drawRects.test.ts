import { expect, test } from 'vitest';

import { getDrawRects } from './drawRects';

const OUTSET = 6;
const INSET = 4;
const PILL = { x: 0, y: 0, width: 220, height: 36, radius: 18, shoulder: 0, joined: 0 };
const CARD = { ...PILL, width: 368, height: 190, radius: 34 };
const OUTLINES = {
  pill: PILL,
  card: CARD,
  'square card': { ...CARD, radius: 0 },
  'pill thinner than twice the inset': { ...PILL, height: 6, radius: 3 },
};

/** The signed distance to a rounded rectangle at the origin; negative inside it. */
function getDistance({ width, height, radius }, x, y) {
  const deltaX = Math.abs(x - width / 2) - (width / 2 - radius);
  const deltaY = Math.abs(y - height / 2) - (height / 2 - radius);
  const outsideDistance = Math.hypot(Math.max(deltaX, 0), Math.max(deltaY, 0));
  return outsideDistance + Math.min(Math.max(deltaX, deltaY), 0) - radius;
}

function countRectsAt(rects, x, y) {
  return rects.filter(
    (rect) => x > rect.x && x < rect.x + rect.width && y > rect.y && y < rect.y + rect.height,
  ).length;
}

test.each(Object.entries(OUTLINES))(
  '%s: each pixel of the band is in exactly one rectangle',
  (_name, outline) => {
    const rects = getDrawRects(outline, OUTSET, INSET);
    const rectCounts = new Set();
    for (let x = 0.5 - OUTSET; x < outline.width + OUTSET; x++) {
      for (let y = 0.5 - OUTSET; y < outline.height + OUTSET; y++) {
        const distance = getDistance(outline, x, y);
        if (distance > -INSET && distance < OUTSET) rectCounts.add(countRectsAt(rects, x, y));
      }
    }
    expect([...rectCounts]).toEqual([1]);
  },
);

test('no rectangle covers a point beyond the inset of an edge', () => {
  expect(countRectsAt(getDrawRects(CARD, OUTSET, INSET), CARD.width / 2, INSET + 0.5)).toBe(0);
});
