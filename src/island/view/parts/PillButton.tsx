import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Activity, Control } from '../../activity';
import { FILLS, type Hue } from '../tones';
import { useTones } from '../useIsland';
import { ControlTarget } from './ControlTarget';
import { Glyph, type GlyphName } from './Glyph';
import { IslandText } from './IslandText';

export interface Emphasis {
  hue?: Hue;
  icon?: GlyphName;
}

interface PillButtonProps extends Emphasis {
  activity: Activity;
  control: Control;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({ activity, control, hue, icon, style }: PillButtonProps): ReactNode {
  const tones = useTones();
  const { ground, ink } = hue ? FILLS[hue] : { ground: tones.well, ink: tones.text };
  return (
    <ControlTarget
      activity={activity}
      control={control}
      label={control.label}
      style={style}
      pill={{ backgroundColor: ground, paddingHorizontal: 8, minWidth: 72 }}
    >
      {icon && <Glyph name={icon} size={18} color={ink} />}
      <IslandText variant="strong" color={ink} centred numberOfLines={2} style={styles.label}>
        {control.label}
      </IslandText>
    </ControlTarget>
  );
}

const styles = StyleSheet.create({
  // Two lines fit the 44 dp pill at LARGEST_TEXT_SCALE.
  label: { lineHeight: 17.5 },
});
