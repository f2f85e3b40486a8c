import type { BorderStyle, Family } from '@/borders/style';

export const FAMILY_NAMES: Record<Family, string> = {
  rainbow: 'Rainbow',
  glow: 'Glow',
  dash: 'Dash',
  sweep: 'Sweep',
  static: 'Static',
};

export function describeStyle({ description, own }: BorderStyle): string {
  return own === 'album' ? `${description}, in the album’s colour` : description;
}
