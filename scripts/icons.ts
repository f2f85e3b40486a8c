import { writeFileSync } from 'node:fs';

import CanvasKitInit, { type Canvas, type CanvasKit, type Paint } from 'canvaskit-wasm';

const ACCENT = '#6c9bff';
const ACCENT_LIT = '#a3c1ff';
const NIGHT = '#080b12';
const NIGHT_LIT = '#182647';

/** The mark is drawn on an adaptive icon's grid, of which a launcher shows the middle 72. */
const GRID = 108;
const CENTRE = GRID / 2;
const ISLAND = { y: 44.5, width: 50, height: 19 };
const CAMERA = { x: 38.5, size: 9 };
const SOUND_BARS = { x: 59.5, gap: 4.2, width: 2.5, heights: [4.5, 10, 7, 4] };
const RIPPLE = { halfWave: 8.4, swell: 2.2, thickness: 3 };
const RIPPLES = [
  { y: 62, halfWaves: 5, opacity: 0.85 },
  { y: 70, halfWaves: 3, opacity: 0.5 },
];

type Layer = (kit: CanvasKit, canvas: Canvas) => void;

function paintOf(kit: CanvasKit, colour: string): Paint {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(kit.parseColorString(colour));
  return paint;
}

const water: Layer = (kit, canvas) => {
  const paint = paintOf(kit, NIGHT);
  const colours = [NIGHT_LIT, NIGHT].map((colour) => kit.parseColorString(colour));
  paint.setShader(
    kit.Shader.MakeRadialGradient([CENTRE, ISLAND.y], 52, colours, null, kit.TileMode.Clamp),
  );
  canvas.drawPaint(paint);
};

function capsule(kit: CanvasKit, x: number, width: number, height: number): Float32Array {
  const radius = Math.min(width, height) / 2;
  return kit.RRectXY(
    kit.XYWHRect(x - width / 2, ISLAND.y - height / 2, width, height),
    radius,
    radius,
  );
}

function island(topColour: string, bottomColour: string): Layer {
  return (kit, canvas) => {
    const { y, width, height } = ISLAND;
    const colours = [topColour, bottomColour].map((colour) => kit.parseColorString(colour));
    const [top, bottom] = [y - height / 2, y + height / 2];
    const paint = paintOf(kit, bottomColour);
    paint.setShader(
      kit.Shader.MakeLinearGradient([0, top], [0, bottom], colours, null, kit.TileMode.Clamp),
    );
    const bars = SOUND_BARS.heights.map((tall, index) =>
      capsule(kit, SOUND_BARS.x + index * SOUND_BARS.gap, SOUND_BARS.width, tall),
    );
    canvas.save();
    for (const hole of [capsule(kit, CAMERA.x, CAMERA.size, CAMERA.size), ...bars]) {
      canvas.clipRRect(hole, kit.ClipOp.Difference, true);
    }
    canvas.drawRRect(capsule(kit, CENTRE, width, height), paint);
    canvas.restore();
  };
}

/** A wave whose middle is a trough, so that ripples of any length nest. */
function ripplePath(y: number, halfWaves: number): string {
  const { halfWave, swell } = RIPPLE;
  const first = halfWaves % 4 === 1 ? swell : -swell;
  const start = `M ${CENTRE - (halfWaves * halfWave) / 2} ${y}`;
  return `${start} q ${halfWave / 2} ${first} ${halfWave} 0${` t ${halfWave} 0`.repeat(halfWaves - 1)}`;
}

function ripples(colour: string, { fading }: { fading: boolean }): Layer {
  return (kit, canvas) => {
    const paint = paintOf(kit, colour);
    paint.setStyle(kit.PaintStyle.Stroke);
    paint.setStrokeCap(kit.StrokeCap.Round);
    paint.setStrokeWidth(RIPPLE.thickness);
    for (const { y, halfWaves, opacity } of RIPPLES) {
      const path = kit.Path.MakeFromSVGString(ripplePath(y, halfWaves));
      if (!path) throw new Error('A ripple is not a valid path.');
      paint.setAlphaf(fading ? opacity : 1);
      canvas.drawPath(path, paint);
    }
  };
}

const MARK = [island(ACCENT_LIT, ACCENT), ripples(ACCENT, { fading: true })];
const SILHOUETTE = [island('#ffffff', '#ffffff'), ripples('#ffffff', { fading: false })];

const NOTICE_ICON = 'modules/eyot-permissions/android/src/main/res/drawable-xxxhdpi/eyot_notice';

/** `span` is how much of the grid the picture shows. */
const PICTURES = [
  { name: 'assets/icon', pixels: 512, span: 72, layers: [water, ...MARK] },
  { name: 'assets/adaptive-background', pixels: 432, span: GRID, layers: [water] },
  { name: 'assets/adaptive-foreground', pixels: 432, span: GRID, layers: MARK },
  { name: 'assets/adaptive-monochrome', pixels: 432, span: GRID, layers: SILHOUETTE },
  { name: 'assets/splash', pixels: 640, span: 72, layers: MARK },
  { name: NOTICE_ICON, pixels: 96, span: 54, layers: SILHOUETTE },
];

void CanvasKitInit().then((kit) => {
  for (const { name, pixels, span, layers } of PICTURES) {
    const surface = kit.MakeSurface(pixels, pixels);
    if (!surface) throw new Error(`No surface for ${name}.`);
    const canvas = surface.getCanvas();
    canvas.scale(pixels / span, pixels / span);
    canvas.translate((span - GRID) / 2, (span - GRID) / 2);
    for (const draw of layers) draw(kit, canvas);
    const png = surface.makeImageSnapshot().encodeToBytes();
    if (!png) throw new Error(`${name} could not be encoded.`);
    writeFileSync(`${name}.png`, png);
  }
});
