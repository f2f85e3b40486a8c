import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTones, type Ink } from '@/island/view/parts';

interface CellProps {
  percent: number;
  width: number;
  ink: Ink;
}

/** A battery drawn at its level. */
export function Cell({ percent, width, ink }: CellProps): ReactNode {
  const color = useTones()[ink];
  const height = Math.round(width * 0.54);
  const level = { height: height - 4, borderRadius: height / 8, backgroundColor: color };
  return (
    <View style={[styles.cell, { width }]}>
      <View style={[styles.body, { borderRadius: height / 4, borderColor: color }]}>
        <View style={[level, { width: `${Math.max(percent, 8)}%` }]} />
      </View>
      <View style={[styles.terminal, { height: height / 3, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  body: { flex: 1, borderWidth: 1, padding: 1 },
  terminal: { width: 1.5, borderRadius: 1 },
});
