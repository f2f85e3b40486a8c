import { characters } from '@/lib/text';

/** The first letters of a name's first and last words; empty if no word starts with a letter. */
export function initialsOf(name: string): string {
  const letters = name
    .split(' ')
    .filter((word) => /^\p{L}/u.test(word))
    .map((word) => characters(word)[0] ?? '');
  const [first = '', ...rest] = letters;
  // In scripts without capitals, two letters side by side read as a word.
  const last = /[\p{Lu}\p{Ll}]/u.test(first) ? (rest.at(-1) ?? '') : '';
  return `${first}${last}`.toUpperCase();
}
