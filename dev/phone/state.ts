import {
  PERMISSION_NAMES,
  type BatteryFacts,
  type BluetoothDevice,
  type Contact,
  type Coordinates,
  type InstalledApp,
  type MediaSession,
  type PermissionName,
  type SystemFacts,
  type VitalPermission,
} from '@/phone';

export const OWN_PACKAGE = 'app.eyot';
export const DIALER_PACKAGE = 'com.android.dialer';
export const CLOCK_PACKAGE = 'com.android.deskclock';
export const DEVICE_PLACE: Coordinates = { lat: 52.5, lon: 13.4 };

export type Grants = Record<PermissionName, boolean>;
export type CameraPosition = 'centre' | 'corner' | 'notch' | 'none';
export type WeatherMode = 'ok' | 'slow' | 'timeout' | 'fail' | 'unreadable' | 'refuse';

/** The world that Eyot runs in. What Eyot may know of it depends on `granted`. */
export interface PhoneState extends SystemFacts {
  /** Of the upright screen. */
  size: { width: number; height: number };
  camera: CameraPosition;
  landscape: boolean;
  screenOn: boolean;
  locked: boolean;
  online: boolean;
  doNotDisturb: boolean;
  /** The package in front; null for the home screen. */
  foreground: string | null;
  battery: BatteryFacts;
  bluetooth: BluetoothDevice[];
  media: MediaSession[];
  apps: InstalledApp[];
  /** By phone number. */
  contacts: Record<string, Contact>;
  position: Coordinates | null;
  granted: Grants;
  /** False leaves a granted service unconnected. */
  accessibilityBound: boolean;
  listenerBound: boolean;
  batteryRestricted: boolean;
  advancedProtection: boolean;
  /** What Eyot last passed to `noticeLossOf`. */
  watchedForLoss: VitalPermission[];
  weather: WeatherMode;
  storageFails: boolean;
  /** Commands that begin with one of these words fail. */
  refused: string[];
}

export function everyGrant(granted: boolean): Grants {
  return Object.fromEntries(PERMISSION_NAMES.map((name) => [name, granted])) as Grants;
}

export const FRESH_PHONE: PhoneState = {
  size: { width: 390, height: 844 },
  camera: 'centre',
  landscape: false,
  screenOn: true,
  locked: false,
  online: true,
  doNotDisturb: false,
  foreground: null,
  locale: 'en-GB',
  timeZone: 'UTC',
  uses24Hour: true,
  batterySaver: false,
  reduceMotion: false,
  lockScreenShowsNotifications: true,
  lockScreenShowsPrivate: true,
  defaultDialer: DIALER_PACKAGE,
  clockApps: [CLOCK_PACKAGE],
  nextAlarmAt: null,
  battery: { percent: 50, charging: false, plug: 'none' },
  bluetooth: [],
  media: [],
  apps: [
    { packageName: CLOCK_PACKAGE, label: 'Clock' },
    { packageName: DIALER_PACKAGE, label: 'Phone' },
  ],
  contacts: {},
  position: DEVICE_PLACE,
  granted: everyGrant(false),
  accessibilityBound: true,
  listenerBound: true,
  batteryRestricted: false,
  advancedProtection: false,
  watchedForLoss: [],
  weather: 'ok',
  storageFails: false,
  refused: [],
};

export function listenerConnected({ granted, listenerBound }: PhoneState): boolean {
  return granted.notificationAccess && listenerBound;
}

export function accessibilityConnected({ granted, accessibilityBound }: PhoneState): boolean {
  return granted.accessibility && accessibilityBound;
}

export function appOpen({ foreground, screenOn, locked }: PhoneState): boolean {
  return foreground === OWN_PACKAGE && screenOn && !locked;
}
