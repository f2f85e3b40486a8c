import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';

import type { PictureId } from '@/phone';
import { usePicture } from '@/runtime/usePicture';

import { useFramesToShow } from '../../motion/useFrames';
import { Tile, type TileShape } from './Tile';

interface PictureProps {
  id: PictureId | null | undefined;
  size: number;
  shape?: TileShape;
  /** Stands in while the picture loads, and if it is missing or broken. */
  fallback: ReactNode;
  /** Keeps the last picture while the next one loads. */
  holdLast?: boolean;
}

export function Picture({ id, size, shape, fallback, holdLast }: PictureProps): ReactNode {
  const uri = usePicture(id, { holdLast });
  const [broken, setBroken] = useState<string | null>(null);
  useFramesToShow();
  if (uri === null || uri === broken) return fallback;
  return (
    <Tile size={size} shape={shape}>
      <Image
        source={{ uri }}
        fadeDuration={0}
        onError={() => setBroken(uri)}
        style={{ width: size, height: size }}
      />
    </Tile>
  );
}
