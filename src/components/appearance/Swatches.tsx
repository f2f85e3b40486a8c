import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/ui';
import { RADIUS, SIZE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

export function Dot({ colour, size }: { colour: string; size: number }): ReactNode {
  return <View style={[useStyles().dot, { width: size, height: size, backgroundColor: colour }]} />;
}

interface SwatchesProps {
  swatches: Record<string, string>;
  value: string;
  onChoose(colour: string): void;
}

export function Swatches({ swatches, value, onChoose }: SwatchesProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Swatches" style={styles.grid}>
      {Object.entries(swatches).map(([name, colour]) => (
        <Tappable
          key={name}
          role="radio"
          label={name}
          aria-checked={colour === value}
          haptic="select"
          onPress={() => onChoose(colour)}
          style={styles.cell}
        >
          <View style={[styles.ring, colour === value && styles.chosen]}>
            <Dot colour={colour} size={34} />
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  dot: { borderRadius: RADIUS.pill, borderWidth: 1, borderColor: palette.track },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Five to a row, with a little to spare for rounding.
  cell: {
    flexBasis: '19%',
    flexGrow: 1,
    height: SIZE.touch,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: palette.accent },
}));
