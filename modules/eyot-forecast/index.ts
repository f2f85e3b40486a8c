import { create, type AxiosResponse } from 'axios';

import { clamp } from '@/lib/numbers';
import { HOUR, MINUTE, SECOND } from '@/lib/time';
import type { AppIdentity, WeatherResult, WeatherSource } from '@/phone';

import { parseForecast, weatherAt, type Forecast } from './forecast';

const FIRST_BACK_OFF_MS = 5 * MINUTE;
const LONGEST_BACK_OFF_MS = 24 * HOUR;
const LONGEST_EXPIRY_MS = 6 * HOUR;

const NOT_MODIFIED = 304;
const FORBIDDEN = 403;
const TOO_MANY_REQUESTS = 429;

export interface ForecastClientOptions {
  endpoint: string;
  identity: Pick<AppIdentity, 'packageName' | 'version'>;
  /** An address or site at which the provider can reach whoever ships this build. */
  contact?: string | null;
  now(): number;
  timeoutMs?: number;
}

interface Fetched {
  place: string;
  forecast: Forecast;
  lastModified: string | undefined;
  expiresAt: number;
}

type BackOff = Required<Exclude<WeatherResult, { status: 'ok' }>>;

/** How far a date header lies ahead of the server's own clock, since the phone's may be wrong. */
function msAhead({ headers }: AxiosResponse, name: string): number {
  return Date.parse(String(headers[name])) - Date.parse(String(headers.date)) || 0;
}

function waitAfter(response: AxiosResponse, earlierRefusals: number): number {
  if (response.status === FORBIDDEN) return LONGEST_BACK_OFF_MS;
  const asked =
    Number(response.headers['retry-after']) * SECOND || msAhead(response, 'retry-after');
  return Math.min(Math.max(FIRST_BACK_OFF_MS * 2 ** earlierRefusals, asked), LONGEST_BACK_OFF_MS);
}

/** A client for MET Norway's Locationforecast 2.0 that keeps to its terms of service. */
export function createForecastClient(options: ForecastClientOptions): WeatherSource {
  const { endpoint, identity, contact, now, timeoutMs = 10 * SECOND } = options;
  const about = [identity.packageName, contact].filter(Boolean).join('; ');
  const http = create({
    timeout: timeoutMs,
    validateStatus: null,
    withCredentials: false,
    headers: { 'User-Agent': `Eyot/${identity.version} (${about})` },
  });
  let last: Fetched | null = null;
  let backOff: BackOff | null = null;
  let refusals = 0;
  let lastAsked = -Infinity;

  /** A clock that is set back must not lengthen a wait. */
  function followClock(): void {
    const setBackMs = Math.max(lastAsked - now(), 0);
    lastAsked = now();
    last &&= { ...last, expiresAt: last.expiresAt - setBackMs };
    backOff &&= { ...backOff, retryAt: backOff.retryAt - setBackMs };
  }

  function resultOf({ forecast, expiresAt }: Fetched, lat: number, lon: number): WeatherResult {
    const weather = weatherAt(forecast, now());
    if (!weather) return { status: 'unreadable' };
    return { status: 'ok', reading: { lat, lon, ...weather, expiresAt } };
  }

  function turnedAway(response: AxiosResponse): WeatherResult {
    const serverFault = response.status >= 500;
    const status = serverFault ? 'unreachable' : 'refused';
    // Any other refusal is about this request, so another place may be asked for at once.
    if (!serverFault && ![FORBIDDEN, TOO_MANY_REQUESTS].includes(response.status))
      return { status };
    backOff = { status, retryAt: now() + waitAfter(response, refusals++) };
    return backOff;
  }

  return {
    async fetch(lat, lon) {
      followClock();
      const params = { lat: lat.toFixed(2), lon: lon.toFixed(2) };
      const place = `${params.lat} ${params.lon}`;
      const known = last?.place === place ? last : null;
      if (known && now() < known.expiresAt) return resultOf(known, lat, lon);
      if (backOff && now() < backOff.retryAt) return backOff;

      const headers = { 'If-Modified-Since': known?.lastModified };
      const response = await http.get<unknown>(endpoint, { params, headers }).catch(() => null);
      if (!response) return { status: 'unreachable' };
      if (response.status >= 400) return turnedAway(response);

      const unchanged = response.status === NOT_MODIFIED ? known : null;
      const forecast = unchanged?.forecast ?? parseForecast(response.data);
      if (!forecast) return { status: 'unreadable' };
      refusals = 0;
      last = {
        place,
        forecast,
        lastModified: response.headers['last-modified'] ?? unchanged?.lastModified,
        expiresAt: now() + clamp(msAhead(response, 'expires'), 0, LONGEST_EXPIRY_MS),
      };
      return resultOf(last, lat, lon);
    },
  };
}
