import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export type TileShape = 'round' | 'square';

interface TileProps {
  size: number;
  shape?: TileShape;
  color?: string;
  children?: ReactNode;
}

/** A disc or a rounded square with its content centred. */
export function Tile({ size, shape = 'round', color, children }: TileProps): ReactNode {
  const borderRadius = shape === 'round' ? size / 2 : size / 4;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: color }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
