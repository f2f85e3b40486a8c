// Another app wrote these values, so any of them may be missing, huge or of the wrong type.

const MOST_ITEMS = 16;
const LONGEST_NAME = 120;

export function stringOf(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

export function numberOf(value: unknown): number | null {
  return typeof value === 'number' && Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : null;
}

export function listOf<Item>(value: Item[] | undefined): (Item | null | undefined)[] {
  return Array.isArray(value) ? value.slice(0, MOST_ITEMS) : [];
}

/**
 * A programmer's name as lower-case words: `firingAlarms_v2` gives "firing alarms v". Some apps end
 * a channel's id with the address of its sound, which says nothing of the channel.
 */
export function nameOf(value: unknown): string {
  if (!value) return '';
  const [name = ''] = stringOf(value).slice(0, LONGEST_NAME).split('://');
  return (name.match(/[A-Z]?[a-z]+|[A-Z]+(?![a-z])/g) ?? []).join(' ').toLowerCase();
}
