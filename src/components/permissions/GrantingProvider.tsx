import { useEffect, useState, type ReactNode } from 'react';

import { Dialog, useAttempt } from '@/components/ui';
import type { PermissionName } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';

import { DISCLOSURE_LEAD, PERMISSIONS } from './catalogue';
import { Disclosure } from './Disclosure';
import { GrantingContext } from './useGranting';

/** The one way to a permission, so that no screen can skip the accessibility disclosure. */
export function GrantingProvider({ children }: { children: ReactNode }): ReactNode {
  const { phone, facts, stores } = useRuntime();
  const attempt = useAttempt();
  const [asked, setAsked] = useState<PermissionName | null>(null);
  const [back, setBack] = useState(false);
  const [appsFound, setAppsFound] = useState<number | null>(null);
  const [disclosing, setDisclosing] = useState(false);

  useEffect(() => facts.appOpen.subscribe((open) => open && setBack(true)), [facts]);

  async function request(name: PermissionName): Promise<void> {
    await phone.permissions.request(name);
    if (name !== 'appList') return;
    const { length } = await phone.apps.list();
    setAppsFound(length);
    if (length === 0) await phone.permissions.openPage('appInfo');
  }

  function ask(name: PermissionName): void {
    setAsked(name);
    setBack(false);
    attempt(
      request(name),
      `Couldn’t ask for ${PERMISSIONS[name].title}. Grant it in Android’s Settings.`,
    );
  }

  function grant(name: PermissionName): void {
    const { accessibilityConsented } = stores.setup.getState();
    if (name === 'accessibility' && !accessibilityConsented) setDisclosing(true);
    else ask(name);
  }

  function agreeAndGrant(): void {
    stores.setup.setState({ accessibilityConsented: true });
    setDisclosing(false);
    ask('accessibility');
  }

  const decline = (): void => setDisclosing(false);

  return (
    <GrantingContext value={{ grant, agreeAndGrant, backFrom: back ? asked : null, appsFound }}>
      {children}
      {disclosing && (
        <Dialog
          title="How Eyot uses accessibility"
          message={DISCLOSURE_LEAD}
          onClose={decline}
          actions={[
            { label: 'Not now', onPress: decline },
            { label: 'Agree and grant', onPress: agreeAndGrant },
          ]}
        >
          <Disclosure />
        </Dialog>
      )}
    </GrantingContext>
  );
}
