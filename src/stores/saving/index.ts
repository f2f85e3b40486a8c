import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Readable } from '@/lib/readable';
import type { Phone } from '@/phone';

import { listField } from '../fields';
import { findSlot, storedText, type SetAsideCause } from './slots';
import { createWriter, type Entries } from './writer';

export interface SetAside<Name> {
  name: Name;
  key: string;
  cause: SetAsideCause;
}

export interface SavingStatus<Name> {
  /** The last write failed. Its changes are still in the stores, waiting. */
  failed: boolean;
  /** What could not be read at the start, until the owner dismisses the news. */
  setAside: SetAside<Name>[];
}

export interface Saving<All> {
  status: Readable<SavingStatus<keyof All>>;
  /** Writes all that is waiting, a failed write included, and tells whether it is now stored. */
  flush(): Promise<boolean>;
  /** Changes several stores once all of it is stored. If it rejects, nothing has changed. */
  replace(changes: Partial<All>): Promise<void>;
  /** The changes go on waiting, and the next write that fails is news again. */
  dismissFailure(): void;
  dismissSetAside(): void;
}

export type SavedStores<All> = { [Name in keyof All]: StoreApi<All[Name]> } & {
  saving: Saving<All>;
};

interface Opened<Data> {
  store: StoreApi<Data>;
  setAside: SetAside<string>[];
  entriesOf(data: Data): ReturnType<Entries>;
  takeWritten(data: Data): void;
}

const dismissedSchema = z.object({ keys: listField(z.string()) });

/** One store for each schema, holding what was stored and saving itself on `setState`. */
export async function openSavedStores<All extends Record<string, object>>(
  { storage, clock }: Pick<Phone, 'storage' | 'clock'>,
  schemas: { [Name in keyof All]: z.ZodType<All[Name]> },
): Promise<SavedStores<All>> {
  const status = createStore<SavingStatus<string>>(() => ({ failed: false, setAside: [] }));
  const writer = createWriter(storage, (saved) => {
    if (saved === status.getState().failed) status.setState({ failed: !saved });
  });

  async function open<Data>(name: string, schema: z.ZodType<Data>): Promise<Opened<Data>> {
    const slot = await findSlot(storage, name, schema);
    const store = createStore(() => slot.data);
    const copy = slot.original ? { [`${slot.key}.original.${clock.now()}`]: slot.original } : {};
    let key = slot.key;
    let written: Data | null = null;

    async function entriesOf(data: Data): ReturnType<Entries> {
      key ??= (await findSlot(storage, name, schema, { mustBeEmpty: true })).key;
      if (key === null) throw new Error('No key is safe to write.');
      return { ...copy, [key]: storedText(data) };
    }

    const current: Entries = () => entriesOf(store.getState());
    store.subscribe((next, last) => {
      if (next !== written && !shallow(next, last)) writer.save(current);
    });
    return {
      store,
      entriesOf,
      setAside: slot.setAside.map((aside) => ({ ...aside, name })),
      takeWritten(data) {
        written = data;
        store.setState(data, true);
        written = null;
      },
    };
  }

  const [{ store: dismissed }, ...opened] = await Promise.all([
    open('dismissed', dismissedSchema),
    ...Object.entries<z.ZodType<object>>(schemas).map(async ([name, schema]) => ({
      name,
      ...(await open(name, schema)),
    })),
  ]);

  const setAside = opened.flatMap((one) => one.setAside);
  const keysAside = setAside.map(({ key }) => key);
  const known = dismissed.getState().keys;
  status.setState({ setAside: setAside.filter(({ key }) => !known.includes(key)) });
  // A key that reads again is news the next time that it does not.
  const stillAside = known.filter((key) => keysAside.includes(key));
  if (stillAside.length < known.length) dismissed.setState({ keys: stillAside });

  const saving: Saving<All> = {
    status,
    flush: writer.flush,
    replace(changes) {
      const changed = opened.flatMap((one) => {
        const data = changes[one.name];
        return data ? [{ ...one, data }] : [];
      });
      return writer.writeOnce(
        changed.map((one) => () => one.entriesOf(one.data)),
        () => changed.forEach((one) => one.takeWritten(one.data)),
      );
    },
    dismissFailure: () => status.setState({ failed: false }),
    dismissSetAside() {
      dismissed.setState({ keys: keysAside });
      status.setState({ setAside: [] });
    },
  };
  const stores = Object.fromEntries(opened.map(({ name, store }) => [name, store]));
  return { ...stores, saving } as SavedStores<All>;
}
