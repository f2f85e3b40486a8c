import type { InstalledApp, SystemFacts } from '@/phone';
import { showsOnIsland, type AppRules, type HiddenApps } from '@/stores/apps';

/** A rule that is switched back on stays, so that an app with no launcher icon stays listed. */
export function withRules(before: AppRules, apps: InstalledApp[], showOnIsland: boolean): AppRules {
  const changed = apps
    .filter(({ packageName }) => showsOnIsland(before, packageName) !== showOnIsland)
    .map(({ packageName, label }) => [packageName, { label, showOnIsland }] as const);
  return { rules: { ...before.rules, ...Object.fromEntries(changed) } };
}

export function withHidden(before: HiddenApps, apps: InstalledApp[], hides: boolean): HiddenApps {
  const packages = new Set(before.packages);
  for (const { packageName } of apps) packages[hides ? 'add' : 'delete'](packageName);
  return { packages: [...packages] };
}

/** "All off" spares these, so that it cannot cost the owner a call or an alarm. */
export function canRing(
  { packageName }: InstalledApp,
  { defaultDialer, clockApps }: Pick<SystemFacts, 'defaultDialer' | 'clockApps'>,
): boolean {
  return packageName === defaultDialer || clockApps.includes(packageName);
}
