import { z } from 'zod';

import { characters } from '@/lib/text';

import { listField, tidyName, timeField } from './fields';
import { lookSchema } from './look';

export const MOST_PRESETS = 200;
const LONGEST_NAME = 30;
const SOMETHING_VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u;

const presetName = z
  .string()
  .overwrite(tidyName)
  .regex(SOMETHING_VISIBLE, 'Give the preset a name.')
  .refine(
    (name) => characters(name).length <= LONGEST_NAME,
    `A name can have ${LONGEST_NAME} characters at most.`,
  );

const preset = z.object({
  id: z.string().min(1).max(64),
  name: presetName.catch('Unnamed'),
  settingsSnapshot: lookSchema,
  createdAt: timeField.catch(0),
  updatedAt: timeField.catch(0),
});

export const presetListSchema = z.object({
  /** Oldest first. */
  presets: listField(preset),
});

export type Preset = z.infer<typeof preset>;

/** Names with the same key are the same name. The round trip through capitals makes ß equal ss. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().toUpperCase().normalize('NFKC');
}

/** The rules for the name of a preset that will stand beside `others`. */
export function newNameSchema(others: Preset[]): z.ZodString {
  return presetName.refine(
    (name) => !others.some((other) => nameKey(other.name) === nameKey(name)),
    'You already have a preset with this name.',
  );
}

/** `Night (2)`, with the name shortened where the number would not fit. */
export function numberedName(name: string, number: number): string {
  const suffix = ` (${number})`;
  const stem = characters(name).slice(0, LONGEST_NAME - suffix.length);
  return stem.join('').trimEnd() + suffix;
}
