import { cleanTitle } from '@/lib/text';

const DIGIT = /\p{Nd}/u;

// These come before normalisation, which would turn several of them into other things.
const LOOKALIKES: [RegExp, string][] = [
  [/[\p{Pd}−]/gu, '-'],
  [/[º˚]/g, '°'],
  [/[′‘’´`]/g, "'"],
  [/[″“”]|''/g, '"'],
  [/[٫。]/g, '.'],
  [/[،、]/g, ','],
];

/** Unicode lays out every script's digits in runs from 0 to 9. */
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before += 1;
  return String(before % 10);
}

/** Typed or pasted text in lower case, with any keyboard's digits and signs as the plain ones. */
export function plainTyping(text: string): string {
  return LOOKALIKES.reduce((all, [sign, plain]) => all.replace(sign, plain), cleanTitle(text))
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, asciiDigit)
    .toLowerCase();
}
