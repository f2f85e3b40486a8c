import type { Activity } from '@/island/activity';
import { watch } from '@/lib/readable';
import type { PictureId } from '@/phone';

import { openControl, ownControls } from '../controls';
import { trackPosted } from '../feed';
import type { ActivityModule } from '../module';
import type { NavigationReading } from '../recognition/reading';

export interface NavigationPayload {
  /** The app's own picture of the next turn. */
  arrow: PictureId | null;
}

function shown(
  app: string,
  { instruction, distanceText, trip, percent }: Omit<NavigationReading, 'kind' | 'others'>,
  arrow: PictureId | null,
): Omit<Activity<NavigationPayload>, 'id' | 'controls'> {
  return {
    kind: 'navigation',
    priority: 70,
    payload: { arrow },
    wording: () => ({
      source: app,
      status: trip,
      title: instruction,
      value: distanceText,
    }),
    progress: () => (percent === null ? null : percent / 100),
  };
}

export const navigation: ActivityModule<NavigationPayload> = {
  switchedBy: 'navigation',
  needs: 'notificationAccess',

  start({ phone, feed, own }, publish) {
    const live = trackPosted<Activity<NavigationPayload>>(feed, ({ raw, reading, app }) =>
      reading.kind === 'navigation'
        ? {
            ...shown(app, reading, raw.largeIcon ?? null),
            id: `navigation:${raw.key}`,
            ruledBy: raw.packageName,
            controls: [...ownControls(phone, raw.key, reading.others), openControl(phone, raw)],
          }
        : null,
    );
    own(watch([live], () => publish(live.getState())));
  },

  preview: () => ({
    ...shown(
      'Maps',
      { instruction: 'Turn right', distanceText: '350 m', trip: '12 min left', percent: 22 },
      null,
    ),
    id: 'navigation:preview',
    controls: [],
  }),
};
