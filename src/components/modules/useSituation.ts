import { useStore } from 'zustand';

import { useApps } from '@/components/apps/useApps';
import { useRuntime } from '@/runtime/useRuntime';
import { showsOnIsland } from '@/stores/apps';

import type { Situation } from './status';

export function useSituation(): Situation {
  const { stores, facts, island, charge, weather } = useRuntime();
  const rules = useStore(stores.appRules);
  const { apps, state } = useApps();
  const shown = apps.filter(({ packageName }) => showsOnIsland(rules, packageName));
  const appOpen = useStore(facts.appOpen);
  return {
    switches: useStore(stores.modules),
    access: useStore(facts.access),
    system: useStore(facts.system),
    // Screens that nobody sees must not redraw with each change of the island.
    activities: useStore(island.scene, (scene) => (appOpen ? scene.order : null)) ?? [],
    charge: useStore(charge),
    weather: useStore(weather.status),
    devices: useStore(facts.bluetooth) ?? [],
    apps: state === 'ready' ? { shown: shown.length, all: apps.length } : null,
  };
}
