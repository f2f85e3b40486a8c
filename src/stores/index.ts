import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Phone } from '@/phone';

import { appRulesSchema, hiddenAppsSchema, type AppRules, type HiddenApps } from './apps';
import { modulesSchema, type ModuleSwitches } from './modules';
import { settingsSchema, type Settings } from './settings';
import { setupSchema, type Setup } from './setup';
import { themeChoiceSchema, type ThemeChoice } from './theme';
import {
  weatherCacheSchema,
  weatherSettingsSchema,
  type WeatherCache,
  type WeatherSettings,
} from './weather';

/** What the owner chose. Each store holds plain data and saves itself on `setState`. */
export interface Stores {
  settings: StoreApi<Settings>;
  modules: StoreApi<ModuleSwitches>;
  appRules: StoreApi<AppRules>;
  hiddenApps: StoreApi<HiddenApps>;
  weatherSettings: StoreApi<WeatherSettings>;
  weatherCache: StoreApi<WeatherCache>;
  theme: StoreApi<ThemeChoice>;
  setup: StoreApi<Setup>;
}

export async function openStores({ storage }: Pick<Phone, 'storage' | 'clock'>): Promise<Stores> {
  async function open<Data>(name: string, schema: z.ZodType<Data>): Promise<StoreApi<Data>> {
    const key = `eyot.${name}`;
    const text = await storage.get(key);
    const store = createStore(() => schema.parse(text === null ? {} : JSON.parse(text).data));
    store.subscribe((data) => void storage.set({ [key]: JSON.stringify({ version: 1, data }) }));
    return store;
  }

  return {
    settings: await open('settings', settingsSchema),
    modules: await open('modules', modulesSchema),
    appRules: await open('appRules', appRulesSchema),
    hiddenApps: await open('hiddenApps', hiddenAppsSchema),
    weatherSettings: await open('weatherSettings', weatherSettingsSchema),
    weatherCache: await open('weatherCache', weatherCacheSchema),
    theme: await open('theme', themeChoiceSchema),
    setup: await open('setup', setupSchema),
  };
}
