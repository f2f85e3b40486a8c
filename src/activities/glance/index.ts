import type { Activity } from '@/island/activity';
import { formatTimeOfDay, toLocalTime, type TimeSettings } from '@/lib/localTime';
import { watch } from '@/lib/readable';
import { HOUR } from '@/lib/time';

import { firstCharge, type Charge } from '../battery/charge';
import { chargeSummary } from '../battery/wording';
import { deviceFace, type DeviceFace } from '../bluetooth/devices';
import type { ActivityModule } from '../module';
import type { WeatherReport } from '../weather/report';
import type { Sky } from '../weather/symbols';

export type GlanceTile = { value: string; caption: string } & (
  { about: 'battery'; charge: Charge } | { about: 'weather'; sky: Sky } | { about: 'alarm' }
);

export interface GlancePayload {
  tilesAt(now: number): GlanceTile[];
  devices: DeviceFace[];
}

interface Glance {
  charge: Charge;
  report: WeatherReport | null;
  nextAlarmAt: number | null;
  timeSettings: TimeSettings;
  devices: DeviceFace[];
}

function formatRelativeDay(timestamp: number, now: number, timeZone: string): string {
  const date = toLocalTime(timestamp, timeZone);
  const dayCount = date.diff(toLocalTime(now, timeZone).startOf('day'), 'day');
  return ['Today', 'Tomorrow'][dayCount] ?? date.format(dayCount < 7 ? 'dddd' : 'D MMM');
}

function getTiles(
  { charge, report, nextAlarmAt, timeSettings }: Glance,
  now: number,
): GlanceTile[] {
  const tiles: GlanceTile[] = [
    { about: 'battery', charge, value: `${charge.percent}%`, caption: chargeSummary(charge) },
  ];
  if (report) {
    const caption = report.stale ? `as of ${report.time}` : report.words;
    tiles.push({ about: 'weather', sky: report.sky, value: report.temperature, caption });
  }
  if (nextAlarmAt !== null && nextAlarmAt > now) {
    const value = formatTimeOfDay(nextAlarmAt, timeSettings);
    const caption = formatRelativeDay(nextAlarmAt, now, timeSettings.timeZone);
    tiles.push({ about: 'alarm', value, caption });
  }
  return tiles;
}

function createActivity(glance: Glance): Activity<GlancePayload> {
  return {
    id: 'glance',
    kind: 'glance',
    priority: 0,
    onRequest: true,
    controls: [],
    payload: { tilesAt: (now) => getTiles(glance, now), devices: glance.devices },
    wording: (now) => ({
      source: toLocalTime(now, glance.timeSettings.timeZone).format('ddd D MMM'),
      status: 'At a glance',
      title: '',
      more: [
        ...getTiles(glance, now).map(({ value, caption }) => `${value} ${caption}`),
        ...glance.devices.map(({ name, levelText }) => `${name} ${levelText}`),
      ],
    }),
  };
}

export const glance: ActivityModule<GlancePayload> = {
  switchedBy: null,
  needs: null,

  start({ facts, stores, charge, weather, own }, publish) {
    own(
      watch([charge, weather.status, facts.system, facts.bluetooth, stores.modules], () => {
        const enabledModules = stores.modules.getState();
        const system = facts.system.getState();
        const devices = enabledModules.bluetooth ? facts.bluetooth.getState() : null;
        publish([
          createActivity({
            charge: charge.getState(),
            report: enabledModules.weather ? weather.status.getState().report : null,
            nextAlarmAt: enabledModules.alarms ? system.nextAlarmAt : null,
            timeSettings: system,
            devices: devices?.map(deviceFace) ?? [],
          }),
        ]);
      }),
    );
  },

  preview: (now, timeSettings) =>
    createActivity({
      charge: firstCharge({ percent: 64, charging: false, plug: 'none' }, now),
      report: null,
      nextAlarmAt: now + 8 * HOUR,
      timeSettings,
      devices: [],
    }),
};
