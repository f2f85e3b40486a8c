import { z } from 'zod';

import type { WeatherReading } from '@/phone';

const period = z
  .object({ summary: z.object({ symbol_code: z.string().max(60) }) })
  .optional()
  .catch(undefined);

const step = z.object({
  time: z.iso.datetime(),
  data: z.object({
    instant: z.object({
      details: z.object({ air_temperature: z.number().min(-100).max(70).optional() }),
    }),
    next_1_hours: period,
    next_6_hours: period,
    next_12_hours: period,
  }),
});

const body = z.object({ properties: z.object({ timeseries: z.array(step) }) });

export type Forecast = z.infer<typeof step>[];

/** Null for anything that is not a Locationforecast 2.0 body. */
export function parseForecast(data: unknown): Forecast | null {
  return body.safeParse(data).data?.properties.timeseries ?? null;
}

/** From the latest step that has begun, else the first. */
export function weatherAt(
  forecast: Forecast,
  now: number,
): Pick<WeatherReading, 'temperatureC' | 'symbolCode'> | null {
  const data = (forecast.findLast(({ time }) => Date.parse(time) <= now) ?? forecast[0])?.data;
  const temperatureC = data?.instant.details.air_temperature;
  if (!data || temperatureC === undefined) return null;
  const soonest = data.next_1_hours ?? data.next_6_hours ?? data.next_12_hours;
  return { temperatureC, symbolCode: soonest?.summary.symbol_code ?? '' };
}
