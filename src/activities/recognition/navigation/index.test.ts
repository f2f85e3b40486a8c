import { describe, expect, it } from 'vitest';

import { read } from '../../../../dev/cases/samples';

const guide = (fields) => read({ category: 'navigation', flags: ['ongoing'], ...fields });

describe('navigation', () => {
  it.each([
    '300m',
    '1,2 km',
    '1,000 ft',
    '½ mi',
    '1/4 mile',
    '٣٠٠ متر',
    '١٫٥ كم',
    'م ٣٠٠',
    '३०० मी॰',
    '1.2 कि.मी.',
    '200 м',
    '500公尺',
    '300미터',
    '300 მ',
  ])('takes %s for the distance on either line', (distanceText) => {
    const expected = { distanceText, instruction: 'Turn left' };
    expect(guide({ title: distanceText, text: 'Turn left' })).toMatchObject(expected);
    expect(guide({ title: 'Turn left', text: distanceText })).toMatchObject(expected);
  });

  it.each([
    ['In 300 m, turn left', '300 m', 'turn left'],
    ['Turn left in 300 m', '300 m', 'Turn left'],
    ['300米后左转', '300米', '左转'],
    ['300m先、左折', '300m', '左折'],
    ['300 m sonra sola dönün', '300 m', 'sola dönün'],
    ['A 300 m a la derecha', '300 m', 'a la derecha'],
    ['Baada 300 m · Pinda kushoto', '300 m', 'Pinda kushoto'],
    ['300 m - Larch Road', '300 m', 'Larch Road'],
    ['300 m · Towards Leeds - Bradford', '300 m', 'Towards Leeds - Bradford'],
    ['Continue for 2 km', '2 km', 'Continue for 2 km'],
    ['300 m · Take exit 4H', '300 m', 'Take exit 4H'],
    ['300 m · 24 Hours Lane', '300 m', '24 Hours Lane'],
    ['Join the A1M', '', 'Join the A1M'],
    ['M 25', '', 'M 25'],
    ['Limit 50 km/h', '', 'Limit 50 km/h'],
  ])('reads %s', (title, distanceText, instruction) => {
    expect(guide({ title })).toMatchObject({ distanceText, instruction });
  });

  it('never takes the whole trip for the next turn', () => {
    expect(guide({ title: 'Turn left', text: '5.8 mi · 17 min · Arrive 8:17' })).toMatchObject({
      distanceText: '',
      trip: '17 min · Arrive 8:17',
    });
    expect(guide({ title: '左转', text: '16 分钟 · 9.3 公里' }).distanceText).toBe('');
  });

  it('falls back on the status bar chip for the distance', () => {
    expect(guide({ title: 'Turn left', shortCriticalText: '90 m' }).distanceText).toBe('90 m');
  });
});
