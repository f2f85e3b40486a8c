import { expect, it } from 'vitest';

import { typedColour } from './colour';

it.each([
  ['#FFF', '#ffffff'],
  ['ff8800', '#ff8800'],
  [' #Ff8800\n', '#ff8800'],
  ['##ff8800;', '#ff8800'],
  ['0xFF8800', '#ff8800'],
  ['＃ＦＦ８８００', '#ff8800'],
  ['000', '#000000'],
])('reads %j as %s', (text, colour) => {
  expect(typedColour.parse(text)).toBe(colour);
});

it.each([
  ['', 'Enter a colour'],
  ['#', 'Enter a colour'],
  ['#ff88oo', 'only 0 to 9 and A to F'],
  ['orange', 'only 0 to 9 and A to F'],
  ['#ff880', '3 or 6 digits'],
  ['#ff8800ff', 'no transparency'],
])('refuses %j, saying %j', (text, cause) => {
  expect(typedColour.safeParse(text).error.issues.map(({ message }) => message)).toEqual([
    expect.stringContaining(cause),
  ]);
});
