import { describe, expect, it } from 'vitest';

import { MINUTE } from '@/lib/time';

import { firstCharge, minutesToFull, nextCharge } from './charge';
import { chargeSummary } from './wording';

const charging = (percent) => ({ percent, charging: true, plug: 'ac' });
const held = (percent) => ({ percent, charging: false, plug: 'ac' });
const unplugged = (percent) => ({ percent, charging: false, plug: 'none' });

/** Each report is [minute, facts]. */
function play(first, ...reports) {
  const announced = [];
  let charge = firstCharge(first, 0);
  for (const [minute, facts] of reports) {
    const next = nextCharge(charge, facts, minute * MINUTE);
    if (next.edition !== charge.edition && next.news) announced.push(next.news);
    charge = next;
  }
  return { charge, announced, minutes: minutesToFull(charge) };
}

const rising = (count, minuteOf, from) =>
  Array.from({ length: count }, (_, index) => [minuteOf(index + 1), charging(from + index + 1)]);
const inTurn = (...all) => all.map((facts, minute) => [minute, facts]);

describe('the estimate', () => {
  it('waits for samples that span three minutes', () => {
    expect(chargeSummary(play(charging(50), [2.9, charging(53)]).charge)).toBe('Estimating…');
    expect(chargeSummary(play(charging(50), [3, charging(53)]).charge)).toBe('Full in 47 min');
  });

  it('is missing while the level falls', () => {
    expect(play(charging(50), [5, charging(49)]).minutes).toBeNull();
  });

  it('uses the latest ten samples', () => {
    const fast = rising(10, (n) => n / 2, 50);
    const slow = rising(9, (n) => 5 + n * 2, 60);
    expect(play(charging(50), ...fast, ...slow).minutes).toBe(62);
  });

  it('reaches further back when those span under three minutes', () => {
    expect(play(charging(20), ...rising(20, (n) => n / 4, 20)).minutes).toBe(15);
  });

  it('starts again after unplugging', () => {
    const reports = [
      [5, charging(55)],
      [6, unplugged(55)],
      [7, charging(55)],
    ];
    expect(play(charging(50), ...reports).minutes).toBeNull();
  });

  it('leaves out the time held at a limit', () => {
    const reports = [
      [4, charging(80)],
      [4, held(80)],
      [304, charging(80)],
      [305, charging(81)],
    ];
    expect(play(charging(76), ...reports).minutes).toBe(19);
  });
});

describe('what is announced', () => {
  it('is not full again after a restart', () => {
    expect(play(charging(100), [1, charging(100)]).charge.news).toBeNull();
  });

  it('is low on falling to 20 and to 10, also in a jump', () => {
    const levels = [21, 20, 19, 12, 9, 8].map(unplugged);
    expect(play(unplugged(22), ...inTurn(...levels)).announced).toEqual(['low', 'low']);
  });

  it('is low once while the level wavers, and again after charging', () => {
    const wavering = [20, 21, 20].map(unplugged);
    const reports = inTurn(...wavering, charging(25), unplugged(25), unplugged(20));
    expect(play(unplugged(21), ...reports).announced).toEqual([
      'low',
      'charging',
      'unplugged',
      'low',
    ]);
  });

  it('is a hold once', () => {
    expect(play(charging(79), ...inTurn(held(80), held(80), held(79))).announced).toEqual(['held']);
  });

  it('is nothing for a report with no level', () => {
    expect(play(unplugged(50), [1, unplugged(NaN)])).toMatchObject({
      announced: [],
      charge: { percent: 50 },
    });
  });
});
