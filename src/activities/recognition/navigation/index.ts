import { cleanBody, cleanTitle } from '@/lib/text';
import type { RawNotification } from '@/phone';

import { othersOf } from '../buttons';
import { stringOf } from '../fields';
import type { NavigationReading } from '../reading';
import { describesService, type Shape } from '../shape';
import { says, saysOnly } from '../words';
import { distanceIn } from './distance';
import { readLine, readLines, type Line } from './line';

const GUIDANCE_NAME = /\b(nav|navi|navigation|navigating|guidance|directions|turn by turn)\b/;
const MAP_PACKAGE = /navi|maps?\b/i;
const TRACKING_NAME = /\b(track|record|workout)/;
const TRIP_VIEW = /\b(remaining|arrival|eta|duration|total)\b/;

function first(lines: Line[], field: keyof Line): string {
  return lines.find((line) => line[field] !== '')?.[field] ?? '';
}

/** Directions that nothing files as such: a distance, and one sign that it leads to a turn. */
function givesDirections(shape: Shape): boolean {
  const { category, channel, packageName, lines, buttons } = shape;
  if (!describesService(shape) || TRACKING_NAME.test(`${category} ${channel}`)) return false;
  if (!lines.some(distanceIn)) return false;
  const [heading = ''] = lines;
  const { distance, words } = readLine(heading);
  if (MAP_PACKAGE.test(packageName) && distance && words !== heading) return true;
  const wording = [...lines, ...buttons.map(({ label }) => label)];
  return wording.some((text) => says(text, 'manoeuvre', 'navigation'));
}

export function readNavigation(shape: Shape, raw: RawNotification): NavigationReading | null {
  const declared = shape.category === 'navigation';
  if (!shape.ongoing) return null;
  const named = GUIDANCE_NAME.test(`${shape.channel} ${shape.group}`);
  if (!declared && !named && !givesDirections(shape)) return null;

  const ofTrip = shape.viewTexts.filter(({ name }) => TRIP_VIEW.test(name)).map(({ text }) => text);
  const lines = readLines(shape.lines.filter((line) => !ofTrip.includes(line)));
  const distanceText = first([...lines, readLine(shape.shortText)], 'distance');
  if (!declared && !distanceText && !raw.largeIcon && ofTrip.length === 0) return null;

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
    trip: cleanTitle(first([...[shape.subText, ...ofTrip].map(readLine), ...lines], 'trip')),
    percent: shape.bar?.percent ?? null,
    others: othersOf(shape),
  };
}
