import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { HapticMeaning } from '@/phone';
import { paletteStyles } from '@/theme/usePalette';

import { useHaptics } from './useHaptics';

export interface TappableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  /** What TalkBack says. */
  label: string;
  onPress(): void;
  haptic?: HapticMeaning;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button unless given another role, and tinted while pressed. */
export function Tappable({
  label,
  onPress,
  haptic,
  style,
  children,
  ...rest
}: TappableProps): ReactNode {
  const styles = useStyles();
  const feel = useHaptics();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        if (haptic) feel(haptic);
        onPress();
      }}
      style={[styles.clip, style, rest.disabled && styles.disabled]}
      {...rest}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.tint]} />}
        </>
      )}
    </Pressable>
  );
}

/** One of the choices in a radio group. */
export function RadioTarget({ chosen, ...rest }: TappableProps & { chosen: boolean }): ReactNode {
  return <Tappable role="radio" aria-checked={chosen} haptic="select" {...rest} />;
}

const useStyles = paletteStyles((palette) => ({
  clip: { overflow: 'hidden' },
  disabled: { opacity: 0.4 },
  tint: { backgroundColor: palette.pressed, pointerEvents: 'none' },
}));
