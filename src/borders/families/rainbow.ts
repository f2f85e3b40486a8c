import { ribbon, type Ink } from '../layer';
import { design, type Design, type Designs } from '../style';
import { sway, turns } from '../track';
import {
  AMBER,
  BLUE,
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

const orbit = (inks: Ink[], glow: number): Design =>
  design('Colours circle the rim', 5, ribbon(inks, { hueRound: 1, hue: turns(-1), glow }));

const curtain = (inks: Ink[]): Design =>
  design(
    'Curtains of colour drift to and fro',
    9,
    ribbon(inks, {
      hueAcross: 0.6,
      hue: sway(0, 0.45),
      glow: 0.75,
      flicker: 0.8,
      stirPhase: turns(2),
    }),
  );

const slide = (inks: Ink[]): Design =>
  design(
    'Colours slide across',
    4,
    ribbon(inks, { hueAcross: 0.85, hueDown: 0.08, hue: turns(-1), glow: 0.3, spread: 0.6 }),
  );

const pour = (inks: Ink[], direction: 1 | -1): Design =>
  design(
    'Colours pour round both sides',
    4,
    ribbon(inks, { hueSides: direction, hue: turns(-1), glow: 0.45, spread: 0.8 }),
  );

const shift = (inks: Ink[]): Design =>
  design(
    'The whole rim changes colour',
    10,
    ribbon(inks, { hueDown: 0.14, hue: turns(1, 0.3), glow: 0.55 }),
  );

const twist = (inks: Ink[]): Design =>
  design(
    'Stripes twist along the rim',
    1.6,
    ribbon(inks, { width: 1.3, hueRound: 12, hueOutwards: 0.9, hue: turns(-1) }),
  );

const radiate = (inks: Ink[]): Design =>
  design(
    'Colours radiate outwards',
    4,
    ribbon(inks, { hueOutwards: 0.6, hue: turns(-1, 0.72), glow: 1, spread: 1.1 }),
  );

const swirl = (inks: Ink[]): Design =>
  design(
    'Colours swirl like oil on water',
    9,
    ribbon(inks, { width: 1.2, hueStir: 0.45, stirPhase: turns(), hue: turns() }),
  );

const weave = (strands: Ink[][], waveCount: number): Design =>
  design(
    'Strands weave round each other',
    6,
    ...strands.map((inks, strand) =>
      ribbon(inks, {
        width: 0.65,
        offset: 0.08,
        wave: 0.15,
        waveCount,
        wavePhase: turns(3, strand / strands.length),
        hueRound: 1,
        hue: turns(),
      }),
    ),
  );

export const RAINBOW: Designs = [
  ['spectrum', 'Spectrum', orbit(SPECTRUM, 0.7)],
  ['aurora', 'Aurora', curtain([GREEN, TEAL, SKY, VIOLET, MAGENTA])],
  ['sorbet', 'Sorbet', orbit(['#ffe9a8', '#b5f5cf', '#b8d4ff', '#ffb0d0'], 0)],
  ['prism', 'Prism', slide(SPECTRUM)],
  [
    'braid',
    'Braid',
    weave(
      [
        [PINK, AMBER],
        [SKY, VIOLET],
      ],
      16,
    ),
  ],
  ['lava', 'Lava', pour(['#c2183c', RED, ORANGE, YELLOW, ORANGE], -1)],
  ['chameleon', 'Chameleon', shift(SPECTRUM)],
  ['candy', 'Candy', twist([RED, RED, RED, WHITE, WHITE, WHITE])],
  ['radiance', 'Radiance', radiate(SPECTRUM)],
  ['sunset', 'Sunset', orbit([AMBER, '#ff6a4d', PINK, '#7a4dff', PINK, ORANGE], 0.55)],
  ['fountain', 'Fountain', pour([BLUE, SKY, ICE, TEAL], 1)],
  ['petrol', 'Petrol', swirl([TEAL, BLUE, MAGENTA, AMBER])],
  ['nebula', 'Nebula', curtain([BLUE, VIOLET, MAGENTA, PINK, AMBER])],
  ['citrus', 'Citrus', slide([GREEN, LIME, YELLOW, ORANGE, YELLOW])],
  [
    'silk',
    'Silk',
    weave(
      [
        [TEAL, BLUE],
        [MAGENTA, VIOLET],
        [AMBER, PINK],
      ],
      8,
    ),
  ],
  ['opal', 'Opal', swirl([WHITE, '#9fe8ff', '#d4b0ff', '#ffc2d9', '#c4ffd9'])],
  ['carnival', 'Carnival', twist([MAGENTA, MAGENTA, YELLOW, YELLOW, SKY, SKY])],
  ['vapour', 'Vapour', orbit([MAGENTA, VIOLET, TEAL, MAGENTA, VIOLET, TEAL], 0.7)],
];
