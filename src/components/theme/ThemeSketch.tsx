import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

/** A screen in miniature, in the palette that it is given. */
export function ThemeSketch(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <View style={styles.title} />
      <View style={styles.card}>
        {[styles.on, styles.off].map((state, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.line} />
            <View style={[styles.control, state]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: { flex: 1, padding: 10, paddingVertical: 14, gap: 10, backgroundColor: palette.page },
  title: { width: 40, height: 8, borderRadius: RADIUS.pill, backgroundColor: palette.text },
  card: {
    padding: SPACE.sm,
    gap: SPACE.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  line: {
    width: '45%',
    flexShrink: 1,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.faint,
  },
  control: { width: 18, height: 11, borderRadius: RADIUS.pill },
  on: { backgroundColor: palette.accent },
  off: { backgroundColor: palette.track },
}));
