import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

import { Snackbar } from './Snackbar';
import { useScreenLayout } from './useScreenLayout';

/** What the app has to say on whichever screen is in front. */
export const AppNoticeContext = createContext<ReactNode>(null);

/** The app's notice and the snackbar, over the foot of a screen's content. */
export function Floating({ bottom }: { bottom: number }): ReactNode {
  const styles = useStyles();
  const notice = use(AppNoticeContext);
  const { gutter } = useScreenLayout();
  if (!useIsFocused()) return null;
  return (
    <View aria-live="polite" style={[styles.floating, { left: gutter, right: gutter, bottom }]}>
      <View style={styles.opaque}>{notice}</View>
      <Snackbar />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  floating: {
    position: 'absolute',
    zIndex: 2,
    marginBottom: SPACE.md,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  opaque: { borderRadius: RADIUS.md, backgroundColor: palette.page },
}));
