import { shallow } from 'zustand/vanilla/shallow';

import type { Activity, Control } from '@/island/activity';
import { watch } from '@/lib/readable';
import { cleanTitle } from '@/lib/text';
import { MINUTE, nextBeat } from '@/lib/time';
import type { MediaCommand, Phone } from '@/phone';
import { showsOnIsland } from '@/stores/apps';

import { inertControls, launchControl } from '../controls';
import type { ActivityModule } from '../module';
import { PREVIEW_ART } from '../previewPictures';
import { choosePlayback, positionOf, type Playback } from './playback';

const PAUSED_STAYS_MS = MINUTE;

const COMMAND_LABELS: Record<MediaCommand, string> = {
  previous: 'Previous',
  play: 'Play',
  pause: 'Pause',
  next: 'Next',
};

export interface MusicPayload {
  playing: boolean;
  durationMs: number;
  /** Null means no seek bar. */
  positionAt(now: number): number | null;
  /** Null where the player cannot seek. */
  seekTo: ((positionMs: number) => Control) | null;
}

function musicActivity(
  { session, pausedAt }: Playback,
  controls: Control[],
  seek: (positionMs: number) => Promise<void>,
): Activity<MusicPayload> {
  const playing = pausedAt === null;
  const source = cleanTitle(session.appLabel) || 'Music';
  const title = cleanTitle(session.title) || source;
  const detail = cleanTitle(session.artist);
  const positionAt = (now: number): number | null => positionOf(session, now);
  return {
    id: 'music',
    kind: 'music',
    priority: 50,
    ruledBy: session.packageName,
    art: session.art,
    still: !playing,
    expiresAt: playing ? undefined : pausedAt + PAUSED_STAYS_MS,
    controls,
    payload: {
      playing,
      durationMs: session.durationMs,
      positionAt,
      seekTo: session.supports.includes('seek')
        ? (positionMs) => ({ id: 'seek', label: 'Seek', run: () => seek(Math.round(positionMs)) })
        : null,
    },
    wording: () => ({ source, status: playing ? undefined : 'Paused', title, detail }),
    progress(now) {
      const position = positionAt(now);
      return position === null ? null : position / session.durationMs;
    },
    nextTickAt: (now, expanded) =>
      expanded && session.state === 'playing' && positionAt(now) !== null
        ? nextBeat(session.positionAt - session.positionMs, now)
        : null,
  };
}

function controlsOf(phone: Phone, { session, pausedAt }: Playback): Control[] {
  const wanted: MediaCommand[] = ['previous', pausedAt === null ? 'pause' : 'play', 'next'];
  const transport = wanted
    .filter((command) => session.supports.includes(command))
    .map((command) => ({
      id: command,
      label: COMMAND_LABELS[command],
      run: () => phone.media.send(session.id, command),
    }));
  return [...transport, launchControl(phone, session.packageName)];
}

export const music: ActivityModule<MusicPayload> = {
  switchedBy: 'music',
  needs: 'notificationAccess',

  start({ phone, facts, stores, own }, publish) {
    let playback: Playback | null = null;
    let offered: Playback | null = null;

    function choose(): Playback | null {
      const now = phone.clock.now();
      const all = facts.mediaSessions.getState();
      const rules = stores.appRules.getState();
      // A player that may not show must not hide one that may.
      const allowed = all.filter(({ packageName }) => showsOnIsland(rules, packageName));
      return choosePlayback(allowed, playback, now) ?? choosePlayback(all, playback, now);
    }

    function offer(): void {
      playback = choose();
      const inPlayer =
        facts.foregroundApp.getState() === playback?.session.packageName &&
        !facts.screen.getState().locked;
      const wanted = inPlayer && stores.settings.getState().hideMusicInPlayer ? null : playback;
      if (shallow(wanted, offered)) return;
      offered = wanted;
      if (!wanted) return publish([]);
      const seek = (toMs: number): Promise<void> => phone.media.seek(wanted.session.id, toMs);
      publish([musicActivity(wanted, controlsOf(phone, wanted), seek)]);
    }

    const { mediaSessions, foregroundApp, screen } = facts;
    own(watch([mediaSessions, foregroundApp, screen, stores.settings, stores.appRules], offer));
  },

  preview: (now) =>
    musicActivity(
      {
        pausedAt: null,
        session: {
          id: 'preview',
          packageName: '',
          title: 'Song title',
          artist: 'Artist',
          art: PREVIEW_ART,
          state: 'playing',
          durationMs: 222_000,
          positionMs: 84_000,
          positionAt: now,
          speed: 1,
          supports: ['seek'],
        },
      },
      inertControls({ previous: 'Previous', pause: 'Pause', next: 'Next' }),
      async () => {},
    ),
};
