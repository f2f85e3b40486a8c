import { useEffect, useState } from 'react';

import type { PictureId } from '@/phone';

import { useRuntime } from './useRuntime';

/** The picture's `data:` URI; null while it loads and if there is none. */
export function usePicture(id: PictureId | null | undefined): string | null {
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
  return loaded?.id === id ? loaded.uri : pictures.peek(id);
}
