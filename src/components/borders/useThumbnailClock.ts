import { useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMayLoop } from '@/components/ui';
import { useLoopTime } from '@/island/motion/useLoopTime';

/** Scrolling further than this in one tick of the frame clock pauses the animation. */
const MAX_SCROLL_DP_PER_TICK = 4;
/** Longer than one tick, because scroll events do not arrive in every frame. */
const RESUME_DELAY_MS = 150;

interface ThumbnailClock {
  /** Advances at `speed`, so that changing `speed` causes no jump. */
  timeMs: DerivedValue<number>;
  isAnimating: DerivedValue<boolean>;
}

/** The frame clock for a grid of thumbnails. It pauses during a fast scroll. */
export function useThumbnailClock(
  isEnabled: DerivedValue<boolean>,
  scrollOffset: DerivedValue<number>,
  speed: number,
): ThumbnailClock {
  const [isEnabledInReact, setIsEnabledInReact] = useState(false);
  useAnimatedReaction(
    () => isEnabled.get(),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsEnabledInReact, current);
    },
  );

  const isRunning = useMayLoop() && isEnabledInReact;
  const loopTime = useLoopTime(isRunning);
  const timeMs = useSharedValue(0);
  const previousScrollOffset = useSharedValue(0);
  const resumeTime = useSharedValue(0);
  useAnimatedReaction(
    () => loopTime.get(),
    (now, previous) => {
      const scrollDelta = Math.abs(scrollOffset.get() - previousScrollOffset.get());
      previousScrollOffset.set(scrollOffset.get());
      if (scrollDelta > MAX_SCROLL_DP_PER_TICK) resumeTime.set(now + RESUME_DELAY_MS);
      if (previous === null || now <= resumeTime.get()) return;
      timeMs.set(timeMs.get() + (now - previous) * speed);
    },
  );
  const isAnimating = useDerivedValue(() => isRunning && loopTime.get() > resumeTime.get());
  return { timeMs, isAnimating };
}
