import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeLoss, PERMISSIONS } from '@/components/permissions/catalogue';
import { useGranting } from '@/components/permissions/useGranting';
import { useLostPermissions } from '@/components/permissions/useLostPermissions';
import { healthOf, SERVICES } from '@/components/troubleshooting/health';
import { Banner } from '@/components/ui';

export function HealthBanner(): ReactNode {
  const granting = useGranting();
  const lost = useLostPermissions();
  const [first] = lost;
  const stalled = SERVICES.find((name) => healthOf(name, granting) === 'disconnected');

  if (first) {
    const actions = [{ label: 'Grant again', onPress: () => granting.grant(first) }];
    return <Banner tone="danger" {...describeLoss(lost)} actions={actions} />;
  }
  if (!stalled) return null;
  return (
    <Banner
      tone="caution"
      title={`${PERMISSIONS[stalled].title} is not connected`}
      message="It is granted, but Android has not started it."
      actions={[
        {
          label: 'Troubleshoot',
          onPress: () =>
            router.navigate({ pathname: '/troubleshooting', params: { from: 'Home' } }),
        },
      ]}
    />
  );
}
