import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { splitPlace, typedPlace } from './coordinates';

const latitude = (text) => typedPlace.shape.lat.safeParse(text);

describe('a typed coordinate', () => {
  it.each([
    ['52.52', 52.52],
    ['52,52', 52.52],
    [' 52.52° ', 52.52],
    ['52.52º', 52.52],
    ['+52.52', 52.52],
    ['52.', 52],
    ['.5', 0.5],
    ['-0', 0],
    ['90', 90],
    ['−33.9', -33.9],
    ['– 33,9', -33.9],
    ['\u200e-33.9\u00a0', -33.9],
    ['33.9 S', -33.9],
    ['33.9°s', -33.9],
    ['S 33.9', -33.9],
    ['33.9 South', -33.9],
    [`52°31'12"N`, 52.52],
    ['52° 31′ 12″ N', 52.52],
    ['52°31’12’’', 52.52],
    ['52 31 12', 52.52],
    [`52° 31,2'`, 52.52],
    ['N 52 31.2', 52.52],
    [`-0° 30'`, -0.5],
    ['٥٢٫٥٢', 52.52],
    ['۳۵٫۶۹', 35.69],
    ['२८.६१', 28.61],
    ['๑๓.๗๕', 13.75],
    ['－３３．９', -33.9],
  ])('reads %j as %d', (text, degrees) => {
    expect(latitude(text).data).toBe(degrees);
  });

  it.each([
    [' ', 'Enter a latitude'],
    ['Berlin', 'not a number'],
    ['-', 'not a number'],
    ['.', 'not a number'],
    ['1e1', 'not a number'],
    ['0x10', 'not a number'],
    ['52.5.2', 'not a number'],
    ['N 52 S', 'not a number'],
    [`52.5° 30'`, 'not a number'],
    ['52 31', 'one number or two'],
    ['52, 52', 'one number or two'],
    ['90.01', 'between −90 and 90'],
    ['13.4 E', 'N or S, not E'],
    ['-33.9 S', 'not both'],
    [`52° 60'`, 'below 60'],
  ])('refuses %j, saying %j', (text, cause) => {
    expect(latitude(text).error.issues[0].message).toContain(cause);
  });

  it('gives a longitude its own range and sides', () => {
    const { lon } = typedPlace.shape;
    expect(lon.parse('179,9 W')).toBe(-179.9);
    expect(lon.safeParse('181').error.issues[0].message).toContain('−180 and 180');
    expect(lon.safeParse('13 N').error.issues[0].message).toContain('E or W, not N');
  });

  it('reads back any place that it has saved', () => {
    fc.assert(
      fc.property(fc.integer({ min: -90e6, max: 90e6 }), (millionths) => {
        expect(latitude(String(millionths / 1e6)).data).toBe(millionths / 1e6);
      }),
    );
  });
});

describe('a pasted place', () => {
  it.each([
    '52.52, 13.40',
    '52.52,13.40',
    '52.52\t13.40\n',
    '52,52; 13,40',
    '52,52, 13,40',
    '52,52 13,40',
    '(52.52, 13.40)',
    'geo:52.52,13.40',
    '52.52° N, 13.40° E',
    'N 52.52 E 13.40',
    '13.40 E 52.52 N',
    `52°31'12.0"N 13°24'00.0"E`,
    '٥٢٫٥٢، ١٣٫٤٠',
  ])('fills both fields from %j', (text) => {
    expect(typedPlace.parse(splitPlace(text))).toEqual({ lat: 52.52, lon: 13.4 });
  });

  it('keeps each sign with its number', () => {
    expect(typedPlace.parse(splitPlace('−33.9,−70'))).toEqual({ lat: -33.9, lon: -70 });
  });

  it.each(['52,52', '52, 52', '52,52,13', '52.52 S 13.40', `52° 31'`, '1.5, 2.5, 3.5', 'a, b'])(
    'does not guess at %j',
    (text) => expect(splitPlace(text)).toBeNull(),
  );
});
