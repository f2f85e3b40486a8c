import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Wording } from '../../activity';
import { CARD_PADDING, type CardLayout } from '../../geometry/card';
import { cardScale } from '../../geometry/pose';
import { useFade } from '../Crossfade';
import { Glyph } from '../parts/Glyph';
import { IslandText } from '../parts/IslandText';
import type { Standing } from '../spoken';
import { useTones } from '../useIsland';
import { pinned, useShell, useTestId } from '../useShell';
import { TopRow } from './TopRow';

export const BODY_TOP = 4;

export interface CardSetting {
  layout: CardLayout;
  standing: Standing;
  failure: string | null;
  /** Reports how high the body would like to be. */
  onHeight(height: number): void;
}

interface CardFrameProps extends CardSetting {
  wording: Wording;
  shift: DerivedValue<number>;
  children: ReactNode;
}

function Failure({ message }: { message: string }): ReactNode {
  const testID = useTestId('island-failure');
  // An opaque background keeps the text's contrast over a backdrop made from album art.
  const { ground } = useTones();
  return (
    <View
      testID={testID}
      role="alert"
      aria-live="polite"
      style={[styles.failure, { backgroundColor: ground }]}
    >
      <Glyph name="alert-circle" size={16} ink="red" />
      <IslandText variant="caption" font="medium" ink="red" numberOfLines={2}>
        {message}
      </IslandText>
    </View>
  );
}

/** What every card has round its own content. It keeps its size while the shape morphs. */
export function CardFrame(props: CardFrameProps): ReactNode {
  const { layout, standing, failure, onHeight, wording, shift, children } = props;
  const { outline, body } = layout;
  const { shape } = useShell();
  const { leaving } = useFade();
  const testID = useTestId('island-expanded');
  const [height, setHeight] = useState<number | null>(null);
  useLayoutEffect(() => {
    if (height !== null && !leaving) onHeight(height);
  }, [height, leaving, onHeight]);

  const scroller = useRef<ScrollView>(null);
  const overflows = height !== null && height > body.height;

  const { width } = outline;
  const scaled = useAnimatedStyle(() => ({
    transform: [{ scale: cardScale(shape.get(), width) }],
  }));
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  return (
    <Animated.View
      testID={testID}
      style={[styles.card, pinned(outline, outline, 'centre'), scaled]}
    >
      <TopRow wording={wording} layout={layout} standing={standing} />
      <Animated.View style={[pinned(body, outline, 'left'), shifted]}>
        <ScrollView
          ref={scroller}
          scrollEnabled={overflows}
          keyboardShouldPersistTaps="always"
          onContentSizeChange={(_, content) => {
            setHeight(Math.round(content));
            if (failure !== null && overflows) scroller.current?.scrollToEnd({ animated: false });
          }}
          contentContainerStyle={styles.body}
        >
          {children}
          {failure !== null && <Failure message={failure} />}
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { transformOrigin: '50% 0%' },
  body: { padding: CARD_PADDING, paddingTop: BODY_TOP, gap: 12 },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingLeft: 4,
    paddingRight: 10,
    paddingVertical: 3,
    marginVertical: -3,
    borderRadius: 11,
  },
});
