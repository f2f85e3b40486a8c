import type { Control } from '../../activity';

/** Three buttons share a row only if no label is longer than this. */
const SHORT_LABEL = 9;

/** Shares controls out between rows, in order, so that labels stay whole and rows look even. */
export function buttonRows(controls: Control[]): Control[][] {
  if (controls.length === 0) return [];
  const short = controls.slice(0, 3).every(({ label }) => label.length <= SHORT_LABEL);
  const count = short && controls.length !== 4 ? 3 : 2;
  return [controls.slice(0, count), ...buttonRows(controls.slice(count))];
}
