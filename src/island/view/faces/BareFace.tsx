import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IslandState } from '../../scene';
import { spoken, type Standing } from '../spoken';
import { useIslandInput } from '../useIsland';
import { useTestId } from '../useShell';

interface BareFaceProps {
  state: IslandState;
  standing: Standing;
}

/** An island with nothing on it, which TalkBack can still find and open. */
export function BareFace({ state, standing }: BareFaceProps): ReactNode {
  const input = useIslandInput();
  const testID = useTestId(`island-${state}`);
  return (
    <View testID={testID} {...spoken('Island', standing, input)} style={StyleSheet.absoluteFill} />
  );
}
