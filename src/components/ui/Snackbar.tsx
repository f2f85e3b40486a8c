import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/useRuntime';
import { paletteOf } from '@/theme/palette';
import { DURATION, RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { PaletteContext, paletteStyles, usePalette } from '@/theme/usePalette';

import { Button } from './Button';
import { Text } from './Text';
import { useReduceMotion } from './useMotion';
import { useScreenLayout } from './useScreenLayout';
import { currentSnack, type Snack } from './useSnackbar';

const motion = css.create({
  rise: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: SPACE.sm }] } }),
    animationDuration: DURATION.calm,
    animationTimingFunction: 'ease-out',
  },
});

/** Floats the current message over the foot of its parent, on the screen in front. */
export function Snackbar({ bottom }: { bottom: number }): ReactNode {
  const styles = useStyles();
  const focused = useIsFocused();
  const snack = useStore(currentSnack);
  const { gutter } = useScreenLayout();
  const { accent } = useStore(useRuntime().stores.theme);
  // In the screen's own palette, the message would look like one of the cards behind it.
  const inversePalette = paletteOf(usePalette().dark ? 'light' : 'night', accent);
  return (
    <View aria-live="polite" style={[styles.place, { left: gutter, right: gutter, bottom }]}>
      <PaletteContext value={inversePalette}>
        {focused && snack && <Message key={snack.message} {...snack} />}
      </PaletteContext>
    </View>
  );
}

function Message({ message, action }: Snack): ReactNode {
  const styles = useStyles();
  const still = useReduceMotion();
  return (
    <Animated.View style={!still && motion.rise}>
      <View role="status" style={styles.bar}>
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Button
            kind="quiet"
            small
            label={action.label}
            onPress={() => {
              currentSnack.setState(null, true);
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = paletteStyles((palette) => ({
  place: { position: 'absolute', zIndex: 2, marginBottom: SPACE.md, pointerEvents: 'box-none' },
  bar: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: palette.well,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, minWidth: 0, padding: SPACE.md },
}));
