import { movableDeadline } from '@/lib/deadline';
import { SECOND } from '@/lib/time';

import type { Platform } from './platform';

const KEY = 'download';
const PERCENT_A_SECOND = 4;

export interface Download {
  start(): void;
  stop(): void;
}

export function startDownload({ sim, shape, post }: Platform): Download {
  const continueAt = movableDeadline(sim.clock, () => reach(percent + PERCENT_A_SECOND));
  let percent = 0;

  function stop(): void {
    continueAt(null);
    sim.remove(KEY);
  }

  function reach(value: number): void {
    percent = value;
    if (percent >= 100) {
      stop();
      return post(shape('kdeconnect-file-received-en', { key: 'download-done' }));
    }
    continueAt(sim.clock.now() + SECOND);
    post(shape('kdeconnect-file-receive-en', { key: KEY, progress: { value, max: 100 } }), {
      0: stop,
    });
  }

  return { start: () => reach(0), stop };
}
