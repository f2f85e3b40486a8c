import { cleanBody, cleanTitle } from '@/lib/text';
import type { RawNotification } from '@/phone';

import { othersOf } from '../buttons';
import { stringOf } from '../fields';
import { clockFaceIn, partsOf } from '../figures';
import type { NavigationReading } from '../reading';
import type { Shape } from '../shape';
import { fold, saysOnly } from '../words';
import { distanceIn, looksLikeDistance } from './distance';

const GUIDANCE_NAME = /\b(nav|navi|navigation|navigating|guidance|directions|turn by turn)\b/;
const WORD_AFTER_NUMBER = /\p{Nd} ?[\p{L}\p{M}]+/gu;

/** What one line of the notification says. */
interface Line {
  distance: string;
  words: string;
  trip: string;
}

function isTripTime(part: string): boolean {
  const amounts = part.match(WORD_AFTER_NUMBER) ?? [];
  return clockFaceIn(part) !== null || amounts.some((amount) => saysOnly(amount, 'duration'));
}

function readLine(line: string): Line {
  const parts = partsOf(line);
  const times = parts.filter(isTripTime);
  const read = parts
    .filter((part) => !times.includes(part))
    .map((part, index) => {
      const found = distanceIn(part);
      if (!found)
        return looksLikeDistance(part) ? { text: part, rest: '' } : { text: '', rest: part };
      // One word beside the distance that opens a line is a lead-in, in whatever language.
      const opens = index === 0 && parts.length > 1 && times.length === 0;
      const isLeadIn = opens && !fold(part.replace(found.text, '')).includes(' ');
      return isLeadIn ? { ...found, rest: '' } : found;
    });
  const words = read.map(({ rest }) => rest).filter(Boolean);
  // Beside a time, a distance is the whole trip's, unless it opens the line with an instruction.
  const opensWithTurn = read.length > 0 && words.length > 0 && !parts.slice(0, 2).some(isTripTime);
  const trip = times.join(' · ');
  if (times.length > 0 && !opensWithTurn) return { distance: '', words: '', trip };
  return { distance: read.find(({ text }) => text)?.text ?? '', words: words.join(' · '), trip };
}

function first(lines: Line[], field: keyof Line): string {
  return lines.find((line) => line[field] !== '')?.[field] ?? '';
}

export function readNavigation(shape: Shape, raw: RawNotification): NavigationReading | null {
  const declared = shape.category === 'navigation';
  if (!shape.ongoing) return null;
  if (!declared && !GUIDANCE_NAME.test(`${shape.channel} ${shape.group}`)) return null;

  const lines = shape.lines.map(readLine);
  const bare = lines.filter(({ words }) => words === '');
  const distanceText = first([...bare, ...lines, readLine(shape.shortText)], 'distance');
  if (!declared && !distanceText && !raw.largeIcon) return null;

  if (!distanceText && !shape.text) {
    const [opening] = cleanBody(stringOf(raw.bigText)).split('\n');
    lines.unshift(readLine(cleanTitle(opening)));
  }
  const telling = lines.filter(
    ({ words }) => words !== shape.app && !saysOnly(words, 'navigation'),
  );
  return {
    kind: 'navigation',
    instruction: cleanTitle(first([...telling, ...lines], 'words')),
    distanceText: distanceText || first(lines, 'distance'),
    trip: cleanTitle(first([readLine(shape.subText), ...lines], 'trip')),
    percent: shape.bar?.percent ?? null,
    others: othersOf(shape),
  };
}
