import { cleanTitle } from '@/lib/text';
import { MINUTE, SECOND } from '@/lib/time';

import { amountsIn, clockFaceIn, partsOf, westernDigits } from '../figures';
import type { Shape } from '../shape';
import { fold, says, saysOnly } from '../words';
import type { ClockButtons } from './buttons';

/** A part that is only a time such as "1h 4m 30s", or a bare count of seconds. */
function spelledTime(part: string): number | null {
  const digits = westernDigits(part);
  if (/^[0-5]?\d$/.test(digits)) return Number(digits) * SECOND;
  const amounts = amountsIn(part);
  const last = amounts.at(-1)?.unit;
  if (!last || fold(amounts.map(({ unit }) => unit).join(' ')) !== fold(part)) return null;
  const inMinutes = fold(last) === 'm' || saysOnly(last, 'minutes');
  if (!inMinutes && amounts.length === 1 && !saysOnly(last, 'seconds')) return null;
  return (
    amounts.reduce((total, { count }) => total * 60 + count, 0) * (inMinutes ? MINUTE : SECOND)
  );
}

/** The time that the app has written out, in milliseconds. One that stands alone comes first. */
export function writtenTime({ shortText, lines, subText }: Shape): number | null {
  const parts = [shortText, ...lines, subText].flatMap(partsOf);
  const alone = parts.filter((part) => fold(part) === '');
  const inWords = parts.filter((part) => !says(part, 'until'));
  const times = [...[...alone, ...inWords].map(clockFaceIn), ...parts.map(spelledTime)];
  return times.find((time) => time !== null) ?? null;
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
    (clockFaceIn(part) ?? spelledTime(part)) === null &&
    !saysOnly(part, 'timesUp', 'paused', 'timer');
  return cleanTitle(lines.flatMap(partsOf).find(isName));
}
