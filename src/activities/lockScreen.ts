import type { RawNotification, ScreenFacts, SystemFacts } from '@/phone';

/** How much of a notification the island may offer. */
export type Exposure = 'everything' | 'content' | 'app' | 'nothing';

export function exposureOf(
  { visibility, visibilityOverride }: RawNotification,
  { locked }: Pick<ScreenFacts, 'locked'>,
  system: Pick<SystemFacts, 'lockScreenShowsNotifications' | 'lockScreenShowsPrivate'>,
): Exposure {
  if (!locked) return 'everything';
  const isSecret = visibility === 'secret' || visibilityOverride === 'secret';
  if (isSecret || !system.lockScreenShowsNotifications) return 'nothing';
  const isPublic = visibility === 'public' && visibilityOverride !== 'private';
  return isPublic && system.lockScreenShowsPrivate ? 'content' : 'app';
}

export const HIDDEN_WHILE_LOCKED = 'Unlock to read';
