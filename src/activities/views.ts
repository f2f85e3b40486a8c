import type { Activity } from '@/island/activity';
import type { ActivityViews } from '@/island/view/contract';

import { alarmViews } from './alarms/views';
import { batteryViews } from './battery/views';
import { bluetoothViews } from './bluetooth/views';
import { callViews } from './calls/views';
import { glanceViews } from './glance/views';
import { musicViews } from './music/views';
import { navigationViews } from './navigation/views';
import { notificationViews } from './notifications/views';
import { progressViews } from './progress/views';
import { recordingViews } from './recording/views';
import type { ACTIVITY_MODULES, ActivityKind } from './registry';
import { weatherViews } from './weather/views';

type PayloadOf<Kind extends ActivityKind> = ReturnType<
  (typeof ACTIVITY_MODULES)[Kind]['preview']
>['payload'];

const VIEWS: { [Kind in ActivityKind]: ActivityViews<PayloadOf<Kind>> } = {
  music: musicViews,
  notifications: notificationViews,
  calls: callViews,
  weather: weatherViews,
  battery: batteryViews,
  bluetooth: bluetoothViews,
  recording: recordingViews,
  navigation: navigationViews,
  alarms: alarmViews,
  progress: progressViews,
  glance: glanceViews,
};

/** An activity's kind names the module that made it, so these views fit its payload. */
export function viewsOf({ kind }: Activity): ActivityViews<unknown> {
  return VIEWS[kind as ActivityKind] as unknown as ActivityViews<unknown>;
}
