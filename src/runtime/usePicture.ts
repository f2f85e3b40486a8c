import { useEffect, useState } from 'react';

import type { PictureId } from '@/phone';

import { useRuntime } from './useRuntime';

/** The picture's `data:` URI, or null. While it loads, `holdLast` gives the one before it. */
export function usePicture(
  id: PictureId | null | undefined,
  { holdLast = false }: { holdLast?: boolean } = {},
): string | null {
  const { pictures } = useRuntime();
  const [loaded, setLoaded] = useState<{ id: PictureId; uri: string | null } | null>(null);

  useEffect(() => {
    if (!id) return;
    let wanted = true;
    void pictures.load(id).then((uri) => wanted && setLoaded({ id, uri }));
    return () => {
      wanted = false;
    };
  }, [id, pictures]);

  if (!id) return null;
  if (loaded?.id === id) return loaded.uri;
  return pictures.peek(id) ?? (holdLast && loaded ? loaded.uri : null);
}
