import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Activity, Control } from '../../activity';
import { buttonRows } from './buttonRows';
import { TARGET_INSET } from './ControlTarget';
import { PillButton, type Emphasis } from './PillButton';

interface ControlRowProps {
  activity: Activity;
  /** All of the activity's, unless given. */
  controls?: Control[];
  /** By control id. The others are neutral. */
  emphasis?: Record<string, Emphasis>;
}

export function ControlRow({ activity, controls, emphasis }: ControlRowProps): ReactNode {
  const rows = buttonRows(controls ?? activity.controls);
  if (rows.length === 0) return null;
  return (
    <View style={styles.rows}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((control) => (
            <PillButton
              key={control.id}
              activity={activity}
              control={control}
              style={styles.button}
              {...emphasis?.[control.id]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 4, marginVertical: -TARGET_INSET },
  row: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
