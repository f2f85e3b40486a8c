import type { SkCanvas, SkColor, SkRect, SkRuntimeEffect } from '@shopify/react-native-skia';

import { clamp } from '@/lib/numbers';

import type { Layer } from './layer';
import { cornersOf, type Outline, type SkiaApi } from './outline';
import { MARK_SHADER } from './painters/marks';
import { RIBBON_SHADER } from './painters/ribbon';
import { FEATHER, haloOf } from './painters/rim';
import { NO_ALBUM_COLOR, type BorderStyle } from './style';
import { valueAt } from './track';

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

/** The strips that a border can touch, so that the middle of a card is never shaded. */
function stripsOf(outline: Outline, reach: number, depth: number): SkRect[] {
  'worklet';
  const { bottom, shoulder, topEdge } = cornersOf(outline);
  const x = outline.x - shoulder - reach;
  const y = outline.y - (topEdge > 0 ? reach : 0);
  const width = outline.width + 2 * (shoulder + reach);
  const end = outline.y + outline.height + reach;
  const inset = depth + bottom * (1 - Math.SQRT1_2);
  if (Math.min(outline.width, outline.height) < 4 * inset) {
    return [{ x, y, width, height: end - y }];
  }
  const upper = outline.y + inset;
  const lower = outline.y + outline.height - inset;
  const side = shoulder + reach + inset;
  return [
    { x, y, width, height: upper - y },
    { x, y: upper, width: side, height: lower - upper },
    { x: x + width - side, y: upper, width: side, height: lower - upper },
    { x, y: lower, width, height: end - lower },
  ];
}

/** Draws one frame of a border. It belongs above the island's fill and outside its clip. */
export function paintBorder(Skia: SkiaApi, canvas: SkCanvas, frame: BorderFrame): void {
  'worklet';
  const { style, outline, thickness } = frame;
  const phase = ((frame.timeMs * frame.speed) / style.loopMs) % 1;
  const progress = clamp(frame.progress ?? 1, 0, 1);
  const own = style.own === 'text' ? frame.fgColor : (frame.tint ?? NO_ALBUM_COLOR);
  const { top, bottom, shoulder, topEdge } = cornersOf(outline);
  const halo = haloOf(thickness);
  const shared = [outline.x, outline.y, outline.width, outline.height].concat(
    [top, bottom, shoulder, topEdge],
    [own[0], own[1], own[2]] as number[],
    [thickness, halo],
  );

  const paint = Skia.Paint();
  // The shader softens its own edges; softened strips would show their seams.
  paint.setAntiAlias(false);
  for (const layer of style.layers) {
    const settings = layer.values.map((value) => valueAt(value, phase, progress));
    const shader = effectOf(Skia, layer.painter).makeShader(shared.concat(layer.ramp, settings));
    paint.setShader(shader);
    for (const strip of stripsOf(outline, layerReach(layer, thickness), 0.6 * halo)) {
      canvas.drawRect(strip, paint);
    }
    shader.dispose();
  }
  paint.dispose();
}
