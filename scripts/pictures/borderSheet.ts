import { BORDER_STYLES } from '@/borders/catalogue';
import { outlinePath, type Outline } from '@/borders/outline';
import { paintBorder } from '@/borders/paintBorder';

import { headlessSkia } from './headlessSkia';
import { CAPTION, LABEL_FONT } from './labels';

const MARGIN = 20;
const LABEL_HEIGHT = 14;

const DEFAULTS = {
  styles: BORDER_STYLES,
  shape: { width: 120, height: 36, radius: 18, shoulder: 0, joined: 0 },
  columns: 9,
  scale: 1.5,
  timeMs: 0,
  thickness: 2,
  colors: {
    page: '#0e131f',
    label: '#95a3c0',
    island: '#000000',
    text: '#ffffff',
    album: '#ff8f86',
  },
};

/** A PNG of border styles side by side, each above its name. */
export async function borderSheet(options: Partial<typeof DEFAULTS> = {}): Promise<Uint8Array> {
  const { styles, shape, columns, scale, timeMs, thickness, colors } = { ...DEFAULTS, ...options };
  const Skia = await headlessSkia();
  const cellWidth = shape.width + 2 * (MARGIN + shape.shoulder);
  const cellHeight = shape.height + 2 * MARGIN + LABEL_HEIGHT;
  const surface = Skia.Surface.Make(
    Math.ceil((columns * cellWidth + MARGIN) * scale),
    Math.ceil((Math.ceil(styles.length / columns) * cellHeight + 2.5 * MARGIN) * scale),
  );
  const fontData = Skia.Data.fromBytes(LABEL_FONT);
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(fontData);
  if (!surface || !typeface) throw new Error('Skia could not set up the border sheet');

  const font = Skia.Font(typeface, 12);
  const paint = Skia.Paint();
  const canvas = surface.getCanvas();
  const content = {
    tint: Skia.Color(colors.album),
    fgColor: Skia.Color(colors.text),
    progress: 0.65,
  };
  canvas.clear(Skia.Color(colors.page));
  canvas.scale(scale, scale);
  styles.forEach((style, index) => {
    const outline: Outline = {
      ...shape,
      x: (index % columns) * cellWidth + 1.5 * MARGIN + shape.shoulder,
      y: Math.floor(index / columns) * cellHeight + 1.5 * MARGIN,
    };
    const path = outlinePath(Skia, outline);
    paint.setColor(Skia.Color(colors.island));
    canvas.drawPath(path, paint);
    path.dispose();
    paintBorder(Skia, canvas, { style, outline, timeMs, speed: 1, thickness, ...content });

    const nameWidth = font.getGlyphWidths(font.getGlyphIDs(style.name)).reduce((a, b) => a + b);
    paint.setColor(Skia.Color(colors.label));
    const baseline = outline.y + shape.height + MARGIN + LABEL_HEIGHT / 2;
    canvas.drawText(style.name, outline.x + (shape.width - nameWidth) / 2, baseline, paint, font);
  });
  canvas.drawText(CAPTION, 1.5 * MARGIN, surface.height() / scale - MARGIN / 2, paint, font);

  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes();
  for (const used of [image, paint, font, typeface, surface]) used.dispose();
  return png;
}
