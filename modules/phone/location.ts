import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import { MINUTE } from '@/lib/time';
import type { Location } from '@/phone';

const FRESH_FIX = { accuracy: Accuracy.Low, mayShowUserSettingsDialog: false };

export const location: Location = {
  async read() {
    const fix =
      (await getLastKnownPositionAsync({ maxAge: 30 * MINUTE })) ??
      (await getCurrentPositionAsync(FRESH_FIX).catch(() => getLastKnownPositionAsync()));
    return fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
  },
};
