import type { Basics } from '@/activities/module';
import { fitToCamera } from '@/island/fitToCamera';
import { isLandscape } from '@/island/queue/conditions';
import { watch } from '@/lib/readable';
import type { VitalPermission } from '@/phone';
import { DEFAULT_LOOK, sameLook } from '@/stores/look';
import type { Setup } from '@/stores/setup';

/** The permissions whose loss gets a banner and a notice. */
export function vitalPermissions({ finished, hadNotificationAccess }: Setup): VitalPermission[] {
  if (!finished) return [];
  const always: VitalPermission[] = ['overlay', 'accessibility'];
  return hadNotificationAccess ? [...always, 'notificationAccess'] : always;
}

/** Fits the island to the camera on first run, and has the phone watch the vital permissions. */
export function followSetup({ phone, facts, stores: { settings, setup }, own }: Basics): void {
  own(
    watch([facts.screen], () => {
      const screen = facts.screen.getState();
      if (setup.getState().fittedToCamera || isLandscape(screen)) return;
      const look = settings.getState();
      if (sameLook(look, DEFAULT_LOOK)) settings.setState(fitToCamera(look, screen));
      setup.setState({ fittedToCamera: true });
    }),
  );

  own(
    watch([facts.access], () => {
      const { notificationAccess } = facts.access.getState().granted;
      if (notificationAccess && !setup.getState().hadNotificationAccess) {
        setup.setState({ hadNotificationAccess: true });
      }
    }),
  );

  let watched: string | null = null;
  own(
    watch([setup, settings], () => {
      const names = settings.getState().enabled ? vitalPermissions(setup.getState()) : [];
      if (names.join() !== watched) phone.permissions.noticeLossOf(names);
      watched = names.join();
    }),
  );
}
