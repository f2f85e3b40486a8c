import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { RADIUS, SIZE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

import { Tappable, type TappableProps } from './Tappable';
import { useEased } from './useMotion';

const TRACK = { width: 42, height: 26, padding: 3 };
const KNOB = TRACK.height - 2 * TRACK.padding;

export interface SwitchState {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** Anything that acts as a switch when tapped. */
export function SwitchTarget({
  value,
  onChange,
  ...rest
}: SwitchState & Omit<TappableProps, 'onPress'>): ReactNode {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      haptic="toggle"
      onPress={() => onChange(!value)}
      {...rest}
    />
  );
}

export function Switch(props: SwitchState & { label: string }): ReactNode {
  return (
    <SwitchTarget {...props} style={useStyles().target}>
      <SwitchTrack on={props.value} />
    </SwitchTarget>
  );
}

export function SwitchTrack({
  on,
  animated = true,
}: {
  on: boolean;
  animated?: boolean;
}): ReactNode {
  const styles = useStyles();
  const easedTransition = useEased(['backgroundColor', 'transform']);
  // The transition stays attached, because on Android a newly attached one starts from transparent.
  const transition = animated ? easedTransition : { ...easedTransition, transitionDuration: 0 };
  return (
    <Animated.View style={[styles.track, on && styles.trackOn, transition]}>
      <Animated.View style={[styles.knob, on && styles.knobOn, transition]} />
    </Animated.View>
  );
}

const useStyles = paletteStyles((palette) => ({
  target: {
    width: SIZE.button,
    height: SIZE.touch,
    borderRadius: RADIUS.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { ...TRACK, borderRadius: RADIUS.pill, backgroundColor: palette.track },
  trackOn: { backgroundColor: palette.accent },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.faint,
    transform: [{ translateX: 0 }],
  },
  knobOn: { backgroundColor: '#ffffff', transform: [{ translateX: TRACK.width - TRACK.height }] },
}));
