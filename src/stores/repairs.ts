import { tidyName } from './fields';

/** A place where a forgiving schema did not take what it was given. */
export interface Repair {
  path: PropertyKey[];
  /** Undefined where the value was missing. */
  given: unknown;
  /** The schema has no place for it. */
  unknown?: boolean;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Every place where `parsed` differs from the `given` value that it was parsed from. */
export function repairsOf(given: unknown, parsed: unknown, path: Repair['path'] = []): Repair[] {
  if (Array.isArray(given) && Array.isArray(parsed)) {
    const byEntry = given.map((entry, index) => repairsOf(entry, parsed[index], [...path, index]));
    if (given.length === parsed.length) return byEntry.flat();
    // An entry was left out, so those after it no longer line up.
    const first = byEntry.findIndex((repairs) => repairs.length > 0);
    return [{ path: [...path, first], given: given[first] }];
  }
  if (isRecord(given) && isRecord(parsed)) {
    const keys = new Set([...Object.keys(parsed), ...Object.keys(given)]);
    return [...keys].flatMap((key) => repairsOf(given[key], parsed[key], [...path, key]));
  }
  const tidied = typeof given === 'string' ? tidyName(given) : given;
  return given === parsed || tidied === parsed
    ? []
    : [{ path, given, unknown: parsed === undefined }];
}
