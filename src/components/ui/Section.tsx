import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { Button, type Action } from './Button';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: Action;
  /** Small print under the content. */
  note?: string;
  children?: ReactNode;
}

/** A labelled group. With no children it is the label alone, for use in a list. */
export function Section({ title, action, note, children }: SectionProps): ReactNode {
  return (
    <View style={[styles.section, action && styles.besideAction]}>
      <View style={[styles.label, action && styles.labelWithAction]}>
        <Text role="heading" variant="overline" tone="faint" style={styles.title}>
          {title}
        </Text>
        {action && <Button kind="quiet" small {...action} />}
      </View>
      {children}
      {note && (
        <Text variant="caption" tone="faint" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingTop: SPACE.sm },
  // The action's full-size touch target reaches into the gaps, so the label keeps its place.
  besideAction: { paddingTop: 0, marginTop: -SPACE.sm },
  labelWithAction: { marginBottom: -SPACE.lg, marginRight: -SPACE.md, zIndex: 1 },
  label: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textTransform: 'uppercase' },
  note: { paddingHorizontal: SPACE.xs },
});
