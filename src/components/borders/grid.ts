import type { Outline } from '@/borders/outline';
import { clamp } from '@/lib/numbers';
import { SPACE } from '@/theme/tokens';
import { TYPE } from '@/theme/typography';

export const GRID_GAP = SPACE.sm;
/** The part of a cell above its name. */
export const STAGE_HEIGHT = 52;

/** Each fills the rows of a family exactly. */
const COLUMN_CHOICES = [6, 3, 2];
/** What the longest name needs. */
const NARROWEST_CELL = 82;
const PILL = { width: 84, height: 28, widthWithGlow: 116, largestScale: 0.88, centreY: 27 };

/** One family's cells, shared by its buttons and by the canvas that lies over them. */
export interface Grid {
  columns: number;
  rows: number;
  cellWidth: number;
  cellHeight: number;
  width: number;
  height: number;
  pillScale: number;
  pillCentreY: number;
}

export function gridOf(cells: number, width: number, fontScale: number): Grid {
  const widthWith = (count: number): number => (width + GRID_GAP) / count - GRID_GAP;
  const narrowest = NARROWEST_CELL * Math.max(fontScale, 1);
  const columns = COLUMN_CHOICES.find((count) => widthWith(count) >= narrowest) ?? 1;
  const rows = Math.ceil(cells / columns);
  const cellWidth = widthWith(columns);
  const cellHeight = STAGE_HEIGHT + Math.ceil(TYPE.caption.lineHeight * fontScale) + SPACE.sm;
  return {
    columns,
    rows,
    cellWidth,
    cellHeight,
    width,
    height: rows * (cellHeight + GRID_GAP) - GRID_GAP,
    pillScale: Math.min(PILL.largestScale, cellWidth / PILL.widthWithGlow),
    pillCentreY: PILL.centreY,
  };
}

export function cellCorner(grid: Grid, index: number): { start: number; top: number } {
  'worklet';
  return {
    start: (index % grid.columns) * (grid.cellWidth + GRID_GAP),
    top: Math.floor(index / grid.columns) * (grid.cellHeight + GRID_GAP),
  };
}

/** How many cells are in the rows that lie wholly above `y`. */
export function cellsAbove(grid: Grid, y: number): number {
  'worklet';
  return clamp(Math.floor(y / (grid.cellHeight + GRID_GAP)), 0, grid.rows) * grid.columns;
}

/** A thumbnail's island, around the origin. */
export function thumbnailOutline(cornersOn: boolean): Outline {
  const { width, height } = PILL;
  const radius = cornersOn ? height / 2 : 0;
  return { x: -width / 2, y: -height / 2, width, height, radius, shoulder: 0, joined: 0 };
}

/** Thick borders are toned down, so that their glow stays inside the cell. */
export function thumbnailThickness(thickness: number): number {
  return Math.min(thickness, 1 + thickness / 2);
}
