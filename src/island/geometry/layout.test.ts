import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DEFAULT_LOOK, LOOK_RANGES } from '@/stores/look';

import { areaAround, canvasBounds } from './area';
import { frameIsland, upright } from './framing';
import { layoutOf, poseOf } from './layout';
import { getBubbleIconOpacity, shapeOf, UNTOUCHED } from './pose';
import { bottomOf, centreOf, contains, grown, overlaps, rightOf } from './rect';
import { siteOf } from './site';

const CAMERA = { x: 183, y: 14, width: 24, height: 24 };
const PHONE = { width: 390, height: 844, cutout: CAMERA };
const PLAIN = { bubble: false, line: false, dot: false };

function layout(state, { look = {}, screen = {}, extras = {}, cardHeight = 140 } = {}) {
  const site = siteOf({ ...DEFAULT_LOOK, ...look }, { ...PHONE, ...screen });
  return layoutOf(site, state, { ...PLAIN, ...extras }, cardHeight);
}

describe('the default island', () => {
  test.each([
    ['notch', { x: 147, y: 8, width: 96, height: 36, radius: 18 }],
    ['compact', { x: 85, y: 8, width: 220, height: 36, radius: 18 }],
    ['expanded', { x: 11, y: 8, width: 368, height: 176, radius: 34 }],
  ])('is %s', (state, outline) => {
    expect(layout(state).outline).toMatchObject(outline);
  });

  test('has a slot either side of the camera', () => {
    const { leading, trailing } = layout('compact').compact;
    expect(rightOf(leading)).toBeLessThan(CAMERA.x);
    expect(trailing.x).toBeGreaterThan(rightOf(CAMERA));
  });
});

test.each(['leading', 'trailing'])('a message line does not widen the %s slot', (name) => {
  const withLine = layout('compact', { extras: { line: true } }).compact;
  expect(withLine[name].width).toBe(layout('compact').compact[name].width);
});

test('a pill barely wider than a notch keeps a slot on each side of it', () => {
  const cutout = { x: 125, y: 0, width: 140, height: 30 };
  const { trailing } = layout('compact', { look: { widthDp: 212 }, screen: { cutout } }).compact;
  expect(trailing.x).toBeGreaterThan(rightOf(cutout));
  expect(trailing.width).toBeGreaterThan(20);
});

describe('the bubble’s icon', () => {
  const pose = poseOf(layout('compact', { extras: { bubble: true } }), {
    left: 0,
    top: 0,
    zoom: 1,
  });

  test('is transparent while a collapsing card still covers the bubble', () => {
    const collapsing = { ...pose, x: 67, width: 256, split: 0.75 };
    expect(getBubbleIconOpacity(shapeOf(collapsing, UNTOUCHED, PHONE.width))).toBe(0);
  });

  test('stays opaque while the pill is dragged towards the pressed bubble', () => {
    const touch = { ...UNTOUCHED, bubblePress: 1, pullX: 200 };
    expect(getBubbleIconOpacity(shapeOf(pose, touch, PHONE.width))).toBe(1);
  });
});

test('a card is 408 wide at most', () => {
  const screen = { width: 844, height: 390, cutout: null };
  expect(layout('expanded', { screen }).outline).toMatchObject({ x: 218, width: 408 });
});

test.each(['notch', 'compact', 'expanded'])('corners off is square when %s', (state) => {
  const { shown } = layout(state, { look: { cornersOn: false }, extras: { bubble: true } });
  expect(new Set(shown.map(({ radius }) => radius))).toEqual(new Set([0]));
});

test('the older style hangs from the top edge, deeper by the vertical offset', () => {
  const { outline } = layout('compact', { look: { style: 'older', offsetYDp: 20 } });
  expect(outline).toMatchObject({ y: 0, height: 56, joined: 1 });
  expect(outline.shoulder).toBeGreaterThan(0);
});

test('a wide pill narrows for the bubble and stays centred on the camera', () => {
  const { outline, bubble } = layout('compact', {
    look: { widthDp: 400 },
    extras: { bubble: true },
  });
  expect(centreOf(outline).x).toBe(centreOf(CAMERA).x);
  expect(bubble.x).toBe(rightOf(outline) + 8);
});

test('with a camera in the right corner, the slots and the bubble stand left of it', () => {
  const cutout = { ...CAMERA, x: 350 };
  const { outline, bubble, compact } = layout('compact', {
    look: { offsetXDp: 167 },
    screen: { cutout },
    extras: { bubble: true },
  });
  expect(contains(outline, cutout)).toBe(true);
  expect(rightOf(bubble)).toBeLessThan(outline.x);
  expect(Math.min(compact.leading.width, compact.trailing.width)).toBeGreaterThan(70);
});

test.each([[{ x: 14, y: 342, width: 24, height: 30 }], [{ x: 806, y: 18, width: 24, height: 30 }]])(
  'a turned screen is previewed upright',
  (cutout) => {
    expect(upright({ width: 844, height: 390, cutout })).toEqual({
      ...PHONE,
      cutout: { x: 18, y: 14, width: 30, height: 24 },
    });
  },
);

