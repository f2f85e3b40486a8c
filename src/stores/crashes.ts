import { z } from 'zod';

import { listField, timeField } from './fields';

const crashReport = z.object({
  at: timeField,
  /** Such as `TypeError`. */
  type: z.string(),
  frames: z.array(z.string()),
  appVersion: z.string(),
  system: z.string(),
});

export const crashLogSchema = z.object({
  /** Newest first. */
  reports: listField(crashReport),
});

export type CrashReport = z.infer<typeof crashReport>;
export type CrashLog = z.infer<typeof crashLogSchema>;
