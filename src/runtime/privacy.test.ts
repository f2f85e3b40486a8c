import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';

import { exportBackup } from '@/backup';
import { crashReportText } from '@/crashes';

import { OWN_PACKAGE } from '../../dev/phone/state';
import { startReplay } from '../../dev/replay';
import { MARKED_DAY, MARKED_NUMBER, MARKER } from '../../dev/replay/markedDay';
import { createForecastClient } from '../../modules/eyot-forecast';

const FORECAST_STEP = {
  time: '2027-01-15T08:00:00Z',
  data: { instant: { details: { air_temperature: 3 } } },
};

async function serveForecasts({ phone }) {
  const requests = [];
  const server = createServer(({ method, url, headers }, response) => {
    requests.push({ line: `${method} ${url}`, headers });
    response.end(JSON.stringify({ properties: { timeseries: [FORECAST_STEP] } }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const endpoint = `http://127.0.0.1:${server.address().port}/compact`;
  phone.weather = createForecastClient({
    endpoint,
    identity: phone.identity,
    now: phone.clock.now,
  });
  return requests;
}

function recordWrites({ phone: { storage } }) {
  const writes = [];
  const { set } = storage;
  storage.set = (entries) => set(writes[writes.push(entries) - 1]);
  return writes;
}

it('lets nothing private reach storage, a backup, a crash report or the network', async () => {
  const { sim, play } = await startReplay();
  const requests = await serveForecasts(sim);
  const writes = recordWrites(sim);
  const { runtime } = sim;

  await play(...MARKED_DAY);
  await runtime.weather.refreshIfDue();
  expect(new Set((await play({})).order).size).toBe(10);
  while ((await play({})).kind !== 'notifications') await play({ gesture: 'swipeLeft' });
  expect((await play({ reply: `${MARKER}-reply` })).sent).toContain(
    `reply message ${MARKER}-reply`,
  );
  await play({ device: { foreground: OWN_PACKAGE, position: { lat: 59.913868, lon: 10.752245 } } });
  await runtime.weather.refreshNow();

  const renamed = Object.assign(new Error('x'), { name: MARKER });
  const likeAFrame = new RangeError(`Bad\n    at ${MARKER} (${MARKER}.js:1:2)`);
  for (const crash of [new TypeError(MARKER), likeAFrame, renamed, MARKER, { text: MARKER }]) {
    await sim.crash(crash);
  }
  await exportBackup(runtime);

  const reports = crashReportText(runtime.crashes.reports.getState().reports);
  const left = JSON.stringify([writes, sim.shared, reports, requests]);
  expect([reports, writes.length, sim.shared.length]).toEqual([
    expect.stringContaining('TypeError'),
    expect.toSatisfy((count) => count > 0),
    1,
  ]);
  for (const secret of [MARKER, MARKED_NUMBER, '59.913']) expect(left).not.toContain(secret);
  expect(requests.map(({ line }) => line)).toEqual([
    'GET /compact?lat=52.50&lon=13.40',
    'GET /compact?lat=59.91&lon=10.75',
  ]);
});
