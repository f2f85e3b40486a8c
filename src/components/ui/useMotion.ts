import { useIsFocused } from 'expo-router';
import type { CSSTransitionProperties } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/useRuntime';
import { DURATION } from '@/theme/tokens';

export function useReduceMotion(): boolean {
  return useStore(useRuntime().facts.system, (system) => system.reduceMotion);
}

/** A style for an `Animated.View` that eases each change of these properties. */
export function useEased(
  transitionProperty: CSSTransitionProperties['transitionProperty'],
  pace: keyof typeof DURATION = 'quick',
): CSSTransitionProperties {
  return {
    transitionProperty,
    transitionDuration: useReduceMotion() ? 0 : DURATION[pace],
    transitionTimingFunction: 'ease-out',
  };
}

/** Whether looping motion on this screen would be seen, and is welcome. */
export function useMayLoop(): boolean {
  const { facts } = useRuntime();
  const focused = useIsFocused();
  const appOpen = useStore(facts.appOpen);
  const screenOn = useStore(facts.screen, (screen) => screen.on);
  const sparing = useStore(facts.system, (system) => system.batterySaver || system.reduceMotion);
  return focused && appOpen && screenOn && !sparing;
}
