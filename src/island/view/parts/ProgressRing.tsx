import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/lib/numbers';

import type { Ink } from '../tones';
import { useTones } from '../useIsland';

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  size: number;
  ink?: Ink;
  /** Drawn in the middle. */
  children?: ReactNode;
}

/** Two half rings, each turned into view behind a mask, so that it needs no canvas. */
export function ProgressRing({
  progress,
  size,
  ink = 'text',
  children,
}: ProgressRingProps): ReactNode {
  const tones = useTones();
  const radius = Math.round(size / 2);
  const whole = { width: radius * 2, height: radius * 2 };
  const half = { width: radius, height: radius * 2 };
  const ring = { ...whole, borderRadius: radius, borderWidth: clamp(Math.round(size / 7), 2, 5) };
  const degrees = clamp(progress, 0, 1) * 360;
  const turned = (by: number) => [styles.layer, whole, { transform: [{ rotate: `${by}deg` }] }];

  return (
    <View style={[styles.centre, whole]}>
      <View style={[styles.layer, ring, { borderColor: tones.track }]} />
      {[0, 180]
        .filter((start) => degrees > start)
        .map((start) => (
          <View key={start} style={turned(start + 180)}>
            <View style={[styles.mask, half]}>
              <View style={turned(Math.min(degrees - start, 180) - 180)}>
                <View style={[styles.mask, half]}>
                  <View style={[styles.layer, ring, { borderColor: tones[ink] }]} />
                </View>
              </View>
            </View>
          </View>
        ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', left: 0, top: 0 },
  mask: { overflow: 'hidden' },
});
