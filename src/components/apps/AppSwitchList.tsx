import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findDuplicateLabels, searchApps, type ListedApp } from '@/apps/list';
import { Button, EmptyState, ListScreen, SearchField, Text } from '@/components/ui';
import type { InstalledApp } from '@/phone';
import { SIZE, SPACE } from '@/theme/tokens';

import { AppRow } from './AppRow';
import { ListingState } from './ListingState';
import { useApps } from './useApps';

/** Each keystroke in the search field re-renders every mounted row, so few are kept off screen. */
const DRAW_DISTANCE_DP = 160;

interface AppSwitchListProps {
  title: string;
  /** What a switch does. */
  purpose: string;
  isOn(app: InstalledApp): boolean;
  onSwitch(app: InstalledApp, on: boolean): void;
  /** Gets the apps that the search has left in the list. */
  onSwitchAll(apps: InstalledApp[], on: boolean): void;
}

/** A screen that lists the phone's apps, each with a switch. */
export function AppSwitchList({
  title,
  purpose,
  isOn,
  onSwitch,
  onSwitchAll,
}: AppSwitchListProps): ReactNode {
  const { state, apps, retry } = useApps();
  const list = useRef<FlashListRef<ListedApp>>(null);
  const [query, setQuery] = useState('');
  const shown = searchApps(apps, query);
  const duplicateLabels = findDuplicateLabels(apps);
  const onCount = shown.filter(isOn).length;

  function search(text: string): void {
    setQuery(text);
    list.current?.scrollToTop();
  }

  return (
    <ListScreen
      ref={list}
      title={title}
      parent="Settings"
      pinned={
        <>
          <SearchField label="Search apps" value={query} onChangeText={search} />
          <View style={styles.bulk}>
            <Text tone="muted" tabular style={styles.count}>
              {shown.length > 0 && `${onCount} of ${shown.length} on`}
            </Text>
            {shown.length > 0 &&
              [true, false].map((on) => (
                <Button
                  key={String(on)}
                  kind="quiet"
                  small
                  label={on ? 'All on' : 'All off'}
                  haptic="toggle"
                  disabled={onCount === (on ? shown.length : 0)}
                  onPress={() => onSwitchAll(shown, on)}
                />
              ))}
          </View>
        </>
      }
      data={shown}
      keyExtractor={(app) => app.packageName}
      drawDistance={DRAW_DISTANCE_DP}
      renderItem={({ item, index }) => (
        <AppRow
          app={item}
          showPackageName={duplicateLabels.has(item.folded)}
          on={isOn(item)}
          onChange={(on) => onSwitch(item, on)}
          first={index === 0}
          last={index === shown.length - 1}
        />
      )}
      ListHeaderComponent={
        <>
          <ListingState state={state} retry={retry} />
          {shown.length > 0 && (
            <Text variant="caption" tone="faint" style={styles.purpose}>
              {purpose}
            </Text>
          )}
        </>
      }
      ListEmptyComponent={
        apps.length > 0 ? (
          <EmptyState
            icon="search"
            title="No app by that name"
            message="Check the spelling. An app with no icon of its own appears once it has sent a notification."
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  bulk: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACE.sm,
    marginRight: -SPACE.sm,
  },
  count: { flex: 1, paddingLeft: SPACE.xs },
  purpose: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.md },
});