describe('any look on any screen', () => {
  const between = (min, max) => fc.integer({ min, max });
  const sliders = Object.entries(LOOK_RANGES).map(([name, { min, max }]) => [
    name,
    between(Math.ceil(min), max),
  ]);
  const looks = fc.record({
    ...Object.fromEntries(sliders),
    offsetYDp: fc.oneof(between(0, 40), between(0, 200)),
    style: fc.constantFrom('older', 'newer'),
    cornersOn: fc.boolean(),
  });
  const holes = fc.record({ y: between(4, 24), width: between(16, 70), height: between(16, 36) });
  const notches = fc.record({
    y: fc.constant(0),
    width: between(30, 210),
    height: between(20, 56),
  });
  const screens = fc
    .record({
      width: between(320, 800),
      length: between(1, 500),
      shape: fc.option(fc.oneof(holes, notches)),
      across: fc.oneof(fc.constant(50), between(0, 100)),
      turned: fc.constantFrom(null, null, 'left', 'right'),
    })
    .map(({ width, length, shape, across, turned }) => {
      const height = width + 240 + length;
      const cutout = shape && { ...shape, x: ((width - shape.width) * across) / 100 };
      if (!turned) return { width, height, cutout };
      const onSide = cutout && {
        x: turned === 'left' ? cutout.y : height - bottomOf(cutout),
        y: cutout.x,
        width: cutout.height,
        height: cutout.width,
      };
      return { width: height, height: width, cutout: onSide };
    });
  const islands = fc
    .record({
      look: looks,
      screen: screens,
      state: fc.constantFrom('notch', 'compact', 'expanded'),
      extras: fc.record({ bubble: fc.boolean(), line: fc.boolean(), dot: fc.boolean() }),
      cardHeight: between(40, 600),
    })
    .map(({ look, screen, state, extras, cardHeight }) => {
      const site = siteOf({ ...DEFAULT_LOOK, ...look }, screen);
      const laid = layoutOf(site, state, extras, cardHeight);
      const { leading, trailing, dot, line, source, status, body } =
        laid.compact ?? laid.card ?? {};
      const parts = [leading, trailing, dot, line, source, status, body].filter(
        (part) => part?.width,
      );
      return { ...laid, site, screen, extras, parts, whole: { x: 0, y: 0, ...screen } };
    });
  const always = (holds, ...more) =>
    fc.assert(fc.property(islands, ...more, holds), { seed: 8, numRuns: 5000 });

  test('stays on the screen', () => {
    always(({ shown, whole }) =>
      shown.every((outline) => contains(whole, grown(outline, outline.shoulder, 0))),
    );
  });

  test('puts no content under the camera', () => {
    always(({ parts, shown, screen: { cutout } }) =>
      [...parts, ...shown.slice(1)].every((part) => !cutout || !overlaps(part, cutout)),
    );
  });

  test('keeps its content inside its outline, and its parts apart', () => {
    always(({ parts, outline, shown: [, bubble] }) => {
      const apart = parts.every((a) => parts.every((b) => a === b || !overlaps(a, b)));
      const inside = parts.every((part) => contains(outline, part));
      return apart && inside && !(bubble && overlaps(bubble, outline));
    });
  });

  test('finds room for the bubble', () => {
    always(({ compact, extras }) => !compact || !extras.bubble || compact.bubble !== null);
  });

  test('shows the red dot whenever either slot is at least 10 dp wide', () => {
    always(({ compact, extras }) => {
      if (!compact || !extras.dot) return true;
      return compact.dot !== null || Math.max(compact.leading.width, compact.trailing.width) < 10;
    });
  });

  test('shows the bubble’s icon opaque at rest', () => {
    always((island) => {
      const pose = poseOf(island, { left: 0, top: 0, zoom: 1 });
      const shape = shapeOf(pose, UNTOUCHED, island.screen.width);
      return !island.compact?.bubble || getBubbleIconOpacity(shape) === 1;
    });
  });

  test('stays inside its window and its canvas, whatever a finger does', () => {
    const pull = between(-900, 900);
    const press = fc.constantFrom(0, 0.5, 1);
    always(
      (island, touch) => {
        const { shown, site, screen } = island;
        const { drawn } = areaAround(shown, 0, screen);
        const { pill } = shapeOf(poseOf(island, { left: 0, top: 0, zoom: 1 }), touch, screen.width);
        return contains(drawn, pill) && contains(canvasBounds(site, 0, screen), drawn);
      },
      fc.record({ press, bubblePress: press, pullX: pull, pullY: pull }),
    );
  });

  test('stays in view in a preview', () => {
    always(
      ({ outline, screen }, viewport) => {
        const { left, top, zoom } = frameIsland(outline, screen.width, viewport);
        const seen = {
          x: left,
          y: top,
          width: viewport.width / zoom,
          height: viewport.height / zoom,
        };
        return contains(seen, outline);
      },
      fc.record({ width: between(200, 700), height: between(60, 260) }),
    );
  });
});
