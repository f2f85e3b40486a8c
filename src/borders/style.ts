import type { Layer } from './layer';

export const FAMILIES = ['rainbow', 'glow', 'dash', 'sweep', 'static'] as const;

export type Family = (typeof FAMILIES)[number];

/** What a style draws. Styles of one motion share a description. */
export interface Design {
  description: string;
  /** One loop at 1×. */
  loopMs: number;
  layers: Layer[];
  /** What its `OWN` ink follows. */
  own: 'text' | 'album';
}

/** A family's styles: the part of the id after the family, which never changes, and the name. */
export type Designs = [key: string, name: string, design: Design][];

export interface BorderStyle extends Design {
  id: string;
  name: string;
  family: Family;
}

/** What album styles wear while there is no album art, as red, green and blue from 0 to 1. */
export const NO_ALBUM_COLOR = [0.42, 0.61, 1] as const;

export function design(description: string, loopSeconds: number, ...layers: Layer[]): Design {
  return { description, loopMs: loopSeconds * 1000, layers, own: 'text' };
}

export function inAlbumColor(plain: Design): Design {
  return { ...plain, own: 'album' };
}
