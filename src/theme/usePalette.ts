import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { paletteOf, type Palette } from './palette';

export const PaletteContext = createContext(paletteOf('night', 'blue'));

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a hook that gives the style sheet for the current palette, built once for each. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new WeakMap<Palette, Styles>();

  function sheetFor(palette: Palette): Styles {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  }

  return function useStyles() {
    return sheetFor(usePalette());
  };
}
