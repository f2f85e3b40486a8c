import type { Coordinates } from '@/phone';
import type { WeatherSettings } from '@/stores/weather';

/** Two decimals, about a kilometre, are all that is stored of a fix or leaves the phone. */
export function roundPlace({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function samePlace(a: Coordinates | null, b: Coordinates | null): boolean {
  return a?.lat === b?.lat && a?.lon === b?.lon;
}

/** `devicePlace` is null without a position or without the permission to use it. */
export function choosePlace(
  { locationSource, manualPlace }: WeatherSettings,
  devicePlace: Coordinates | null,
): Coordinates | null {
  const place = (locationSource === 'device' ? devicePlace : null) ?? manualPlace;
  return place && roundPlace(place);
}
