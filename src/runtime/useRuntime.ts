import { createContext, use } from 'react';

import type { Runtime } from './index';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('No runtime was handed to this React root.');
  return runtime;
}
