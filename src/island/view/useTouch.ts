import { use, useEffect, useState } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';

import type { Touch } from '../geometry/pose';
import { trackTouches } from '../motion/touches';
import { FrameGateContext } from '../motion/useFrames';
import { MORPH_MS, useMotionMs } from '../motion/useMotionMs';
import { easeTo } from '../motion/useTween';
import type { IslandInput } from '../scene';
import { islandGesture } from './islandGesture';

interface Handling {
  gesture: ComposedGesture;
  touch: DerivedValue<Touch>;
  pullX: DerivedValue<number>;
  pressBubble(pressed: boolean): void;
  /** The input for the island's content. */
  input: IslandInput | null;
}

export function useTouch(queue: IslandInput | null, expanded: boolean): Handling {
  const gate = use(FrameGateContext);
  const motionMs = useMotionMs(MORPH_MS);
  const [touches] = useState(() => queue && gate && trackTouches(queue, gate, MORPH_MS));
  useEffect(() => () => touches?.setTouching(false), [touches]);

  const press = useSharedValue(0);
  const bubblePress = useSharedValue(0);
  const pullX = useSharedValue(0);
  const pullY = useSharedValue(0);
  const held = useSharedValue(false);
  const touch = useDerivedValue(() => ({
    press: press.get(),
    bubblePress: bubblePress.get(),
    pullX: pullX.get(),
    pullY: pullY.get(),
  }));

  const gesture = islandGesture(
    { press, pullX, pullY, held },
    {
      enabled: touches !== null,
      expanded,
      motionMs,
      gesture: (name) => touches?.gesture(name),
      setTouching: (touching) => touches?.setTouching(touching),
      onDrag: () => touches?.startDrag(),
    },
  );

  function pressBubble(pressed: boolean): void {
    bubblePress.set(easeTo(pressed ? 1 : 0, motionMs));
    void gate?.show(motionMs);
  }

  return { gesture, touch, pullX, pressBubble, input: touches };
}
