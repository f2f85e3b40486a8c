import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Disclosure } from '@/components/permissions/Disclosure';
import { GrantHelp } from '@/components/permissions/GrantHelp';
import { useGranting } from '@/components/permissions/useGranting';
import { Card, Medallion, Text, useReduceMotion, useScreenLayout } from '@/components/ui';
import { SPACE } from '@/theme/tokens';

import { GrantRow } from './GrantRow';
import type { Page } from './pages';

interface PermissionPageProps {
  page: Page;
  /** Leaves the medallion out. */
  plain: boolean;
}

export function PermissionPage({ page, plain }: PermissionPageProps): ReactNode {
  const { title, reason, directions, icon, asks } = page;
  const scroller = useRef<ScrollView>(null);
  const animated = !useReduceMotion();
  const { backFrom, granted } = useGranting();
  const { short, gutter, edge } = useScreenLayout();
  const alone = asks.length === 1;

  function revealHelp(): void {
    if (alone && backFrom === asks[0]) scroller.current?.scrollToEnd({ animated });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      persistentScrollbar
      onContentSizeChange={revealHelp}
      contentContainerStyle={[
        short && styles.centred,
        { paddingHorizontal: short ? edge : gutter },
      ]}
    >
      <View style={[styles.page, short && styles.sideBySide]}>
        <View style={[styles.masthead, short && styles.half]}>
          {!plain && <Medallion name={icon} />}
          <Text role="heading" variant="title" centred style={styles.title}>
            {title}
          </Text>
          <Text tone="muted" centred>
            {reason}
          </Text>
        </View>
        <View style={[styles.cards, short && styles.half]}>
          <Card divided>
            {asks[0] === 'accessibility' && (
              <View style={styles.disclosure}>
                <Disclosure />
              </View>
            )}
            {asks.map((name) => (
              <GrantRow key={name} name={name} alone={alone} />
            ))}
          </Card>
          {directions && !granted[asks[0]] && (
            <Text variant="caption" tone="muted" centred>
              {directions}
            </Text>
          )}
          <GrantHelp names={asks} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.xl, paddingVertical: SPACE.sm },
  centred: { flexGrow: 1, justifyContent: 'center' },
  sideBySide: { flexDirection: 'row' },
  title: { marginHorizontal: SPACE.sm },
  half: { flex: 1, paddingHorizontal: 0 },
  masthead: { alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  cards: { gap: SPACE.md, justifyContent: 'center' },
  disclosure: { padding: SPACE.lg, gap: SPACE.md },
});
