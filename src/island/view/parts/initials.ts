import { characters } from '@/lib/text';

/** The first letters of a name's first and last words; empty if no word starts with a letter. */
export function initialsOf(name: string): string {
  const letters = name
    .split(' ')
    .filter((word) => /^\p{L}/u.test(word))
    .map((word) => characters(word)[0] ?? '');
  const ends = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return ends.join('').toUpperCase();
}
