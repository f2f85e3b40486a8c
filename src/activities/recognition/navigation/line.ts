import { amountsIn, clockFaceIn, partsOf, type Amount } from '../figures';
import { fold, says, saysOnly, TIME_UNITS } from '../words';
import { distanceIn, looksLikeDistance, ROAD_NAME, type Distance } from './distance';

/** What one line of a navigation notification says. */
export interface Line {
  /** To the next turn. */
  distance: string;
  words: string;
  /** The time left and the time of arrival. */
  trip: string;
}

const TIMED_STEP = /[(（]\p{Nd}[^:]*[)）]$/u;

function isTripTime(part: string): boolean {
  // "Exit 4H" is no four hours.
  const isDuration = ({ unit }: Amount): boolean =>
    !/^[A-Z]$/.test(unit) && saysOnly(unit, 'hours', 'minutes');
  const namesRoad = ROAD_NAME.test(part.replace(/^\D*/, ''));
  return clockFaceIn(part) !== null || (!namesRoad && amountsIn(part).some(isDuration));
}

function readPart(part: string, index: number, parts: string[]): Distance {
  const found = distanceIn(part);
  if (!found) return looksLikeDistance(part) ? { text: part, rest: '' } : { text: '', rest: part };
  // One word beside the distance that opens a line is a lead-in, in whatever language.
  const opens = index === 0 && parts.length > 1 && !says(part, 'manoeuvre');
  return opens && !fold(part.replace(found.text, '')).includes(' ')
    ? { ...found, rest: '' }
    : found;
}

export function readLine(line: string): Line {
  const parts = partsOf(line);
  const times = parts.filter(isTripTime);
  const read = parts.filter((part) => !times.includes(part)).map(readPart);
  const phrases = read.map(({ rest }) => rest).filter(Boolean);
  // Some apps sign each instruction with "Navigating with …".
  const words = phrases.filter((rest, index) => !index || !says(rest, 'navigation')).join(' · ');
  const trip = times.join(' · ');
  // Beside a time, a distance is the whole trip's, unless it and an instruction open the line.
  const opensWithTurn = words !== '' && !parts.slice(0, 2).some(isTripTime);
  if (trip && !opensWithTurn) return { distance: '', words: '', trip };
  const distance = read.find(({ text }) => text)?.text ?? '';
  return { distance, words: distance || trip ? words : line, trip };
}

/** In the heading "Ride 4 stops (9 min)" or "Walk 4 min (300 m)", the time is one step's. */
function readHeading(heading: string): Line {
  const line = readLine(heading);
  if (line.trip !== heading || !TIMED_STEP.test(heading)) return line;
  const { text, rest } = distanceIn(heading) ?? { text: '', rest: heading };
  return saysOnly(rest, ...TIME_UNITS) ? line : { distance: text, words: rest, trip: '' };
}

/** Where one line is the distance alone, a figure in another is part of a name or an instruction. */
export function readLines(texts: string[]): Line[] {
  const lines = texts.map((text, index) => ({ ...(index ? readLine : readHeading)(text), text }));
  if (!lines.some(({ distance, words }) => distance && !words)) return lines;
  return lines.map((line) =>
    line.words && !line.trip ? { distance: '', words: line.text, trip: '' } : line,
  );
}
