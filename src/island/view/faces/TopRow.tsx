import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/lib/numbers';

import type { Wording } from '../../activity';
import type { CardLayout } from '../../geometry/card';
import { IslandText } from '../parts/IslandText';
import { RedDot } from '../parts/RedDot';
import { spoken, summaryOf, type Standing } from '../spoken';
import { faded } from '../tones';
import { useIslandInput, useTones } from '../useIsland';

const MOST_DOTS = 5;

function PageDots({ pageIndex, pageCount }: Standing): ReactNode {
  const { text } = useTones();
  const count = Math.min(pageCount, MOST_DOTS);
  const first = clamp(pageIndex - Math.floor(count / 2), 0, pageCount - count);
  return (
    <View style={styles.dots}>
      {Array.from({ length: count }, (_, dot) => {
        const current = first + dot === pageIndex;
        const backgroundColor = current ? text : faded(text, 0.38);
        return <View key={dot} style={[styles.dot, current && styles.wide, { backgroundColor }]} />;
      })}
    </View>
  );
}

interface TopRowProps {
  wording: Wording;
  layout: CardLayout;
  standing: Standing;
}

/** A card's source and status, either side of the camera. */
export function TopRow({ wording, layout, standing }: TopRowProps): ReactNode {
  const { outline, source, status } = layout;
  const input = useIslandInput();
  return (
    <View
      {...spoken(summaryOf(wording), standing, input)}
      style={[styles.row, { top: source.y - outline.y, height: source.height }]}
    >
      <View style={[styles.slot, { left: source.x - outline.x, width: source.width }]}>
        <IslandText variant="caption" font="medium" ink="muted">
          {wording.source}
        </IslandText>
      </View>
      <View style={[styles.slot, styles.end, { left: status.x - outline.x, width: status.width }]}>
        <View style={styles.statusAndDots}>
          <View style={styles.status}>
            <IslandText variant="caption" font="medium" ink="muted">
              {wording.status}
            </IslandText>
          </View>
          {standing.pageCount > 1 && <PageDots {...standing} />}
        </View>
        {standing.redDot && <RedDot size={8} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  slot: {
    position: 'absolute',
    height: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    overflow: 'hidden',
  },
  end: { justifyContent: 'flex-end' },
  // Page dots that do not fit beside the status wrap to a second line, which the slot clips.
  statusAndDots: {
    flex: 1,
    height: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  status: { height: '100%', maxWidth: '100%', justifyContent: 'center' },
  dots: { height: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: 2.5 },
  wide: { width: 12 },
});
