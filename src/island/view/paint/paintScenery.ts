import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkColor,
  type SkImage,
} from '@shopify/react-native-skia';

import { cardScale, type Shape } from '../../geometry/pose';
import { centreOf, rightOf } from '../../geometry/rect';
import { ART_GRID } from './artColors';
import type { Mood, Painting } from './painting';
import { GRID_PIXELS, GRID_RECT } from './sampleArt';
import { barLevel, WAVEFORM_BARS } from './waveform';

const BACKDROP_RISE = 56;
const BLUR_SIZE = 32;
const BLUR_RECT = { x: 0, y: 0, width: BLUR_SIZE, height: BLUR_SIZE };

export function colorOf({ red, green, blue }: Mood): SkColor {
  'worklet';
  return new Float32Array([red, green, blue, 1]);
}

/**
 * Upscales the art's colour grid with a cubic B-spline, which acts as a wide blur. Cubic sampling
 * reads 16 texels per pixel, so it runs at `BLUR_SIZE` and the card is filled by linear sampling.
 */
function createBlurredImage(gridPixels: number[]): SkImage | undefined {
  'worklet';
  const data = Skia.Data.fromBytes(new Uint8Array(gridPixels));
  const gridImage = Skia.Image.MakeImage(GRID_PIXELS, data, ART_GRID * 4);
  const surface = Skia.Surface.Make(BLUR_SIZE, BLUR_SIZE);
  if (gridImage) surface?.getCanvas().drawImageRectCubic(gridImage, GRID_RECT, BLUR_RECT, 1, 0);
  const blurredImage = surface?.makeImageSnapshot();
  surface?.dispose();
  gridImage?.dispose();
  data.dispose();
  return blurredImage;
}

export function paintBackdrop(
  canvas: SkCanvas,
  { pill }: Shape,
  { backdrop, backdropPixels, opacity }: Painting,
  backgroundColor: SkColor,
): void {
  'worklet';
  if (!backdrop) return;
  const { x, y, width, height } = pill;
  const area = { x, y, width, height };
  const paint = Skia.Paint();
  paint.setDither(true);

  const image = createBlurredImage(backdropPixels.get());
  paint.setAlphaf(opacity.get());
  if (image) {
    canvas.drawImageRectOptions(image, BLUR_RECT, area, FilterMode.Linear, MipmapMode.None, paint);
  }

  const from = y + backdrop.plainTop;
  const gradient = Skia.Shader.MakeLinearGradient(
    { x, y: from },
    { x, y: from + BACKDROP_RISE },
    [1, 0.78, 0.42, 0.13, 0].map(
      (alpha) => new Float32Array([...backgroundColor.slice(0, 3), alpha]),
    ),
    null,
    TileMode.Clamp,
  );
  paint.setAlphaf(1);
  paint.setDither(false);
  paint.setShader(gradient);
  canvas.drawRect({ ...area, height: backdrop.plainTop + BACKDROP_RISE }, paint);

  gradient.dispose();
  image?.dispose();
  paint.dispose();
}

export function paintWaveform(
  canvas: SkCanvas,
  shape: Shape,
  { waveform, backdrop, mood, opacity, shift }: Painting,
  timeMs: number,
): void {
  'worklet';
  if (!waveform) return;
  const { pill, swell } = shape;
  const scale = swell * (backdrop ? cardScale(shape, backdrop.cardWidth) : 1);
  const right = backdrop ? centreOf(pill).x + (backdrop.cardWidth / 2) * scale : rightOf(pill);
  canvas.save();
  canvas.translate(right, pill.y);
  canvas.scale(scale, scale);

  const { rect } = waveform;
  const pitch = rect.width / (WAVEFORM_BARS - 0.4);
  const width = pitch * 0.6;
  const paint = Skia.Paint();
  paint.setColor(colorOf(mood.get()));
  paint.setAlphaf(opacity.get());
  for (let bar = 0; bar < WAVEFORM_BARS; bar++) {
    const height = width + (rect.height - width) * barLevel(bar, timeMs) * mood.get().energy;
    const x = rect.x + shift.get() + bar * pitch;
    const y = centreOf(rect).y - height / 2;
    canvas.drawRRect({ rect: { x, y, width, height }, rx: width / 2, ry: width / 2 }, paint);
  }
  paint.dispose();
  canvas.restore();
}
