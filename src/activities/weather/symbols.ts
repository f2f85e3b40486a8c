export type Sky =
  | 'sun'
  | 'moon'
  | 'sunAndCloud'
  | 'moonAndCloud'
  | 'cloud'
  | 'fog'
  | 'rain'
  | 'sleet'
  | 'snow'
  | 'thunder'
  | 'unknown';

export interface Conditions {
  sky: Sky;
  words: string;
}

const DRY = new Map<string, { words: string; day: Sky; night: Sky }>([
  ['clearsky', { words: 'Clear sky', day: 'sun', night: 'moon' }],
  ['fair', { words: 'Fair', day: 'sun', night: 'moon' }],
  ['partlycloudy', { words: 'Partly cloudy', day: 'sunAndCloud', night: 'moonAndCloud' }],
  ['cloudy', { words: 'Cloudy', day: 'cloud', night: 'cloud' }],
  ['fog', { words: 'Fog', day: 'fog', night: 'fog' }],
]);

// Two of the provider's codes really begin with "lights".
const WET = /^(?:(light)s??|(heavy))?(rain|sleet|snow)(showers)?(andthunder)?$/;

/** The picture and words for one of the provider's symbol codes, such as `partlycloudy_day`. */
export function conditionsFor(symbolCode: string): Conditions {
  const [base = '', light] = symbolCode.split('_');
  const dry = DRY.get(base);
  if (dry) return { sky: light && light !== 'day' ? dry.night : dry.day, words: dry.words };

  const wet = WET.exec(base);
  if (!wet) return { sky: 'unknown', words: 'Weather' };
  const [, slight, heavy, fall, showers, thunder] = wet;
  const phrase = [slight ?? heavy, fall, showers, thunder && 'and thunder'].filter(Boolean);
  return {
    sky: thunder ? 'thunder' : (fall as Sky),
    words: phrase.join(' ').replace(/^./, (initial) => initial.toUpperCase()),
  };
}
