import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { canRing, withRules } from '@/apps/switches';
import { useSnackbar } from '@/components/ui';
import { counted } from '@/lib/counted';
import type { InstalledApp } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';
import { showsOnIsland } from '@/stores/apps';

import { AppSwitchList } from './AppSwitchList';

export function AppRulesScreen(): ReactNode {
  const { facts, stores } = useRuntime();
  const rules = useStore(stores.appRules);
  const say = useSnackbar();

  function switchApps(apps: InstalledApp[], on: boolean): void {
    stores.appRules.setState((before) => withRules(before, apps, on));
  }

  function switchAll(listed: InstalledApp[], on: boolean): void {
    const apps = listed.filter((app) => on || !canRing(app, facts.system.getState()));
    const spared =
      apps.length < listed.length ? '. Phone and clock apps are left as they were.' : '';
    switchApps(apps, on);
    say(`${counted(apps.length, 'app')} switched ${on ? 'on' : 'off'}${spared}`, {
      label: 'Undo',
      onPress: () => stores.appRules.setState(rules),
    });
  }

  return (
    <AppSwitchList
      title="App rules"
      purpose="Choose which apps show on the island. New ones start switched on."
      isOn={({ packageName }) => showsOnIsland(rules, packageName)}
      onSwitch={(app, on) => switchApps([app], on)}
      onSwitchAll={switchAll}
    />
  );
}
