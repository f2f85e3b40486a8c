import { formatTimeOfDay, type TimeSettings } from '@/lib/localTime';
import type { CachedReading } from '@/stores/weather';

import { conditionsFor, type Conditions } from './symbols';

export type Units = 'c' | 'f';

const FAHRENHEIT_REGIONS = /^[a-z]+(-[a-z]{4})?-(US|PR|GU|VI|AS|MP|BS|BZ|KY|PW|FM|MH|LR)\b/i;

/** Android 14 and later add the owner's own choice to the locale, as `-u-mu-celsius`. */
export function unitsOfLocale(locale: string): Units {
  const chosen = /-mu-(\w+)/.exec(locale)?.[1];
  const fahrenheit = chosen ? chosen === 'fahrenhe' : FAHRENHEIT_REGIONS.test(locale);
  return fahrenheit ? 'f' : 'c';
}

/** A reading in words. */
export interface WeatherReport extends Conditions {
  /** Such as `18°`. */
  temperature: string;
  fetchedAt: number;
  /** The time of day of `fetchedAt`. */
  time: string;
  /** It could not be brought up to date, so it shows with its time. */
  stale: boolean;
}

export function createReport(
  { temperatureC, symbolCode, fetchedAt }: Omit<CachedReading, 'lat' | 'lon' | 'expiresAt'>,
  { units, timeSettings, stale }: { units: Units; timeSettings: TimeSettings; stale: boolean },
): WeatherReport {
  const degrees = units === 'f' ? (temperatureC * 9) / 5 + 32 : temperatureC;
  return {
    ...conditionsFor(symbolCode),
    temperature: `${Math.round(degrees)}°`.replace('-', '−'),
    fetchedAt,
    time: formatTimeOfDay(fetchedAt, timeSettings),
    stale,
  };
}
