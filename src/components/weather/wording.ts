import type { RefreshOutcome } from '@/activities/weather/service';
import type { Coordinates } from '@/phone';

export const OUTCOMES: Record<RefreshOutcome, string> = {
  updated: 'Weather updated',
  upToDate: 'The weather is already up to date',
  offline: 'You’re offline. The weather will update once you’re connected.',
  noPlace: 'Set a location first: allow location access, or enter coordinates.',
  unreachable: 'Couldn’t reach MET Norway. Eyot will try again soon.',
  unreadable: 'MET Norway sent an answer that Eyot couldn’t read. Try again later.',
  refused: 'MET Norway turned the request down. Try again later.',
};

/** Such as `52.52° N, 13.40° E`. */
export function placeInWords({ lat, lon }: Coordinates): string {
  const degrees = (angle: number): string => `${Math.abs(angle).toFixed(2)}°`;
  return `${degrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${degrees(lon)} ${lon < 0 ? 'W' : 'E'}`;
}
