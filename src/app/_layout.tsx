import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { GrantingProvider } from '@/components/permissions/GrantingProvider';
import { Themed } from '@/components/shell/Themed';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { useReduceMotion } from '@/components/ui';
import { AppNoticeContext } from '@/components/ui/AppNotice';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const animation = useReduceMotion() ? 'none' : 'default';
  return (
    <Themed>
      <GrantingProvider>
        <AppNoticeContext value={<StorageNotice />}>
          <Stack screenOptions={{ headerShown: false, animation }} />
        </AppNoticeContext>
      </GrantingProvider>
    </Themed>
  );
}
