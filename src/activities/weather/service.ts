import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { islandRuns } from '@/island/queue/conditions';
import { movableDeadline } from '@/lib/deadline';
import { watch, type Readable } from '@/lib/readable';
import { MINUTE } from '@/lib/time';
import type { Coordinates, WeatherResult } from '@/phone';
import type { CachedReading } from '@/stores/weather';

import type { Basics } from '../module';
import { choosePlace, samePlace } from './place';
import { followPosition } from './position';
import { createReport, unitsOfLocale, type Units, type WeatherReport } from './report';

const FIRST_RETRY_MS = 5 * MINUTE;
/** A reading is not called stale while an ordinary refresh is under way. */
const GRACE_MS = MINUTE;

export type WeatherFailure = Exclude<WeatherResult['status'], 'ok'>;
export type RefreshOutcome = 'updated' | 'upToDate' | 'offline' | 'noPlace' | WeatherFailure;

export interface WeatherStatus {
  /** Null means "Set location". */
  place: Coordinates | null;
  report: WeatherReport | null;
  units: Units;
  /** How the last attempt failed, if it did. */
  failure: WeatherFailure | null;
}

export interface WeatherService {
  status: Readable<WeatherStatus>;
  /** For "Refresh now": waits only for the provider's own expiry. */
  refreshNow(): Promise<RefreshOutcome>;
  /** For the background task: settles once a refresh that was due has ended. */
  refreshIfDue(): Promise<void>;
}

export function startWeather(basics: Basics): WeatherService {
  const { phone, facts, stores, own } = basics;
  const status = createStore<WeatherStatus>(() => ({
    place: null,
    report: null,
    units: 'c',
    failure: null,
  }));
  const locate = followPosition(basics);
  const reviewAt = movableDeadline(phone.clock, review);
  let fetching: Promise<RefreshOutcome> | null = null;
  let setback: { failure: WeatherFailure; count: number; at: number; retryAt: number } | null =
    null;
  let stopped = false;

  function intervalMs(): number {
    return stores.weatherSettings.getState().refreshMin * MINUTE;
  }

  function dueAt(reading: CachedReading | null, now: number): number {
    // A reading from the future means that the clock was set back.
    if (!reading || reading.fetchedAt > now) return now;
    return Math.max(reading.fetchedAt + intervalMs(), reading.expiresAt);
  }

  function take(place: Coordinates, result: WeatherResult): void {
    const now = phone.clock.now();
    if (result.status === 'ok') {
      const { temperatureC, symbolCode, expiresAt = now } = result.reading;
      setback = null;
      stores.weatherCache.setState({
        reading: { ...place, temperatureC, symbolCode, fetchedAt: now, expiresAt },
      });
    } else {
      const count = setback?.count ?? 0;
      const retryAt = result.retryAt ?? now + Math.min(FIRST_RETRY_MS * 2 ** count, intervalMs());
      setback = { failure: result.status, count: count + 1, at: now, retryAt };
    }
  }

  function fetchFor(place: Coordinates): Promise<RefreshOutcome> {
    fetching ??= phone.weather.fetch(place.lat, place.lon).then((result) => {
      if (!stopped && samePlace(place, status.getState().place)) take(place, result);
      fetching = null;
      review();
      // If the place changed meanwhile, the fetch for the new one has the answer.
      return fetching ?? (result.status === 'ok' ? 'updated' : result.status);
    });
    return fetching;
  }

  function review(): void {
    if (stopped) return;
    const now = phone.clock.now();
    const last = status.getState();
    const access = facts.access.getState();
    const online = facts.online.getState();
    const settings = stores.weatherSettings.getState();
    const { devicePlace, reading } = stores.weatherCache.getState();
    const system = facts.system.getState();

    const place = choosePlace(settings, access.granted.location ? devicePlace : null);
    if (reading && !samePlace(reading, place)) {
      return stores.weatherCache.setState({ reading: null });
    }
    const moved = !samePlace(place, last.place);
    const clockSetBack = setback !== null && setback.at > now;
    if (moved || clockSetBack || (!online && setback?.failure === 'unreachable')) setback = null;

    const units = settings.units ?? unitsOfLocale(system.locale);
    const stale = !online || setback !== null || now > dueAt(reading, now) + GRACE_MS;
    const report = reading && createReport(reading, { units, timeSettings: system, stale });
    const next: WeatherStatus = {
      place: moved ? place : last.place,
      report: shallow(report, last.report) ? last.report : report,
      units,
      failure: setback?.failure ?? null,
    };
    if (!shallow(next, last)) status.setState(next);

    // The provider's terms allow a fetch only while the app is in use.
    const inUse =
      stores.modules.getState().weather &&
      islandRuns(stores.settings.getState(), access) &&
      facts.screen.getState().on;
    if (!place || !online || !inUse) return reviewAt(null);
    const fetchAt = Math.max(dueAt(reading, now), setback?.retryAt ?? now);
    reviewAt(fetchAt > now ? fetchAt : null);
    if (fetchAt <= now) void fetchFor(place);
  }

  const { settings, modules, weatherSettings, weatherCache } = stores;
  const { access, online, screen, system } = facts;
  own(
    watch(
      [settings, modules, weatherSettings, weatherCache, access, online, screen, system],
      review,
    ),
  );
  own(() => {
    stopped = true;
    reviewAt(null);
  });

  return {
    status,
    async refreshNow() {
      await locate();
      const { place } = status.getState();
      const { reading } = weatherCache.getState();
      if (!place) return 'noPlace';
      if (!online.getState()) return 'offline';
      const now = phone.clock.now();
      const fresh = reading && reading.fetchedAt <= now && now < reading.expiresAt;
      return fresh ? 'upToDate' : fetchFor(place);
    },
    async refreshIfDue() {
      review();
      await fetching;
    },
  };
}
