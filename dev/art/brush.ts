/** Every picture is drawn on a square this many units wide. */
export const SIDE = 100;

export type Brush = CanvasRenderingContext2D;

/** Fills a band across the picture with a gradient that runs down it, leaning by `slant`. */
export function wash(brush: Brush, colours: string[], { top = 0, slant = 0 }: Band = {}): void {
  const gradient = brush.createLinearGradient(0, top, slant, SIDE);
  colours.forEach((colour, index) => gradient.addColorStop(index / (colours.length - 1), colour));
  brush.fillStyle = gradient;
  brush.fillRect(0, top, SIDE, SIDE - top);
}

interface Band {
  top?: number;
  slant?: number;
}

export function disc(brush: Brush, colour: string, x: number, y: number, radius: number): void {
  brush.fillStyle = colour;
  brush.beginPath();
  brush.arc(x, y, radius, 0, Math.PI * 2);
  brush.fill();
}

export function fillPath(brush: Brush, colour: string, path: string): void {
  brush.fillStyle = colour;
  brush.fill(new Path2D(path));
}

export function strokePath(brush: Brush, colour: string, width: number, path: string): void {
  Object.assign(brush, {
    strokeStyle: colour,
    lineWidth: width,
    lineCap: 'round',
    lineJoin: 'round',
  });
  brush.stroke(new Path2D(path));
}

/** Writes in white, centred on the ink and not on the line. */
export function stamp(brush: Brush, text: string, font: string): void {
  Object.assign(brush, { font, fillStyle: '#fff', textAlign: 'center' });
  const ink = brush.measureText(text);
  const baseline = (SIDE + ink.actualBoundingBoxAscent - ink.actualBoundingBoxDescent) / 2;
  brush.fillText(text, SIDE / 2, baseline);
}
