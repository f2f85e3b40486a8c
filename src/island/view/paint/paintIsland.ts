import {
  ClipOp,
  Skia,
  type SkCanvas,
  type SkColor,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';

import { outlinePath } from '@/borders/outline';
import { paintBorder, type BorderFrame } from '@/borders/paintBorder';
import type { Rect } from '@/phone';

import { BUBBLE_GAP } from '../../geometry/compact';
import { neckOf, type Shape } from '../../geometry/pose';
import { centreOf } from '../../geometry/rect';
import type { Painting } from './painting';
import { colorOf, paintBackdrop, paintWaveform } from './paintScenery';

const NECK_BREAKS_AT = BUBBLE_GAP - 1.5;

/** All that stays the same from one frame to the next. */
export interface Finish {
  ground: SkColor;
  border: Pick<BorderFrame, 'style' | 'speed' | 'thickness' | 'fgColor'>;
  /** A preview draws the camera that the real island has behind it. */
  camera: Rect | null;
  paintings: Painting[];
}

function paintNeck(canvas: SkCanvas, shape: Shape, fill: SkPaint): void {
  'worklet';
  const neck = neckOf(shape, NECK_BREAKS_AT);
  if (!neck) return;
  const { fromX, toX, y, end, control } = neck;
  const middle = (fromX + toX) / 2;
  const builder = Skia.PathBuilder.Make()
    .moveTo(fromX, y - end)
    .quadTo(middle, y - control, toX, y - end)
    .lineTo(toX, y + end)
    .quadTo(middle, y + control, fromX, y + end)
    .close();
  const path = builder.detach();
  canvas.drawPath(path, fill);
  path.dispose();
  builder.dispose();
}

function paintCamera(canvas: SkCanvas, rect: Rect, paint: SkPaint): void {
  'worklet';
  const { x, y } = centreOf(rect);
  const radius = Math.min(rect.width, rect.height) / 2;
  const lens = Math.min(radius, 11);
  // A notch hangs from the top edge, so its upper corners lie off the screen.
  const above = rect.y < 1 ? radius : 0;
  const glass = { ...rect, y: rect.y - above, height: rect.height + above };
  paint.setColor(Skia.Color('#04050a'));
  canvas.drawRRect({ rect: glass, rx: radius, ry: radius }, paint);
  paint.setColor(Skia.Color('#0d1324'));
  canvas.drawCircle(x, y, lens * 0.66, paint);
  paint.setColor(Skia.Color('#263860'));
  canvas.drawCircle(x - lens * 0.14, y - lens * 0.14, lens * 0.26, paint);
}

function paintBody(
  canvas: SkCanvas,
  on: Painting['on'],
  shape: Shape,
  finish: Finish,
  timeMs: number,
  fill: SkPaint,
): void {
  'worklet';
  const outline = shape[on];
  const own = finish.paintings.filter((painting) => painting.on === on);
  const path = outlinePath(Skia, outline);
  canvas.drawPath(path, fill);
  canvas.save();
  canvas.clipPath(path, ClipOp.Intersect, true);
  for (const painting of own) paintBackdrop(canvas, shape, painting, finish.ground);
  for (const painting of own) paintWaveform(canvas, shape, painting, timeMs);
  canvas.restore();
  path.dispose();

  const front = own.find((painting) => !painting.leaving);
  const tint = front?.tinted ? colorOf(front.mood.get()) : null;
  const progress = front?.progress ?? null;
  paintBorder(Skia, canvas, { ...finish.border, outline, timeMs, tint, progress });
}

/** One frame of the island. The caller disposes of the picture. */
export function paintIsland(shape: Shape, finish: Finish, timeMs: number): SkPicture {
  'worklet';
  const { left, top, zoom, split } = shape.pose;
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  const paint = Skia.Paint();
  paint.setColor(finish.ground);
  canvas.scale(zoom, zoom);
  canvas.translate(-left, -top);
  if (split > 0) paintBody(canvas, 'bubble', shape, finish, timeMs, paint);
  if (split > 0 && shape.bubble.radius > 0) paintNeck(canvas, shape, paint);
  paintBody(canvas, 'pill', shape, finish, timeMs, paint);
  if (finish.camera) paintCamera(canvas, finish.camera, paint);

  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}
