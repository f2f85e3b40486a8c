import type { Readable } from '@/lib/readable';
import type { Phone, PickedFile, PictureId, Unsubscribe } from '@/phone';

import { version } from '../../package.json';
import { createVirtualClock, settle, type MovableClock } from './clocks';
import type { Command, PageRequest } from './commands';
import { createCore } from './core';
import { simulateFacts, simulateServices } from './device';
import { simulateNotifications, type Shade } from './notifications';
import { simulateOverlay, type WindowControls } from './overlay';
import { simulatePermissions } from './permissions';
import { record, type Records } from './records';
import { FRESH_PHONE, OWN_PACKAGE, type Grants, type PhoneState } from './state';
import { simulateWeather } from './weather';

/** Where Eyot's stored text lives. A `Map` will do. */
export interface Disk {
  get(key: string): string | null | undefined;
  set(key: string, text: string): unknown;
  clear(): void;
}

export interface PhoneOptions {
  /** A virtual one by default. */
  clock?: MovableClock;
  disk?: Disk;
  /** How it differs from a phone on which Eyot was just installed. */
  state?: Partial<PhoneState>;
  /** The `data:` URI of a picture. By default the phone has none. */
  picture?(id: PictureId): string | null | Promise<string | null>;
  /** Asked when no file has been offered. By default the owner cancels. */
  pickFile?(): Promise<PickedFile | null>;
  onShare?(name: string, json: string): void;
}

export interface SimulatedPhone extends Records, Shade, WindowControls {
  /** What Eyot is handed. All the rest is the world's side. */
  phone: Phone;
  clock: MovableClock;
  disk: Disk;
  state: Readable<PhoneState>;
  set(change: Partial<PhoneState>): void;
  grant(change: Partial<Grants>): void;
  /**
   * From now on, commands that begin with this word fail. It also takes `page`, `apps`,
   * `contacts`, `pick`, `share`, `focus` and `reconnect`, which are never in `sent`.
   */
  refuse(word: string): void;
  allow(word: string): void;
  /** What the owner chooses the next time that Eyot asks for a file. */
  offerFile(name: string, text: string): void;
  /** Dispatches Back to `phone.interceptBack` listeners. Returns false if there are none. */
  dispatchBackToApp(): boolean;
  /** An error that nothing caught. */
  crash(error: unknown): Promise<void>;
  /** Drops Eyot's listeners, deadlines and window. The phone carries on. */
  killProcess(): void;
  /** Hears of each command that worked. */
  onCommand(listener: (command: Command) => void): Unsubscribe;
  /** Hears of each addition to `sent`. */
  onSent(listener: (words: string) => void): Unsubscribe;
  onPageRequest(listener: (request: PageRequest) => void): Unsubscribe;
}

/** A phone with no screen, as strict as Android, on which no app reacts. */
export function createSimulatedPhone(options: PhoneOptions = {}): SimulatedPhone {
  const { clock = createVirtualClock(), disk = new Map<string, string>() } = options;
  const core = createCore(clock, { ...FRESH_PHONE, ...options.state });
  const { state, records, demand } = core;
  const permissions = simulatePermissions(core);
  const { notifications, shade } = simulateNotifications(core);
  const { overlay, controls } = simulateOverlay(core);
  const crashes = core.toProcess<unknown>();
  const appBackPresses = core.toProcess();
  const offered: PickedFile[] = [];

  const phone: Phone = {
    ...simulateFacts(core),
    ...simulateServices(core),
    identity: { packageName: OWN_PACKAGE, version, system: 'Android 16 (simulated)' },
    clock: core.clock,
    newUuid: () => crypto.randomUUID(),
    interceptBack: appBackPresses.subscribe,
    notifications,
    overlay,
    permissions,
    weather: simulateWeather(core, clock),
    pictures: { load: async (id) => options.picture?.(id) ?? null },
    storage: {
      get: async (key) => disk.get(key) ?? null,
      async set(entries) {
        demand('storage', !state.getState().storageFails);
        Object.entries(entries).forEach(([key, text]) => disk.set(key, text));
      },
    },
    files: {
      async pick() {
        demand('pick');
        return offered.shift() ?? options.pickFile?.() ?? null;
      },
      async share(name, json) {
        demand('share');
        record(records.shared, { name, json });
        options.onShare?.(name, json);
      },
    },
    haptics: { play: (meaning) => record(records.haptics, meaning) },
    crashes: { subscribe: crashes.subscribe },
  };

  return {
    ...records,
    ...shade,
    ...controls,
    phone,
    clock,
    disk,
    state,
    set: (change) => state.setState(change),
    grant: (change) => state.setState(({ granted }) => ({ granted: { ...granted, ...change } })),
    refuse: (word) => state.setState(({ refused }) => ({ refused: [...refused, word] })),
    allow: (word) =>
      state.setState(({ refused }) => ({ refused: refused.filter((each) => each !== word) })),
    offerFile: (name, text) =>
      void offered.push({ name, bytes: new Blob([text]).size, readText: async () => text }),
    dispatchBackToApp() {
      const isIntercepted = appBackPresses.hasListeners();
      appBackPresses.emit();
      return isIntercepted;
    },
    crash(error) {
      crashes.emit(error);
      return settle();
    },
    killProcess: () => core.processDied.emit(),
    onCommand: core.carriedOut.subscribe,
    onSent: core.logged.subscribe,
    onPageRequest: core.pageRequests.subscribe,
  };
}
