import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHandedInsets } from '@/runtime/useHandedInsets';

export default function RootLayout(): ReactNode {
  const ownInsets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={useHandedInsets() ?? ownInsets}>
      <Stack screenOptions={{ headerShown: false }} />
    </SafeAreaInsetsContext>
  );
}
