import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AccessFacts, PermissionName } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';

interface Granting {
  /** Asks Android, after the owner's consent where that is needed. */
  grant(name: PermissionName): void;
  /** For a button that stands beside the accessibility disclosure. */
  agreeAndGrant(): void;
  /** What the owner last went to grant, once they are back. */
  backFrom: PermissionName | null;
  /** How many apps granting the app list found. */
  appsFound: number | null;
}

export const GrantingContext = createContext<Granting | null>(null);

export function useGranting(): Granting & AccessFacts {
  const granting = use(GrantingContext);
  const access = useStore(useRuntime().facts.access);
  if (!granting) throw new Error('Permissions are granted inside a GrantingProvider.');
  return { ...granting, ...access };
}
