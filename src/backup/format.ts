import dayjs from 'dayjs';
import { z } from 'zod';

import { borderStyle } from '@/borders/catalogue';
import type { StoredData } from '@/stores';
import { appRulesSchema, hiddenAppsSchema } from '@/stores/apps';
import type { Look } from '@/stores/look';
import { modulesSchema } from '@/stores/modules';
import { activePreset } from '@/stores/presetChanges';
import { MOST_PRESETS, presetListSchema } from '@/stores/presets';
import { settingsSchema } from '@/stores/settings';
import { themeChoiceSchema } from '@/stores/theme';
import { weatherSettingsSchema } from '@/stores/weather';

export const BACKUP_FORMAT = 'eyot-backup';
export const BACKUP_VERSION = 1;
export const MOST_BYTES = 1024 * 1024;

/** A backup that cannot be made or taken. Its message is for the owner. */
export class BackupRefusal extends Error {}

export function refusePastMostPresets(total: number): void {
  if (total <= MOST_PRESETS) return;
  throw new BackupRefusal(
    `This would make ${total} presets, and Eyot keeps ${MOST_PRESETS} at most.`,
  );
}

/** The stores' own schemas, which repair what is wrong. Reading a file refuses any repair. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: z
    .string()
    .regex(/^\d{4}-\d\d-\d\d/)
    .refine((time) => dayjs(time).isValid()),
  settings: settingsSchema,
  modules: modulesSchema,
  theme: themeChoiceSchema,
  weather: weatherSettingsSchema.pick({ locationSource: true, units: true, refreshMin: true }),
  presets: presetListSchema.shape.presets,
  appRules: appRulesSchema.shape.rules,
  hiddenApps: hiddenAppsSchema.shape.packages,
});

export type Backup = z.infer<typeof backupSchema>;

function asDrawn<Holder extends Look>(look: Holder): Holder {
  return { ...look, borderStyleId: borderStyle(look.borderStyleId).id };
}

/** An id that names nothing is left behind, so that every backup can be read again. */
export function backupOf(data: StoredData, now: number): Backup {
  const { presets } = data.presets;
  const activePresetId = activePreset({ ...data.settings, presets })?.id ?? null;
  return backupSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(now).toISOString(),
    settings: { ...asDrawn(data.settings), activePresetId },
    modules: data.modules,
    theme: data.theme,
    weather: data.weatherSettings,
    presets: presets.map((one) => ({ ...one, settingsSnapshot: asDrawn(one.settingsSnapshot) })),
    appRules: data.appRules.rules,
    hiddenApps: data.hiddenApps.packages,
  } satisfies Backup);
}
