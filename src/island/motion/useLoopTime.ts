import { useCallback, useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

import { loopAdvance } from './beat';
import { useFramesWhile } from './useFrames';

/**
 * The frame clock: milliseconds of looping motion, changing at most 30 times a second. While it
 * is not running it stands still and asks for no frames.
 */
export function useLoopTime(running: boolean): SharedValue<number> {
  const time = useSharedValue(0);
  // Reanimated registers the callback afresh whenever it changes.
  const advance = useCallback(
    ({ timestamp, timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const step = loopAdvance(timestamp, timeSincePreviousFrame ?? 0);
      if (step > 0) time.set(time.get() + step);
    },
    [time],
  );
  const { setActive } = useFrameCallback(advance, false);
  useEffect(() => setActive(running), [running, setActive]);
  useFramesWhile(running);
  return time;
}
