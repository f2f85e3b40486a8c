import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { withHidden } from '@/apps/switches';
import { useSnackbar } from '@/components/ui';
import { counted } from '@/lib/counted';
import type { InstalledApp } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';

import { AppSwitchList } from './AppSwitchList';

export function HiddenAppsScreen(): ReactNode {
  const { hiddenApps } = useRuntime().stores;
  const { packages } = useStore(hiddenApps);
  const say = useSnackbar();
  const hidden = new Set(packages);

  function switchApps(apps: InstalledApp[], on: boolean): void {
    hiddenApps.setState((before) => withHidden(before, apps, on));
  }

  function switchAll(apps: InstalledApp[], on: boolean): void {
    switchApps(apps, on);
    say(`The island ${on ? 'hides' : 'stays'} in ${counted(apps.length, 'app')}`, {
      label: 'Undo',
      onPress: () => hiddenApps.setState({ packages }),
    });
  }

  return (
    <AppSwitchList
      title="Hide list"
      purpose="Switch an app on to hide the island while it is in front. Good for full-screen games and video."
      isOn={({ packageName }) => hidden.has(packageName)}
      onSwitch={(app, on) => switchApps([app], on)}
      onSwitchAll={switchAll}
    />
  );
}
