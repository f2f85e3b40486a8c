import type { Basics } from '@/activities/module';
import { islandRuns } from '@/island/queue/conditions';
import { watch } from '@/lib/readable';

/** The task wakes the phone and may start JavaScript, so it is scheduled only while it has work. */
export function followWeatherUse(
  { stores: { modules, settings }, facts: { access }, own }: Basics,
  setScheduled: (scheduled: boolean) => Promise<void>,
): void {
  let scheduled: boolean | null = null;
  let lastChange = Promise.resolve();
  own(
    watch([modules, settings, access], () => {
      const used = modules.getState().weather && islandRuns(settings.getState(), access.getState());
      if (used === scheduled) return;
      scheduled = used;
      const change = (): Promise<void> => setScheduled(used);
      lastChange = lastChange.then(change, change);
    }),
  );
}
