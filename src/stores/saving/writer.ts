import type { Storage } from '@/phone';

/** Gives the entries to store. It is called only as they are about to be written. */
export type Entries = () => Promise<Record<string, string>>;

export interface Writer {
  /** Has the entries written soon, and again with each later write until that succeeds. */
  save(entries: Entries): void;
  /** Writes all that is waiting, and tells whether it is now stored. */
  flush(): Promise<boolean>;
  /** Writes in turn, once. If it rejects, nothing was written and nothing is left waiting. */
  writeOnce(batch: Entries[], onWritten: () => void): Promise<void>;
}

/** Writes one batch at a time. All that changes meanwhile goes into one next batch. */
export function createWriter(storage: Storage, onOutcome: (saved: boolean) => void): Writer {
  const waiting = new Set<Entries>();
  let latest: Promise<unknown> = Promise.resolve();
  let nextFlush: Promise<boolean> | null = null;

  function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = latest.then(job, job);
    latest = result;
    return result;
  }

  async function write(batch: Entries[]): Promise<void> {
    const all = await Promise.all(batch.map((entries) => entries()));
    if (all.length > 0) await storage.set(Object.assign({}, ...all));
  }

  async function writeWaiting(): Promise<boolean> {
    const batch = [...waiting];
    waiting.clear();
    nextFlush = null;
    const saved = await write(batch).then(
      () => true,
      () => false,
    );
    if (!saved) batch.forEach((entries) => waiting.add(entries));
    onOutcome(saved);
    return saved;
  }

  function flush(): Promise<boolean> {
    nextFlush ??= inTurn(writeWaiting);
    return nextFlush;
  }

  return {
    flush,
    save(entries) {
      waiting.add(entries);
      void flush();
    },
    writeOnce: (batch, onWritten) => inTurn(() => write(batch).then(onWritten)),
  };
}
