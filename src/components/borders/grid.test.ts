import { expect, test } from 'vitest';

import { cellCorner, cellsAbove, gridOf } from './grid';

test.each([
  [288, 1, 3],
  [358, 1, 3],
  [358, 1.3, 3],
  [358, 2, 2],
  [288, 2, 1],
  [600, 1, 6],
])('%i dp at a font scale of %f has %i columns that fill it', (width, fontScale, columns) => {
  const grid = gridOf(18, width, fontScale);
  const last = cellCorner(grid, 17);
  expect(grid.columns).toBe(columns);
  expect(last.start + grid.cellWidth).toBeCloseTo(width);
  expect(last.top + grid.cellHeight).toBe(grid.height);
});

test('only whole rows count as scrolled past', () => {
  const grid = gridOf(18, 358, 1);
  const secondRow = cellCorner(grid, 3).top;
  const above = [-500, secondRow - 20, secondRow, 5000].map((y) => cellsAbove(grid, y));
  expect(above).toEqual([0, 0, 3, 18]);
});
