import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { OfferedBackup } from '@/backup';
import { summarise, summariseArrivals } from '@/backup/summary';
import { Button, Sheet, Text } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import { SPACE } from '@/theme/tokens';

import { Contents } from './Contents';

interface ImportSheetProps extends OfferedBackup {
  onImport(): void;
  onClose(): void;
}

/** Shows a backup before it is applied. */
export function ImportSheet({ backup, arrivals, onImport, onClose }: ImportSheetProps): ReactNode {
  const { manualPlace } = useStore(useRuntime().stores.weatherSettings);
  const [importing, setImporting] = useState(false);
  const lines = summarise(backup);
  const needsPlace = backup.weather.locationSource === 'manual' && !manualPlace;

  return (
    <Sheet title="Import this backup?" onClose={onClose}>
      <View style={styles.content}>
        <Text tone="muted">
          Made on {dayjs(backup.createdAt).format('D MMMM YYYY')}. It replaces your settings, app
          rules and hide list. Your presets all stay.
        </Text>
        <Contents
          lines={{
            ...lines,
            presets: summariseArrivals(arrivals),
            weather: lines.weather + (needsPlace ? '\nEnter your place again afterwards' : ''),
          }}
        />
        <View style={styles.actions}>
          <Button kind="secondary" label="Cancel" disabled={importing} onPress={onClose} />
          <Button
            grow
            label="Import this backup"
            text="Import"
            busy={importing}
            onPress={() => {
              setImporting(true);
              onImport();
            }}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.lg },
  actions: { flexDirection: 'row', gap: SPACE.md },
});
