import { z } from 'zod';

function optional<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

const optionsSchema = z.object({
  /** Wipes the phone first. Without it, the phone is as it was left. */
  start: optional(z.enum(['fresh', 'setUp'])),
  /** Opens Eyot at this route. */
  route: optional(z.string().regex(/^\/([\w(][\w()/?=&%.-]*)?$/)),
  /** Of the upright screen, such as `320x640`. */
  size: optional(z.string().regex(/^\d{3,4}x\d{3,4}$/)),
  /** The phone's time stands at 08:00 UTC and moves only when it is skipped. */
  clock: optional(z.literal('still')),
  /** With `start=setUp`, switches the weather module off. */
  weather: optional(z.literal('off')),
  /** Shows the screen alone, at its true size, in the page's top-left corner. */
  desk: optional(z.literal('off')),
});

/** The dev page's URL parameters. */
export type PageOptions = Partial<z.infer<typeof optionsSchema>>;

/** Reads them, and takes `start` out of the address so that a reload wipes nothing. */
export function takeOptions(): PageOptions {
  const url = new URL(location.href);
  const options = optionsSchema.parse(Object.fromEntries(url.searchParams));
  url.searchParams.delete('start');
  history.replaceState(null, '', url);
  return options;
}
