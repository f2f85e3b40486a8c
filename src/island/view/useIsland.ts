import { createContext, use } from 'react';

import { DEFAULT_LOOK } from '@/stores/look';

import type { IslandInput } from '../scene';
import { tonesOf, type Tones } from './tones';

export const TonesContext = createContext(tonesOf(DEFAULT_LOOK.bgColor, DEFAULT_LOOK.fgColor));

/** Null in a preview, which takes no input. */
export const InputContext = createContext<IslandInput | null>(null);

/** Whether looping motion may run. */
export const LoopingContext = createContext(false);

/** Whether the window has focus for a reply. */
export const TypingContext = createContext(false);

/** Whether the phone is locked. */
export const LockedContext = createContext(false);

export function useTones(): Tones {
  return use(TonesContext);
}

export function useIslandInput(): IslandInput | null {
  return use(InputContext);
}
