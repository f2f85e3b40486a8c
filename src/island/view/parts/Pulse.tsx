import { use, useEffect, useState, type ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useRuntime } from '@/runtime/useRuntime';

import { useLoopTime } from '../../motion/useLoopTime';
import { BRIEF_MOTION_MS } from '../../queue/stage';
import { LoopingContext } from '../useIsland';

/** A whole number of breaths fits a brief spell, so that it ends at full strength. */
const BREATH_MS = BRIEF_MOTION_MS / 4;

interface PulseProps {
  active: boolean;
  /** Only for its first seconds, even if another activity keeps motion looping. */
  briefly?: boolean;
  children: ReactNode;
}

/** Lets its content breathe on the frame clock, for as long as looping motion may run. */
export function Pulse({ active, briefly, children }: PulseProps): ReactNode {
  const { clock } = useRuntime().phone;
  const [spent, setSpent] = useState(false);
  useEffect(() => {
    if (briefly && active)
      return clock.schedule(clock.now() + BRIEF_MOTION_MS, () => setSpent(true));
  }, [clock, briefly, active]);

  const running = use(LoopingContext) && active && !spent;
  const time = useLoopTime(running);
  const style = useAnimatedStyle(() => ({
    opacity: running ? 0.7 + 0.3 * Math.cos((time.get() / BREATH_MS) * 2 * Math.PI) : 1,
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
