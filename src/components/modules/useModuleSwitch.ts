import { useStore } from 'zustand';

import { useGranting } from '@/components/permissions/useGranting';
import type { SwitchState } from '@/components/ui/Switch';
import { useRuntime } from '@/runtime/useRuntime';
import type { ModuleName } from '@/stores/modules';

import { missingNeed } from './status';

/** A module is off while its permission is missing, and switching it on asks for that. */
export function useModuleSwitch(name: ModuleName): SwitchState {
  const { modules } = useRuntime().stores;
  const wanted = useStore(modules, (switches) => switches[name]);
  const granting = useGranting();
  const need = missingNeed(name, granting);
  return {
    value: wanted && !need,
    onChange(on) {
      modules.setState({ [name]: on });
      if (need) granting.grant(need);
    },
  };
}
