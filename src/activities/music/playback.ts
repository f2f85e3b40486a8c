import { clamp } from '@/lib/numbers';
import type { MediaSession } from '@/phone';

export interface Playback {
  session: MediaSession;
  /** Null while it plays. */
  pausedAt: number | null;
}

/** The playing session wins. A paused one stays only if it is the one that was showing. */
export function choosePlayback(
  sessions: MediaSession[],
  before: Playback | null,
  now: number,
): Playback | null {
  const playing = sessions.find(({ state }) => state === 'playing');
  if (playing) return { session: playing, pausedAt: null };
  const same = sessions.find(({ id }) => id === before?.session.id);
  if (!same || same.state === 'stopped') return null;
  const pausedAt = same.state === 'paused' ? Math.min(before?.pausedAt ?? now, now) : null;
  return { session: same, pausedAt };
}

type Position = Pick<MediaSession, 'state' | 'durationMs' | 'positionMs' | 'positionAt' | 'speed'>;

/** Null where the session has no length or no position. */
export function positionOf(session: Position, now: number): number | null {
  if (!(session.durationMs > 0 && session.positionMs >= 0)) return null;
  const played = session.state === 'playing' ? (now - session.positionAt) * session.speed : 0;
  return clamp(session.positionMs + (played || 0), 0, session.durationMs);
}
