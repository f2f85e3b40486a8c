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
import { useThumbnailClock } from './useThumbnailClock';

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

/** A grid's live thumbnails, on one canvas. */
export function Thumbnails({ borders, grid, look, end, viewHeight }: ThumbnailsProps): ReactNode {
  const scrollOffset = use(ScrolledContext);
  const viewTop = useDerivedValue(() => (scrollOffset?.get() ?? 0) - (end - grid.height));
  const visibleStart = useDerivedValue(() => cellsAbove(grid, viewTop.get()));
  const visibleEnd = useDerivedValue(() =>
    cellsAbove(grid, viewTop.get() + viewHeight + 1.5 * grid.cellHeight),
  );

  const hasMovingBorder = borders.some(({ id }) => borderMoves(id));
  const isClockEnabled = useDerivedValue(
    () => hasMovingBorder && visibleStart.get() < visibleEnd.get(),
  );
  const { timeMs, isAnimating } = useThumbnailClock(isClockEnabled, viewTop, look.borderSpeed);
  // An animating grid draws only its visible rows. A paused one draws all, so scrolling needs no redraw.
  const startIndex = useDerivedValue(() => (isAnimating.get() ? visibleStart.get() : 0));
  const endIndex = useDerivedValue(() => (isAnimating.get() ? visibleEnd.get() : borders.length));

  const mirrored = I18nManager.getConstants().isRTL;
  const backgroundColor = Skia.Color(look.bgColor);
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
    fill.setColor(backgroundColor);
    borders.slice(startIndex.get(), endIndex.get()).forEach((style, index) => {
      const { start, top } = cellCorner(grid, startIndex.get() + index);
      const centre = start + grid.cellWidth / 2;
      canvas.save();
      canvas.translate(mirrored ? grid.width - centre : centre, top + grid.pillCentreY);
      canvas.scale(grid.pillScale, grid.pillScale);
      canvas.drawPath(pill, fill);
      paintBorder(Skia, canvas, { ...frame, style, timeMs: timeMs.get() });
      canvas.restore();
    });
    const recorded = recorder.finishRecordingAsPicture();
    for (const resource of [fill, pill, recorder]) resource.dispose();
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
