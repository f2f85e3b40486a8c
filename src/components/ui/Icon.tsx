import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/palette';
import { RADIUS, SIZE } from '@/theme/tokens';
import { paletteStyles, usePalette } from '@/theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Tone;
}

/** Decoration: TalkBack reads the control around it. */
export function Icon({
  name,
  tone = 'muted',
  color,
  size = 20,
}: IconProps & { color?: string; size?: number }): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}

export function IconWell({ name, tone = 'accent' }: IconProps): ReactNode {
  return (
    <View style={useStyles().well}>
      <Icon name={name} tone={tone} size={18} />
    </View>
  );
}

export function Medallion({ name, tone = 'accent' }: IconProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.well, styles.medallion]}>
      <Icon name={name} tone={tone} size={26} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  well: {
    width: SIZE.well,
    height: SIZE.well,
    borderRadius: RADIUS.sm,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.well,
  },
  medallion: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
}));
