import { counted } from '@/lib/counted';

import type { Backup } from './format';
import type { Arrival } from './plan';

const MOST_RENAMES_TOLD = 3;

export type BackupPart = 'look' | 'modules' | 'theme' | 'weather' | 'presets' | 'rules' | 'hidden';

function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** A line about each part of a backup. */
export function summarise(backup: Backup): Record<BackupPart, string> {
  const { settings, theme, weather, presets, hiddenApps } = backup;
  const switches = Object.values(backup.modules);
  const appsOff = Object.values(backup.appRules).filter((rule) => !rule.showOnIsland);
  const size = `${settings.widthDp} × ${settings.heightDp} dp`;
  return {
    look: `${capitalised(settings.style)} style, ${size}, island ${settings.enabled ? 'on' : 'off'}`,
    modules: `${switches.filter(Boolean).length} of ${switches.length} on`,
    theme: `${capitalised(theme.theme)}, ${theme.accent} accent`,
    weather: `${capitalised(weather.locationSource)} location, every ${weather.refreshMin} min`,
    presets: presets.length > 0 ? counted(presets.length, 'preset') : 'None',
    rules: appsOff.length > 0 ? `${counted(appsOff.length, 'app')} off` : 'All apps on',
    hidden: hiddenApps.length > 0 ? counted(hiddenApps.length, 'app') : 'Empty',
  };
}

/** What an import will do to the presets. */
export function summariseArrivals(arrivals: Arrival[]): string {
  const added = arrivals.filter(({ alreadyHere }) => !alreadyHere);
  const skipped = arrivals.length - added.length;
  const renames = added
    .filter(({ from, to }) => from.name !== to.name)
    .map(({ from, to }) => `“${from.name}” comes in as “${to.name}”`);
  const untold = renames.splice(MOST_RENAMES_TOLD).length;
  return [
    `${added.length || 'None'} to add${skipped > 0 ? `, ${skipped} already here` : ''}`,
    ...renames,
    ...(untold > 0 ? [`and ${untold} more with a number`] : []),
  ].join('\n');
}
