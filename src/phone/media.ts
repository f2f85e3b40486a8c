import type { PictureId } from './pictures';
import type { Source } from './source';

export type MediaCommand = 'play' | 'pause' | 'next' | 'previous';

export interface MediaSession {
  /** Stays the same for as long as the session lives. */
  id: string;
  packageName: string;
  appLabel?: string;
  title?: string;
  artist?: string;
  art?: PictureId;
  state: 'playing' | 'buffering' | 'paused' | 'stopped';
  /** Zero or less when unknown or endless. */
  durationMs: number;
  /** The position at `positionAt`; negative when unknown. */
  positionMs: number;
  positionAt: number;
  speed: number;
  supports: (MediaCommand | 'seek')[];
}

export interface Media {
  /** Every active session, in the system's order of priority. */
  sessions: Source<MediaSession[]>;
  send(sessionId: string, command: MediaCommand): Promise<void>;
  seek(sessionId: string, positionMs: number): Promise<void>;
}
