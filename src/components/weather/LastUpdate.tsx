import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { WeatherStatus } from '@/activities/weather/service';
import { Button, Card, Row, Text, useSnackbar } from '@/components/ui';
import { toLocalTime } from '@/lib/localTime';
import { useRuntime } from '@/runtime/useRuntime';
import { SPACE } from '@/theme/tokens';

import { OUTCOMES } from './wording';

function formatHeadline(
  { place, report }: WeatherStatus,
  now: number,
  timeZone: string,
): [string, string] {
  if (!place) return ['Set location', 'Choose a place below to see its weather'];
  if (!report) return ['No weather yet', 'Not updated yet'];
  const fetchTime = toLocalTime(report.fetchedAt, timeZone);
  const isToday = fetchTime.isSame(toLocalTime(now, timeZone), 'day');
  const day = isToday ? '' : fetchTime.format('D MMM, ');
  return [`${report.temperature} ${report.words}`, `Last updated ${day}${report.time}`];
}

export function LastUpdate(): ReactNode {
  const { phone, facts, weather } = useRuntime();
  const { timeZone } = useStore(facts.system);
  const status = useStore(weather.status);
  const [refreshing, setRefreshing] = useState(false);
  const showSnackbar = useSnackbar();
  const [title, subtitle] = formatHeadline(status, phone.clock.now(), timeZone);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    showSnackbar(OUTCOMES[await weather.refreshNow()]);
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
