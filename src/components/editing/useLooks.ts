import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/useRuntime';
import { looksOf, type Looks } from '@/stores/presetChanges';

export function useLooks(): Looks {
  const { settings, presets } = useRuntime().stores;
  return looksOf(useStore(settings), useStore(presets).presets);
}
