import type { SkPicture } from '@shopify/react-native-skia';
import { useAnimatedReaction, useSharedValue, type DerivedValue } from 'react-native-reanimated';

/** Frees each picture a frame after it was replaced, when no thread can still be reading it. */
export function usePictureDisposal(picture: DerivedValue<SkPicture>): void {
  const replaced = useSharedValue<SkPicture | null>(null);
  useAnimatedReaction(
    () => picture.get(),
    (current, last) => {
      if (current === last) return;
      replaced.get()?.dispose();
      replaced.set(last);
    },
  );
}
