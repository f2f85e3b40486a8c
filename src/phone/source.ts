export type Unsubscribe = () => void;

/** A fact about the phone. Changes made before anyone listens are lost, hence `read`. */
export interface Source<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  read(): Promise<Value>;
}

export interface Following {
  /** Settles once the first value has been delivered. */
  ready: Promise<void>;
  stop: Unsubscribe;
}

/** Subscribes, then takes a snapshot, which is dropped if a newer change overtook it. */
export function follow<Value>(source: Source<Value>, listener: (value: Value) => void): Following {
  let awaitsSnapshot = true;
  const unsubscribe = source.subscribe((value) => {
    awaitsSnapshot = false;
    listener(value);
  });
  return {
    ready: source.read().then((value) => {
      if (awaitsSnapshot) listener(value);
    }),
    stop() {
      awaitsSnapshot = false;
      unsubscribe();
    },
  };
}
