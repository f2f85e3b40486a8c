import { clockFaceIn, westernDigits } from '../figures';
import type { Shape } from '../shape';
import { fold, says, saysIn, saysOnly, without } from '../words';

const NAME_VIEW = /\b(name|caller|contact|title)\b/;
const PHONE_NUMBER = /\+?\(?\d[\d ().-]{5,22}\d/;

export function numberIn({ lines }: Shape): string | null {
  return lines.map((line) => PHONE_NUMBER.exec(westernDigits(line))?.[0]).find(Boolean) ?? null;
}

/** Whether the line is only a phrase such as "Ongoing Telegram call". */
export function isCallPhrase(line: string, app: string): boolean {
  if (!says(line, 'call')) return false;
  const namesApp = app !== '' && !says(app, 'call') && fold(line).includes(fold(app));
  return (
    namesApp ||
    says(line, 'incoming', 'callStatus') ||
    saysOnly(line, 'call', 'callMedium', 'filler')
  );
}

function unexplained(line: string): number {
  return without(line, 'incoming', 'call', 'callStatus', 'callMedium', 'filler').length;
}

/** The title, or the text where the title is only a phrase about a call. */
export function callerOf({ title, text, app, viewTexts, lines }: Shape, locale: string): string {
  const isStatus = (line: string): boolean =>
    line === app ||
    isCallPhrase(line, app) ||
    saysOnly(line, 'incoming', 'callStatus', 'filler') ||
    clockFaceIn(line) !== null;

  if (!title) {
    const named = viewTexts.filter(({ name }) => NAME_VIEW.test(name)).map((each) => each.text);
    return [...named, ...lines].find((line) => !isStatus(line)) ?? '';
  }
  if (!text || says(text, 'tap')) return title;
  // Of "Incoming call" and "Incoming call from Ada", the one that says more holds the name.
  if (isStatus(title) || (says(title, 'call') && says(text, 'call'))) {
    const isName = !isStatus(text) && !says(text, 'call');
    return isName || unexplained(text) > unexplained(title) ? text : title;
  }
  const textIsDetail = isStatus(text) || says(text, 'callStatus') || PHONE_NUMBER.test(text);
  return saysIn(locale, title, 'call') && !textIsDetail ? text : title;
}
