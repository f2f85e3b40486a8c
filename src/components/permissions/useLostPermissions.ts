import { useStore } from 'zustand';

import type { VitalPermission } from '@/phone';
import { vitalPermissions } from '@/runtime/setup';
import { useRuntime } from '@/runtime/useRuntime';

export function useLostPermissions(): VitalPermission[] {
  const { facts, stores } = useRuntime();
  const { granted } = useStore(facts.access);
  const setup = useStore(stores.setup);
  return vitalPermissions(setup).filter((name) => !granted[name]);
}
