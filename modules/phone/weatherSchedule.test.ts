import { expect, test } from 'vitest';

import { startSetUpPhone } from '../../dev/phone/setUp';
import { followWeatherUse } from './weatherSchedule';

test('the task is scheduled only while the island runs and shows weather', async () => {
  const sim = await startSetUpPhone();
  const { modules, settings } = sim.runtime.stores;
  const changes = [];
  followWeatherUse(sim.runtime, async (scheduled) => void changes.push(scheduled));

  settings.setState({ hapticOn: false });
  modules.setState({ weather: false });
  modules.setState({ weather: true });
  sim.grant({ accessibility: false });
  await sim.clock.advance(0);

  expect(changes).toEqual([true, false, true, false]);
});

test('a change waits for the one before it, even if that one fails', async () => {
  const sim = await startSetUpPhone();
  const failures = [];
  followWeatherUse(sim.runtime, () => new Promise((_, fail) => failures.push(fail)));

  sim.runtime.stores.modules.setState({ weather: false });
  await sim.clock.advance(0);
  expect(failures).toHaveLength(1);

  failures[0](new Error('refused'));
  await sim.clock.advance(0);
  expect(failures).toHaveLength(2);
});
