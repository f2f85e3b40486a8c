import { writeFileSync } from 'node:fs';

import CanvasKitInit, { type Canvas, type CanvasKit, type Paint } from 'canvaskit-wasm';

const ACCENT = '#6c9bff';
const ACCENT_LIT = '#a3c1ff';
const NIGHT = '#080b12';
const NIGHT_LIT = '#182647';

/** The mark is drawn on an adaptive icon's grid, of which a launcher shows the middle 72. */
const GRID = 108;
const CENTRE = GRID / 2;
const ISLAND = { top: 34, width: 48, height: 19 };
const CAMERA = { x: 68.5, y: ISLAND.top + ISLAND.height / 2, radius: 4.4 };
const RIPPLE = { halfWave: 8, swell: 2.7, thickness: 3.3 };
const RIPPLES = [
  { y: 62.5, halfWaves: 5, opacity: 0.85 },
  { y: 71.5, halfWaves: 3, opacity: 0.5 },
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
    kit.Shader.MakeRadialGradient([CENTRE, CAMERA.y], 52, colours, null, kit.TileMode.Clamp),
  );
  canvas.drawPaint(paint);
};

function island(topColour: string, bottomColour: string): Layer {
  return (kit, canvas) => {
    const { top, width, height } = ISLAND;
    const colours = [topColour, bottomColour].map((colour) => kit.parseColorString(colour));
    const paint = paintOf(kit, bottomColour);
    paint.setShader(
      kit.Shader.MakeLinearGradient([0, top], [0, top + height], colours, null, kit.TileMode.Clamp),
    );
    const pill = (x: number, y: number, across: number, down: number): Float32Array =>
      kit.RRectXY(kit.XYWHRect(x - across / 2, y - down / 2, across, down), down / 2, down / 2);
    const lens = CAMERA.radius * 2;
    canvas.drawDRRect(
      pill(CENTRE, CAMERA.y, width, height),
      pill(CAMERA.x, CAMERA.y, lens, lens),
      paint,
    );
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

/** `span` is how much of the grid the picture shows. */
const PICTURES = [
  { name: 'icon', pixels: 512, span: 72, layers: [water, ...MARK] },
  { name: 'adaptive-background', pixels: 432, span: GRID, layers: [water] },
  { name: 'adaptive-foreground', pixels: 432, span: GRID, layers: MARK },
  { name: 'adaptive-monochrome', pixels: 432, span: GRID, layers: SILHOUETTE },
  { name: 'splash', pixels: 640, span: 72, layers: MARK },
  { name: 'notification', pixels: 96, span: 52, layers: SILHOUETTE },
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
    writeFileSync(`assets/${name}.png`, png);
  }
});
