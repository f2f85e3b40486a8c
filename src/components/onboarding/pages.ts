import type { ActivityKind } from '@/activities/registry';
import { DISCLOSURE_LEAD, PERMISSIONS } from '@/components/permissions/catalogue';
import type { IconName } from '@/components/ui';
import type { PermissionName } from '@/phone';

export interface Page {
  title: string;
  reason: string;
  /** What to do on the system page that Grant opens. */
  directions?: string;
  icon: IconName;
  /** What the island above the page shows. */
  picture: ActivityKind;
  /** The height that it takes, footer included. What the screen has to spare goes above it. */
  room: number;
  asks: [PermissionName, ...PermissionName[]];
}

export const PAGES: [Page, ...Page[]] = [
  {
    title: PERMISSIONS.appList.title,
    reason:
      'Eyot turns your camera cutout into a live island. It needs to see which apps you have, so that you can choose the ones that appear there.',
    icon: 'apps-outline',
    picture: 'music',
    room: 520,
    asks: ['appList'],
  },
  {
    title: PERMISSIONS.overlay.title,
    reason:
      'The island floats above your home screen and whichever app is open, so that what is going on stays in sight.',
    directions: 'In the list that opens, choose Eyot and switch it on.',
    icon: 'layers-outline',
    picture: 'navigation',
    room: 520,
    asks: ['overlay'],
  },
  {
    title: PERMISSIONS.notificationAccess.title,
    reason:
      'Eyot reads notifications to show messages, music, timers and directions. They stay in memory and never leave this phone.',
    icon: 'notifications-outline',
    picture: 'notifications',
    room: 520,
    asks: ['notificationAccess'],
  },
  {
    title: PERMISSIONS.accessibility.title,
    reason: DISCLOSURE_LEAD,
    directions: 'Find Eyot under “Downloaded apps” or “Installed apps”.',
    icon: 'accessibility-outline',
    picture: 'recording',
    room: 650,
    asks: ['accessibility'],
  },
  {
    title: 'Optional extras',
    reason: 'The island works without these. You can grant them later from Home.',
    icon: 'sparkles-outline',
    picture: 'weather',
    room: 650,
    asks: ['location', 'phone', 'contacts', 'bluetooth', 'postNotifications'],
  },
];

/** The first page that asks for one of these, or the very first if none does. */
export function firstPageFor(names: PermissionName[]): number {
  return Math.max(
    PAGES.findIndex(({ asks }) => asks.some((name) => names.includes(name))),
    0,
  );
}
