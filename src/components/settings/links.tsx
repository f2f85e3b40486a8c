import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LinkRow } from '@/components/ui';
import { counted } from '@/lib/counted';
import { useRuntime } from '@/runtime/useRuntime';

/** Away from the Settings tab, a row has no icon and `from` names the way back. */
type Origin = { from?: string };

export function AppRulesLink(params: Origin): ReactNode {
  const { rules } = useStore(useRuntime().stores.appRules);
  const off = Object.values(rules).filter((rule) => !rule.showOnIsland).length;
  return (
    <LinkRow
      icon={params.from ? undefined : 'apps'}
      title="App rules"
      subtitle={off > 0 ? `${counted(off, 'app')} kept off the island` : 'Every app may appear'}
      onPress={() => router.navigate({ pathname: '/app-rules', params })}
    />
  );
}

export function HideListLink(params: Origin): ReactNode {
  const { length } = useStore(useRuntime().stores.hiddenApps).packages;
  return (
    <LinkRow
      icon={params.from ? undefined : 'eye-off'}
      title="Hide list"
      subtitle={length > 0 ? `Hidden in ${counted(length, 'app')}` : 'No full-screen apps chosen'}
      onPress={() => router.navigate({ pathname: '/hidden-apps', params })}
    />
  );
}

export function WeatherLink(params: Origin): ReactNode {
  const { stores, weather } = useRuntime();
  const { locationSource, refreshMin } = useStore(stores.weatherSettings);
  const { place, units } = useStore(weather.status);
  const source = locationSource === 'device' ? 'Your location' : 'A set place';
  return (
    <LinkRow
      icon={params.from ? undefined : 'partly-sunny'}
      title="Weather settings"
      subtitle={
        place
          ? `${source} · °${units.toUpperCase()} · every\u00a0${refreshMin}\u00a0min`
          : 'Set location'
      }
      subtitleTone={place ? 'muted' : 'caution'}
      onPress={() => router.navigate({ pathname: '/weather', params })}
    />
  );
}
