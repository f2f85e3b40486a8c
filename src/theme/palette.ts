import { colord } from 'colord';

import type { ThemeChoice } from '@/stores/theme';

export type ThemeName = Exclude<ThemeChoice['theme'], 'system'>;
export type AccentName = ThemeChoice['accent'];

/** The colours that text may have. Each is readable on every surface. */
export const TONES = ['text', 'muted', 'faint', 'accent', 'good', 'danger', 'caution'] as const;
export type Tone = (typeof TONES)[number];

export interface Palette extends Record<Tone, string> {
  dark: boolean;
  page: string;
  /** Bars, dialogs and sheets. */
  raised: string;
  /** Behind an icon, and inside a field. */
  well: string;
  card: string;
  hairline: string;
  /** The unfilled part of a slider or a switch. */
  track: string;
  /** Laid over whatever is pressed. */
  pressed: string;
  scrim: string;
  /** Behind what is selected. Its text takes the `text` tone. */
  selected: string;
  /** Text on a fill of the accent or of a status colour. */
  onFill: string;
}

const NIGHT = {
  dark: true,
  page: '#080b12',
  raised: '#0e131f',
  well: '#161e30',
  card: 'rgba(130, 155, 205, 0.06)',
  hairline: 'rgba(130, 155, 205, 0.17)',
  track: '#262e41',
  pressed: 'rgba(160, 185, 235, 0.13)',
  scrim: 'rgba(2, 4, 8, 0.68)',
  text: '#e4eaf5',
  muted: '#95a3c0',
  faint: '#7f8eae',
  good: '#3ddc97',
  danger: '#ff6b6b',
  caution: '#ffb04d',
  onFill: '#080b12',
};

const THEMES: Record<ThemeName, typeof NIGHT> = {
  night: NIGHT,
  black: {
    ...NIGHT,
    page: '#000000',
    raised: '#0b0c0f',
    well: '#181a20',
    card: 'rgba(170, 180, 200, 0.07)',
    hairline: 'rgba(170, 180, 200, 0.17)',
    track: '#292c34',
    text: '#e9ebf0',
    muted: '#a0a6b4',
    faint: '#888f9f',
    onFill: '#000000',
  },
  light: {
    dark: false,
    page: '#f2f5fb',
    raised: '#ffffff',
    well: '#e7edf8',
    card: 'rgba(255, 255, 255, 0.85)',
    hairline: 'rgba(45, 70, 125, 0.16)',
    track: '#cbd4e6',
    pressed: 'rgba(20, 40, 90, 0.1)',
    scrim: 'rgba(14, 19, 31, 0.45)',
    text: '#121a2b',
    muted: '#47546f',
    faint: '#576480',
    good: '#08714a',
    danger: '#bb2530',
    caution: '#8a5200',
    onFill: '#ffffff',
  },
};

const ACCENTS: Record<AccentName, { onDark: string; onLight: string }> = {
  blue: { onDark: '#6c9bff', onLight: '#2557cf' },
  teal: { onDark: '#3ccfd6', onLight: '#056b75' },
  green: { onDark: '#72d572', onLight: '#23702a' },
  amber: { onDark: '#f5c04e', onLight: '#835a00' },
  rose: { onDark: '#ff85b3', onLight: '#b32263' },
  violet: { onDark: '#b195ff', onLight: '#6740d1' },
};

const built = new Map<string, Palette>();

/** The same choice always gives the same object, so style sheets can be kept by palette. */
export function paletteOf(theme: ThemeName, accentName: AccentName): Palette {
  const key = `${theme} ${accentName}`;
  const base = THEMES[theme];
  const accent = ACCENTS[accentName][base.dark ? 'onDark' : 'onLight'];
  const palette = built.get(key) ?? { ...base, accent, selected: translucent(accent, 0.2) };
  built.set(key, palette);
  return palette;
}

export function translucent(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

/** The top of the onboarding's gradient. A brighter accent is laid on more thinly. */
export function washOf({ accent, dark }: Palette): string {
  return translucent(accent, dark ? 0.17 / colord(accent).brightness() : 0.22);
}

/** The ground of a banner or badge whose text or icon has this colour. */
export function groundOf(color: string): string {
  return translucent(color, 0.1);
}
