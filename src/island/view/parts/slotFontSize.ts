const MIN_FONT_SIZE = 8;
/** "11:47:50" is the longest text that counts as a numeric value. */
const MAX_VALUE_LENGTH = 8;
/** Text that may end in an ellipsis shrinks until this many characters fit. */
const MIN_VISIBLE_CHARACTERS = 7;
const AVERAGE_CHARACTER_EM = 0.64;

/** An upper bound for the width of a character in Inter SemiBold with tabular digits. */
function getMaxWidthEm(character: string): number {
  if (/[\s.,:]/.test(character)) return 0.32;
  if (character === '°') return 0.5;
  if (/[\d−a-ln-vx-z-]/.test(character)) return 0.67;
  if (/[A-LN-VX-Z]/.test(character)) return 0.8;
  // M, W, the percent sign and other scripts.
  return 1.04;
}

export function isNumericValue(text: string): boolean {
  return text.length <= MAX_VALUE_LENGTH && /\p{Nd}/u.test(text);
}

interface FontSizeLimits {
  maxWidth: number;
  maxFontSize: number;
  allowEllipsis: boolean;
}

/** The largest font size at which `text` fits `maxWidth`, or null if that is too small to read. */
export function fitFontSize(text: string, limits: FontSizeLimits): number | null {
  const { maxWidth, maxFontSize, allowEllipsis } = limits;
  const widthEm = allowEllipsis
    ? Math.min(text.length, MIN_VISIBLE_CHARACTERS) * AVERAGE_CHARACTER_EM
    : [...text].reduce((sum, character) => sum + getMaxWidthEm(character), 0);
  const fontSize = Math.floor(Math.min(maxFontSize, maxWidth / widthEm));
  return fontSize >= MIN_FONT_SIZE ? fontSize : null;
}
