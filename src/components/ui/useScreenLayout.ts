import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/theme/tokens';
import { TYPE } from '@/theme/typography';

/** A large title is large already, and must stay on one line. */
export const LARGE_TITLE_GROWTH = 1.2;
const SHORT_WINDOW = 480;

interface ScreenLayout {
  /** As in landscape: too low for a large title, or for a pinned area above the content. */
  short: boolean;
  /** Side padding that clears the cutout and keeps the content to one readable column. */
  gutter: number;
  /** Side padding that only clears the cutout. */
  edge: number;
  columnWidth: number;
  titleHeight: number;
  fontScale: number;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const edge = SPACE.lg + Math.max(left, right);
  const gutter = Math.max(edge, (width - SIZE.column) / 2);
  const titleLine = TYPE.largeTitle.lineHeight * Math.min(fontScale, LARGE_TITLE_GROWTH);
  return {
    short: height < SHORT_WINDOW && width > SHORT_WINDOW,
    gutter,
    edge,
    columnWidth: width - 2 * gutter,
    titleHeight: Math.max(SIZE.touch, Math.ceil(titleLine)),
    fontScale,
  };
}
