import { spawnSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';

import { sampleCases } from '../cases/samples';
import { classifyCase } from './classifyCase';

// A button, a distance or a percentage that a case does not name must not be found either.
const UNLESS_STATED = {
  notification: { text: '', canReply: false },
  call: { answer: null, decline: null, hangUp: null },
  navigation: { instruction: '', distanceText: '' },
  alarm: { snooze: null, dismiss: null },
  timer: { snooze: null, dismiss: null },
  progress: { percent: null },
};

describe.each(['notifications.jsonl', 'more-notifications.jsonl'])('%s', (file) => {
  it.each(sampleCases(file))('$id', (entry) => {
    const { endsAt, ...stated } = JSON.parse(JSON.stringify(entry.expect).replace(/\s/g, ' '));
    const reading = classifyCase(entry);
    expect(reading).toMatchObject({ ...UNLESS_STATED[stated.kind], ...stated });
    if (endsAt) expect(Math.abs(reading.endsAt - endsAt)).toBeLessThanOrEqual(1000);
  });
});

describe('npm run classify', () => {
  it('answers every line in order, and ignores those that it cannot read', () => {
    const [timer] = sampleCases('notifications.jsonl');
    const input = ['{"cut', 'null', '{}', '{"notification":7}', JSON.stringify(timer)].join('\r\n');
    const run = spawnSync('npm', ['run', '-s', 'classify'], { input, encoding: 'utf8' });
    const kinds = run.stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).kind);
    expect(kinds).toEqual(['ignore', 'ignore', 'ignore', 'ignore', 'timer']);
    expect(run.stderr).toContain('Line 1:');
    expect(run.status).toBe(0);
  });
});
