import { useEffect, useState, type ReactNode } from 'react';

import { useBundledFonts } from '@/theme/useBundledFonts';

import type { Runtime } from './index';
import { RuntimeContext } from './useRuntime';

interface RuntimeProviderProps {
  starting: Promise<Runtime>;
  children: ReactNode;
}

/** Draws its children once the runtime has started and the fonts are in. */
export function RuntimeProvider({ starting, children }: RuntimeProviderProps): ReactNode {
  const fontsReady = useBundledFonts();
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => void starting.then(setRuntime), [starting]);
  if (!runtime || !fontsReady) return null;
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}
