import type { StoreApi } from 'zustand/vanilla';

/** A store that only its owner may set. */
export type Readable<Value> = Pick<StoreApi<Value>, 'getState' | 'getInitialState' | 'subscribe'>;

interface Watchable {
  subscribe(listener: () => void): () => void;
}

/** Runs the listener now and after each change of any of the stores. */
export function watch(stores: Watchable[], listener: () => void): () => void {
  const stops = stores.map((store) => store.subscribe(() => listener()));
  listener();
  return () => stops.forEach((stop) => stop());
}
