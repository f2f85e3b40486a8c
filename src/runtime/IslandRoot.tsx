import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayIsland } from '@/island/view/OverlayIsland';

import type { Runtime } from './index';
import { RuntimeProvider } from './RuntimeProvider';

/** The React root of the overlay window. */
export function IslandRoot({ starting }: { starting: Promise<Runtime> }): ReactNode {
  return (
    <RuntimeProvider starting={starting}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <OverlayIsland />
      </GestureHandlerRootView>
    </RuntimeProvider>
  );
}
