export interface Coordinates {
  lat: number;
  lon: number;
}

export interface WeatherReading extends Coordinates {
  temperatureC: number;
  symbolCode: string;
  /** The provider asks not to be called for this place before then. */
  expiresAt?: number;
}

export type WeatherResult =
  | { status: 'ok'; reading: WeatherReading }
  | { status: 'unreachable' | 'unreadable' | 'refused'; retryAt?: number };

export interface WeatherSource {
  /** Never rejects: every failure is a result. */
  fetch(lat: number, lon: number): Promise<WeatherResult>;
}

export interface Location {
  /** A coarse position, or null without one. Android allows it only while the app is open. */
  read(): Promise<Coordinates | null>;
}
