import { OWN, OWN_PALE, rail, ribbon, type Ink } from '../layer';
import { design, inAlbumColor, type Design, type Designs } from '../style';
import { ramp, sway, through, turns } from '../track';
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
  TEAL,
  VIOLET,
  YELLOW,
} from './colors';

const breathe = (inks: Ink[], seconds: number): Design =>
  design(
    'A glow swells and fades',
    seconds,
    ribbon(inks, {
      hueAcross: 0.5,
      core: sway(0.2, 0),
      glow: sway(0.8, 0.25),
      spread: sway(1.1, 0.5),
      alpha: sway(1, 0.55),
    }),
  );

const smoulder = (inks: Ink[], stirCount: number, seconds: number): Design =>
  design(
    'Flames lick round the rim',
    seconds,
    ribbon(inks, {
      hueAcross: 0.5,
      hueStir: 0.15,
      glow: 1.1,
      spread: 1.1,
      flicker: 0.7,
      stirCount,
      stirPhase: turns(),
    }),
  );

function beat(ink: Ink, seconds: number, levels: number[]): Design {
  const between = (low: number, high: number) =>
    through(levels.map((level) => low + (high - low) * level));
  return design(
    'A glow pulses to a beat',
    seconds,
    ribbon([ink], {
      width: between(0.8, 1.25),
      glow: between(0.3, 0.85),
      spread: between(0.5, 1.05),
    }),
  );
}

const rings = (ink: Ink, from: number, to: number): Design =>
  design(
    'Rings ripple from the rim',
    2.8,
    ribbon([ink], { glow: 0.35, spread: 0.7 }),
    ...[0.2, 0.7].map((lead) =>
      ribbon([ink], {
        width: 0.55,
        offset: ramp(from, to, { lead }),
        alpha: through(from < to ? [0, 0.8, 0.5, 0.22, 0] : [0, 0.22, 0.5, 0.8, 0], { lead }),
      }),
    ),
  );

const steady = (keys: number): number[] => Array<number>(keys).fill(1);

const neon = (ink: Ink): Design =>
  design(
    'A neon tube hums and stutters',
    4,
    ribbon([ink], {
      core: 0.7,
      glow: sway(1.1, 0.8, { times: 3 }),
      alpha: through([...steady(14), 0.35, 1, 1, 0.55, ...steady(14), 0.5, ...steady(6)]),
    }),
  );

const seesaw = (left: Ink, right: Ink, seconds: number): Design =>
  design(
    'The two ends light in turn',
    seconds,
    ...[left, right].map((ink, end) =>
      ribbon([ink], {
        lightsAcross: 0.5,
        travel: end / 2,
        head: 0.48,
        tail: 0.48,
        glow: sway(0.2, 1.2, { lead: 0.25 + end / 2 }),
        alpha: through([0.25, 1, 1, 1, 0.25], { lead: 0.25 + end / 2 }),
      }),
    ),
  );

const corona = (inks: [Ink, Ink], lightsRound: number): Design =>
  design(
    'A soft light wanders behind the island',
    7 / lightsRound,
    rail(inks[1]),
    ribbon(inks, {
      lightsRound,
      travel: turns(1, 0.2 * lightsRound),
      head: 0.4,
      tail: 0.4,
      hueFading: 0.5,
      taper: 0.6,
      core: 0.5,
      glow: 1.3,
      spread: 1.1,
    }),
  );

const quiver = (inks: Ink[], stirCount: number, seconds: number): Design =>
  design(
    'A line of light quivers',
    seconds,
    ...[1, -1].map((direction) =>
      ribbon(inks, {
        width: 0.55,
        offset: 0.12,
        wobble: 0.28,
        stirCount,
        stirPhase: turns(direction, direction / 5),
        hueRound: 1,
        hue: direction / 4,
        core: 0.5,
        glow: 0.55,
        spread: 0.75,
      }),
    ),
  );

export const GLOW: Designs = [
  ['breathe', 'Breathe', breathe([SKY], 4)],
  ['ember', 'Ember', smoulder(['#ff5a36', AMBER], 1, 6)],
  ['heartbeat', 'Heartbeat', beat(PINK, 1.4, [1, 0.35, 0.85, 0.3, 0.1, 0, 0, 0, 0, 1])],
  ['album', 'Album glow', inAlbumColor(breathe([OWN, OWN_PALE], 5))],
  ['sonar', 'Sonar', rings(GREEN, 0, 0.95)],
  ['neon', 'Neon', neon(MAGENTA)],
  ['eclipse', 'Eclipse', corona(['#ffd98a', ORANGE], 1)],
  ['electric', 'Electric', quiver([SKY, BLUE], 3, 2.5)],
  ['siren', 'Siren', seesaw(RED, BLUE, 1.6)],
  ['moonlight', 'Moonlight', breathe([ICE, '#a9b8ff'], 7)],
  ['wisp', 'Wisp', smoulder([TEAL, LIME], 2, 7)],
  ['gravity', 'Gravity', rings(VIOLET, 0.95, 0)],
  ['wildfire', 'Wildfire', smoulder([ORANGE, RED, YELLOW, RED], 4, 3)],
  ['tide', 'Tide', seesaw(TEAL, VIOLET, 6)],
  [
    'album-beat',
    'Album beat',
    inAlbumColor(beat(OWN, 2, [1, 0.4, 0, 0.6, 0.2, 0, 0.8, 0.3, 0, 0.6, 0.2, 0, 1])),
  ],
  ['plasma', 'Plasma', quiver([MAGENTA, VIOLET, SKY], 1, 5)],
  ['limelight', 'Limelight', neon(LIME)],
  ['pulsar', 'Pulsar', corona([SKY, BLUE], 2)],
];
