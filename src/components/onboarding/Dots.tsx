import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useEased } from '@/components/ui';
import { translucent } from '@/theme/palette';
import { RADIUS, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

export function Dots({ current, count }: { current: number; count: number }): ReactNode {
  const styles = useStyles();
  const eased = useEased(['width', 'backgroundColor'], 'calm');
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${current + 1} of ${count}`}
      aria-live="polite"
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, index) => (
        <Animated.View
          key={index}
          style={[styles.dot, index === current && styles.current, eased]}
        />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACE.sm, padding: SPACE.xs },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: translucent(palette.accent, 0.3),
  },
  current: { width: 22, backgroundColor: palette.accent },
}));
