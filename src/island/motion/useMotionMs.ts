import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/useRuntime';

export const MORPH_MS = 320;

/** The duration, or none where the owner wants less motion or no frame would show it. */
export function useMotionMs(usualMs: number): number {
  const { facts } = useRuntime();
  const reduced = useStore(facts.system, (system) => system.reduceMotion);
  const seen = useStore(facts.screen, (screen) => screen.on);
  return reduced || !seen ? 0 : usualMs;
}
