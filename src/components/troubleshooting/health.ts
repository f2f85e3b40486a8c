import { listPermissions, NEEDED_TO_DRAW } from '@/components/permissions/catalogue';
import { isLandscape } from '@/island/queue/conditions';
import type { AccessFacts, ScreenFacts, VitalPermission } from '@/phone';
import type { Settings } from '@/stores/settings';

export const SERVICES: VitalPermission[] = ['overlay', 'accessibility', 'notificationAccess'];

type Health = 'working' | 'disconnected' | 'missing';

export function healthOf(name: VitalPermission, access: AccessFacts): Health {
  if (!access.granted[name]) return 'missing';
  const connected = {
    overlay: true,
    accessibility: access.accessibilityConnected,
    notificationAccess: access.listenerConnected,
  };
  return connected[name] ? 'working' : 'disconnected';
}

/** Why the island cannot show over Eyot's own screens just now; null if it can. */
export function whyHidden(
  settings: Settings,
  access: AccessFacts,
  screen: ScreenFacts,
): string | null {
  const broken = NEEDED_TO_DRAW.filter((name) => healthOf(name, access) !== 'working');
  if (broken.length > 0) return `The island needs ${listPermissions(broken)}. See Service health.`;
  if (!settings.enabled) return 'The island is switched off. Switch it on from Home.';
  if (settings.hideLandscape && isLandscape(screen)) {
    return 'The island hides in landscape. Turn the phone upright.';
  }
  return null;
}
