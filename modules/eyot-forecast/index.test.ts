import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { HOUR, MINUTE } from '@/lib/time';

import { createForecastClient } from './index';

const START = Date.parse('2027-01-15T08:10:00Z');
const MODIFIED = 'Fri, 15 Jan 2027 07:55:00 GMT';

function step(time, temperature, periods = {}) {
  const summaries = Object.entries(periods).map(([name, symbol_code]) => [
    name,
    { summary: { symbol_code }, details: {} },
  ]);
  const instant = { details: { air_temperature: temperature } };
  return { time: `2027-01-15T${time}:00Z`, data: { instant, ...Object.fromEntries(summaries) } };
}

const bodyOf = (...timeseries) => JSON.stringify({ properties: { timeseries } });

const FORECAST = bodyOf(
  step('07:00', 1.5, { next_1_hours: 'fog' }),
  step('08:00', 2.5, { next_1_hours: 'cloudy', next_6_hours: 'rain' }),
  step('09:00', 3.5, { next_6_hours: 'sleet', next_12_hours: 'snow' }),
  step('15:00', 4.5),
);

let server, requests, answer, now;

function reply(status, body = '', headers = {}) {
  answer = (response) => response.writeHead(status, headers).end(body);
}

function dated(minutesToExpiry, serverTime = now) {
  return {
    Date: new Date(serverTime).toUTCString(),
    Expires: new Date(serverTime + minutesToExpiry * MINUTE).toUTCString(),
  };
}

function client(options = {}) {
  return createForecastClient({
    endpoint: `http://127.0.0.1:${server.address().port}/compact`,
    identity: { packageName: 'app.eyot', version: '1.2.3' },
    now: () => now,
    ...options,
  });
}

beforeEach(async () => {
  now = START;
  requests = [];
  reply(200, FORECAST, { ...dated(30), 'Last-Modified': MODIFIED });
  server = createServer((request, response) => {
    requests.push(request);
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('the request', () => {
  it('sends two decimals and names the app, its version and its id', async () => {
    await client().fetch(52.520008, -13.404954);
    expect(requests[0].url).toBe('/compact?lat=52.52&lon=-13.40');
    expect(requests[0].headers['user-agent']).toBe('Eyot/1.2.3 (app.eyot)');
    expect(requests[0].headers).not.toHaveProperty('if-modified-since');
  });

  it('adds the contact from the app config', async () => {
    await client({ contact: 'team@example.org' }).fetch(1, 2);
    expect(requests[0].headers['user-agent']).toBe('Eyot/1.2.3 (app.eyot; team@example.org)');
  });
});

describe('the reading', () => {
  it.each([
    ['06:00', 1.5, 'fog'],
    ['08:59', 2.5, 'cloudy'],
    ['09:00', 3.5, 'sleet'],
    ['16:00', 4.5, ''],
  ])('at %s is %d° and "%s"', async (time, temperatureC, symbolCode) => {
    now = Date.parse(`2027-01-15T${time}:00Z`);
    expect((await client().fetch(1, 2)).reading).toMatchObject({ temperatureC, symbolCode });
  });

  it('comes from a gzipped, deprecated answer too', async () => {
    reply(203, gzipSync(FORECAST), { 'Content-Encoding': 'gzip' });
    expect((await client().fetch(1, 2)).reading).toMatchObject({ temperatureC: 2.5 });
  });

  it('expires by the server’s clock when the phone’s is wrong', async () => {
    reply(200, FORECAST, dated(30, START + 5 * HOUR));
    expect((await client().fetch(1, 2)).reading.expiresAt).toBe(START + 30 * MINUTE);
  });

  it('expires no later for a clock that is set back', async () => {
    const source = client();
    await source.fetch(1, 2);
    now -= 48 * HOUR;
    expect((await source.fetch(1, 2)).reading.expiresAt).toBe(now + 30 * MINUTE);
  });

  it.each([
    ['nothing', ''],
    ['HTML', '<html><body>Sign in to this network</body></html>'],
    ['cut-off JSON', FORECAST.slice(0, 90)],
    ['no steps', bodyOf()],
    ['no temperature', bodyOf(step('08:00', undefined))],
    ['an impossible temperature', bodyOf(step('08:00', 9999))],
  ])('is unreadable from %s', async (_, body) => {
    reply(200, body);
    expect(await client().fetch(1, 2)).toEqual({ status: 'unreadable' });
  });
});

describe('the provider’s terms', () => {
  it('waits for Expires, except for another place', async () => {
    const source = client();
    await source.fetch(1, 2);
    now += 29 * MINUTE;
    expect((await source.fetch(1, 2)).status).toBe('ok');
    expect(requests).toHaveLength(1);
    await source.fetch(3, 4);
    expect(requests[1].headers).not.toHaveProperty('if-modified-since');
  });

  it('reads on in the forecast that it has after a 304', async () => {
    const source = client();
    await source.fetch(1, 2);
    now += HOUR;
    reply(304, '', dated(20));
    expect((await source.fetch(1, 2)).reading).toMatchObject({
      temperatureC: 3.5,
      expiresAt: now + 20 * MINUTE,
    });
    now += HOUR;
    await source.fetch(1, 2);
    expect(requests.slice(1).map(({ headers }) => headers['if-modified-since'])).toEqual([
      MODIFIED,
      MODIFIED,
    ]);
  });

  it.each([
    [429, 'refused'],
    [503, 'unreachable'],
  ])('backs off further after each %d', async (code, status) => {
    reply(code);
    const source = client();
    expect(await source.fetch(1, 2)).toEqual({ status, retryAt: now + 5 * MINUTE });
    await source.fetch(3, 4);
    expect(requests).toHaveLength(1);
    now += 5 * MINUTE;
    expect(await source.fetch(1, 2)).toEqual({ status, retryAt: now + 10 * MINUTE });
  });

  it('obeys Retry-After', async () => {
    reply(429, '', { 'Retry-After': '7200' });
    expect((await client().fetch(1, 2)).retryAt).toBe(now + 2 * HOUR);
  });

  it('stays away for a day after a 403', async () => {
    reply(403);
    expect(await client().fetch(1, 2)).toEqual({ status: 'refused', retryAt: now + 24 * HOUR });
  });

  it('takes a 400 as a refusal of that request alone', async () => {
    reply(400, '<html>Bad request</html>');
    const source = client();
    expect(await source.fetch(1, 2)).toEqual({ status: 'refused' });
    reply(200, FORECAST);
    expect((await source.fetch(3, 4)).status).toBe('ok');
  });
});

describe('a server that cannot be reached', () => {
  it('times out', async () => {
    answer = () => {};
    expect(await client({ timeoutMs: 50 }).fetch(1, 2)).toEqual({ status: 'unreachable' });
  });

  it('hangs up', async () => {
    answer = (response) => response.destroy();
    expect(await client().fetch(1, 2)).toEqual({ status: 'unreachable' });
  });
});
