import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform, type PlatformAndroidStatic } from 'react-native';

import type { AppIdentity, Phone } from '@/phone';

import { pictures } from '../eyot-core';
import { deviceParts } from '../eyot-device';
import { createForecastClient } from '../eyot-forecast';
import { notificationParts } from '../eyot-notifications';
import { onOngoingSignal, overlayParts } from '../eyot-overlay';
import { permissions } from '../eyot-permissions';
import { appConfigSchema } from './appConfig';
import { interceptBack } from './back';
import { captureCrashes } from './crashes';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { online } from './online';
import { storage } from './storage';

export function createAndroidPhone(): Phone {
  const { version, android, extra } = appConfigSchema.parse(Constants.expoConfig);
  const { clock } = overlayParts;
  const identity: AppIdentity = {
    packageName: android.package,
    version,
    system: `Android ${(Platform as PlatformAndroidStatic).constants.Release}`,
  };
  return {
    ...overlayParts,
    ...deviceParts,
    identity,
    newUuid: randomUUID,
    notifications: { ...notificationParts.notifications, onOngoingSignal },
    media: notificationParts.media,
    pictures,
    permissions,
    interceptBack,
    online,
    location,
    weather: createForecastClient({ ...extra.forecast, identity, now: clock.now }),
    storage,
    files,
    haptics,
    crashes: captureCrashes({ errors: ErrorUtils, clock, logMessages: __DEV__ }),
  };
}
