import { SECOND } from '@/lib/time';

/** How long a player may take to report a seek before the bar believes the player again. */
export const SEEK_PATIENCE_MS = 3 * SECOND;
const CLOSE_ENOUGH_MS = SECOND;

export interface Seek {
  toMs: number;
  at: number;
}

/** Where the bar stands: where the owner let go, until the player has caught up. */
export function shownPosition(reportedMs: number, seek: Seek | null): number {
  if (!seek) return reportedMs;
  const ahead = reportedMs - seek.toMs;
  return ahead >= 0 && ahead <= SEEK_PATIENCE_MS + CLOSE_ENOUGH_MS ? reportedMs : seek.toMs;
}
