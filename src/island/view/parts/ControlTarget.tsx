import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Activity, Control } from '../../activity';
import { useFramesToShow } from '../../motion/useFrames';
import { useIslandInput, useTones } from '../useIsland';

export const TARGET = 48;
/** What is drawn of a target leaves this much of it free above and below. */
export const TARGET_INSET = 2;

interface ControlTargetProps {
  activity: Activity;
  /** Disabled without one. */
  control: Control | undefined;
  label: string;
  /** Places the touch target. */
  style?: StyleProp<ViewStyle>;
  /** Styles the pill inside it. */
  pill?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function PressTint({ pressed }: { pressed: boolean }): ReactNode {
  const tones = useTones();
  useFramesToShow();
  return pressed && <View style={[styles.tint, { backgroundColor: tones.pressed }]} />;
}

/** What every button on a card shares: its size, its tint under a finger, and its command. */
export function ControlTarget(props: ControlTargetProps): ReactNode {
  const { activity, control, label, style, pill, children } = props;
  const input = useIslandInput();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!control || !input}
      onPress={() => control && void input?.press(activity, control)}
      style={[styles.target, style]}
    >
      {({ pressed }) => (
        <View style={[styles.pill, pill, !control && styles.disabled]}>
          <PressTint pressed={pressed} />
          {children}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, height: TARGET, justifyContent: 'center' },
  pill: {
    height: TARGET - TARGET_INSET * 2,
    borderRadius: TARGET / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    overflow: 'hidden',
  },
  tint: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  disabled: { opacity: 0.35 },
});
