import { PREVIEW_PICTURES } from '@/activities/previewPictures';
import type { PictureId, Pictures } from '@/phone';

const MOST_CHARACTERS = 2_000_000;

export interface PictureCache {
  /** The picture's `data:` URI if it is in memory. */
  peek(id: PictureId): string | null;
  /** Never rejects: a picture that cannot be had is null. */
  load(id: PictureId): Promise<string | null>;
}

/** Lets each picture cross the bridge once, and forgets the least recently used. */
export function createPictureCache(pictures: Pictures): PictureCache {
  const kept = new Map<PictureId, string>();
  const loading = new Map<PictureId, Promise<string | null>>();
  let characters = 0;

  function peek(id: PictureId): string | null {
    return PREVIEW_PICTURES[id] ?? kept.get(id) ?? null;
  }

  function keep(id: PictureId, uri: string): void {
    if (!kept.delete(id)) characters += uri.length;
    kept.set(id, uri);
    for (const [oldest, { length }] of kept) {
      if (characters <= MOST_CHARACTERS) return;
      kept.delete(oldest);
      characters -= length;
    }
  }

  async function load(id: PictureId): Promise<string | null> {
    let uri = peek(id);
    if (uri === null) {
      if (!loading.has(id))
        loading.set(
          id,
          pictures.load(id).catch(() => null),
        );
      uri = (await loading.get(id)) ?? null;
      loading.delete(id);
    }
    if (uri !== null) keep(id, uri);
    return uri;
  }

  return { peek, load };
}
