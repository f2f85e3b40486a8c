import { useEffect, useState, type ReactNode } from 'react';

import { Dialog, useAttempt } from '@/components/ui';
import type { PermissionName, Phone } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';

import { DISCLOSURE_LEAD, mayBeRestricted, PERMISSIONS } from './catalogue';
import { Disclosure } from './Disclosure';
import { GrantingContext } from './useGranting';

/** A phone that refuses the list gets the same help as one that gives an empty one. */
function countApps({ apps }: Phone): Promise<number> {
  return apps.list().then(
    ({ length }) => length,
    () => 0,
  );
}

/** The one way to a permission, so that no screen can skip the accessibility disclosure. */
export function GrantingProvider({ children }: { children: ReactNode }): ReactNode {
  const { phone, facts, stores } = useRuntime();
  const attempt = useAttempt();
  const [asked, setAsked] = useState<PermissionName | null>(null);
  const [back, setBack] = useState(false);
  const [appsFound, setAppsFound] = useState<number | null>(null);
  const [disclosing, setDisclosing] = useState(false);

  useEffect(
    () =>
      facts.appOpen.subscribe((open) => {
        if (!open) return;
        setBack(true);
        if (asked === 'appList') void countApps(phone).then(setAppsFound);
      }),
    [facts, phone, asked],
  );

  // Once it is granted, a later loss is not a failure to grant it.
  useEffect(
    () =>
      facts.access.subscribe(({ granted }) => {
        if (asked && mayBeRestricted(asked) && granted[asked]) setAsked(null);
      }),
    [facts, asked],
  );

  async function request(name: PermissionName): Promise<void> {
    await phone.permissions.request(name);
    if (name !== 'appList') return;
    const found = await countApps(phone);
    setAppsFound(found);
    if (found === 0) await phone.permissions.openPage('appInfo');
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
