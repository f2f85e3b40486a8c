import type { Charge } from '@/activities/battery/charge';
import { chargeSummary } from '@/activities/battery/wording';
import { deviceFace } from '@/activities/bluetooth/devices';
import { ACTIVITY_MODULES } from '@/activities/registry';
import type { WeatherStatus } from '@/activities/weather/service';
import type { Activity } from '@/island/activity';
import { counted } from '@/lib/counted';
import { formatTimeOfDay } from '@/lib/localTime';
import type { AccessFacts, BluetoothDevice, PermissionName, SystemFacts } from '@/phone';
import type { ModuleName, ModuleSwitches } from '@/stores/modules';
import type { Tone } from '@/theme/palette';

/** What is going on, as far as the modules' tiles and screens tell of it. */
export interface Situation {
  switches: ModuleSwitches;
  access: AccessFacts;
  system: SystemFacts;
  activities: Activity[];
  charge: Charge;
  weather: WeatherStatus;
  devices: BluetoothDevice[];
  /** Null until the list has been read. */
  apps: { shown: number; all: number } | null;
}

export interface Summary {
  text: string;
  tone: Tone;
}

interface LiveLine {
  title: string;
  detail?: string;
  value?: string;
}

export function missingNeed(name: ModuleName, { granted }: AccessFacts): PermissionName | null {
  const { needs } = ACTIVITY_MODULES[name];
  return needs && !granted[needs] ? needs : null;
}

/** Why a module can show nothing, if that is so. */
export function obstacleOf(name: ModuleName, situation: Situation): Summary | null {
  const { switches, access, weather } = situation;
  if (!switches[name]) return { text: 'Off', tone: 'muted' };
  if (missingNeed(name, access)) return { text: 'Needs access', tone: 'danger' };
  if (ACTIVITY_MODULES[name].needs === 'notificationAccess' && !access.listenerConnected) {
    return { text: 'Not connected', tone: 'caution' };
  }
  return name === 'weather' && !weather.place ? { text: 'Set location', tone: 'caution' } : null;
}

function activitiesOf(name: ModuleName, { activities }: Situation): Activity[] {
  return activities.filter(({ kind }) => kind === name);
}

function formatNextAlarm(system: SystemFacts): string | null {
  return system.nextAlarmAt === null ? null : formatTimeOfDay(system.nextAlarmAt, system);
}

const NEWS: Record<
  ModuleName,
  (situation: Situation, first?: Activity) => string | null | undefined
> = {
  music: (_, song) => song && (song.still ? 'Paused' : 'Playing'),
  notifications: ({ apps }) =>
    apps && (apps.shown === apps.all ? 'All apps' : `${apps.shown} of ${counted(apps.all, 'app')}`),
  calls: (_, call) => call && (call.ringing ? 'Ringing' : 'In a call'),
  weather: ({ weather: { report } }) =>
    report ? `${report.temperature}, ${report.time}` : 'No forecast',
  battery: ({ charge }) => `${charge.percent}%`,
  bluetooth: ({ devices }) => (devices.length > 0 ? counted(devices.length, 'device') : null),
  recording: (_, recording) => recording && 'Under way',
  navigation: (_, route) => route && 'Under way',
  alarms({ system }, timepiece) {
    if (timepiece) return timepiece.ringing ? 'Ringing' : timepiece.still ? 'Paused' : 'Running';
    const next = formatNextAlarm(system);
    return next && `Next ${next}`;
  },
};

/** A word or two for a module's tile. */
export function summaryOf(name: ModuleName, situation: Situation): Summary {
  const text = NEWS[name](situation, activitiesOf(name, situation)[0]) ?? 'Ready';
  return obstacleOf(name, situation) ?? { text, tone: 'muted' };
}

export function liveLinesOf(name: ModuleName, situation: Situation, now: number): LiveLine[] {
  const { charge, devices, system, weather } = situation;
  if (name === 'battery') return [{ title: chargeSummary(charge), value: `${charge.percent}%` }];
  if (name === 'bluetooth') {
    return devices
      .map(deviceFace)
      .map((device) => ({ title: device.name, detail: device.kindName, value: device.levelText }));
  }
  if (name === 'weather') {
    const { report } = weather;
    if (!report) return [];
    return [{ title: report.words, detail: `As of ${report.time}`, value: report.temperature }];
  }
  const lines = activitiesOf(name, situation)
    .map((activity) => activity.wording(now))
    .map(({ title, source }) => ({ title, detail: source }));
  const next = name === 'alarms' && formatNextAlarm(system);
  return next ? [...lines, { title: 'Next alarm', value: next }] : lines;
}
