import { OWN, OWN_PALE, rail, ribbon, type Ink, type Layer, type RibbonSettings } from '../layer';
import { design, inAlbumColor, type Design, type Designs } from '../style';
import { byProgress, sway, through, turns } from '../track';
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
  WHITE,
  YELLOW,
} from './colors';

type Flame = [head: Ink, tail: Ink];

const light = (inks: Ink[], settings: RibbonSettings): Layer =>
  ribbon(inks, {
    width: 1.25,
    taper: 0.5,
    hueFading: 0.7,
    core: 0.15,
    glow: 0.8,
    spread: 0.75,
    ...settings,
  });

const comets = (inks: Flame, lightsRound: number, tail: number): Design =>
  design(
    'Light circles the rim',
    3.6 / lightsRound,
    rail(inks[1]),
    light(inks, { lightsRound, tail, travel: turns(1, 0.16 * lightsRound) }),
  );

const scan = (inks: Flame): Design =>
  design(
    'A beam scans from end to end',
    2.8,
    rail(inks[1]),
    light(inks, {
      lightsAcross: 0.5,
      head: 0.16,
      tail: 0.16,
      travel: sway(0, 0.5, { lead: 0.25 }),
    }),
  );

const glint = (metal: Ink[]): Design =>
  design(
    'A glint crosses polished metal',
    3.2,
    ribbon(metal, { hueAcross: 1, hueDown: 0.3, alpha: 0.85 }),
    light([WHITE], {
      lightsAcross: 0.5,
      lightsDown: 0.06,
      head: 0.1,
      tail: 0.1,
      travel: turns(1, 0.2),
    }),
  );

const cross = (one: Flame, other: Flame): Design =>
  design(
    'Two lights circle opposite ways',
    4,
    rail(VIOLET),
    light(one, { lightsRound: 1, tail: 0.4, travel: turns(1, 0.36) }),
    light(other, { lightsRound: -1, tail: 0.4, travel: turns(1, 0.36) }),
  );

const part = (inks: Flame, direction: 1 | -1): Design =>
  design(
    'Light parts, runs round both sides and meets',
    2.4,
    rail(inks[1]),
    light(inks, {
      lightsSides: 0.7 * direction,
      tail: 0.55,
      head: 0.03,
      travel: turns(1, 0.2 + 0.35 * direction),
    }),
  );

const arc = (inks: Ink[], settings: RibbonSettings): Layer =>
  ribbon(inks, { width: 1.15, hueRound: 1, glow: 0.5, spread: 0.6, ...settings });

const spinner = design(
  'An arc stretches and shrinks as it spins',
  6,
  arc(SPECTRUM, { span: sway(0.65, 0.06, { times: 2 }), centre: turns(3) }),
);

const trace = design(
  'A line draws the rim, then rubs it out',
  4.4,
  rail(TEAL),
  arc([TEAL, LIME], {
    span: through([0, 1, 0], { lead: 0.32 }),
    centre: through([0, 0.5, 1], { lead: 0.32 }),
    alpha: through([0, ...Array<number>(15).fill(1), 0], { lead: 0.32 }),
  }),
);

const pendulum = design(
  'An arc swings beneath the island',
  2.8,
  rail(VIOLET),
  arc([VIOLET, MAGENTA], {
    span: sway(0.26, 0.08, { times: 2 }),
    centre: sway(0.24, 0.76, { lead: 0.25 }),
  }),
);

const spark = (ink: Ink, settings: RibbonSettings): Layer =>
  ribbon([ink], { span: 0, width: 2.2, core: 0.6, glow: 1, spread: 0.8, ...settings });

const orbits = design(
  'Moons overtake each other',
  12,
  rail(ICE),
  ...[AMBER, PINK, SKY].map((ink, moon) => spark(ink, { centre: turns(moon + 2, 0.1 + moon / 3) })),
);

const fuse = design(
  'A spark follows the timer, track or charge',
  1.5,
  rail(ORANGE),
  ribbon([RED, AMBER], {
    span: byProgress(0, 1),
    centre: byProgress(0, 0.5),
    hueStir: 0.25,
    hue: 0.25,
    stirPhase: turns(),
  }),
  spark(AMBER, {
    centre: byProgress(0, 1),
    spread: through([0.9, 0.55, 0.7, 0.5, 0.9]),
    glow: 1.3,
  }),
);

const fill: RibbonSettings = { span: byProgress(0, 1), centre: 0.75 };

const charge = design(
  'Fills and flows with the timer, track or charge',
  2,
  rail(GREEN),
  ribbon([GREEN], fill),
  light(['#d6ffe9', GREEN], { ...fill, lightsAcross: 0.7, head: 0.1, travel: turns(1, 0.3) }),
);

export const SWEEP: Designs = [
  ['comet', 'Comet', comets(['#9fe8ff', BLUE], 1, 0.5)],
  ['twins', 'Twins', comets(['#d4b0ff', VIOLET], 2, 0.65)],
  ['scanner', 'Scanner', scan(['#ff5a4d', RED])],
  ['album', 'Album comet', inAlbumColor(comets([OWN_PALE, OWN], 1, 0.7))],
  ['fuse', 'Fuse', fuse],
  ['charge', 'Charge', charge],
  ['spinner', 'Spinner', spinner],
  ['duel', 'Duel', cross([SKY, BLUE], [PINK, MAGENTA])],
  ['gilt', 'Gilt', glint(GOLD)],
  ['orbits', 'Orbits', orbits],
  ['trace', 'Trace', trace],
  ['pendulum', 'Pendulum', pendulum],
  ['cascade', 'Cascade', part([ICE, TEAL], 1)],
  ['lift-off', 'Lift-off', part([YELLOW, RED], -1)],
  ['radar', 'Radar', comets([LIME, GREEN], 1, 0.88)],
  ['pinwheel', 'Pinwheel', comets([AMBER, PINK], 5, 0.7)],
  ['blade', 'Blade', glint(['#5d6b85', '#aebbd1'])],
  ['searchlight', 'Searchlight', scan([OWN, OWN])],
];
