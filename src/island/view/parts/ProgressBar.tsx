import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/lib/numbers';

import type { Ink } from '../tones';
import { useTones } from '../useIsland';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  ink?: Ink;
  thickness?: number;
}

export function ProgressBar({
  progress,
  ink = 'text',
  thickness = 5,
}: ProgressBarProps): ReactNode {
  const tones = useTones();
  const width = `${clamp(progress, 0, 1) * 100}%` as const;
  return (
    <View style={[styles.track, { borderRadius: thickness / 2, backgroundColor: tones.track }]}>
      <View style={{ width, height: thickness, backgroundColor: tones[ink] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', overflow: 'hidden' },
});
