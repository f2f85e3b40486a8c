import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Card, Icon, LinkRow, Row, Screen, Section, Segmented, useAttempt } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import { REFRESH_MINUTES } from '@/stores/weather';

import { LastUpdate } from './LastUpdate';
import { PlaceSection } from './PlaceSection';

const LICENCE = 'https://creativecommons.org/licenses/by/4.0/';
const UNITS = [
  { value: 'c', label: '°C' },
  { value: 'f', label: '°F' },
] as const;
const INTERVALS = REFRESH_MINUTES.map((value) => ({ value, label: `${value} min` }));

export function WeatherScreen(): ReactNode {
  const { phone, stores, weather } = useRuntime();
  const { refreshMin } = useStore(stores.weatherSettings);
  const { units } = useStore(weather.status);
  const attempt = useAttempt();

  return (
    <Screen title="Weather settings" parent="Settings">
      <LastUpdate />
      <PlaceSection />
      <Section title="Units">
        <Segmented
          label="Units"
          options={UNITS}
          value={units}
          onChange={(chosen) => stores.weatherSettings.setState({ units: chosen })}
        />
      </Section>
      <Section title="Refresh every" note="Updates pause while the screen or the island is off.">
        <Segmented
          label="Refresh interval"
          options={INTERVALS}
          value={refreshMin}
          onChange={(chosen) => stores.weatherSettings.setState({ refreshMin: chosen })}
        />
      </Section>
      <Section title="Provider">
        <Card divided>
          <LinkRow
            icon="ribbon"
            title="Data from MET Norway"
            subtitle="Licensed under CC BY 4.0. Eyot rounds and converts the values."
            trailing={<Icon name="open-outline" tone="faint" size={18} />}
            onPress={() => attempt(phone.apps.openLink(LICENCE), 'Couldn’t open the licence')}
          />
          <Row
            icon="shield-checkmark"
            title="What is sent"
            subtitle="Your place, rounded to about a kilometre, and Eyot’s name and version. MET Norway logs these with your IP address."
          />
        </Card>
      </Section>
    </Screen>
  );
}
