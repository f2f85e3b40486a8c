import { LANGUAGES } from './languages';
import type { Meaning, Vocabulary } from './vocabulary';

export type { Meaning };

/** Thai, Japanese, Chinese and Korean, where no space marks the end of a word. */
export const UNSPACED = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';

export const TIME_UNITS: Meaning[] = ['hours', 'minutes', 'seconds'];

const HAS_UNSPACED = new RegExp(`[${UNSPACED}]`);
const UNSPACED_RUN = new RegExp(`[${UNSPACED}]+`, 'g');
const OPTIONAL_MARKS = /[\u00ad\u0300-\u036f\u0640\u064b-\u065f\u093c]/g;
const NOT_ASCII = /[^ -~]/;
const NOT_LETTERS = /[^\p{L}\p{M}]+/gu;

/** Only the letters, in lower case and without accents, with one space between words. */
export function fold(text: string): string {
  // Hermes normalises through Java, which plain ASCII can be spared.
  if (!NOT_ASCII.test(text))
    return text
      .toLowerCase()
      .replace(/[^a-z]+/g, ' ')
      .trim();
  return text
    .normalize('NFKD')
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/ß/g, 'ss')
    .replace(UNSPACED_RUN, ' $& ')
    .replace(NOT_LETTERS, ' ')
    .trim();
}

/** The table's entries for a meaning, longest first. */
export function entriesFor(
  meaning: Meaning,
  languages: (Partial<Vocabulary> | undefined)[] = Object.values(LANGUAGES),
): string[] {
  const entries = languages.flatMap((words) => words?.[meaning]?.split(', ') ?? []);
  return [...new Set(entries)].sort((a, b) => b.length - a.length);
}

function sourceOf(entry: string): string {
  const words = fold(entry);
  if (entry.startsWith('=')) return `^ ${words}(?= $)`;
  if (HAS_UNSPACED.test(words)) return words;
  return `${entry.startsWith('*') ? ' [^ ]*' : ' '}${words}${entry.endsWith('*') ? '[^ ]*' : ''}(?= )`;
}

const patterns = new Map<string, RegExp>();

function patternFor(meaning: Meaning, language = ''): RegExp {
  let pattern = patterns.get(meaning + language);
  if (!pattern) {
    const entries = entriesFor(meaning, language ? [LANGUAGES.en, LANGUAGES[language]] : undefined);
    pattern = new RegExp(entries.map(sourceOf).join('|'), 'g');
    patterns.set(meaning + language, pattern);
  }
  return pattern;
}

/** Whether the text has a word for any of these. An app need not speak the phone's language. */
export function says(text: string, ...meanings: Meaning[]): boolean {
  const words = ` ${fold(text)} `;
  return meanings.some((meaning) => words.search(patternFor(meaning)) >= 0);
}

/** As `says`, in English and the locale's language alone: one language's word is another's name. */
export function saysIn(locale: string, text: string, meaning: Meaning): boolean {
  const language = locale.split(/[-_]/)[0] || 'en';
  return ` ${fold(text)} `.search(patternFor(meaning, language)) >= 0;
}

/** The text's folded words, less those for these meanings. */
export function without(text: string, ...meanings: Meaning[]): string {
  const words = ` ${fold(text)} `;
  return meanings.reduce((left, meaning) => left.replace(patternFor(meaning), ''), words).trim();
}

/** Whether the text has words for these meanings and no other words. */
export function saysOnly(text: string, ...meanings: Meaning[]): boolean {
  return fold(text) !== '' && without(text, ...meanings) === '';
}
