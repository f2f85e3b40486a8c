import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { colord } from 'colord';
import { loadAsync } from 'expo-font';

import type { PictureId } from '@/phone';
import { FONTS } from '@/theme/typography';

import { findApp, PACKAGES } from '../apps/catalogue';
import { disc, SIDE, stamp, strokePath, wash, type Brush } from './brush';
import { COVERS } from './covers';
import { glyph } from './glyphs';

const GLYPH_FONT = `54px ${Ionicons.getFontFamily()}`;
const INITIALS_FONT = `38px ${FONTS.semibold}`;

const AVATAR_COLOURS = [
  ['#f2994a', '#d9466f'],
  ['#3cc79a', '#2a7de1'],
  ['#f472b6', '#8b5cf6'],
  ['#7f8cff', '#b750d6'],
  ['#38bdf8', '#4f46e5'],
];

const ARROWS: Record<string, string> = {
  left: 'M66 74V54q0-12-12-12H32M44 29 31 42 44 55',
  right: 'M34 74V54q0-12 12-12H68M56 29 69 42 56 55',
  straight: 'M50 75V27M35 41 50 26 65 41',
  arrive: 'M36 76V26H68L60 38 68 50H36',
};

/** By the part of a picture's id before the colon. */
const PAINTERS: Record<string, (brush: Brush, name: string) => void> = {
  cover: (brush, name) => COVERS[name]?.(brush),
  arrow(brush, name) {
    wash(brush, ['#2384ea', '#1a70d4']);
    strokePath(brush, '#fff', 9, ARROWS[name] ?? '');
  },
  avatar(brush, name) {
    const hash = [...name].reduce((total, letter) => (total * 2 + letter.codePointAt(0)!) % 997, 0);
    const initials = name
      .match(/(?<=^|\s)\p{L}/gu)
      ?.slice(0, 2)
      .join('');
    wash(brush, AVATAR_COLOURS[hash % AVATAR_COLOURS.length]!, { slant: SIDE });
    stamp(brush, initials ?? glyph('person'), initials ? INITIALS_FONT : GLYPH_FONT);
  },
  app(brush, packageName) {
    const { colour = '#5b6781', glyph: name = 'apps' } = findApp(packageName) ?? {};
    wash(brush, [colord(colour).lighten(0.09).toHex(), colour]);
    if (packageName !== PACKAGES.eyot) return stamp(brush, glyph(name), GLYPH_FONT);
    strokePath(brush, '#6c9bff', 31, 'M31 50H69');
    strokePath(brush, '#000', 25, 'M31 50H69');
    disc(brush, '#6c9bff', 68, 50, 5);
  },
};

/** A PNG `data:` URI for ids such as `cover:dusk`, `avatar:Mara Quill` and `arrow:left`. */
export async function drawPicture(id: PictureId, pixels: number = 144): Promise<string | null> {
  const [kind = '', ...name] = id.split(':');
  const paint = PAINTERS[kind];
  if (!paint) return null;
  await loadAsync({ [FONTS.semibold]: Inter_600SemiBold, ...Ionicons.font });
  await Promise.all([GLYPH_FONT, INITIALS_FONT].map((font) => document.fonts.load(font)));

  const canvas = Object.assign(document.createElement('canvas'), { width: pixels, height: pixels });
  const brush = canvas.getContext('2d', { willReadFrequently: true })!;
  brush.scale(pixels / SIDE, pixels / SIDE);
  paint(brush, name.join(':'));
  return canvas.toDataURL();
}
