import { movableDeadline } from '@/lib/deadline';
import { SECOND } from '@/lib/time';
import type { MediaCommand, MediaSession } from '@/phone';

import { PACKAGES } from './catalogue';
import type { Platform } from './platform';

export const TRACKS = [
  {
    title: 'Low Tide at Dusk',
    artist: 'The Harbour Lights',
    art: 'cover:dusk',
    durationMs: 222_000,
  },
  { title: 'Above the Treeline', artist: 'Juniper Fold', art: 'cover:pines', durationMs: 187_000 },
  { title: 'Paper Lanterns', artist: 'Ida Marrow', art: 'cover:lanterns', durationMs: 254_000 },
] as const;

export const PLAYER_SESSION = 'simulated-player';
/** Later than this in a track, Previous starts it again. */
const RESTART_AFTER_MS = 3 * SECOND;

export interface Player extends Record<MediaCommand, () => void> {
  playTrack(index: number): void;
  seek(positionMs: number): void;
  stop(): void;
}

export function positionOf(session: MediaSession | undefined, now: number): number {
  if (!session) return 0;
  const played = session.state === 'playing' ? Math.max(now - session.positionAt, 0) : 0;
  return Math.min(session.positionMs + played, session.durationMs);
}

export function startPlayer({ sim, commands }: Platform): Player {
  const endAt = movableDeadline(sim.clock, () => player.next());
  const session = (): MediaSession | undefined =>
    sim.state.getState().media.find(({ id }) => id === PLAYER_SESSION);
  const position = (): number => positionOf(session(), sim.clock.now());
  let index = 0;

  function publish(state: MediaSession['state'], positionMs: number): void {
    const track = TRACKS[index]!;
    const positionAt = sim.clock.now();
    endAt(state === 'playing' ? positionAt + track.durationMs - positionMs : null);
    sim.set({
      media: [
        {
          ...track,
          id: PLAYER_SESSION,
          packageName: PACKAGES.player,
          appLabel: 'Player',
          state,
          positionMs,
          positionAt,
          speed: 1,
          supports: ['play', 'pause', 'next', 'previous', 'seek'],
        },
      ],
    });
  }

  const player: Player = {
    play: () => publish('playing', position()),
    pause: () => publish('paused', position()),
    next: () => player.playTrack(index + 1),
    previous: () => player.playTrack(position() > RESTART_AFTER_MS ? index : index - 1),
    playTrack(wanted) {
      index = (wanted + TRACKS.length) % TRACKS.length;
      publish('playing', 0);
    },
    seek: (positionMs) => publish(session()?.state ?? 'paused', positionMs),
    stop() {
      index = 0;
      endAt(null);
      sim.set({ media: [] });
    },
  };

  commands.subscribe((command) => {
    if (!('sessionId' in command) || command.sessionId !== PLAYER_SESSION) return;
    if (command.type === 'seek') player.seek(command.positionMs);
    else player[command.verb]();
  });
  return player;
}
