import { z } from 'zod';

import { rangedField, switchField, type Range } from './fields';
import { lookSchema } from './look';

export const BEHAVIOUR_RANGES = {
  autoHideSec: { min: 3, max: 30, step: 1 },
  notifDisplaySec: { min: 2, max: 10, step: 1 },
} as const satisfies Record<string, Range>;

export const settingsSchema = lookSchema.extend({
  enabled: switchField(true),
  activePresetId: z.string().nullable().catch(null),
  autoHideSec: rangedField(BEHAVIOUR_RANGES.autoHideSec, 8),
  notifDisplaySec: rangedField(BEHAVIOUR_RANGES.notifDisplaySec, 5),
  hideLandscape: switchField(true),
  hapticOn: switchField(true),
  whenIdle: z.enum(['notch', 'hidden']).catch('notch'),
  onTap: z.enum(['open', 'expand']).catch('open'),
  loopingMotion: z.enum(['briefly', 'whileActive', 'always']).catch('whileActive'),
  notifPreviewLine: switchField(true),
  showProgress: switchField(false),
  hideMusicInPlayer: switchField(false),
  chargingOnlyBriefly: switchField(false),
  weatherStaysShowing: switchField(false),
});

export type Settings = z.infer<typeof settingsSchema>;
