import { SECOND } from '@/lib/time';

const DIGIT = /\p{Nd}/u;
const BULLET = /(?:^| )[·•|・](?: |$)| ?｜ ?/;
const DASH = / [-–—](?: |$)/;
const CLOCK_FACE = /(?:^|[^\d:])(\d{1,3}):([0-5]\d)(?::([0-5]\d))?(?![\d:])/;

function valueOf(digit: string): string {
  // Unicode gives every script's digits in unbroken runs from 0 to 9.
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
}

export function westernDigits(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, valueOf);
}

/** The parts of a line such as "350 m · Turn left". */
export function partsOf(line: string): string[] {
  return line.split(BULLET.test(line) ? BULLET : DASH).filter(Boolean);
}

/** The first m:ss or h:mm:ss in the text, in milliseconds; negative after a minus sign. */
export function clockFaceIn(text: string): number | null {
  const plain = westernDigits(text);
  const match = CLOCK_FACE.exec(plain);
  if (!match) return null;
  const fields = match.slice(1).filter(Boolean);
  const seconds = fields.reduce((total, field) => total * 60 + Number(field), 0);
  return (/(^|\s)[-−]\d+:/.test(plain) ? -seconds : seconds) * SECOND;
}

export interface Amount {
  count: number;
  unit: string;
}

/** Each number that is followed by a word, as in "1 hr 5 min". */
export function amountsIn(text: string): Amount[] {
  const matches = [...westernDigits(text).matchAll(/(\d+) ?([\p{L}\p{M}]+)/gu)];
  return matches.map(([, count, unit = '']) => ({ count: Number(count), unit }));
}
