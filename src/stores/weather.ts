import { z } from 'zod';

const coordinates = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const REFRESH_MINUTES = [30, 60, 120] as const;

export const weatherSettingsSchema = z.object({
  locationSource: z.enum(['device', 'manual']).catch('device'),
  manualPlace: coordinates.nullable().catch(null),
  /** Null follows the phone's region. */
  units: z.enum(['c', 'f']).nullable().catch(null),
  refreshMin: z.literal(REFRESH_MINUTES).catch(60),
});

export const weatherCacheSchema = z.object({
  /** The last coarse position, kept because it can be read only while the app is open. */
  devicePlace: coordinates.nullable().catch(null),
  reading: coordinates
    .extend({
      temperatureC: z.number(),
      symbolCode: z.string(),
      fetchedAt: z.number(),
      expiresAt: z.number(),
    })
    .nullable()
    .catch(null),
});

export type WeatherSettings = z.infer<typeof weatherSettingsSchema>;
export type WeatherCache = z.infer<typeof weatherCacheSchema>;
export type CachedReading = NonNullable<WeatherCache['reading']>;
