import type { Activity } from '@/island/activity';
import { watch } from '@/lib/readable';
import { formatElapsed, nextBeat, SECOND } from '@/lib/time';

import { inertControls, ownControls } from '../controls';
import { trackPosted, type Posted } from '../feed';
import type { ActivityModule } from '../module';
import type { RecordingReading } from '../recognition/reading';

interface Recording extends Posted<RecordingReading> {
  startedAt: number;
}

function trackRecording(
  { raw, reading, app }: Posted,
  before: Recording | undefined,
): Recording | null {
  if (reading.kind !== 'recording') return null;
  return { raw, reading, app, startedAt: reading.startedAt ?? before?.startedAt ?? raw.postedAt };
}

function shown(
  app: string,
  startedAt: number,
  paused: boolean,
): Omit<Activity<null>, 'id' | 'controls'> {
  return {
    kind: 'recording',
    priority: 60,
    redDot: true,
    still: paused,
    payload: null,
    wording: (now) => ({
      source: app,
      title: 'Recording screen',
      value: paused ? 'Paused' : formatElapsed(now - startedAt),
    }),
    nextTickAt: (now) => (paused ? null : nextBeat(startedAt, now)),
  };
}

export const recording: ActivityModule<null> = {
  switchedBy: 'recording',
  needs: 'notificationAccess',

  start({ phone, facts, feed, own }, publish) {
    const live = trackPosted(feed, trackRecording);

    // No app rule may hide the dot. No Open either: opening the system's recorder stops it.
    function activityOf({ raw, reading, app, startedAt }: Recording): Activity<null> {
      const actions = facts.screen.getState().locked ? [] : reading.others;
      const controls = ownControls(phone, raw.key, actions);
      return { ...shown(app, startedAt, reading.paused), id: `recording:${raw.key}`, controls };
    }

    own(watch([live, facts.screen], () => publish(live.getState().map(activityOf))));
  },

  preview: (now) => ({
    ...shown('Recorder', now - 12 * SECOND, false),
    id: 'recording:preview',
    controls: inertControls({ 'action:0': 'Stop' }),
  }),
};
