import type { StoredData } from '@/stores';
import { sameLook } from '@/stores/look';
import { nameKey, numberedName, type Preset } from '@/stores/presets';

import { refusePastMostPresets, type Backup } from './format';

/** What becomes of one of a backup's presets. */
export interface Arrival {
  from: Preset;
  /** As it will be on this phone. */
  to: Preset;
  alreadyHere: boolean;
}

export interface ImportPlan {
  changes: Partial<StoredData>;
  arrivals: Arrival[];
}

function arrivalsOf(incoming: Preset[], own: Preset[], newId: () => string): Arrival[] {
  const byName = new Map(own.map((preset) => [nameKey(preset.name), preset]));
  const incomingNames = new Set(incoming.map(({ name }) => nameKey(name)));

  return incoming.map((from) => {
    const isTwin = (other?: Preset): boolean =>
      other !== undefined && sameLook(other.settingsSnapshot, from.settingsSnapshot);
    const sameId = own.find(({ id }) => id === from.id);
    if (sameId && isTwin(sameId)) return { from, to: sameId, alreadyHere: true };

    for (let number = 1; ; number += 1) {
      const name = number === 1 ? from.name : numberedName(from.name, number);
      const namesake = byName.get(nameKey(name));
      if (namesake && isTwin(namesake)) return { from, to: namesake, alreadyHere: true };
      if (namesake || (number > 1 && incomingNames.has(nameKey(name)))) continue;

      const to = { ...from, name, id: sameId ? newId() : from.id };
      byName.set(nameKey(name), to);
      return { from, to, alreadyHere: false };
    }
  });
}

/** A backup replaces the settings and the app lists. To the presets it only adds. */
export function planImport(backup: Backup, data: StoredData, newId: () => string): ImportPlan {
  const own = data.presets.presets;
  const arrivals = arrivalsOf(backup.presets, own, newId);
  const presets = [...own, ...arrivals.flatMap(({ to, alreadyHere }) => (alreadyHere ? [] : [to]))];
  refusePastMostPresets(presets.length);

  const active = arrivals.find(({ from }) => from.id === backup.settings.activePresetId);
  return {
    arrivals,
    changes: {
      settings: { ...backup.settings, activePresetId: active?.to.id ?? null },
      modules: backup.modules,
      theme: backup.theme,
      weatherSettings: { ...data.weatherSettings, ...backup.weather },
      presets: { presets },
      appRules: { rules: backup.appRules },
      hiddenApps: { packages: backup.hiddenApps },
    },
  };
}
