import { z } from 'zod';

export const appRulesSchema = z.object({
  /** By package. An app with no rule shows on the island. */
  rules: z.record(z.string(), z.object({ label: z.string(), showOnIsland: z.boolean() })).catch({}),
});

export const hiddenAppsSchema = z.object({
  /** The island hides while one of these is in front. */
  packages: z.array(z.string()).catch([]),
});

export type AppRules = z.infer<typeof appRulesSchema>;
export type HiddenApps = z.infer<typeof hiddenAppsSchema>;

export function showsOnIsland({ rules }: AppRules, packageName: string): boolean {
  return rules[packageName]?.showOnIsland ?? true;
}
