import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { describe, expect, test } from 'vitest';

import { groundOf, paletteOf, TONES, washOf } from './palette';

extend([a11y]);

function over(top, ground) {
  const { a, ...front } = colord(top).toRgb();
  const back = colord(ground).toRgb();
  const mixed = (channel) => front[channel] * a + back[channel] * (1 - a);
  return colord({ r: mixed('r'), g: mixed('g'), b: mixed('b') }).toHex();
}

function expectReadable(text, ground) {
  expect(colord(text).contrast(ground), `${text} on ${ground}`).toBeGreaterThanOrEqual(4.5);
}

describe.each(['night', 'black', 'light'])('%s', (theme) => {
  test.each(['blue', 'teal', 'green', 'amber', 'rose', 'violet'])(
    'with %s, every text colour reaches 4.5:1 on every surface',
    (accent) => {
      const palette = paletteOf(theme, accent);
      const { page, raised, well, card } = palette;
      for (const surface of [page, raised, well, over(card, page), over(card, raised)]) {
        for (const tone of TONES) expectReadable(palette[tone], surface);
        expectReadable(palette.text, over(palette.selected, surface));
      }
      expectReadable(palette.muted, over(washOf(palette), page));
      for (const fill of [palette.accent, palette.good, palette.danger, palette.caution]) {
        expectReadable(palette.onFill, fill);
        for (const text of [fill, palette.text, palette.muted]) {
          expectReadable(text, over(groundOf(fill), page));
        }
      }
    },
  );
});

test('a choice always gives the same palette object', () => {
  expect(paletteOf('light', 'rose')).toBe(paletteOf('light', 'rose'));
});
