import { dots, marks, OWN, OWN_PALE, rail, ribbon, type Ink, type Layer } from '../layer';
import { design, inAlbumColor, type Design, type Designs } from '../style';
import { byProgress } from '../track';
import { AMBER, BLUE, GOLD, GREEN, ICE, PINK, SKY, SPECTRUM, TEAL, VIOLET } from './colors';

const still = (description: string, ...layers: Layer[]): Design =>
  design(description, 1, ...layers);

const metal = (inks: Ink[]): Design =>
  still('Polished metal', ribbon(inks, { hueAcross: 1.7, hueDown: 0.35 }));

const blend = (inks: Ink[]): Design =>
  still('A blend from end to end', ribbon(inks, { hueAcross: 1 - 1 / inks.length }));

const FILLS = 'Fills with the timer, track or charge';
const clockwise = { span: byProgress(0, 1), centre: byProgress(0, 0.5) };
const notches = { count: 72, stub: 0.8, width: 2 };

export const HAIRLINE: Designs[number] = [
  'hairline',
  'Hairline',
  still('A faint, fine line', ribbon([OWN], { width: 0.5, lift: 0.15, alpha: 0.22 })),
];

export const STATIC: Designs = [
  HAIRLINE,
  ['none', 'None', still('No border')],
  ['solid', 'Solid', still('A plain line', ribbon([OWN]))],
  [
    'album',
    'Album',
    inAlbumColor(still('A glowing line', ribbon([OWN], { glow: 0.4, spread: 0.7 }))),
  ],
  ['progress', 'Progress', inAlbumColor(still(FILLS, rail(OWN_PALE), ribbon([OWN], clockwise)))],
  [
    'dial',
    'Dial',
    still(
      FILLS,
      marks([AMBER], { ...notches, alpha: 0.25 }),
      marks([AMBER], { ...notches, ...clockwise }),
    ),
  ],
  ['gold', 'Gold', metal(GOLD)],
  ['silver', 'Silver', metal(['#76829a', '#f4f8ff', '#aebbd1'])],
  ['copper', 'Copper', metal(['#a8553a', '#ffd0b8', '#d98562'])],
  ['dusk', 'Dusk', blend([VIOLET, PINK, AMBER])],
  ['lagoon', 'Lagoon', blend([GREEN, TEAL, BLUE])],
  ['rainbow', 'Rainbow', blend(SPECTRUM)],
  ['halo', 'Halo', still('A soft glow', ribbon([ICE], { width: 0, glow: 0.85 }))],
  [
    'underglow',
    'Underglow',
    still(
      'Lit from below',
      ribbon([VIOLET, SKY], {
        hueAcross: 0.5,
        lightsDown: 0.45,
        travel: 0.45,
        tail: 0.5,
        glow: 1,
        core: 0.2,
      }),
    ),
  ],
  [
    'brackets',
    'Brackets',
    still(
      'A line round each end',
      ...[0.25, 0.75].map((centre) => ribbon([TEAL], { span: 0.2, centre })),
    ),
  ],
  [
    'double',
    'Double',
    still(
      'Two fine lines',
      ribbon([OWN], { width: 0.5 }),
      ribbon([OWN], { width: 0.5, lift: 0.5, offset: 0.16, alpha: 0.55 }),
    ),
  ],
  ['dotted', 'Dotted', still('A row of dots', dots([OWN], 1.1, { count: 72 }))],
  [
    'stitch',
    'Stitch',
    still(
      'Stitched inside the edge',
      marks(['#e8c08a'], { count: 56, duty: 0.6, width: 0.55, offset: -0.15 }),
    ),
  ],
];
