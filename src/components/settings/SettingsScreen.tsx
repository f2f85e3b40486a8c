import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { healthOf, SERVICES } from '@/components/troubleshooting/health';
import { Card, LinkRow, Screen, Section } from '@/components/ui';
import { counted } from '@/lib/counted';
import { useRuntime } from '@/runtime/useRuntime';

import { AppRulesLink, HideListLink, WeatherLink } from './links';

export function SettingsScreen(): ReactNode {
  const { stores, facts, phone } = useRuntime();
  const { whenIdle, autoHideSec } = useStore(stores.settings);
  const access = useStore(facts.access);
  const problems = SERVICES.filter((name) => healthOf(name, access) !== 'working').length;

  return (
    <Screen title="Settings">
      <Section title="Island">
        <Card divided>
          <LinkRow
            icon="options"
            title="Behaviour"
            subtitle={`${whenIdle === 'notch' ? 'Shrinks' : 'Hides'} after ${autoHideSec} s idle`}
            onPress={() => router.navigate('/behaviour')}
          />
          <AppRulesLink />
          <HideListLink />
          <WeatherLink />
        </Card>
      </Section>
      <Section title="App">
        <Card divided>
          <LinkRow
            icon="archive"
            title="Backup"
            subtitle="Settings, presets and rules in one file"
            onPress={() => router.navigate('/backup')}
          />
          <LinkRow
            icon="pulse"
            title="Troubleshooting"
            subtitle={
              problems > 0 ? `${counted(problems, 'problem')} found` : 'All services are running'
            }
            subtitleTone={problems > 0 ? 'danger' : 'muted'}
            onPress={() => router.navigate('/troubleshooting')}
          />
          <LinkRow
            icon="information-circle"
            title="About"
            subtitle={`Version ${phone.identity.version}, privacy and credits`}
            onPress={() => router.navigate('/about')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
