import { SECOND } from '@/lib/time';
import type { AccessFacts, ScreenFacts, SystemFacts } from '@/phone';
import type { Settings } from '@/stores/settings';

/** What the phone and the owner's settings mean for the island. */
export interface Conditions {
  hidden: boolean;
  locked: boolean;
  autoHideMs: number;
  whenIdle: Settings['whenIdle'];
  onTap: Settings['onTap'];
  looping: Settings['loopingMotion'] | 'never';
  hapticOn: boolean;
}

export interface Surroundings {
  settings: Settings;
  hiddenApps: string[];
  screen: ScreenFacts;
  system: SystemFacts;
  access: AccessFacts;
  foregroundApp: string | null;
}

export function isLandscape(screen: ScreenFacts): boolean {
  return screen.width > screen.height;
}

/** Switched on and permitted, whether or not it shows just now. */
export function islandRuns(settings: Settings, { granted }: AccessFacts): boolean {
  return settings.enabled && granted.overlay && granted.accessibility;
}

export function conditionsOf(surroundings: Surroundings): Conditions {
  const { settings, hiddenApps, screen, system, access, foregroundApp } = surroundings;
  return {
    hidden:
      !islandRuns(settings, access) ||
      !access.accessibilityConnected ||
      !screen.on ||
      (settings.hideLandscape && isLandscape(screen)) ||
      (!screen.locked && foregroundApp !== null && hiddenApps.includes(foregroundApp)),
    locked: screen.locked,
    autoHideMs: settings.autoHideSec * SECOND,
    whenIdle: settings.whenIdle,
    onTap: settings.onTap,
    looping: system.batterySaver || system.reduceMotion ? 'never' : settings.loopingMotion,
    hapticOn: settings.hapticOn,
  };
}
