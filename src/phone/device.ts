import type { PictureId } from './pictures';

/** In dp, from the top-left corner of the screen as it is turned now. */
export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ScreenFacts {
  on: boolean;
  locked: boolean;
  width: number;
  height: number;
  statusBarHeight: number;
  /** The camera hole or notch, if the screen has one. */
  cutout: Rect | null;
}

export interface SystemFacts {
  /** A BCP 47 tag, such as `en-GB`. */
  locale: string;
  /** An IANA time zone id, such as `Europe/Oslo`. */
  timeZone: string;
  uses24Hour: boolean;
  batterySaver: boolean;
  reduceMotion: boolean;
  lockScreenShowsNotifications: boolean;
  lockScreenShowsPrivate: boolean;
  defaultDialer: string | null;
  /** The apps that can set an alarm. */
  clockApps: string[];
  nextAlarmAt: number | null;
}

export interface BatteryFacts {
  percent: number;
  /** False while plugged in but held, as at an 80 % limit. */
  charging: boolean;
  plug: 'ac' | 'usb' | 'wireless' | 'none';
}

export type BluetoothKind =
  'headphones' | 'speaker' | 'watch' | 'car' | 'computer' | 'phone' | 'input' | 'other';

export interface BluetoothDevice {
  address: string;
  name: string;
  kind: BluetoothKind;
  /** As reported, so it may lie outside 0 to 100. */
  batteryPercent: number | null;
}

export interface Contact {
  name: string;
  picture: PictureId | null;
}

export interface Calls {
  /** Answers through telecom, which reaches only the default dialer's call. */
  answer(): Promise<void>;
  end(): Promise<void>;
  findContact(number: string): Promise<Contact | null>;
}

export interface InstalledApp {
  packageName: string;
  label: string;
}

export interface Apps {
  /** The apps that have a launcher icon. */
  list(): Promise<InstalledApp[]>;
  launch(packageName: string): Promise<void>;
  openNotificationSettings(packageName: string): Promise<void>;
  /** Opens a web page in the owner's browser. */
  openLink(url: string): Promise<void>;
}
