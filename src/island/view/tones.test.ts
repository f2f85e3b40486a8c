import { colord } from 'colord';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { accentOf, backdropOf } from './paint/artColors';
import { FILLS, tonesOf } from './tones';

const channel = fc.integer({ min: 0, max: 255 });
const colors = fc.record({ r: channel, g: channel, b: channel });
const anyTones = fc
  .tuple(colors, colors)
  .map((pair) => tonesOf(...pair.map((color) => colord(color).toHex())));
const reads = (ink, ground) => colord(ink).contrast(ground) >= 4.5;
const SEEDED = { seed: 8, numRuns: 300 };

test('every derived ink reads on any island and in its wells', () => {
  fc.assert(
    fc.property(anyTones, ({ ground, well, muted, green, amber, yellow, red, blue }) =>
      [muted, green, amber, yellow, red, blue].every(
        (ink) => reads(ink, ground) && reads(ink, well),
      ),
    ),
    SEEDED,
  );
});

test.each(Object.entries(FILLS))('a %s button can be read', (_, { ink, ground }) => {
  expect(reads(ink, ground)).toBe(true);
});

test('no art makes the words on its backdrop unreadable', () => {
  fc.assert(
    fc.property(anyTones, colors, (tones, art) => {
      const [r, g, b] = backdropOf([art], tones);
      return reads(tones.muted, { r, g, b });
    }),
    SEEDED,
  );
});

test.each(['#000000', '#ffffff'])('on %s, the accent is the art’s most vivid hue', (ground) => {
  const grey = { r: 90, g: 90, b: 92 };
  const tones = tonesOf(ground, colord(ground).invert().toHex());
  const accent = accentOf([grey, { r: 20, g: 160, b: 20 }, { r: 40, g: 20, b: 60 }], tones);
  expect(colord(accent).hue()).toBeCloseTo(120, -1.3);
  expect(reads(accent, ground)).toBe(true);
  expect(accentOf([grey], tones)).toBeNull();
});
