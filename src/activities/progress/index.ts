import type { Activity } from '@/island/activity';
import { watch } from '@/lib/readable';
import { appIconId, type PictureId } from '@/phone';

import { inertControls, openControl, ownControls } from '../controls';
import { trackPosted, type Posted } from '../feed';
import { exposureOf, HIDDEN_WHILE_LOCKED } from '../lockScreen';
import type { ActivityModule } from '../module';
import type { ProgressReading } from '../recognition/reading';

export interface ProgressPayload {
  appIcon: PictureId | null;
}

function shown(
  app: string,
  { title, text, shortText, percent }: Omit<ProgressReading, 'kind' | 'others'>,
  appIcon: PictureId | null,
): Omit<Activity<ProgressPayload>, 'id' | 'controls'> {
  const value = shortText || (percent === null ? '' : `${percent}%`);
  return {
    kind: 'progress',
    priority: 35,
    still: true,
    payload: { appIcon },
    wording: () => ({ source: app, title: title || app, detail: text, value }),
    progress: () => (percent === null ? null : percent / 100),
  };
}

export const progress: ActivityModule<ProgressPayload> = {
  switchedBy: 'notifications',
  needs: 'notificationAccess',

  start({ phone, facts, stores, feed, own }, publish) {
    const live = trackPosted<Posted<ProgressReading>>(feed, ({ raw, reading, app }) =>
      reading.kind === 'progress' ? { raw, reading, app } : null,
    );

    function activitiesOf(posted: Posted<ProgressReading>): Activity<ProgressPayload>[] {
      const { raw, reading, app } = posted;
      const exposure = exposureOf(raw, facts.screen.getState(), facts.system.getState());
      if (exposure === 'nothing' || !stores.settings.getState().showProgress) return [];
      const withheld = { title: app, text: HIDDEN_WHILE_LOCKED, shortText: '', percent: null };
      const actions = exposure === 'everything' ? reading.others : [];
      return [
        {
          ...shown(app, exposure === 'app' ? withheld : reading, appIconId(raw.packageName)),
          id: `progress:${raw.key}`,
          ruledBy: raw.packageName,
          controls: [...ownControls(phone, raw.key, actions), openControl(phone, raw)],
        },
      ];
    }

    own(
      watch([live, facts.screen, facts.system, stores.settings], () =>
        publish(live.getState().flatMap(activitiesOf)),
      ),
    );
  },

  preview: () => ({
    ...shown('App', { title: 'Downloading', text: 'File name', shortText: '', percent: 45 }, null),
    id: 'progress:preview',
    controls: inertControls({ open: 'Open' }),
  }),
};
