import { createContext, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '@/lib/numbers';
import { SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

import { AppNotice } from './AppNotice';
import { Snackbar } from './Snackbar';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useScreenLayout } from './useScreenLayout';

/** How far the scroller around a part has scrolled; null outside one. */
export const ScrolledContext = createContext<SharedValue<number> | null>(null);

export interface FrameProps extends TitleBarProps {
  /** Stays in view: above the content, or beside it in landscape. */
  pinned?: ReactNode;
  /** A fixed row of buttons. */
  footer?: ReactNode;
}

interface ScrollerProps {
  onScroll: ScrollHandlerProcessed;
  scrollEventThrottle: number;
  keyboardShouldPersistTaps: 'handled';
  showsVerticalScrollIndicator: boolean;
  contentContainerStyle: ViewStyle;
}

/** All of a screen but its scroller. */
export function ScreenFrame({
  pinned,
  footer,
  children: renderScroller,
  ...bar
}: FrameProps & { children(scroller: ScrollerProps): ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { short, gutter, edge, titleHeight } = useScreenLayout();
  const split = short && !!pinned;
  const side = split ? edge : gutter;
  const sides = { paddingHorizontal: side };
  const travel = bar.parent && !short ? titleHeight : 0;
  // The tab bar and the footer each clear the home bar themselves.
  const homeBar = bar.parent && !footer ? insets.bottom : 0;
  const footerGap = short ? SPACE.sm : SPACE.md;

  const [viewportHeight, setViewportHeight] = useState(0);
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrolled.set(event.contentOffset.y));
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrolled.get(), 0, travel) }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrolled.get() - travel, [0, SPACE.lg], [0, 1], 'clamp'),
  }));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[sides, { paddingTop: insets.top + (bar.parent || short ? 0 : SPACE.sm) }]}>
        <TitleBar {...bar} scrolled={scrolled} travel={travel} />
      </View>
      {/* The body starts where the title ends up, and its parts begin that much lower. */}
      <View style={[styles.fill, split && styles.split, { marginTop: -travel }]}>
        {pinned && (
          <Animated.View
            style={[
              styles.pinned,
              sides,
              split && [styles.pinnedBeside, { marginBottom: homeBar }],
              { top: travel },
              pinnedStyle,
            ]}
          >
            {pinned}
          </Animated.View>
        )}
        <View
          style={styles.fill}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        >
          <ScrolledContext value={scrolled}>
            {renderScroller({
              onScroll,
              scrollEventThrottle: 16,
              keyboardShouldPersistTaps: 'handled',
              showsVerticalScrollIndicator: false,
              contentContainerStyle: {
                // A scroll range shorter than `travel` would leave the title half collapsed.
                minHeight: travel > 0 ? viewportHeight + travel : 0,
                paddingTop: travel + (pinned && !split ? 0 : SPACE.sm),
                paddingLeft: split ? SPACE.sm : side,
                paddingRight: side,
                paddingBottom: homeBar + SPACE.xl,
              },
            })}
          </ScrolledContext>
          {!split && <Animated.View style={[styles.rule, dividerStyle]} />}
        </View>
        <Snackbar bottom={homeBar} />
      </View>
      <AppNotice bottom={homeBar} />
      {footer && (
        <View
          style={[
            styles.footer,
            {
              paddingHorizontal: side,
              paddingTop: footerGap,
              paddingBottom: insets.bottom + footerGap,
            },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  pinned: { zIndex: 1, paddingVertical: SPACE.sm, gap: SPACE.sm },
  pinnedBeside: { width: '50%', paddingRight: SPACE.sm, overflow: 'hidden' },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: palette.hairline },
  footer: {
    flexDirection: 'row',
    gap: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.raised,
  },
}));
