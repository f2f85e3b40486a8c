import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, LinkRow, Screen, Section, useSnackbar } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';

import { CrashReports } from './CrashReports';
import { DoublePopUps } from './DoublePopUps';
import { whyHidden } from './health';
import { ServiceHealth } from './ServiceHealth';

export function TroubleshootingScreen(): ReactNode {
  const { island, stores, facts } = useRuntime();
  const say = useSnackbar();

  function test(): void {
    const obstacle = whyHidden(
      stores.settings.getState(),
      facts.access.getState(),
      facts.screen.getState(),
    );
    if (!obstacle) island.showSample('notifications');
    say(obstacle ?? 'Look at the top of the screen. Touch and hold the island to expand it.');
  }

  return (
    <Screen title="Troubleshooting" parent="Settings">
      <ServiceHealth />
      <Section title="Tools">
        <Card divided>
          <LinkRow
            icon="flask"
            title="Test the island"
            subtitle="Shows a sample notification on it"
            verb="Test"
            onPress={test}
          />
          <DoublePopUps />
          <CrashReports />
          <LinkRow
            icon="refresh"
            title="Replay set-up"
            subtitle="Go through the permissions again"
            onPress={() => router.navigate('/onboarding')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
