import { expect, it } from 'vitest';

import { HOUR } from '@/lib/time';

import { VIRTUAL_START } from '../../dev/phone/clocks';
import { startReplay } from '../../dev/replay';
import { runningTimer } from '../../dev/replay/samples';

// VIRTUAL_START is 08:00 UTC on Friday 15 January, which is 22:00 on Thursday in Honolulu.
const CHANGE_TIME_ZONE = { device: { timeZone: 'Pacific/Honolulu' } };

it('updates the end time of a running timer when the time zone changes', async () => {
  const { play } = await startReplay();
  const { text } = await play(runningTimer(), CHANGE_TIME_ZONE);
  expect(text).toContain('Ends at 22:10');
});

it('updates the date on the glance card when the time zone changes', async () => {
  const { play } = await startReplay();
  const { text } = await play({ gesture: 'hold' }, CHANGE_TIME_ZONE);
  expect(text).toContain('Thu 14 Jan');
});

it('updates the time and day of the next alarm when the time zone changes', async () => {
  const { play } = await startReplay();
  const setAlarm = { device: { nextAlarmAt: VIRTUAL_START + 8 * HOUR } };
  const { text } = await play(setAlarm, { gesture: 'hold' }, CHANGE_TIME_ZONE);
  expect(text).toContain('06:00 Tomorrow');
});
