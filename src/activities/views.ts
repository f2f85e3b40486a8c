import type { Activity } from '@/island/activity';
import type { ActivityViews } from '@/island/view/contract';

import { musicViews } from './music/views';
import { notificationViews } from './notifications/views';
import type { ACTIVITY_MODULES, ActivityKind } from './registry';

type PayloadOf<Kind extends ActivityKind> = ReturnType<
  (typeof ACTIVITY_MODULES)[Kind]['preview']
>['payload'];

const VIEWS: { [Kind in ActivityKind]?: ActivityViews<PayloadOf<Kind>> } = {
  music: musicViews,
  notifications: notificationViews,
};

/** An activity's kind names the module that made it, so these views fit its payload. */
export function viewsOf({ kind }: Activity): ActivityViews<unknown> {
  return VIEWS[kind as ActivityKind] as unknown as ActivityViews<unknown>;
}
