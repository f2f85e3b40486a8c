import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { WeatherStatus } from '@/activities/weather/service';
import { Button, Card, Row, Text, useSnackbar } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import { SPACE } from '@/theme/tokens';

import { OUTCOMES } from './wording';

function headline({ place, report }: WeatherStatus, now: number): [string, string] {
  if (!place) return ['Set location', 'Choose a place below to see its weather'];
  if (!report) return ['No weather yet', 'Not updated yet'];
  const fetched = dayjs(report.fetchedAt);
  const day = fetched.isSame(now, 'day') ? '' : fetched.format('D MMM, ');
  return [`${report.temperature} ${report.words}`, `Last updated ${day}${report.time}`];
}

export function LastUpdate(): ReactNode {
  const { phone, weather } = useRuntime();
  const status = useStore(weather.status);
  const [refreshing, setRefreshing] = useState(false);
  const say = useSnackbar();
  const [title, subtitle] = headline(status, phone.clock.now());

  async function refresh(): Promise<void> {
    setRefreshing(true);
    say(OUTCOMES[await weather.refreshNow()]);
    setRefreshing(false);
  }

  return (
    <Card>
      <Row icon="thermometer" title={title} subtitle={subtitle} />
      <View style={styles.rest}>
        {status.failure && <Text tone="caution">{OUTCOMES[status.failure]}</Text>}
        <Button
          small
          kind="secondary"
          icon="refresh"
          label="Refresh now"
          busy={refreshing}
          onPress={refresh}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rest: { padding: SPACE.lg, paddingTop: 0, gap: SPACE.md },
});
