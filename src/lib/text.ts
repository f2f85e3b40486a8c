export const TITLE_LIMIT = 200;
export const BODY_LIMIT = 2000;

const FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`;
const CONJUNCT = String.raw`[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d]\p{L}`;
const MODIFIER = String.raw`[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}\u1160-\u11ff]`;
const JOINED = String.raw`\u200d.?`;

// Hermes has no Intl.Segmenter.
const CHARACTER = new RegExp(`${FLAG}|.(?:${CONJUNCT}|${MODIFIER}|${JOINED})*`, 'gsu');
const MOST_UNITS_PER_CHARACTER = 16;

// Joiners stay, since emoji and several scripts are spelt with them.
const CONTROLS_AND_DIRECTION_MARKS =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Splits text into what a reader would count as characters. */
export function characters(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}

/** At most `limit` characters, the last being an ellipsis if any were cut. */
export function cut(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const head = text.slice(0, limit * MOST_UNITS_PER_CHARACTER);
  const all = characters(head);
  if (head.length === text.length && all.length <= limit) return text;
  return `${all.slice(0, Math.min(limit, all.length) - 1).join('')}…`;
}

function clean(text: unknown, limit: number, gaps: RegExp): string {
  if (typeof text !== 'string') return '';
  const head = text.slice(0, limit * MOST_UNITS_PER_CHARACTER * 2);
  return cut(head.replace(CONTROLS_AND_DIRECTION_MARKS, '').replace(gaps, ' ').trim(), limit);
}

/** Other people's text as one line that cannot reorder what stands around it. */
export function cleanTitle(text: string | null | undefined): string {
  return clean(text, TITLE_LIMIT, /\s+/g);
}

/** As `cleanTitle`, but longer and with its line breaks. */
export function cleanBody(text: string | null | undefined): string {
  return clean(text, BODY_LIMIT, /[^\S\n]+/g).replace(/ ?\n\s*/g, '\n');
}
