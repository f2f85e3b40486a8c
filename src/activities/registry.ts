import { alarms } from './alarms';
import { battery } from './battery';
import { bluetooth } from './bluetooth';
import { calls } from './calls';
import { glance } from './glance';
import type { ActivityModule } from './module';
import { music } from './music';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { progress } from './progress';
import { recording } from './recording';
import { weather } from './weather';

/** Each key is the name of a folder here, and the `kind` of the activities that it publishes. */
export const ACTIVITY_MODULES = {
  music,
  notifications,
  calls,
  weather,
  battery,
  bluetooth,
  recording,
  navigation,
  alarms,
  progress,
  glance,
} satisfies Record<string, ActivityModule>;

export type ActivityKind = keyof typeof ACTIVITY_MODULES;
