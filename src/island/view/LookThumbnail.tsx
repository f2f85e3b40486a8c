import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { borderColors } from '@/borders/catalogue';
import { clamp } from '@/lib/numbers';
import { LOOK_RANGES, type Look } from '@/stores/look';

import type { Size } from '../geometry/framing';

const BARS = [0.5, 1, 0.7];

/** Where a setting lies in its range, as a share between `least` and `most`. */
function shareOf(look: Look, field: 'widthDp' | 'heightDp', least: number, most: number): number {
  const { min, max } = LOOK_RANGES[field];
  return least + ((most - least) * (look[field] - min)) / (max - min);
}

/** A look in miniature, for lists. It needs no canvas. */
export function LookThumbnail({ look, ...box }: Size & { look: Look }): ReactNode {
  const width = Math.round(box.width * shareOf(look, 'widthDp', 0.58, 0.94));
  const height = Math.round(box.height * shareOf(look, 'heightDp', 0.32, 0.66));
  const joined = look.style === 'older';
  const roundness = look.cornersOn ? clamp(look.cornerRadiusDp / look.heightDp, 0, 0.5) : 0;
  const rim = clamp(look.borderThicknessDp / 2, 1, 2.5);
  const mark = height * 0.42;
  const corners = (radius: number): ViewStyle =>
    joined
      ? { borderBottomLeftRadius: radius, borderBottomRightRadius: radius }
      : { borderRadius: radius };
  const ink = { backgroundColor: look.fgColor, borderRadius: mark / 3 };

  return (
    <View aria-hidden style={[styles.box, box, !joined && styles.floating]}>
      <LinearGradient
        colors={borderColors(look.borderStyleId, look.fgColor)}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={[
          { width, height, padding: rim, paddingTop: joined ? 0 : rim },
          corners(height * roundness),
        ]}
      >
        <View
          style={[
            styles.body,
            { backgroundColor: look.bgColor, paddingHorizontal: mark / 2 },
            corners(Math.max(height * roundness - rim, 0)),
          ]}
        >
          <View style={[ink, styles.picture, { width: mark, height: mark }]} />
          {BARS.map((level) => (
            <View key={level} style={[ink, { width: mark / 5, height: mark * level }]} />
          ))}
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center' },
  floating: { justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 1 },
  picture: { marginRight: 'auto' },
});
