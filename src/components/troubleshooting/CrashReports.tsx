import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, LinkRow, Row, Sheet, Text, useAttempt, useSnackbar } from '@/components/ui';
import { crashReportText } from '@/crashes';
import { counted } from '@/lib/counted';
import { useRuntime } from '@/runtime/useRuntime';
import { SPACE } from '@/theme/tokens';

const TITLE = 'Crash reports';

export function CrashReports(): ReactNode {
  const { crashes, phone } = useRuntime();
  const { reports } = useStore(crashes.reports);
  const [open, setOpen] = useState(false);
  const attempt = useAttempt();
  const say = useSnackbar();

  function share(): void {
    setOpen(false);
    attempt(
      phone.files.share('eyot-crash-reports.json', JSON.stringify(reports, null, 2)),
      'Couldn’t share the reports. Try again.',
    );
  }

  function remove(): void {
    setOpen(false);
    crashes.clear();
    say('Crash reports deleted');
  }

  if (reports.length === 0) return <Row icon="bug" title={TITLE} subtitle="None" />;
  return (
    <>
      <LinkRow
        icon="bug"
        title={TITLE}
        subtitle={`${counted(reports.length, 'report')} on this phone`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={TITLE} onClose={() => setOpen(false)}>
          <View style={styles.content}>
            <Text tone="muted">
              This is all that they hold. They leave the phone only if you share them.
            </Text>
            <View style={styles.buttons}>
              <Button
                small
                kind="secondary"
                label="Delete reports"
                text="Delete"
                onPress={remove}
              />
              <Button
                small
                grow
                icon="share-social"
                label="Share reports"
                text="Share"
                onPress={share}
              />
            </View>
            <Card padded>
              <Text variant="mono" tone="muted">
                {crashReportText(reports)}
              </Text>
            </Card>
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.lg },
  buttons: { flexDirection: 'row', gap: SPACE.md },
});
