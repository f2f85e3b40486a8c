import type { LabelledAction } from './reading';
import type { Button, Shape } from './shape';
import { says, saysOnly, type Meaning } from './words';

/** How much each sign counts towards a button's meaning. Apps reuse icons, so a label counts most. */
export const EVIDENCE = { wholeLabel: 4, name: 3, partOfLabel: 2, hint: 1 };

export function labelEvidence({ label }: Button, meaning: Meaning): number {
  if (!says(label, meaning)) return 0;
  return saysOnly(label, meaning) ? EVIDENCE.wholeLabel : EVIDENCE.partOfLabel;
}

export function nameEvidence({ name }: Button, pattern: RegExp): number {
  return pattern.test(name) ? EVIDENCE.name : 0;
}

/** The one button with the most evidence. A tie gives none, since a guess could end a call. */
export function likeliest({ buttons }: Shape, weigh: (button: Button) => number): Button | null {
  const weights = buttons.map((each) => (each.takesText || each.replies ? 0 : weigh(each)));
  const most = Math.max(0, ...weights);
  const [best, rival] = buttons.filter((_, index) => weights[index] === most);
  return most > 0 && best && !rival ? best : null;
}

/** The labelled buttons that take no text, less those that a reading has given a meaning. */
export function othersOf({ buttons }: Shape, ...known: (Button | null)[]): LabelledAction[] {
  return buttons
    .filter((button) => button.label !== '' && !button.takesText && !known.includes(button))
    .map(({ ref, label }) => ({ ref, label }));
}
