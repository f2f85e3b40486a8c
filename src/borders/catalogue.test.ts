import { expect, test } from 'vitest';

import { DEFAULT_BORDER_ID } from '@/stores/look';

import {
  BORDER_STYLES,
  borderColors,
  borderFollowsProgress,
  borderMoves,
  borderReach,
  borderStyle,
} from './catalogue';
import { RAMP_STOPS } from './painters/rim';

// Settings, presets and backups hold these ids. Add to the list, but never change one.
const KEYS = {
  rainbow: `spectrum aurora sorbet prism braid lava chameleon candy radiance
    sunset fountain petrol nebula citrus silk opal carnival vapour`,
  glow: `breathe ember heartbeat album sonar neon eclipse electric siren
    moonlight wisp gravity wildfire tide album-beat plasma limelight pulsar`,
  dash: `march ticker morse equaliser marquee stardust traffic zip caterpillar
    fairy-lights album elastic runway clockwork sprinkles anemone cradle pearls`,
  sweep: `comet twins scanner album fuse charge spinner duel gilt
    orbits trace pendulum cascade lift-off radar pinwheel blade searchlight`,
  static: `hairline none solid album progress dial gold silver copper
    dusk lagoon rainbow halo underglow brackets double dotted stitch`,
};

const ids = BORDER_STYLES.map(({ id }) => id);

test('the ids are stable', () => {
  const pinned = Object.entries(KEYS).flatMap(([family, keys]) =>
    keys.split(/\s+/).map((key) => `${family}-${key}`),
  );
  expect(ids.toSorted()).toEqual(pinned.toSorted());
});

test('there are at least 80 styles, each with its own id and name', () => {
  expect(ids.length).toBeGreaterThanOrEqual(80);
  expect(new Set(ids).size).toBe(ids.length);
  expect(new Set(BORDER_STYLES.map(({ name }) => name)).size).toBe(ids.length);
});

test.each(['rainbow', 'glow', 'dash', 'sweep'])('%s has at least five motions', (name) => {
  const motions = BORDER_STYLES.filter(({ family }) => family === name).map(
    ({ description }) => description,
  );
  expect(new Set(motions).size).toBeGreaterThanOrEqual(5);
});

test('every family moves but the static one', () => {
  for (const { id, family } of BORDER_STYLES) expect(borderMoves(id), id).toBe(family !== 'static');
});

test('four styles follow progress', () => {
  expect(ids.filter(borderFollowsProgress)).toEqual([
    'sweep-fuse',
    'sweep-charge',
    'static-progress',
    'static-dial',
  ]);
});

test.each(['', 'glow-of-the-future', 'constructor'])('the id "%s" gives the default', (id) => {
  expect(borderStyle(id).id).toBe(DEFAULT_BORDER_ID);
  expect(borderMoves(id)).toBe(false);
});

test('no style reaches further than 24 dp', () => {
  expect(ids.filter((id) => borderReach(id, 6) > 24)).toEqual([]);
  expect(borderReach('static-none', 6)).toBe(0);
});

test('no layer has more colours than a painter takes', () => {
  for (const { id, layers } of BORDER_STYLES) {
    for (const { inks } of layers) expect(inks.length, id).toBeLessThan(RAMP_STOPS);
  }
});

test.each([
  ['static-dusk', ['#a970ff', '#ff4d88', '#ffb04d']],
  ['static-solid', ['#123456', '#123456']],
  ['static-hairline', ['#12345638', '#12345638']],
  ['static-album', ['#6b9cff', '#6b9cff']],
  ['static-none', ['#00000000', '#00000000']],
])('the main colours of %s', (id, colors) => {
  expect(borderColors(id, '#123456')).toEqual(colors);
});
