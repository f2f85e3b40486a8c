import type { Activity } from '@/island/activity';
import { watch } from '@/lib/readable';

import { launchControl } from '../controls';
import type { ActivityModule } from '../module';
import { createReport, type WeatherReport } from './report';

export interface WeatherPayload {
  /** Null while there is no place to report on. */
  report: WeatherReport | null;
}

const WEATHER = { id: 'weather', kind: 'weather', priority: 10, ambient: true, still: true };

function reported(report: WeatherReport): Activity<WeatherPayload> {
  return {
    ...WEATHER,
    controls: [],
    payload: { report },
    wording: () => ({
      source: 'Weather',
      status: `${report.stale ? 'as of' : 'Updated'} ${report.time}`,
      title: report.words,
      detail: 'MET Norway',
      value: report.temperature,
    }),
  };
}

export const weather: ActivityModule<WeatherPayload> = {
  switchedBy: 'weather',
  needs: null,

  start({ phone, facts, stores, weather: { status }, own }, publish) {
    const askForPlace: Activity<WeatherPayload> = {
      ...WEATHER,
      letsIslandRest: true,
      controls: [{ ...launchControl(phone, phone.identity.packageName), label: 'Open Eyot' }],
      payload: { report: null },
      wording: () => ({
        source: 'Weather',
        title: 'Set location',
        detail: 'Choose a place to see its weather',
      }),
    };
    let edition = 0;

    own(
      status.subscribe(({ report }, { report: last }) => {
        if (report?.fetchedAt !== last?.fetchedAt || (report?.stale && !last?.stale)) edition += 1;
      }),
    );
    own(
      facts.screen.subscribe(({ locked }, last) => {
        if (last.locked && !locked) edition += 1;
      }),
    );
    own(
      watch([status, facts.screen, stores.settings], () => {
        const { place, report } = status.getState();
        if (!place) return publish([askForPlace]);
        const letsIslandRest = !stores.settings.getState().weatherStaysShowing;
        publish(report ? [{ ...reported(report), edition, letsIslandRest }] : []);
      }),
    );
  },

  preview: (now, timeSettings) =>
    reported(
      createReport(
        { temperatureC: 18, symbolCode: 'partlycloudy_day', fetchedAt: now },
        { units: 'c', timeSettings, stale: false },
      ),
    ),
};
