import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useReduceMotion } from '@/components/ui';
import { clamp } from '@/lib/numbers';
import { DURATION } from '@/theme/tokens';

const SLOP = 12;
/** A flick counts as far as it would carry in this time. */
const CARRY_SECONDS = 0.2;
const SHARE_TO_TURN = 0.25;
const EASE_OUT = Easing.out(Easing.cubic);

interface PagerProps {
  current: number;
  onTurn(index: number): void;
  children: ReactNode[];
}

export function Pager({ current, onTurn, children }: PagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const duration = useReduceMotion() ? 0 : DURATION.calm;
  const position = useSharedValue(current);
  const last = children.length - 1;

  useEffect(() => {
    position.set(withTiming(current, { duration, easing: EASE_OUT }));
  }, [current, duration, position]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      position.set(clamp(current - translationX / width, 0, last));
    })
    .onEnd(({ translationX, velocityX }) => {
      const share = (translationX + velocityX * CARRY_SECONDS) / width;
      const step = Math.abs(share) > SHARE_TO_TURN ? Math.sign(share) : 0;
      const next = clamp(current - step, 0, last);
      position.set(withTiming(next, { duration, easing: EASE_OUT }));
      scheduleOnRN(onTurn, next);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.pager}>
        {children.map((page, index) => (
          <Leaf key={index} index={index} position={position}>
            {page}
          </Leaf>
        ))}
      </View>
    </GestureDetector>
  );
}

interface LeafProps {
  index: number;
  position: SharedValue<number>;
  children: ReactNode;
}

/** A page that is out of sight leaves the layout, and with it TalkBack's and the keyboard's reach. */
function Leaf({ index, position, children }: LeafProps): ReactNode {
  const { width } = useWindowDimensions();
  const sliding = useAnimatedStyle(() => {
    const away = index - position.get();
    return {
      display: Math.abs(away) < 1 ? 'flex' : 'none',
      transform: [{ translateX: away * width }],
    };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, sliding]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
