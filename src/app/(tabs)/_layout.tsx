import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { TabBar, TABS } from '@/components/shell/TabBar';
import { useRuntime } from '@/runtime/useRuntime';

export default function TabsLayout(): ReactNode {
  const { finished } = useStore(useRuntime().stores.setup);
  if (!finished) return <Redirect href="/onboarding" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
