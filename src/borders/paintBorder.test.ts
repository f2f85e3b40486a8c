import { describe, expect, test } from 'vitest';

import { headlessSkia } from '../../scripts/pictures/headlessSkia';
import {
  BORDER_STYLES,
  borderFollowsProgress,
  borderMoves,
  borderReach,
  borderStyle,
} from './catalogue';
import { outlinePath } from './outline';
import { layerReach, paintBorder } from './paintBorder';

const Skia = await headlessSkia();
const PILL = { x: 0, y: 0, width: 76, height: 26, radius: 13, shoulder: 0, joined: 0 };
const CARD = { ...PILL, width: 408, height: 260, radius: 34 };
const SHAPES = {
  pill: PILL,
  circle: { ...PILL, width: 36, height: 36, radius: 18 },
  square: { ...PILL, radius: 0 },
  card: { ...PILL, width: 110, height: 90, radius: 24 },
  older: { ...PILL, height: 44, shoulder: 10, joined: 1 },
  'square older': { ...PILL, radius: 0, joined: 1 },
};
const DRAWN = BORDER_STYLES.filter(({ id }) => id !== 'static-none');

// Shaders are slow without a GPU, so each check samples only the points that it needs.
const WHOLE_PILL = { x: -4, y: -3, columns: 43, rows: 17, step: 2 };
const line = (x, y, columns, step = 1) => ({ x, y, columns, rows: 1, step });

/** Premultiplied RGBA at a grid of points, the first of which is (x, y). */
function sample({ x, y, columns, rows, step }, draw) {
  const surface = Skia.Surface.Make(columns, rows);
  const canvas = surface.getCanvas();
  canvas.scale(1 / step, 1 / step);
  canvas.translate(step / 2 - x, step / 2 - y);
  draw(canvas);
  const pixels = canvas.readPixels(0, 0, {
    width: columns,
    height: rows,
    colorType: 4,
    alphaType: 2,
  });
  surface.dispose();
  return pixels;
}

function render(style, frame = {}, points = WHOLE_PILL) {
  return sample(points, (canvas) =>
    paintBorder(Skia, canvas, {
      style,
      outline: PILL,
      timeMs: 0,
      speed: 1,
      thickness: 3,
      tint: null,
      progress: null,
      fgColor: Skia.Color('white'),
      ...frame,
    }),
  );
}

const alphas = (pixels) => pixels.filter((_, index) => index % 4 === 3);
const strongest = (pixels) => Math.max(...alphas(pixels));
const total = (pixels) => pixels.reduce((sum, value) => sum + value, 0);
const changes = (a, b) => a.map((value, index) => Math.abs(value - b[index]));
/** From 0, the same, to 1, nothing in common. */
const unlikeness = (a, b) => total(changes(a, b)) / (total(a) + total(b));

const CONTENT = { progress: 0.65, tint: Skia.Color('#ff8f86') };
const MOMENTS = new Map(
  DRAWN.map((style) => [
    style,
    [0, 730, 1830].map((timeMs) => render(style, { ...CONTENT, timeMs })),
  ]),
);

/** The moments at which any of a style's tracks starts again. */
function restarts({ layers, loopMs }) {
  const tracks = layers.flatMap(({ values }) => values).filter(({ by }) => by === 'time');
  return new Set([loopMs, ...tracks.map(({ lead, times }) => (loopMs * (1 - lead)) / times)]);
}

