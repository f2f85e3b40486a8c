import { useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMayLoop } from '@/components/ui';
import { useLoopTime } from '@/island/motion/useLoopTime';

/** In dp per beat of the clock. Nobody can follow a thumbnail that passes faster. */
const BRISK_SCROLL = 4;

/**
 * The frame clock at the chosen speed, so that a change of speed makes nothing jump. It waits
 * during a brisk scroll, which then has every frame to itself.
 */
export function useThumbnailTime(
  wanted: DerivedValue<boolean>,
  scrolled: DerivedValue<number>,
  speed: number,
): SharedValue<number> {
  const [running, setRunning] = useState(false);
  useAnimatedReaction(
    () => wanted.get(),
    (now, before) => {
      if (now !== before) scheduleOnRN(setRunning, now);
    },
  );

  const clock = useLoopTime(useMayLoop() && running);
  const time = useSharedValue(0);
  const scrolledAtLastBeat = useSharedValue(0);
  useAnimatedReaction(
    () => clock.get(),
    (now, before) => {
      const calm = Math.abs(scrolled.get() - scrolledAtLastBeat.get()) < BRISK_SCROLL;
      scrolledAtLastBeat.set(scrolled.get());
      if (calm && before !== null) time.set(time.get() + (now - before) * speed);
    },
  );
  return time;
}
