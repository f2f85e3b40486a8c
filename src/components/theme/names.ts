import type { ThemeChoice } from '@/stores/theme';

export const THEME_NAMES: Record<ThemeChoice['theme'], string> = {
  system: 'System',
  night: 'Night',
  black: 'Black',
  light: 'Light',
};

export const ACCENT_NAMES: Record<ThemeChoice['accent'], string> = {
  blue: 'Blue',
  teal: 'Teal',
  green: 'Green',
  amber: 'Amber',
  rose: 'Rose',
  violet: 'Violet',
};
