import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type { RgbColor } from 'colord';

import { ART_GRID } from './artColors';

export const GRID_RECT = { x: 0, y: 0, width: ART_GRID, height: ART_GRID };
export const GRID_PIXELS = {
  width: ART_GRID,
  height: ART_GRID,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
};

function decode(dataUri: string): SkImage | null {
  try {
    const data = Skia.Data.fromBase64(dataUri.slice(dataUri.indexOf(',') + 1));
    const image = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    return image;
  } catch {
    // Broken art counts as none.
    return null;
  }
}

/** The art's colours on a small grid, or none if it is broken. No Skia object outlives the call. */
export function sampleArt(dataUri: string): RgbColor[] {
  const image = decode(dataUri);
  if (!image) return [];
  const surface = Skia.Surface.Make(ART_GRID, ART_GRID);
  const canvas = surface?.getCanvas();
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas?.clear(Skia.Color('transparent'));
  canvas?.drawImageRectOptions(image, whole, GRID_RECT, FilterMode.Linear, MipmapMode.Linear);
  const bytes = [...(canvas?.readPixels(0, 0, GRID_PIXELS) ?? [])];
  surface?.dispose();
  image.dispose();
  return Array.from({ length: bytes.length / 4 }, (_, pixel) => {
    const [r = 0, g = 0, b = 0] = bytes.slice(pixel * 4);
    return { r, g, b };
  });
}
