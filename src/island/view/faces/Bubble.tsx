import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { viewsOf } from '@/activities/views';

import type { Activity } from '../../activity';
import { pictureSizeFor } from '../../geometry/compact';
import { getBubbleIconOpacity } from '../../geometry/pose';
import { centreOf } from '../../geometry/rect';
import { Contained } from '../Contained';
import { Crossfade } from '../Crossfade';
import { usePainting } from '../paint/usePainting';
import { summaryOf } from '../spoken';
import { useIslandInput } from '../useIsland';
import { useMoment, useShell, useShift, useTestId } from '../useShell';

interface BubbleProps<Shown> {
  activity: Shown;
  size: number;
  onPressed(pressed: boolean): void;
}

function BubbleFace({ activity, size, onPressed }: BubbleProps<Activity>): ReactNode {
  const input = useIslandInput();
  const { now, progress } = useMoment(activity, false);
  usePainting(activity, useShift(0), { on: 'bubble', progress, waveform: null, backdrop: null });
  const testID = useTestId('island-bubble');
  const views = viewsOf(activity);
  const wording = activity.wording(now);
  const side = pictureSizeFor(size);
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={summaryOf(wording)}
      onPressIn={() => onPressed(true)}
      onPressOut={() => onPressed(false)}
      onPress={() => input?.gesture('bubble')}
      style={styles.face}
    >
      <views.Bubble
        activity={activity}
        wording={wording}
        now={now}
        slot={{ width: side, size: side }}
      />
    </Pressable>
  );
}

/** The second activity, riding on the bubble that the canvas draws. */
export function Bubble({ activity, size, onPressed }: BubbleProps<Activity | null>): ReactNode {
  const { shape } = useShell();
  const animatedStyle = useAnimatedStyle(() => {
    const { bubble } = shape.get();
    const { x, y } = centreOf(bubble);
    return {
      opacity: getBubbleIconOpacity(shape.get()),
      transform: [
        { translateX: x - size / 2 },
        { translateY: y - size / 2 },
        { scale: bubble.width / Math.max(size, 1) },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.bubble,
        { width: size, height: size, pointerEvents: activity ? 'auto' : 'none' },
        animatedStyle,
      ]}
    >
      <Crossfade id={activity?.id ?? null}>
        {activity && (
          <Contained retryOn={activity}>
            <BubbleFace activity={activity} size={size} onPressed={onPressed} />
          </Contained>
        )}
      </Crossfade>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: { position: 'absolute', left: 0, top: 0 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
