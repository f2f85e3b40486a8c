import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listPermissions, NEEDED_TO_DRAW } from '@/components/permissions/catalogue';
import { useGranting } from '@/components/permissions/useGranting';
import { Button, Icon, Tappable, Text, useScreenLayout } from '@/components/ui';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { Dots } from './Dots';
import { firstPageFor, PAGES } from './pages';

interface PagerFooterProps {
  current: number;
  turnTo(index: number): void;
  onFinish(): void;
}

export function PagerFooter({ current, turnTo, onFinish }: PagerFooterProps): ReactNode {
  const { granted } = useGranting();
  const { bottom } = useSafeAreaInsets();
  const { gutter, edge, short } = useScreenLayout();
  const last = current === PAGES.length - 1;
  const missing = NEEDED_TO_DRAW.filter((name) => !granted[name]);
  const hint = `To finish, allow ${listPermissions(missing)}`;
  const blocked = last && missing.length > 0;

  return (
    <View
      style={[
        styles.footer,
        short && styles.oneRow,
        {
          paddingHorizontal: short ? edge : gutter,
          paddingBottom: bottom + (short ? SPACE.xs : SPACE.md),
        },
      ]}
    >
      <View style={short && styles.half}>
        {blocked && (
          <Tappable label={hint} onPress={() => turnTo(firstPageFor(missing))} style={styles.hint}>
            <Text variant="caption" tone="caution" centred style={styles.hintWords}>
              {hint}
            </Text>
            <Icon name="chevron-forward" tone="caution" size={14} />
          </Tappable>
        )}
        {!(blocked && short) && <Dots current={current} count={PAGES.length} />}
      </View>
      <View style={[styles.buttons, short && styles.half]}>
        {current > 0 && (
          <Button kind="secondary" label="Back" onPress={() => turnTo(current - 1)} />
        )}
        {last ? (
          <Button grow label="Finish" haptic="confirm" disabled={blocked} onPress={onFinish} />
        ) : (
          <Button grow label="Next" onPress={() => turnTo(current + 1)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACE.sm, rowGap: SPACE.md, columnGap: SPACE.xl },
  oneRow: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  hint: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  hintWords: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: SPACE.md },
});
