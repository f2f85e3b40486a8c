import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/palette';
import { SPACE } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Button, type Action } from './Button';
import { Medallion, type IconName } from './Icon';
import { Text } from './Text';
import { useScreenLayout } from './useScreenLayout';

interface StateProps {
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: StateProps & { icon: IconName; tone?: Tone }): ReactNode {
  const { short } = useScreenLayout();
  return (
    <View style={[styles.state, short && styles.compact]}>
      <Medallion name={icon} tone={tone} />
      <Text variant="headline" centred>
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" centred>
          {message}
        </Text>
      )}
      {action && <Button small {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState(state: StateProps): ReactNode {
  return <EmptyState icon="alert-circle-outline" tone="danger" {...state} />;
}

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={usePalette().accent} />
      <Text tone="muted" centred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  compact: { paddingVertical: SPACE.xs },
  action: { marginTop: SPACE.xs },
});
