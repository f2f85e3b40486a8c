import type { Source } from './source';

export const PERMISSION_NAMES = [
  'appList',
  'overlay',
  'notificationAccess',
  'accessibility',
  'location',
  'phone',
  'contacts',
  'bluetooth',
  'postNotifications',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** Losing one of these stops the island or most of it. */
export type VitalPermission = 'overlay' | 'accessibility' | 'notificationAccess';

export interface AccessFacts {
  granted: Record<PermissionName, boolean>;
  /** A grant can outlive its service's binding. */
  accessibilityConnected: boolean;
  listenerConnected: boolean;
  /** Android may stop the app in the background to save battery. */
  batteryRestricted: boolean;
  /** Advanced Protection is on, which refuses the accessibility service. */
  advancedProtection: boolean;
}

export type SystemPage = 'appInfo' | 'batteryRestrictions';

export interface Permissions {
  access: Source<AccessFacts>;
  /** Shows the system's dialog, or the settings page where there is none or it is used up. */
  request(name: PermissionName): Promise<void>;
  openPage(page: SystemPage): Promise<void>;
  /**
   * The phone itself posts one notice, leading to onboarding, for each loss of one of these, so
   * that it comes even when JavaScript is not running. The list outlives the process.
   */
  noticeLossOf(names: VitalPermission[]): void;
}
