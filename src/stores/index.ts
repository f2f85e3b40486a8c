import type { z } from 'zod';

import type { Phone } from '@/phone';

import { appRulesSchema, hiddenAppsSchema } from './apps';
import { crashLogSchema } from './crashes';
import { modulesSchema } from './modules';
import { presetListSchema } from './presets';
import { openSavedStores, type SavedStores } from './saving';
import { settingsSchema } from './settings';
import { setupSchema } from './setup';
import { themeChoiceSchema } from './theme';
import { weatherCacheSchema, weatherSettingsSchema } from './weather';

const SCHEMAS = {
  settings: settingsSchema,
  modules: modulesSchema,
  presets: presetListSchema,
  appRules: appRulesSchema,
  hiddenApps: hiddenAppsSchema,
  weatherSettings: weatherSettingsSchema,
  weatherCache: weatherCacheSchema,
  theme: themeChoiceSchema,
  setup: setupSchema,
  crashes: crashLogSchema,
};

export type StoreName = keyof typeof SCHEMAS;
export type StoredData = { [Name in StoreName]: z.infer<(typeof SCHEMAS)[Name]> };

/** What the owner chose. Each store holds plain data and saves itself on `setState`. */
export type Stores = SavedStores<StoredData>;

export function openStores(phone: Pick<Phone, 'storage' | 'clock'>): Promise<Stores> {
  return openSavedStores<StoredData>(phone, SCHEMAS);
}

/** What all of the stores hold now. */
export function dataOf(stores: Stores): StoredData {
  const names = Object.keys(SCHEMAS) as StoreName[];
  return Object.fromEntries(names.map((name) => [name, stores[name].getState()])) as StoredData;
}
