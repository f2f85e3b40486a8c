import { entriesFor, fold, says, TIME_UNITS, UNSPACED } from '../words';

export interface Distance {
  /** The number and its unit, as the app wrote them. */
  text: string;
  /** What else the phrase says, without a lead-in such as "In". */
  rest: string;
}

/** As in "8 Mile Road". */
export const ROAD_NAME = /^\d+ \p{Lu}\p{Ll}{2,} \p{Lu}/u;

function anyOf(entries: string[]): string {
  return `(?:${entries.join('|').replace(/\./g, '\\.')})`;
}

function compile(): Record<'distance' | 'unlisted' | 'leadsIn' | 'leadsOut', RegExp> {
  const units = entriesFor('units');
  // "M 25" is a motorway, so only right-to-left scripts may put the unit first.
  const leadingUnits = units.filter((unit) => /[\u0590-\u06ff]/.test(unit));
  const number = '(?:\\p{Nd}+(?:[.,٫٬/]\\p{Nd}+| \\p{Nd}{3})*(?: ?[¼½¾])?|[¼½¾])';
  const start = `(?:^|(?<=[^\\p{L}\\p{M}\\p{Nd}]|[${UNSPACED}]))`;
  const end = `(?:(?![\\p{L}\\p{M}\\p{Nd}])|(?=[${UNSPACED}])|(?<=[${UNSPACED}]))`;
  const either = `${number} ?${anyOf(units)}|${anyOf(leadingUnits)} ${number}`;
  const leadIn = anyOf(entriesFor('leadIn'));
  return {
    distance: new RegExp(`${start}(?:${either})${end}(?!/)`, 'iu'),
    unlisted: new RegExp(`^${number} [^\\p{Nd}a-z ]{1,8}$`, 'iu'),
    leadsIn: new RegExp(`${start}${leadIn} ?$`, 'iu'),
    leadsOut: new RegExp(`^ ?${leadIn}${end}`, 'iu'),
  };
}

let patterns: ReturnType<typeof compile> | undefined;

function trimmed(text: string): string {
  return text.replace(/^[\s,.:·•，、،]+|[\s,:(（，、،]+$/g, '');
}

/** The distance in "300 m", "In 300 m, turn left", "Turn left in 300 m" or "300米后左转". */
export function distanceIn(phrase: string): Distance | null {
  const { distance, leadsIn, leadsOut } = (patterns ??= compile());
  const match = distance.exec(phrase);
  if (!match) return null;
  const text = match[0];
  const before = phrase.slice(0, match.index);
  const after = phrase.slice(match.index + text.length);
  const head = before.replace(leadsIn, '');
  const ledIn = head !== before;

  if (!ledIn && ROAD_NAME.test(text + after)) return null;

  if (fold(head) === '') {
    const tail = ledIn && after.startsWith(' ') ? after : after.replace(leadsOut, '');
    return { text, rest: fold(tail) === '' ? '' : trimmed(tail) };
  }
  // "Continue for 2 km" would not survive losing its distance; "Walk (2 km)" and "直行2公里" do.
  const detachable = fold(after) === '' && (ledIn || !/[\p{L}\p{M}] $/u.test(head));
  return { text, rest: detachable ? trimmed(head) : phrase };
}

/** A number and one short word in another script: a distance in a unit that the table lacks. */
export function looksLikeDistance(phrase: string): boolean {
  return (patterns ??= compile()).unlisted.test(phrase) && !says(phrase, ...TIME_UNITS);
}
