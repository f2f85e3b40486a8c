import { z } from 'zod';

import { switchField } from './fields';

export const modulesSchema = z.object({
  music: switchField(true),
  notifications: switchField(true),
  calls: switchField(true),
  weather: switchField(true),
  battery: switchField(true),
  bluetooth: switchField(true),
  recording: switchField(true),
  navigation: switchField(true),
  alarms: switchField(true),
});

export type ModuleSwitches = z.infer<typeof modulesSchema>;
export type ModuleName = keyof ModuleSwitches;

export const MODULE_NAMES: ModuleName[] = modulesSchema.keyof().options;
