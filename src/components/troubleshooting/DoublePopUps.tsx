import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { listApps } from '@/apps/list';
import { AppIcon, EmptyState, Icon, LinkRow, Sheet, Text, useAttempt } from '@/components/ui';
import type { InstalledApp } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';
import { SPACE } from '@/theme/tokens';

const TITLE = 'Double pop-ups';

export function DoublePopUps(): ReactNode {
  const { feed, phone } = useRuntime();
  const [open, setOpen] = useState(false);
  const attempt = useAttempt();
  const apps = listApps(
    Object.entries(useStore(feed.postingApps)).map(([packageName, label]) => ({
      packageName,
      label,
    })),
    phone.identity.packageName,
  );

  function openSettings({ packageName, label }: InstalledApp): void {
    setOpen(false);
    attempt(
      phone.apps.openNotificationSettings(packageName),
      `Couldn’t open the notification settings of ${label}.`,
    );
  }

  return (
    <>
      <LinkRow
        icon="copy"
        title={TITLE}
        subtitle="When Android’s own banner shows as well"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={TITLE} onClose={() => setOpen(false)}>
          <Text tone="muted" style={styles.advice}>
            In an app’s notification settings, switch off “Pop on screen”. Don’t choose Silent: the
            island skips silent notifications too.
          </Text>
          {apps.map((app) => (
            <LinkRow
              key={app.packageName}
              label={`Notification settings of ${app.label}`}
              title={app.label}
              lines={1}
              leading={<AppIcon packageName={app.packageName} />}
              trailing={<Icon name="open-outline" tone="faint" size={18} />}
              onPress={() => openSettings(app)}
            />
          ))}
          {apps.length === 0 && (
            <EmptyState
              icon="notifications-outline"
              title="No app has sent one yet"
              message="Come back after the next double pop-up, and its app will be listed here."
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  advice: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
