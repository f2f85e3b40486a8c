import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { groundOf, translucent } from '@/theme/palette';
import { RADIUS, SPACE } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { danger: 'alert-circle', caution: 'warning', accent: 'information-circle' } as const;

interface BannerProps {
  tone: keyof typeof ICONS;
  title: string;
  message?: string;
  actions?: Action[];
}

export function Banner({ tone, title, message, actions = [] }: BannerProps): ReactNode {
  const color = usePalette()[tone];
  const colors = { backgroundColor: groundOf(color), borderColor: translucent(color, 0.45) };
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, colors]}>
      <Icon name={ICONS[tone]} tone={tone} />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {!!message && <Text>{message}</Text>}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                small
                kind="secondary"
                style={{ borderColor: colors.borderColor }}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  // The actions wrap below the text unless both fit in one row, as in landscape.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  text: { flexBasis: 240, flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
  actions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
