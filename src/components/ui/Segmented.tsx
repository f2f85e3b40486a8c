import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

import { RadioTarget } from './Tappable';
import { Text } from './Text';
import { useEased } from './useMotion';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  const eased = useEased('left', 'calm');
  const share = 100 / options.length;
  const start = share * options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Animated.View style={[styles.slot, { left: `${start}%`, width: `${share}%` }, eased]}>
        <View style={[StyleSheet.absoluteFill, styles.thumb]} />
      </Animated.View>
      {options.map((option) => (
        <RadioTarget
          key={option.value}
          label={option.label}
          chosen={option.value === value}

          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text font="medium" tone={option.value === value ? 'text' : 'muted'} centred>
            {option.label}
          </Text>
        </RadioTarget>
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  group: {
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  slot: { position: 'absolute', top: 0, bottom: 0 },
  thumb: { margin: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: palette.selected },
  segment: {
    flex: 1,
    minHeight: SIZE.touch,
    padding: SPACE.sm,
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
  },
}));
