import { dots, marks, OWN, OWN_PALE, type Ink, type MarkSettings } from '../layer';
import { design, inAlbumColor, type Design, type Designs } from '../style';
import { steps, sway, turns } from '../track';
import {
  AMBER,
  BLUE,
  GOLD,
  GREEN,
  ICE,
  LIME,
  MAGENTA,
  ORANGE,
  PINK,
  RED,
  SKY,
  SPECTRUM,
  TEAL,
  VIOLET,
} from './colors';

const march = (inks: Ink[], seconds: number, shape: MarkSettings): Design =>
  design('Dashes march round the rim', seconds, marks(inks, { ...shape, travel: turns() }));

const tick = (inks: Ink[], count: number, shape: MarkSettings): Design =>
  design(
    'Marks advance one step at a time',
    count * 0.9,
    marks(inks, { ...shape, count, travel: steps(count) }),
  );

const chase = (ink: Ink, settings: MarkSettings): Design =>
  design(
    'Light chases along a row of bulbs',
    1.2,
    dots([ink], 1.6, {
      count: 48,
      pulsePhase: turns(),
      dim: 0.75,
      core: 0.3,
      glow: 0.8,
      spread: 0.45,
      ...settings,
    }),
  );

const twinkle = (inks: Ink[], settings: MarkSettings): Design =>
  design(
    'Lights twinkle at random',
    2.6,
    dots(inks, 1.8, {
      scatter: 1,
      pulsePhase: turns(),
      hueScatter: 1,
      glow: 0.8,
      spread: 0.5,
      ...settings,
    }),
  );

const stretch = (inks: Ink[]): Design =>
  design(
    'Dots stretch into dashes and back',
    20,
    marks(inks, {
      count: 20,
      stub: 1,
      duty: sway(0.6, 0, { times: 10 }),
      travel: turns(),
      hueAcross: 0.5,
    }),
  );

const swell = (inks: Ink[]): Design =>
  design(
    'A swell rolls through a string of beads',
    2,
    dots(inks, 2.4, { count: 56, pulseCount: 3, pulsePhase: turns(), shrink: 0.7, hueRound: 1 }),
  );

const bars = (inks: Ink[], settings: MarkSettings): Design =>
  design(
    'Bars bounce outwards',
    1.2,
    marks(inks, { count: 80, stub: 0.9, lift: 0, rise: 0.45, pulsePhase: turns(), ...settings }),
  );

const zip = (inks: Ink[]): Design =>
  design(
    'Dashes part at the top and meet below',
    20,
    marks(inks, { duty: 0.55, mirror: 1, travel: turns(), hueSides: 0.5 }),
  );

const lanes = (inner: Ink, outer: Ink): Design =>
  design(
    'Two lanes pass each other',
    14,
    marks([inner], { count: 16, duty: 0.5, width: 0.7, lift: -0.4, travel: turns() }),
    marks([outer], {
      count: 16,
      duty: 0.5,
      width: 0.7,
      lift: 0.5,
      offset: 0.08,
      travel: turns(-1, 0.04),
    }),
  );

const rock = (inks: Ink[]): Design =>
  design(
    'Long dashes rock to and fro',
    4,
    marks(inks, { count: 12, duty: 0.75, travel: sway(0, 0.2), hueAcross: 0.5 }),
  );

export const DASH: Designs = [
  ['march', 'March', march([OWN], 18, { duty: 0.58 })],
  ['ticker', 'Ticker', tick([AMBER], 56, { duty: 0.45, rounded: 0 })],
  ['morse', 'Morse', march([GREEN], 14, { count: 12, duty: 0.86, cuts: 1, rounded: 0 })],
  ['equaliser', 'Equaliser', bars(SPECTRUM, { scatter: 1, hueAcross: 0.85 })],
  ['marquee', 'Marquee', chase('#ffc861', { pulseCount: 5 })],
  ['stardust', 'Stardust', twinkle([ICE, '#a9b8ff'], { count: 56, shrink: 0.75, dim: 0.5 })],
  ['traffic', 'Traffic', lanes('#fff3d6', RED)],
  ['zip', 'Zip', zip([SKY, VIOLET])],
  ['caterpillar', 'Caterpillar', swell([LIME, GREEN])],
  ['fairy-lights', 'Fairy lights', twinkle(SPECTRUM, { count: 40, dim: 0.65, core: 0.15 })],
  [
    'album',
    'Album bars',
    inAlbumColor(bars([OWN, OWN_PALE], { scatter: 0.5, pulseCount: 3, hueScatter: 0.4 })),
  ],
  ['elastic', 'Elastic', stretch([MAGENTA, ORANGE])],
  ['runway', 'Runway', chase(SKY, { mirror: 1, pulseCount: 3 })],
  [
    'clockwork',
    'Clockwork',
    tick(GOLD, 36, { duty: 0.5, width: 1.7, lift: 0.5, rounded: 0.2, hueAcross: 2 }),
  ],
  [
    'sprinkles',
    'Sprinkles',
    march(SPECTRUM, 24, { count: 40, duty: 0.55, width: 1.25, hueScatter: 1 }),
  ],
  ['anemone', 'Anemone', bars([TEAL, BLUE], { pulseCount: 5, hueRound: 1 })],
  ['cradle', 'Cradle', rock([VIOLET, PINK])],
  [
    'pearls',
    'Pearls',
    march(['#fff6ea', '#ffd3e0'], 36, { count: 56, width: 1.9, stub: 1.9, hueScatter: 1 }),
  ],
];
