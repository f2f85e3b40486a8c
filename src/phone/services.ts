import type { Unsubscribe } from './source';

/** JavaScript timers stop while the island rests, so every deadline goes through this clock. */
export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Never wakes a sleeping phone: what fell due meanwhile runs as the screen comes on. */
  schedule(at: number, run: () => void): Unsubscribe;
}

export interface Storage {
  get(key: string): Promise<string | null>;
  /** Writes all of the entries or none. */
  set(entries: Record<string, string>): Promise<void>;
}

export interface PickedFile {
  name: string;
  bytes: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Null if the owner cancels. */
  pick(): Promise<PickedFile | null>;
  /** Hands a JSON file to the share sheet. */
  share(name: string, json: string): Promise<void>;
}

export type HapticMeaning = 'expand' | 'select' | 'toggle' | 'confirm' | 'refuse';

export interface Haptics {
  play(meaning: HapticMeaning): void;
}

export interface Crashes {
  /** Reports each error that nothing caught. */
  subscribe(listener: (error: unknown) => Promise<void>): Unsubscribe;
}

export interface AppIdentity {
  packageName: string;
  version: string;
  /** Such as "Android 16". */
  system: string;
}
