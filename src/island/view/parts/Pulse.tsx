import { use, type ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopTime } from '../../motion/useLoopTime';
import { LoopingContext } from '../useIsland';

const BREATH_MS = 1250;

interface PulseProps {
  active: boolean;
  children: ReactNode;
}

/** Lets its content breathe on the frame clock, for as long as looping motion may run. */
export function Pulse({ active, children }: PulseProps): ReactNode {
  const running = use(LoopingContext) && active;
  const time = useLoopTime(running);
  const style = useAnimatedStyle(() => ({
    opacity: running ? 0.7 + 0.3 * Math.cos((time.get() / BREATH_MS) * 2 * Math.PI) : 1,
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
