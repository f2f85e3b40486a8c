import { z } from 'zod';

import { switchField } from './fields';

export const setupSchema = z.object({
  finished: switchField(false),
  accessibilityConsented: switchField(false),
  fittedToCamera: switchField(false),
  /** Losing notification access is news only to an owner who had granted it. */
  hadNotificationAccess: switchField(false),
});

export type Setup = z.infer<typeof setupSchema>;
