import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Runtime } from './index';
import { RuntimeProvider } from './RuntimeProvider';
import { HandedInsetsContext } from './useHandedInsets';

void preventAutoHideAsync();

const routes = require.context('../app', true, /\.tsx$/);

interface AppRootProps {
  starting: Promise<Runtime>;
  /** Replaces the window's own safe-area insets. */
  insets?: EdgeInsets;
}

/** The React root of Eyot's own screens. */
export function AppRoot({ starting, insets }: AppRootProps): ReactNode {
  return (
    <RuntimeProvider starting={starting}>
      <HandedInsetsContext value={insets}>
        <ExpoRoot context={routes} />
      </HandedInsetsContext>
    </RuntimeProvider>
  );
}
