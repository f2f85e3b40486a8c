import { watch } from '@/lib/readable';

import type { Basics } from '../module';
import { roundPlace, samePlace } from './place';

/**
 * Keeps the device's position, reading it each time that the app opens with weather set to use
 * it. Returns a way to read it again.
 */
export function followPosition({ phone, facts, stores, own }: Basics): () => Promise<void> {
  let wanted = false;

  async function locate(): Promise<void> {
    // Without a fix, the last one stands.
    const position = wanted ? await phone.location.read().catch(() => null) : null;
    const devicePlace = position && roundPlace(position);
    if (devicePlace && !samePlace(devicePlace, stores.weatherCache.getState().devicePlace)) {
      stores.weatherCache.setState({ devicePlace });
    }
  }

  own(
    watch([facts.appOpen, facts.access, stores.modules, stores.weatherSettings], () => {
      const wasWanted = wanted;
      wanted =
        facts.appOpen.getState() &&
        facts.access.getState().granted.location &&
        stores.modules.getState().weather &&
        stores.weatherSettings.getState().locationSource === 'device';
      if (!wasWanted) void locate();
    }),
  );
  return locate;
}
