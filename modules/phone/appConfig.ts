import { z } from 'zod';

/** What the phone needs of app.json. */
export const appConfigSchema = z.object({
  version: z.string(),
  android: z.object({ package: z.string() }),
  extra: z.object({
    forecast: z.object({
      endpoint: z.string().startsWith('https://'),
      contact: z.string().optional(),
    }),
  }),
});
