import type { PermissionName, VitalPermission } from '@/phone';

/** Each permission under the name that Android's own pages give it, and what it is for. */
export const PERMISSIONS: Record<PermissionName, { title: string; purpose: string }> = {
  appList: { title: 'App list', purpose: 'To choose which apps may appear' },
  overlay: { title: 'Display over other apps', purpose: 'To float above whatever is open' },
  notificationAccess: {
    title: 'Notification access',
    purpose: 'For messages, music, calls, timers and directions',
  },
  accessibility: { title: 'Accessibility', purpose: 'To sit over the status bar and take touches' },
  location: { title: 'Location', purpose: 'Approximate, for local weather' },
  phone: { title: 'Phone', purpose: 'To answer and decline calls' },
  contacts: { title: 'Contacts', purpose: 'For a caller’s name and photo' },
  bluetooth: { title: 'Nearby devices', purpose: 'For Bluetooth battery levels' },
  postNotifications: { title: 'Send notifications', purpose: 'To tell you if the island stops' },
};

export const DISCLOSURE_LEAD =
  'Eyot uses Android’s accessibility service to draw the island over the status bar and to take your touches there.';

const RESTRICTABLE: PermissionName[] = ['overlay', 'notificationAccess', 'accessibility'];

/** Android locks these for an app that was installed from a file. */
export function mayBeRestricted(name: PermissionName): boolean {
  return RESTRICTABLE.includes(name);
}

export const NEEDED_TO_DRAW: VitalPermission[] = ['overlay', 'accessibility'];

/** Such as "Phone, Contacts and Location". */
export function listPermissions(names: PermissionName[]): string {
  return names
    .map((name) => PERMISSIONS[name].title)
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
}

export function describeLoss(lost: VitalPermission[]): { title: string; message: string } {
  if (!lost.some((name) => NEEDED_TO_DRAW.includes(name))) {
    return {
      title: 'Notification access is off',
      message:
        'Music, notifications, calls, navigation, alarms and recording cannot show without it.',
    };
  }
  const [are, them] = lost.length > 1 ? ['are', 'them'] : ['is', 'it'];
  return {
    title: 'The island has stopped',
    message: `${listPermissions(lost)} ${are} off. Grant ${them} again to bring the island back.`,
  };
}
