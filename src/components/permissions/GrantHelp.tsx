import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import type { PermissionName } from '@/phone';

import { mayBeRestricted } from './catalogue';
import { useGranting } from './useGranting';
import { useSystemPage } from './useSystemPage';

/** Says what stands in the way of one of these permissions, when something seems to. */
export function GrantHelp({ names }: { names: readonly PermissionName[] }): ReactNode {
  const { granted, advancedProtection, backFrom, appsFound } = useGranting();
  const openPage = useSystemPage();
  const missing = names.filter((name) => !granted[name]);
  const actions = [{ label: 'Open App info', onPress: () => openPage('appInfo') }];

  if (advancedProtection && missing.includes('accessibility')) {
    return (
      <Banner
        tone="caution"
        title="Advanced Protection is on"
        message="While it is on, Android may refuse Eyot’s accessibility service, and the island cannot show without it. The choice is in Android’s Settings, under Security and privacy."
      />
    );
  }
  if (backFrom === 'appList' && names.includes(backFrom) && appsFound === 0) {
    return (
      <Banner
        tone="caution"
        title="Your phone listed no apps"
        message="In App info, open Permissions and let Eyot read the list of apps. Then tap Grant again."
        actions={actions}
      />
    );
  }
  if (!backFrom || !missing.includes(backFrom) || !mayBeRestricted(backFrom)) return null;
  return (
    <Banner
      tone="caution"
      title="Was the switch greyed out?"
      message="Android locks it for apps installed from a file. In App info, open the three-dot menu and choose “Allow restricted settings”, then grant it again."
      actions={actions}
    />
  );
}
