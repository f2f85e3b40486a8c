import type { SkCanvas, SkColor, SkRuntimeEffect } from '@shopify/react-native-skia';

import { clamp } from '@/lib/numbers';

import { getDrawRects } from './drawRects';
import type { Layer } from './layer';
import { cornersOf, type Outline, type SkiaApi } from './outline';
import { MARK_SHADER } from './painters/marks';
import { RIBBON_SHADER } from './painters/ribbon';
import { FEATHER, haloOf } from './painters/rim';
import { NO_ALBUM_COLOR, type BorderStyle } from './style';
import { valueAt } from './track';

/** No layer draws further inside the outline than this, or than it draws outside. */
const MAX_INSET_HALOES = 0.6;

export interface BorderFrame {
  style: BorderStyle;
  outline: Outline;
  timeMs: number;
  speed: number;
  thickness: number;
  /** The album's colour, if there is one. */
  tint: SkColor | null;
  /** From 0 to 1. With none, a rim that fills is full. */
  progress: number | null;
  fgColor: SkColor;
}

declare global {
  var borderEffects: Partial<Record<Layer['painter'], SkRuntimeEffect>> | undefined;
}

/** Compiled once per JavaScript runtime. Worklets copy module state, so it is kept on the global. */
function effectOf(Skia: SkiaApi, painter: Layer['painter']): SkRuntimeEffect {
  'worklet';
  const known = globalThis.borderEffects?.[painter];
  if (known) return known;
  const effect = Skia.RuntimeEffect.Make(painter === 'ribbon' ? RIBBON_SHADER : MARK_SHADER);
  if (!effect) throw new Error(`The ${painter} shader does not compile`);
  globalThis.borderEffects = { ...globalThis.borderEffects, [painter]: effect };
  return effect;
}

export function layerReach({ reach }: Layer, thickness: number): number {
  'worklet';
  return Math.ceil(reach.thicknesses * thickness + reach.haloes * haloOf(thickness) + FEATHER);
}

/** Draws one frame of a border. It belongs above the island's fill and outside its clip. */
export function paintBorder(Skia: SkiaApi, canvas: SkCanvas, frame: BorderFrame): void {
  'worklet';
  const { style, outline, thickness } = frame;
  const phase = ((frame.timeMs * frame.speed) / style.loopMs) % 1;
  const progress = clamp(frame.progress ?? 1, 0, 1);
  const dynamicColor = style.own === 'text' ? frame.fgColor : (frame.tint ?? NO_ALBUM_COLOR);
  const { top, bottom, shoulder, topEdge } = cornersOf(outline);
  const halo = haloOf(thickness);
  const sharedUniforms = [outline.x, outline.y, outline.width, outline.height].concat(
    [top, bottom, shoulder, topEdge],
    [dynamicColor[0], dynamicColor[1], dynamicColor[2]] as number[],
    [thickness, halo],
  );

  const paint = Skia.Paint();
  // The shader anti-aliases the border. Anti-aliased rectangles would show seams.
  paint.setAntiAlias(false);
  for (const layer of style.layers) {
    const settings = layer.values.map((value) => valueAt(value, phase, progress));
    const shader = effectOf(Skia, layer.painter).makeShader(
      sharedUniforms.concat(layer.ramp, settings),
    );
    paint.setShader(shader);
    const outset = layerReach(layer, thickness);
    const inset = Math.min(outset, MAX_INSET_HALOES * halo);
    for (const rect of getDrawRects(outline, outset, inset)) canvas.drawRect(rect, paint);
    shader.dispose();
  }
  paint.dispose();
}
