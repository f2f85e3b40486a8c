import { colord } from 'colord';
import { z } from 'zod';

import { plainTyping } from './typed';

/** A typed colour, such as `#FFF` or `ff8800`, as `#rrggbb`. */
export const typedColour = z
  .string()
  .overwrite((text) => plainTyping(text).replace(/^(#+|0x) ?|;$/g, ''))
  .min(1, { error: 'Enter a colour, such as #FF8800.', abort: true })
  .regex(/^[0-9a-f]*$/, { error: 'Use only 0 to 9 and A to F, as in #FF8800.', abort: true })
  // With 4 or 8 digits, Android puts the transparency first and the web puts it last.
  .regex(/^(...){1,2}$/, 'Use 3 or 6 digits, with no transparency, as in #FF8800.')
  .transform((digits) => colord(`#${digits}`).toHex());
