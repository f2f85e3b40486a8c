import { z } from 'zod';

import type { Storage } from '@/phone';

import { repairsOf } from '../repairs';

const FORMAT_VERSION = 1;
/** After this many rejected reads, it is the storage that is failing and not one key. */
const MOST_REJECTIONS = 3;

/** Why stored text was set aside. `repaired` text was read but for some of its values. */
export type SetAsideCause = 'unavailable' | 'unreadable' | 'newer' | 'repaired';

/** Where a store's data is kept, and what was there. */
export interface Slot<Data> {
  /** Null if no key is known to be safe to write. */
  key: string | null;
  data: Data;
  /** The stored text, if some of its values had to fall back. */
  original?: string;
  setAside: { key: string; cause: SetAsideCause }[];
}

const envelope = z.object({ version: z.int().min(1), data: z.unknown().optional() });

export function storedText(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function read<Data>(
  text: string,
  schema: z.ZodType<Data>,
): { data: Data; repaired: boolean } | 'unreadable' | 'newer' {
  try {
    const stored = envelope.parse(JSON.parse(text));
    if (stored.version > FORMAT_VERSION) return 'newer';
    const data = schema.parse(stored.data);
    return {
      data,
      repaired: repairsOf(stored.data, data).some(({ given }) => given !== undefined),
    };
  } catch {
    return 'unreadable';
  }
}

/**
 * The first of `eyot.<name>`, `eyot.<name>.2` and so on that is empty or can be read. What cannot
 * be read is thus set aside where it lies, which works even when its text cannot be had.
 */
export async function findSlot<Data>(
  storage: Storage,
  name: string,
  schema: z.ZodType<Data>,
  { mustBeEmpty = false }: { mustBeEmpty?: boolean } = {},
): Promise<Slot<Data>> {
  const setAside: Slot<Data>['setAside'] = [];
  for (let place = 1, rejections = 0; rejections < MOST_REJECTIONS; place += 1) {
    const key = place === 1 ? `eyot.${name}` : `eyot.${name}.${place}`;
    const text = await storage.get(key).catch(() => undefined);
    if (text === null) return { key, data: schema.parse({}), setAside };
    if (text === undefined) rejections += 1;

    const found = text === undefined ? 'unavailable' : read(text, schema);
    if (typeof found === 'string') {
      setAside.push({ key, cause: found });
    } else if (!mustBeEmpty) {
      if (found.repaired) setAside.push({ key, cause: 'repaired' });
      return { key, data: found.data, original: found.repaired ? text : undefined, setAside };
    }
  }
  return { key: null, data: schema.parse({}), setAside };
}
