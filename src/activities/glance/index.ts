import dayjs from 'dayjs';

import type { Activity } from '@/island/activity';
import { watch } from '@/lib/readable';
import { formatTimeOfDay, HOUR } from '@/lib/time';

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
  uses24Hour: boolean;
  devices: DeviceFace[];
}

function dayOf(at: number, now: number): string {
  const days = dayjs(at).startOf('day').diff(dayjs(now).startOf('day'), 'day');
  return ['Today', 'Tomorrow'][days] ?? dayjs(at).format(days < 7 ? 'dddd' : 'D MMM');
}

function tilesOf({ charge, report, nextAlarmAt, uses24Hour }: Glance, now: number): GlanceTile[] {
  const tiles: GlanceTile[] = [
    { about: 'battery', charge, value: `${charge.percent}%`, caption: chargeSummary(charge) },
  ];
  if (report) {
    const caption = report.stale ? `as of ${report.time}` : report.words;
    tiles.push({ about: 'weather', sky: report.sky, value: report.temperature, caption });
  }
  if (nextAlarmAt !== null && nextAlarmAt > now) {
    const value = formatTimeOfDay(nextAlarmAt, uses24Hour);
    tiles.push({ about: 'alarm', value, caption: dayOf(nextAlarmAt, now) });
  }
  return tiles;
}

function shown(glance: Glance): Activity<GlancePayload> {
  return {
    id: 'glance',
    kind: 'glance',
    priority: 0,
    onRequest: true,
    controls: [],
    payload: { tilesAt: (now) => tilesOf(glance, now), devices: glance.devices },
    wording: (now) => ({
      source: dayjs(now).format('ddd D MMM'),
      status: 'At a glance',
      title: '',
      more: [
        ...tilesOf(glance, now).map(({ value, caption }) => `${value} ${caption}`),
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
        const on = stores.modules.getState();
        const { nextAlarmAt, uses24Hour } = facts.system.getState();
        const devices = on.bluetooth ? facts.bluetooth.getState() : null;
        publish([
          shown({
            charge: charge.getState(),
            report: on.weather ? weather.status.getState().report : null,
            nextAlarmAt: on.alarms ? nextAlarmAt : null,
            uses24Hour,
            devices: devices?.map(deviceFace) ?? [],
          }),
        ]);
      }),
    );
  },

  preview: (now, uses24Hour = true) =>
    shown({
      charge: firstCharge({ percent: 64, charging: false, plug: 'none' }, now),
      report: null,
      nextAlarmAt: now + 8 * HOUR,
      uses24Hour,
      devices: [],
    }),
};
