import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import type { OverlayArea } from '@/phone';

import type { Pose } from '../geometry/pose';
import { MORPH_MS, useMotionMs } from '../motion/useMotionMs';
import { useTween } from '../motion/useTween';
import type { MakeRoom } from '../motion/windowKeeper';

/** Morphs to each new pose once the window has room. A change of `cut` goes there at once. */
export function useMorph(
  pose: Pose,
  area: OverlayArea | null,
  makeRoom: MakeRoom,
  cut: string,
): DerivedValue<Pose> {
  const morphMs = useMotionMs(MORPH_MS);
  const [current, moveTo] = useTween(pose);
  const lastCut = useRef<string | null>(null);
  const move = useEffectEvent(() => {
    const motionMs = cut === lastCut.current ? morphMs : 0;
    lastCut.current = cut;
    makeRoom(area, motionMs, () => moveTo(pose, motionMs));
  });
  const destination = JSON.stringify([pose, area, cut]);
  useLayoutEffect(() => move(), [destination]);
  return current;
}
