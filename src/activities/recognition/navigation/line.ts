import { clockFaceIn, partsOf } from '../figures';
import { fold, saysOnly } from '../words';
import { distanceIn, looksLikeDistance, type Distance } from './distance';

/** What one line of a navigation notification says. */
export interface Line {
  /** To the next turn. */
  distance: string;
  words: string;
  /** The time left and the time of arrival. */
  trip: string;
}

const WORD_AFTER_NUMBER = /\p{Nd} ?[\p{L}\p{M}]+/gu;

function isTripTime(part: string): boolean {
  const amounts = part.match(WORD_AFTER_NUMBER) ?? [];
  return clockFaceIn(part) !== null || amounts.some((amount) => saysOnly(amount, 'duration'));
}

function readPart(part: string, index: number, parts: string[]): Distance {
  const found = distanceIn(part);
  if (!found) return looksLikeDistance(part) ? { text: part, rest: '' } : { text: '', rest: part };
  // One word beside the distance that opens a line is a lead-in, in whatever language.
  const opens = index === 0 && parts.length > 1;
  return opens && !fold(part.replace(found.text, '')).includes(' ')
    ? { ...found, rest: '' }
    : found;
}

export function readLine(line: string): Line {
  const parts = partsOf(line);
  const times = parts.filter(isTripTime);
  const read = parts.filter((part) => !times.includes(part)).map(readPart);
  const words = read
    .map(({ rest }) => rest)
    .filter(Boolean)
    .join(' · ');
  const trip = times.join(' · ');
  // Beside a time, a distance is the whole trip's, unless it and an instruction open the line.
  const opensWithTurn = words !== '' && !parts.slice(0, 2).some(isTripTime);
  if (trip && !opensWithTurn) return { distance: '', words: '', trip };
  return { distance: read.find(({ text }) => text)?.text ?? '', words, trip };
}

/** Where one line is the distance alone, a figure in another is part of a name or an instruction. */
export function readLines(texts: string[]): Line[] {
  const lines = texts.map((text) => ({ ...readLine(text), text }));
  if (!lines.some(({ distance, words }) => distance && !words)) return lines;
  return lines.map((line) =>
    line.words && !line.trip ? { distance: '', words: line.text, trip: '' } : line,
  );
}
