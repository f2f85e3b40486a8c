import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { Themed } from '@/components/shell/Themed';

export default function RootLayout(): ReactNode {
  return (
    <Themed>
      <Stack screenOptions={{ headerShown: false }} />
    </Themed>
  );
}
