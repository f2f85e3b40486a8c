import { z } from 'zod';

import { listField, switchField } from './fields';

const packageName = z.string().regex(/^[a-z]\w*(\.\w+)*$/i);
const rule = z.object({ label: z.string().catch(''), showOnIsland: switchField(true) });

export const appRulesSchema = z.object({
  /** By package. An app with no rule shows on the island. */
  rules: z
    .record(z.string(), z.unknown())
    .transform((rules): unknown => Object.entries(rules))
    .pipe(listField(z.tuple([packageName, rule])))
    .transform((entries) => Object.fromEntries(entries))
    .catch({}),
});

export const hiddenAppsSchema = z.object({
  /** The island hides while one of these is in front. */
  packages: listField(packageName),
});

export type AppRules = z.infer<typeof appRulesSchema>;
export type HiddenApps = z.infer<typeof hiddenAppsSchema>;

export function showsOnIsland({ rules }: AppRules, packageName: string): boolean {
  return rules[packageName]?.showOnIsland ?? true;
}
