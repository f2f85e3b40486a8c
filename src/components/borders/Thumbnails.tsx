import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { use, type ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { borderMoves } from '@/borders/catalogue';
import { outlinePath } from '@/borders/outline';
import { paintBorder } from '@/borders/paintBorder';
import type { BorderStyle } from '@/borders/style';
import { ScrolledContext } from '@/components/ui/ScreenFrame';
import { usePictureDisposal } from '@/island/motion/usePictureDisposal';
import type { Look } from '@/stores/look';

import { cellCorner, cellsAbove, thumbnailOutline, thumbnailThickness, type Grid } from './grid';
import { useThumbnailTime } from './useThumbnailTime';

/** What the styles that follow the content are shown following. */
const EXAMPLE = { tint: '#ff8f86', progress: 0.65 };

export interface ThumbnailsProps {
  borders: BorderStyle[];
  grid: Grid;
  look: Look;
  /** Where the grid ends in the scrolling content, and how much of that is seen at once. */
  end: number;
  viewHeight: number;
}

/** A grid's live thumbnails, on one canvas. Only the rows in view are drawn. */
export function Thumbnails({ borders, grid, look, end, viewHeight }: ThumbnailsProps): ReactNode {
  const scrolled = use(ScrolledContext);
  const viewTop = useDerivedValue(() => (scrolled?.get() ?? 0) - (end - grid.height));
  const from = useDerivedValue(() => cellsAbove(grid, viewTop.get()));
  const until = useDerivedValue(() =>
    cellsAbove(grid, viewTop.get() + viewHeight + 1.5 * grid.cellHeight),
  );

  const moves = borders.some(({ id }) => borderMoves(id));
  const wanted = useDerivedValue(() => moves && from.get() < until.get());
  const time = useThumbnailTime(wanted, viewTop, look.borderSpeed);

  const mirrored = I18nManager.getConstants().isRTL;
  const ground = Skia.Color(look.bgColor);
  const frame = {
    outline: thumbnailOutline(look.cornersOn),
    speed: 1,
    thickness: thumbnailThickness(look.borderThicknessDp),
    tint: Skia.Color(EXAMPLE.tint),
    progress: EXAMPLE.progress,
    fgColor: Skia.Color(look.fgColor),
  };

  const picture = useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    const pill = outlinePath(Skia, frame.outline);
    const fill = Skia.Paint();
    fill.setColor(ground);
    borders.slice(from.get(), until.get()).forEach((style, index) => {
      const { start, top } = cellCorner(grid, from.get() + index);
      const centre = start + grid.cellWidth / 2;
      canvas.save();
      canvas.translate(mirrored ? grid.width - centre : centre, top + grid.pillCentreY);
      canvas.scale(grid.pillScale, grid.pillScale);
      canvas.drawPath(pill, fill);
      paintBorder(Skia, canvas, { ...frame, style, timeMs: time.get() });
      canvas.restore();
    });
    const recorded = recorder.finishRecordingAsPicture();
    for (const used of [fill, pill, recorder]) used.dispose();
    return recorded;
  });
  usePictureDisposal(picture);

  return (
    <View aria-hidden style={styles.overCells}>
      <Canvas style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  overCells: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
