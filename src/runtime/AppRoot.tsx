import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Runtime } from './index';
import { RuntimeProvider } from './RuntimeProvider';

const routes = require.context('../app', true, /\.tsx$/);

/** The React root of Eyot's own screens. */
export function AppRoot({ starting }: { starting: Promise<Runtime> }): ReactNode {
  return (
    <RuntimeProvider starting={starting}>
      <ExpoRoot context={routes} />
    </RuntimeProvider>
  );
}
