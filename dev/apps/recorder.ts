import { createStore } from 'zustand/vanilla';

import type { Readable } from '@/lib/readable';

import type { Platform } from './platform';

const KEY = 'recording';

export interface Recorder {
  startedAt: Readable<number | null>;
  start(): void;
  /** Stops, and says that the recording was saved. */
  finish(): void;
  stop(): void;
}

export function startRecorder({ sim, shape, post }: Platform): Recorder {
  const startedAt = createStore<number | null>(() => null);

  const recorder: Recorder = {
    startedAt,
    start() {
      const when = sim.clock.now();
      startedAt.setState(when);
      post(shape('systemui-screen-recording-en', { key: KEY, when }), { 0: recorder.finish });
    },
    finish() {
      recorder.stop();
      post(shape('systemui-screen-recording-saved-en', { key: 'recording-saved' }));
    },
    stop() {
      startedAt.setState(null);
      sim.remove(KEY);
    },
  };
  return recorder;
}
