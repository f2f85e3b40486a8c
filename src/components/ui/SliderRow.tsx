import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { snapToRange, type Range } from '@/stores/fields';
import { SIZE, SPACE } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Text } from './Text';
import { useHaptics } from './useHaptics';

/** With more steps than this, a tick for each would be a buzz. */
const MOST_TICKS = 30;

interface SliderRowProps {
  label: string;
  value: number;
  range: Range;
  /** The value with its unit. */
  format(value: number): string;
  onChange(value: number): void;
  style?: StyleProp<ViewStyle>;
}

export function SliderRow({
  label,
  value,
  range,
  format,
  onChange,
  style,
}: SliderRowProps): ReactNode {
  const palette = usePalette();
  const feel = useHaptics();
  const { min, max, step } = range;
  // The slider takes a value of 0 for none at all, so its range is kept above that.
  const shift = min > 0 ? 0 : 1 - min;

  function slideTo(position: number): void {
    const next = snapToRange(position - shift, range);
    if (next === value) return;
    if ((max - min) / step <= MOST_TICKS) feel('select');
    onChange(next);
  }

  return (
    <View style={[styles.row, style]}>
      <View aria-hidden style={styles.words}>
        <Text variant="label" font="regular">
          {label}
        </Text>
        <Text variant="mono" tone="muted">
          {format(value)}
        </Text>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: format(value) }}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        value={value + shift}
        minimumValue={min + shift}
        maximumValue={max + shift}
        step={step}
        thumbSize={18}
        onValueChange={slideTo}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.track}
        thumbTintColor={palette.dark ? '#ffffff' : palette.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    marginBottom: -SPACE.sm,
  },
  slider: { height: SIZE.touch },
});
