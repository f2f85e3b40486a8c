import type { ReactNode } from 'react';

import { useGranting } from '@/components/permissions/useGranting';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui';

import type { AppListing } from './useApps';

/** Why the phone's apps are not listed, if they are not. */
export function ListingState({ state, retry }: Omit<AppListing, 'apps'>): ReactNode {
  const { grant } = useGranting();
  if (state === 'ready') return null;
  if (state === 'loading') return <LoadingState label="Loading your apps" />;
  if (state === 'failed') {
    return (
      <ErrorState
        title="Couldn’t load your apps"
        message="The choices that you have made still apply."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  return (
    <EmptyState
      icon="apps-outline"
      title="Eyot can’t see your apps"
      message="Allow it to read the list of apps. Until then, an app appears here once it has sent a notification."
      action={{
        label: 'Grant access to the app list',
        text: 'Grant',
        onPress: () => grant('appList'),
      }}
    />
  );
}
