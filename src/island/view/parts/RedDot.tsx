import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIslandInput } from '../useIsland';

/** The sign that the screen is being recorded. */
export function RedDot({ size }: { size: number }): ReactNode {
  const live = useIslandInput() !== null;
  return (
    <View
      testID={live ? 'island-red-dot' : undefined}
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: '#ff453a' }}
    />
  );
}
