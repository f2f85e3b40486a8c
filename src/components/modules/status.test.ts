import { expect, test } from 'vitest';

import { MODULE_NAMES } from '@/stores/modules';

import { VIRTUAL_START } from '../../../dev/phone/clocks';
import { startSetUpPhone } from '../../../dev/phone/setUp';
import {
  activeCall,
  earbuds,
  plugged,
  ringingAlarm,
  runningTimer,
  song,
} from '../../../dev/replay/samples';
import { takeStep } from '../../../dev/replay/steps';
import { liveLinesOf, summaryOf } from './status';

async function situationAfter(...steps) {
  const sim = await startSetUpPhone();
  for (const step of steps) await takeStep(sim, step);
  const { stores, facts, island, charge, weather } = sim.runtime;
  return {
    switches: stores.modules.getState(),
    access: facts.access.getState(),
    system: facts.system.getState(),
    activities: island.scene.getState().order,
    charge: charge.getState(),
    weather: weather.status.getState(),
    devices: facts.bluetooth.getState() ?? [],
    apps: { shown: 41, all: 44 },
  };
}

test.each([
  ['music', 'Ready', []],
  ['music', 'Playing', [song()]],
  ['music', 'Paused', [song(), song(false)]],
  ['music', 'Off', [song(), { modules: { music: false } }]],
  ['music', 'Not connected', [{ device: { listenerBound: false } }]],
  ['notifications', '41 of 44 apps', []],
  ['calls', 'In a call', [activeCall()]],
  ['weather', '18°, 08:00', []],
  ['weather', 'Set location', [{ permissions: { location: false } }]],
  ['battery', '64%', [plugged(64)]],
  ['bluetooth', '1 device', [earbuds(true)]],
  ['alarms', 'Running', [runningTimer()]],
  ['alarms', 'Ringing', [ringingAlarm()]],
  [
    'alarms',
    'Next 9:00 AM',
    [{ device: { nextAlarmAt: VIRTUAL_START + 3.6e6, uses24Hour: false } }],
  ],
])('the %s tile can say "%s"', async (name, text, steps) => {
  expect(summaryOf(name, await situationAfter(...steps)).text).toBe(text);
});

test.each([
  ['notificationAccess', ['music', 'notifications', 'calls', 'recording', 'navigation', 'alarms']],
  ['bluetooth', ['bluetooth']],
  ['contacts', []],
])('without %s, just the modules that depend on it need access', async (permission, names) => {
  const situation = await situationAfter({ permissions: { [permission]: false } });
  const needy = MODULE_NAMES.filter((name) => summaryOf(name, situation).text === 'Needs access');
  expect(needy).toEqual(names);
});

test('a connected device stays listed after the island has stopped showing it', async () => {
  const situation = await situationAfter(earbuds(true, 80), { wait: 60_000 });
  expect(liveLinesOf('bluetooth', situation, VIRTUAL_START)).toMatchObject([
    { title: 'Buds', value: '80%' },
  ]);
});
