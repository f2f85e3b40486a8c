import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { TYPE } from '@/theme/typography';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { LARGE_TITLE_GROWTH, useScreenLayout } from './useScreenLayout';

const CHEVRON = 22;
const COLLAPSED_SCALE = TYPE.title.size / TYPE.largeTitle.size;

export interface TitleBarProps {
  title: string;
  /** Where Back leads, unless the link gave a `from`. A tab has none, and its title stays put. */
  parent?: string;
  /** Controls at the far end of the bar. */
  trailing?: ReactNode;
}

interface Collapse {
  scrolled: SharedValue<number>;
  /** How far the title travels into the bar. At zero it sits there from the start. */
  travel: number;
}

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function TitleBar({
  title,
  parent,
  trailing,
  scrolled,
  travel,
}: TitleBarProps & Collapse): ReactNode {
  const { short } = useScreenLayout();
  const { from = parent } = useLocalSearchParams<{ from?: string }>();
  const fading = useAnimatedStyle(() => ({
    opacity: interpolate(scrolled.get(), [0, travel / 3], [1, 0], 'clamp'),
  }));
  const travelling = useAnimatedStyle(() => {
    const at = scrolled.get();
    return {
      transform: [
        { translateX: interpolate(at, [0, travel / 2], [0, CHEVRON + SPACE.sm], 'clamp') },
        { translateY: interpolate(at, [0, travel], [0, -(travel + SIZE.touch) / 2], 'clamp') },
        { scale: interpolate(at, [0, travel], [1, COLLAPSED_SCALE], 'clamp') },
      ],
    };
  });

  const heading = (
    <Text
      role="heading"
      variant={short ? 'title' : 'largeTitle'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={LARGE_TITLE_GROWTH}
    >
      {title}
    </Text>
  );

  return (
    <>
      <View style={styles.bar}>
        {parent && (
          <Tappable label={`Back to ${from}`} onPress={goBack} style={styles.back}>
            <Icon name="chevron-back" size={CHEVRON} />
            {travel > 0 && (
              <Animated.View style={fading}>
                <Text variant="label" font="regular" tone="muted">
                  {from}
                </Text>
              </Animated.View>
            )}
          </Tappable>
        )}
        <View style={styles.middle}>{travel === 0 && heading}</View>
        {trailing}
      </View>
      {travel > 0 && (
        <Animated.View style={[styles.large, { height: travel }, travelling]}>
          {heading}
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center' },
  back: {
    height: SIZE.touch,
    minWidth: SIZE.touch,
    marginLeft: -SPACE.md,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  middle: { flex: 1 },
  large: { justifyContent: 'center', transformOrigin: 'left center', pointerEvents: 'none' },
});
