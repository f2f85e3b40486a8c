import { useEffect, useState, type ReactNode } from 'react';

import type { PictureId } from '@/phone';

import { drawPicture } from '../art';

interface PictureProps {
  id: PictureId;
  size: number;
  /** Round by default. */
  radius?: number;
}

export function Picture({ id, size, radius = size }: PictureProps): ReactNode {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void drawPicture(id, size * 2).then(setUri), [id, size]);
  const backgroundImage = uri ? `url(${uri})` : undefined;
  return (
    <span
      className="picture"
      style={{ width: size, height: size, borderRadius: radius, backgroundImage }}
    />
  );
}
