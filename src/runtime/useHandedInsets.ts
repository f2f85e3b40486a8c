import { createContext, use } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export const HandedInsetsContext = createContext<EdgeInsets | undefined>(undefined);

/** The insets that the entry point handed in, if it did. */
export function useHandedInsets(): EdgeInsets | undefined {
  return use(HandedInsetsContext);
}
