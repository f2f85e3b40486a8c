import { describe, expect, it } from 'vitest';

import { startSetUpPhone } from '../../dev/phone/setUp';
import { describeError } from './describe';
import { crashReportText } from './index';

const IMITATION = 'code\n    at secret (address at index.android.bundle:1:424242)';
const errorWith = (fields, message = 'failed') => Object.assign(new TypeError(message), fields);

describe('what is kept of an error', () => {
  it('is the frames of a Hermes stack', () => {
    const stack = `TypeError: failed
    at draw (address at index.android.bundle:1:48213)
    at apply (native)
    ... skipping 12 frames
    at ?anon_0_ (address at /data/app/index.android.bundle:1:99)
    at run (http://localhost:8081/index.bundle//&platform=android&app=app.eyot:120:7)`;
    expect(describeError(errorWith({ stack }))).toEqual({
      type: 'TypeError',
      frames: [
        'draw (index.android.bundle:1:48213)',
        '?anon_0_ (index.android.bundle:1:99)',
        'run (index.bundle:120:7)',
      ],
    });
  });

  it('is the frames of a V8 stack, without folders or queries', () => {
    const stack = `TypeError: failed
    at Object.draw [as secret] (http://localhost:8081/dev/index.ts.bundle?platform=web:10:5)
    at Array.map (<anonymous>)
    at async start (file:///home/someone/src/start.ts:3:9)
    at /home/someone/main.js:1:2`;
    expect(describeError(errorWith({ stack })).frames).toEqual([
      'Object.draw (index.ts.bundle:10:5)',
      'start (start.ts:3:9)',
      'anonymous (main.js:1:2)',
    ]);
  });

  it.each(['', 'secret', IMITATION])('starts where it was thrown, with the message %j', (text) => {
    expect(describeError(new Error(text)).frames[0]).toContain('crashes.test.ts');
  });

  const stack = `TypeError: ${IMITATION}\n    at draw (app.js:1:2)`;
  it.each([
    ['a message of several lines', new Error('one\nsecret\r\n424242')],
    ['a message that imitates a frame', new Error(IMITATION)],
    ['a name', errorWith({ name: 'secret424242Error' })],
    ['a name that imitates a frame', errorWith({ name: IMITATION, stack: IMITATION }, '')],
    ['a message that was replaced', errorWith({ stack }, 'other')],
    ['a message that was emptied', errorWith({ stack }, '')],
    ['a cause', errorWith({ stack: `Error: failed\n    at a (b.js:1:2)\nCaused by ${stack}` })],
    ['a stack that is not text', errorWith({ stack: { secret: 424242 } })],
    ['thrown text', IMITATION],
    ['a thrown object', { name: 'secret', message: '', stack: IMITATION }],
  ])('has no text from %s', (_, error) => {
    expect(JSON.stringify(describeError(error))).not.toMatch(/secret|424242/);
  });
});

describe('crash reports', () => {
  const at = (line) => errorWith({ stack: `TypeError: failed\n    at draw (app.js:${line}:1)` });
  const reportsOf = (sim) => sim.runtime.crashes.reports.getState().reports;

  it('outlive the process, until cleared', async () => {
    const sim = await startSetUpPhone();
    await sim.crash(at(7));
    await sim.restart();
    expect(crashReportText(reportsOf(sim)).split('\n')).toEqual([
      new Date(sim.clock.now()).toISOString(),
      `Eyot ${sim.phone.identity.version} on ${sim.phone.identity.system}`,
      'TypeError',
      '    at draw (app.js:7:1)',
    ]);

    sim.runtime.crashes.clear();
    await sim.restart();
    expect(reportsOf(sim)).toEqual([]);
  });

  it('are the latest ten, each once', async () => {
    const sim = await startSetUpPhone();
    for (const line of [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 5, 5]) await sim.crash(at(line));
    expect(reportsOf(sim).map(({ frames }) => Number(frames[0].split(':')[1]))).toEqual([
      5, 11, 10, 9, 8, 7, 6, 4, 3, 2,
    ]);
  });
});
