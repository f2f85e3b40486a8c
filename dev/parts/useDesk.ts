import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Desk } from '../desk/desk';
import type { PhoneState } from '../phone/state';

export const DeskContext = createContext<Desk | null>(null);

export function useDesk(): Desk {
  return use(DeskContext)!;
}

export function usePhoneState(): PhoneState {
  return useStore(useDesk().sim.state);
}
