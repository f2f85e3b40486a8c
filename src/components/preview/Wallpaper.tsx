import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/theme/tokens';

const DUSK = ['#33477a', '#5d4a88', '#a5667c'] as const;

/** The ground on which an island is shown, the same in every theme. */
export function Wallpaper({ style, children, ...rest }: ViewProps): ReactNode {
  return (
    <View {...rest} style={[styles.wallpaper, style]}>
      <LinearGradient
        colors={DUSK}
        start={{ x: 0.42, y: -0.35 }}
        end={{ x: 0.62, y: 1.45 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { borderRadius: RADIUS.lg, overflow: 'hidden' },
});
