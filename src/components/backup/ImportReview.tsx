import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { OfferedBackup } from '@/backup';
import { summarise, summariseArrivals } from '@/backup/summary';
import { Banner, Button, Screen, Section } from '@/components/ui';
import { toLocalTime } from '@/lib/localTime';
import { useRuntime } from '@/runtime/useRuntime';

import { Contents } from './Contents';

interface ImportReviewProps extends OfferedBackup {
  onImport(): void;
  onCancel(): void;
}

/** Shows a backup before it is applied. */
export function ImportReview({
  backup,
  arrivals,
  onImport,
  onCancel,
}: ImportReviewProps): ReactNode {
  const { facts, stores } = useRuntime();
  const { manualPlace } = useStore(stores.weatherSettings);
  const { timeZone } = useStore(facts.system);
  const creationTime = toLocalTime(dayjs(backup.createdAt).valueOf(), timeZone);
  const [importing, setImporting] = useState(false);
  const lines = summarise(backup);
  const needsPlace = backup.weather.locationSource === 'manual' && !manualPlace;

  return (
    <Screen
      title="Import"
      parent="Settings"
      footer={
        <>
          <Button kind="secondary" label="Cancel" disabled={importing} onPress={onCancel} />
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
        </>
      }
    >
      <Banner
        tone="accent"
        title="Import this backup?"
        message="It replaces your settings, app rules and hide list. Your presets all stay."
      />
      <Section title={`Made on ${creationTime.format('D MMMM YYYY')}`}>
        <Contents
          lines={{
            ...lines,
            presets: summariseArrivals(arrivals),
            weather: lines.weather + (needsPlace ? '\nEnter your place again afterwards' : ''),
          }}
        />
      </Section>
    </Screen>
  );
}
