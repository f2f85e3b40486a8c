import type {
  Apps,
  BatteryFacts,
  BluetoothDevice,
  Calls,
  ScreenFacts,
  SystemFacts,
} from './device';
import type { Media } from './media';
import type { Notifications } from './notifications';
import type { Overlay } from './overlay';
import type { Permissions } from './permissions';
import type { Pictures } from './pictures';
import type { AppIdentity, Clock, Crashes, Files, Haptics, Storage } from './services';
import type { Source, Unsubscribe } from './source';
import type { Location, WeatherSource } from './weather';

export type * from './device';
export type * from './media';
export type * from './notifications';
export type * from './overlay';
export * from './permissions';
export * from './pictures';
export type * from './services';
export * from './source';
export type * from './weather';

/**
 * All that Eyot asks of a phone. A phone reports facts and carries out commands; it decides
 * nothing. A command that could not be carried out rejects. Times are milliseconds since 1970.
 */
export interface Phone {
  identity: AppIdentity;
  clock: Clock;
  newUuid(): string;
  screen: Source<ScreenFacts>;
  system: Source<SystemFacts>;
  /** The package in front; null on the home screen or when unknown. */
  foregroundApp: Source<string | null>;
  /** Whether Eyot's own screens are in front. */
  appOpen: Source<boolean>;
  /** While subscribed, Back on Eyot's screens calls `listener` instead of navigating. */
  interceptBack(listener: () => void): Unsubscribe;
  online: Source<boolean>;
  battery: Source<BatteryFacts>;
  /** The connected devices; null without the permission. */
  bluetooth: Source<BluetoothDevice[] | null>;
  notifications: Notifications;
  media: Media;
  calls: Calls;
  apps: Apps;
  pictures: Pictures;
  overlay: Overlay;
  permissions: Permissions;
  location: Location;
  weather: WeatherSource;
  storage: Storage;
  files: Files;
  haptics: Haptics;
  crashes: Crashes;
}
