import { disc, fillPath, strokePath, wash, type Brush } from './brush';

export const COVERS: Record<string, (brush: Brush) => void> = {
  dusk(brush) {
    wash(brush, ['#ff7e67', '#c9478a', '#7a3590']);
    disc(brush, '#ffe3a3', 68, 36, 13);
    wash(brush, ['#3a2a78', '#1a1447'], { top: 60 });
    strokePath(brush, '#ffe3a366', 1.4, 'M56 66h24M60 72h16M63 78h10M66 84h4');
  },
  pines(brush) {
    wash(brush, ['#b9f3d4', '#35b89a', '#0f6b6b']);
    disc(brush, '#f6ffe8', 28, 27, 10);
    fillPath(brush, '#1c8a7d', 'M0 66 26 42 46 60 70 32 100 64V100H0Z');
    fillPath(brush, '#0a3f45', 'M0 84 12 62 22 80 36 56 50 82 62 66 72 82 86 58 100 82V100H0Z');
  },
  lanterns(brush) {
    wash(brush, ['#101a4d', '#2c4bc4'], { slant: 60 });
    for (const [x, y, radius] of [
      [26, 40, 11],
      [54, 62, 15],
      [79, 32, 8],
    ] as const) {
      strokePath(brush, '#ffffff55', 0.8, `M${x} 0V${y}`);
      disc(brush, '#ffb04d33', x, y, radius * 1.5);
      disc(brush, '#ffc566', x, y, radius);
    }
  },
};
