import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="That link leads nowhere in Eyot"
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
