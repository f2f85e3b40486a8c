import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BORDER_STYLES } from '@/borders/catalogue';
import type { BorderStyle, Family } from '@/borders/style';
import { Section, Tappable, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

import { cellCorner, gridOf, STAGE_HEIGHT, type Grid } from './grid';
import { Thumbnails, type ThumbnailsProps } from './Thumbnails';
import { describeStyle, FAMILY_NAMES } from './wording';

const STAGE_INSET = 3;

interface FamilyGridProps extends Omit<ThumbnailsProps, 'borders' | 'grid'> {
  family: Family;
  width: number;
  onChoose(id: string): void;
}

/** A family's styles: a radio button each, under one canvas. */
export function FamilyGrid({ family, width, onChoose, ...thumbnails }: FamilyGridProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const borders = BORDER_STYLES.filter((border) => border.family === family);
  const grid = gridOf(borders.length, width, fontScale);

  return (
    <View style={styles.family}>
      <Section title={FAMILY_NAMES[family]}>
        <View role="radiogroup" aria-label={FAMILY_NAMES[family]} style={{ height: grid.height }}>
          {borders.map((border, index) => (
            <Cell
              key={index}
              {...{ border, grid, index, onChoose }}
              chosen={border.id === thumbnails.look.borderStyleId}
            />
          ))}
          <Thumbnails {...thumbnails} borders={borders} grid={grid} />
        </View>
      </Section>
    </View>
  );
}

interface CellProps {
  border: BorderStyle;
  grid: Grid;
  index: number;
  chosen: boolean;
  onChoose(id: string): void;
}

function Cell({ border, grid, index, chosen, onChoose }: CellProps): ReactNode {
  const styles = useStyles();
  const size = { width: grid.cellWidth, height: grid.cellHeight };
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      label={border.name}
      accessibilityHint={describeStyle(border)}
      haptic="select"
      onPress={() => onChoose(border.id)}
      style={[styles.cell, chosen && styles.chosen, cellCorner(grid, index), size]}
    >
      <View style={styles.stage} />
      <Text variant="caption" tone={chosen ? 'text' : 'muted'} centred numberOfLines={1}>
        {border.name}
      </Text>
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  family: { paddingTop: SPACE.md },
  cell: {
    position: 'absolute',
    paddingTop: STAGE_HEIGHT,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  // Pale borders would vanish on a light card.
  stage: {
    display: palette.dark ? 'none' : 'flex',
    position: 'absolute',
    top: STAGE_INSET,
    left: STAGE_INSET,
    right: STAGE_INSET,
    height: STAGE_HEIGHT - 2 * STAGE_INSET,
    borderRadius: RADIUS.sm,
    backgroundColor: '#1c2438',
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.selected },
}));