describe.each(DRAWN)('$id', (style) => {
  const [first, ...later] = MOMENTS.get(style);

  test('draws at every moment, and with no art or progress', () => {
    for (const pixels of [first, ...later, render(style)]) {
      expect(alphas(pixels).filter((alpha) => alpha > 30).length).toBeGreaterThan(10);
    }
  });

  if (borderMoves(style.id)) {
    test('moves', () => {
      expect(Math.max(...later.map((pixels) => unlikeness(first, pixels)))).toBeGreaterThan(0.03);
    });

    test('loops without a jump', () => {
      for (const at of restarts(style)) {
        const [before, after] = [-0.1, 0.1].map((by) => render(style, { timeMs: at + by }));
        expect(Math.max(...changes(before, after))).toBeLessThan(10);
      }
    });
  } else {
    test('stays still', () => {
      for (const pixels of later) expect(pixels).toEqual(first);
    });
  }

  test.each([1, 6])('fades out within its reach, and before the content, at %i dp', (thickness) => {
    for (const layer of style.layers) {
      const reach = layerReach(layer, thickness);
      expect(reach).toBeLessThanOrEqual(borderReach(style.id, thickness));
      for (const phase of [0, 0.27, 0.5, 0.77]) {
        const frame = { outline: CARD, thickness, timeMs: phase * style.loopMs };
        for (const y of [reach + 1, reach - 0.2, -6 - thickness]) {
          const points = line(40, CARD.height + y, 60, 5.3);
          expect(strongest(render({ ...style, layers: [layer] }, frame, points))).toBe(0);
        }
      }
    }
  });

  test('has no seam where the rim closes', () => {
    for (const timeMs of [0, 410, 1370]) {
      const pixels = render(style, { timeMs }, line(PILL.width / 2 - 0.005, 0.5, 2, 0.01));
      expect(Math.max(...changes(pixels.slice(0, 4), pixels.slice(4)))).toBeLessThan(10);
    }
  });

  test('draws nothing along the screen’s edge in the older style', () => {
    const points = { x: 14, y: -2.5, columns: 16, rows: 3, step: 3 };
    expect(strongest(render(style, { outline: SHAPES.older }, points))).toBe(0);
    expect(strongest(render(style, { outline: SHAPES['square older'] }, points))).toBe(0);
  });
});

test('no two styles are alike', () => {
  const alike = DRAWN.flatMap((one, index) =>
    DRAWN.slice(index + 1)
      .filter((other) =>
        MOMENTS.get(one).every((pixels, at) => unlikeness(pixels, MOMENTS.get(other)[at]) < 0.04),
      )
      .map((other) => `${one.id} and ${other.id}`),
  );
  expect(alike).toEqual([]);
});

test('None draws nothing', () => {
  expect(strongest(render(borderStyle('static-none')))).toBe(0);
});

test.each(Object.entries(SHAPES))(
  'a line lies on the edge of the %s shape’s fill',
  (_, outline) => {
    const columns = outline.width + 12;
    const points = {
      x: -5.75,
      y: outline.joined ? 4.25 : -5.75,
      columns,
      rows: outline.height + 12,
      step: 1,
    };
    const fill = alphas(
      sample(points, (canvas) => canvas.drawPath(outlinePath(Skia, outline), Skia.Paint())),
    );
    const border = alphas(render(borderStyle('static-solid'), { outline, thickness: 2 }, points));
    const onEdge = border.filter((_, index) => fill[index] > 40 && fill[index] < 215);
    expect(onEdge.length).toBeGreaterThan(50);
    expect(Math.min(...onEdge)).toBeGreaterThan(240);
  },
);

test.each(DRAWN.filter(({ layers }) => layers[0].painter === 'marks'))(
  '$id does not pop at the sizes where new marks begin, finish and are counted in',
  (style) => {
    for (const doublings of [-1, 0, 0.4, 0.65, 1]) {
      const width = 256 * 2 ** doublings - PILL.height;
      const [before, after] = [-0.005, 0.005].map((by) =>
        render(style, { outline: { ...PILL, width: width + by }, timeMs: 900 }, line(10, 1, 80)),
      );
      expect(Math.max(...changes(before, after))).toBeLessThan(10);
    }
  },
);

test('speed scales time', () => {
  const comet = borderStyle('sweep-comet');
  expect(render(comet, { timeMs: 400, speed: 3 })).toEqual(render(comet, { timeMs: 1200 }));
});

test.each([1, 2, 6])('a plain line is %i dp thick when asked to be', (thickness) => {
  const across = line(-8, PILL.height / 2, 64, 0.25);
  const covered = total(alphas(render(borderStyle('static-solid'), { thickness }, across)));
  expect(covered / 255 / 4).toBeCloseTo(thickness, 1);
});

test.each(DRAWN.filter(({ own }) => own === 'album'))('$id takes the album’s colour', (style) => {
  const pixels = render(style, { tint: Skia.Color('#00ff00') });
  const [red, green] = [0, 1].map((channel) => total(pixels.filter((_, at) => at % 4 === channel)));
  expect(green).toBeGreaterThan(1.5 * red);
});

test.each(DRAWN.filter(({ id }) => borderFollowsProgress(id)))(
  '$id fills with progress',
  (style) => {
    const ink = [0, 0.3, 0.6, 1].map((progress) => total(render(style, { progress })));
    ink.slice(1).forEach((more, index) => expect(more).toBeGreaterThan(ink[index]));
    expect(total(render(style, { progress: null }))).toBe(ink[3]);
    expect(total(render(style, { progress: 1.4 }))).toBe(ink[3]);
  },
);
