import { z } from 'zod';

import type { StoredData } from '@/stores';
import { appRulesSchema, hiddenAppsSchema } from '@/stores/apps';
import { modulesSchema } from '@/stores/modules';
import { activePreset } from '@/stores/presetChanges';
import { presetListSchema } from '@/stores/presets';
import { settingsSchema } from '@/stores/settings';
import { themeChoiceSchema } from '@/stores/theme';
import { weatherSettingsSchema } from '@/stores/weather';

export const BACKUP_FORMAT = 'eyot-backup';
export const BACKUP_VERSION = 1;
export const MOST_BYTES = 1024 * 1024;

/** A backup that cannot be made or taken. Its message is for the owner. */
export class BackupRefusal extends Error {}

/** The stores' own schemas, which repair what is wrong. Reading a file refuses any repair. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime({ offset: true }),
  settings: settingsSchema,
  modules: modulesSchema,
  theme: themeChoiceSchema,
  weather: weatherSettingsSchema.pick({ locationSource: true, units: true, refreshMin: true }),
  presets: presetListSchema.shape.presets,
  appRules: appRulesSchema.shape.rules,
  hiddenApps: hiddenAppsSchema.shape.packages,
});

export type Backup = z.infer<typeof backupSchema>;

export function backupOf(data: StoredData, now: number): Backup {
  const { settings, presets } = data;
  return backupSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(now).toISOString(),
    settings: {
      ...settings,
      activePresetId: activePreset({ ...settings, ...presets })?.id ?? null,
    },
    modules: data.modules,
    theme: data.theme,
    weather: data.weatherSettings,
    presets: presets.presets,
    appRules: data.appRules.rules,
    hiddenApps: data.hiddenApps.packages,
  } satisfies Backup);
}
