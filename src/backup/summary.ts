import { counted } from '@/lib/counted';

import type { Backup } from './format';
import type { Arrival } from './plan';

const MOST_RENAMES_TOLD = 3;

export type BackupPart = 'look' | 'modules' | 'theme' | 'weather' | 'presets' | 'rules' | 'hidden';

/** A line about each part of a backup. */
export function summarise(backup: Backup): Record<BackupPart, string> {
  const { settings, theme, weather } = backup;
  const switches = Object.values(backup.modules);
  const appsOff = Object.values(backup.appRules).filter((rule) => !rule.showOnIsland);
  const lines = {
    look: `${settings.style} style, ${settings.widthDp} × ${settings.heightDp} dp, island ${settings.enabled ? 'on' : 'off'}`,
    theme: `${theme.theme}, ${theme.accent} accent`,
    weather: `${weather.locationSource} location, every ${weather.refreshMin} min`,
  };
  const sentence = (line: string): string => line.charAt(0).toUpperCase() + line.slice(1);
  return {
    look: sentence(lines.look),
    modules: `${switches.filter(Boolean).length} of ${switches.length} on`,
    theme: sentence(lines.theme),
    weather: sentence(lines.weather),
    presets: counted(backup.presets.length, 'preset'),
    rules: `${counted(appsOff.length, 'app')} off`,
    hidden: counted(backup.hiddenApps.length, 'app'),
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
