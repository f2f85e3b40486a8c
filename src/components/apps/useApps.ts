import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { listApps, type ListedApp } from '@/apps/list';
import type { InstalledApp } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';
import type { Stores } from '@/stores';

export interface AppListing {
  /** Of the phone's own list. The apps that Eyot knows by other means are listed regardless. */
  state: 'loading' | 'failed' | 'empty' | 'ready';
  apps: ListedApp[];
  retry(): void;
}

function storedApps({ appRules, hiddenApps }: Stores): InstalledApp[] {
  const rules = Object.entries(appRules.getState().rules);
  return [
    ...rules.map(([packageName, { label }]) => ({ packageName, label })),
    ...hiddenApps.getState().packages.map((packageName) => ({ packageName, label: '' })),
  ];
}

/** The launcher's apps, those that have posted, and those that the owner has made a choice for. */
export function useApps(): AppListing {
  const { phone, facts, feed, stores } = useRuntime();
  const granted = useStore(facts.access, (access) => access.granted.appList);
  const appOpen = useStore(facts.appOpen);
  const posting = useStore(feed.postingApps);
  // Read once, so that a row never leaves under the finger that switched it.
  const [stored] = useState(() => storedApps(stores));
  const [installed, setInstalled] = useState<InstalledApp[] | 'loading' | 'failed'>('loading');
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!appOpen) return;
    let wanted = true;
    phone.apps.list().then(
      (apps) => wanted && setInstalled(apps),
      () => wanted && setInstalled('failed'),
    );
    return () => {
      wanted = false;
    };
  }, [phone, appOpen, granted, attempt]);

  function retry(): void {
    setInstalled('loading');
    setAttempt(attempt + 1);
  }

  if (installed === 'loading') return { state: installed, apps: [], retry };
  const launchable = installed === 'failed' ? [] : installed;
  const posted = Object.entries(posting).map(([packageName, label]) => ({ packageName, label }));
  const apps = listApps([...launchable, ...posted, ...stored], phone.identity.packageName);
  if (launchable.length > 0) return { state: 'ready', apps, retry };
  return { state: granted && installed === 'failed' ? 'failed' : 'empty', apps, retry };
}
