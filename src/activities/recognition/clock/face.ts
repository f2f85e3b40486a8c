import { cleanTitle } from '@/lib/text';
import { SECOND } from '@/lib/time';

import { clockFaceIn, partsOf, westernDigits } from '../figures';
import type { Shape } from '../shape';
import { fold, says, saysOnly } from '../words';
import type { ClockButtons } from './buttons';

/** The time that the app has written out, in milliseconds. One that stands alone comes first. */
export function writtenTime({ shortText, lines, subText }: Shape): number | null {
  const parts = [shortText, ...lines, subText].flatMap(partsOf);
  const alone = parts.filter((part) => fold(part) === '');
  const inWords = parts.filter((part) => !says(part, 'until'));
  const face = [...alone, ...inWords].map(clockFaceIn).find((time) => time !== null);
  if (face !== undefined) return face;
  const seconds = alone.map(westernDigits).find((part) => /^[0-5]?\d$/.test(part));
  return seconds === undefined ? null : Number(seconds) * SECOND;
}

export function isPaused({ ticker, lines }: Shape, { pause, resume }: ClockButtons): boolean {
  if (ticker && !ticker.running) return true;
  if (resume) return !pause || says(pause.label, 'dismiss');
  return !ticker && !pause && lines.some((line) => says(line, 'paused'));
}

/** When a time that counts up read zero. */
export function startOf(shape: Shape): number | null {
  if (shape.ticker) return shape.ticker.zeroAt;
  const elapsed = writtenTime(shape);
  return elapsed === null ? null : shape.postedAt - elapsed;
}

/** What a timer is called, without its time or its state. */
export function timerLabel({ lines, app }: Shape): string {
  const isName = (part: string): boolean =>
    part !== app &&
    fold(part) !== '' &&
    clockFaceIn(part) === null &&
    !saysOnly(part, 'timesUp', 'paused', 'timer');
  return cleanTitle(lines.flatMap(partsOf).find(isName));
}
