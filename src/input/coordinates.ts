import { z } from 'zod';

import { plainTyping } from './typed';

export type Axis = 'lat' | 'lon';

const AXES = {
  lat: { name: 'latitude', limit: 90, sides: 'N or S', example: '52.52 or −33.9' },
  lon: { name: 'longitude', limit: 180, sides: 'E or W', example: '13.40 or −74.01' },
};

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|[.,]\d+)(?![\d.,])`;
const ANGLE = new RegExp(
  `^([nsew])? ?([+-])? ?${NUMBER} ?°?(?: ?${NUMBER} ?(')?(?: ?${NUMBER} ?"?)?)? ?([nsew])?$`,
);
/** `52 31` and `52, 31` may each be a decimal, degrees and minutes, or a pair. */
const TWO_WHOLE_NUMBERS = /^[+-]?\d+°?[ .,]+\d+$/;

interface Angle {
  /** Degrees, then minutes and seconds if they were given. */
  parts: number[];
  sign: string;
  /** `n`, `s`, `e`, `w` or nothing. */
  side: string;
}

function tidy(text: string): string {
  return plainTyping(text)
    .replace(/north|south|east|west/g, (word) => word.charAt(0))
    .replace(/^(geo:|[([ ]+)|[)\].,; ]+$/g, '');
}

function readAngle(text: string): Angle | null {
  const [match, before = '', sign = '', degrees, minutes, minuteMark, seconds, after = ''] =
    ANGLE.exec(text) ?? [];
  const side = before + after;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  if (!match || side.length > 1 || /[.,]/.test(parts.slice(0, -1).join(''))) return null;
  if (minutes && !minuteMark && !seconds && !side) return null;
  return { parts: parts.map((part) => Number(part.replace(',', '.'))), sign, side };
}

function axisOf({ side }: Angle): Axis | null {
  if (!side) return null;
  return 'ns'.includes(side) ? 'lat' : 'lon';
}

/** The degrees, or a message that names what is wrong. */
function readCoordinate(typed: string, axis: Axis): number | string {
  const { name, limit, sides, example } = AXES[axis];
  if (typed.trim() === '') return `Enter a ${name}, such as ${example}.`;
  const text = tidy(typed);
  const angle = readAngle(text);
  if (!angle) {
    return TWO_WHOLE_NUMBERS.test(text)
      ? `This could be one number or two. Write one with no space, such as ${example}.`
      : `This is not a number of degrees. Write it like ${example}.`;
  }

  const [whole = 0, minutes = 0, seconds = 0] = angle.parts;
  const degrees = Number((whole + minutes / 60 + seconds / 3600).toFixed(6));
  if ((axisOf(angle) ?? axis) !== axis) {
    return `A ${name} is ${sides}, not ${angle.side.toUpperCase()}.`;
  }
  if (angle.sign && angle.side) return `Use either a sign or ${sides}, not both.`;
  if (minutes >= 60 || seconds >= 60) return 'Minutes and seconds must be below 60.';
  if (degrees > limit) return `A ${name} lies between −${limit} and ${limit}.`;
  return degrees > 0 && /[-sw]/.test(angle.sign + angle.side) ? -degrees : degrees;
}

function typedCoordinate(axis: Axis): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const read = readCoordinate(text, axis);
    if (typeof read === 'number') return read;
    context.addIssue(read);
    return z.NEVER;
  });
}

/** A place from its two typed fields. */
export const typedPlace = z.object({ lat: typedCoordinate('lat'), lon: typedCoordinate('lon') });

export type TypedPlace = z.input<typeof typedPlace>;

/** Both fields' text, if this is a whole place that can be read in only one way. */
export function splitPlace(typed: string): TypedPlace | null {
  const text = tidy(typed);
  if (readAngle(text) || TWO_WHOLE_NUMBERS.test(text)) return null;

  const [reading = null, ...others] = [...text.matchAll(/[ ,;/]+/g)].flatMap((gap) => {
    const left = text.slice(0, gap.index);
    const right = text.slice(gap.index + gap[0].length);
    const [first, second] = [readAngle(left), readAngle(right)];
    if (!first || !second) return [];
    const reversed = axisOf(first) === 'lon' || (!first.side && axisOf(second) === 'lat');
    const [lat, lon] = reversed ? [right, left] : [left, right];
    return [{ lat: lat.toUpperCase(), lon: lon.toUpperCase() }];
  });
  return others.length === 0 ? reading : null;
}
