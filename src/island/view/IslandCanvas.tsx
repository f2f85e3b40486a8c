import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useStore, type StoreApi } from 'zustand';

import { borderMoves, borderStyle } from '@/borders/catalogue';
import type { Rect } from '@/phone';
import type { Look } from '@/stores/look';

import type { Shape } from '../geometry/pose';
import { useFramesToShow } from '../motion/useFrames';
import { useLoopTime } from '../motion/useLoopTime';
import { usePictureDisposal } from '../motion/usePictureDisposal';
import type { Painting } from './paint/painting';
import { paintIsland, type Finish } from './paint/paintIsland';
import { LoopingContext } from './useIsland';

interface IslandCanvasProps {
  look: Look;
  shape: DerivedValue<Shape>;
  camera: Rect | null;
  store: StoreApi<Painting[]>;
}

/** The island's one canvas: its fill, bubble, borders, backdrop and waveform. */
export function IslandCanvas({ look, shape, camera, store }: IslandCanvasProps): ReactNode {
  const paintings = useStore(store);
  const plays = paintings.some(({ waveform, leaving }) => waveform?.playing && !leaving);
  const time = useLoopTime(use(LoopingContext) && (plays || borderMoves(look.borderStyleId)));
  const finish: Finish = {
    ground: Skia.Color(look.bgColor),
    border: {
      style: borderStyle(look.borderStyleId),
      speed: look.borderSpeed,
      thickness: look.borderThicknessDp,
      fgColor: Skia.Color(look.fgColor),
    },
    camera,
    paintings,
  };
  const picture = useDerivedValue(() => paintIsland(shape.get(), finish, time.get()));
  usePictureDisposal(picture);
  useFramesToShow();
  return (
    <Canvas style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
