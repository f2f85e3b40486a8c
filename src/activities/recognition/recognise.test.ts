import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { read, sampleCases } from '../../../dev/cases/samples';

const chat = {
  category: 'msg',
  template: 'MessagingStyle',
  title: 'Ines Marlow',
  messages: [{ sender: 'Ines Marlow', text: 'Hello' }],
};
const ringingCall = { callType: 'incoming', title: 'Ines Marlow', flags: ['ongoing'] };
const samples = sampleCases('notifications.jsonl').map((entry) => entry.notification);

function leavesOf(value) {
  return value && typeof value === 'object' ? Object.values(value).flatMap(leavesOf) : [value];
}

describe('what is skipped', () => {
  it('skips everything from Eyot itself and from a suspended app', () => {
    for (const sample of samples) {
      expect(read({ ...sample, packageName: 'app.eyot' }).kind).toBe('ignore');
      expect(read({ ...sample, suspended: true }).kind).toBe('ignore');
    }
  });

  it('lets Do Not Disturb hold back only messages, progress and ringing calls', () => {
    for (const sample of samples) {
      const { kind, state } = read(sample);
      const held =
        ['notification', 'progress'].includes(kind) || `${kind} ${state}` === 'call ringing';
      expect(read({ ...sample, blockedByDnd: true }).kind).toBe(held ? 'ignore' : kind);
    }
  });

  it('skips one that says nothing', () => {
    expect(read({ title: ' \u200e' }).kind).toBe('ignore');
  });
});

describe('messages', () => {
  it('stay messages whatever they say', () => {
    for (const { title, text, actions } of samples.filter((sample) => sample.title)) {
      expect(read({ ...chat, title, text, actions, channelId: 'calls_timer' }).kind).toBe(
        'notification',
      );
      expect(read({ title, text, flags: ['insistent'] }).kind).toBe('notification');
    }
  });

  it('name the sender only in a group', () => {
    expect(read(chat).sender).toBeNull();
    expect(read({ ...chat, conversationTitle: 'Choir' })).toMatchObject({
      title: 'Choir',
      sender: 'Ines Marlow',
    });
  });

  it('reply through the action that is meant for it', () => {
    const actions = [
      { title: 'Add note', freeFormInput: true },
      { title: 'Reply', freeFormInput: true, semantic: 'reply' },
      { title: 'Archive' },
    ];
    expect(read({ ...chat, actions })).toMatchObject({
      reply: 1,
      others: [{ ref: 2, label: 'Archive' }],
    });
  });

  it('are read from a custom view where there is nothing else', () => {
    const customView = { texts: [{ text: 'Parcel' }, { text: 'At your door' }] };
    expect(read({ customView })).toMatchObject({ title: 'Parcel', text: 'At your door' });
  });

  it('include the notice of a finished download that keeps its full bar', () => {
    expect(read({ title: 'Done', progress: { value: 5, max: 5 } }).kind).toBe('notification');
  });
});

describe('the name of a song, a file or a pinned note', () => {
  it.each(['Call in progress', 'Turn left in 300 m'])('is not believed: %s', (title) => {
    const service = { title, flags: ['ongoing', 'foregroundService'] };
    expect(read(service).kind).not.toBe('ignore');
    expect(read({ ...service, hasMediaSession: true }).kind).toBe('ignore');
    expect(read({ ...service, progress: { value: 1, max: 5 } }).kind).toBe('progress');
    expect(read({ title, flags: ['ongoing'] }).kind).toBe('ignore');
    expect(read({ title }).kind).toBe('notification');
  });
});

describe('bad input', () => {
  it('cuts megabyte fields to the limits', () => {
    const huge = '12:3 é'.repeat(200_000);
    const fields = {
      title: huge,
      text: huge,
      bigText: huge,
      subText: huge,
      shortCriticalText: huge,
    };
    const actions = Array(10_000).fill({ title: huge, iconName: huge });
    const kinds = [
      {},
      ringingCall,
      { category: 'navigation', flags: ['ongoing'] },
      { category: 'alarm', hasFullScreenIntent: true },
    ];
    const readings = kinds.map((kind) => read({ ...kind, ...fields, actions }));
    expect(readings.map(({ kind }) => kind)).toEqual([
      'notification',
      'call',
      'navigation',
      'alarm',
    ]);
    for (const leaf of leavesOf(readings)) expect(String(leaf).length).toBeLessThanOrEqual(2000);
  });

  it('gives a clean reading whatever any field holds', () => {
    const fields = [...new Set([...samples.flatMap(Object.keys), 'metrics', 'callerNumber'])];
    const inner = [
      'title',
      'text',
      'texts',
      'sender',
      'id',
      'buttons',
      'chronometer',
      'at',
      'zeroAt',
      'pausedMs',
      'value',
      'max',
    ];
    const junk = fc.oneof(
      fc.anything({ key: fc.constantFrom(...inner), maxDepth: 3 }),
      fc.constantFrom('\u202e5 km\0', `${'9'.repeat(190)}s`, [null], NaN),
    );
    const damage = fc.dictionary(fc.constantFrom(...fields), junk, { maxKeys: 4 });
    const isClean = (leaf) =>
      typeof leaf === 'string'
        ? !/[\0\u202e]/.test(leaf)
        : leaf === null || typeof leaf === 'boolean' || Number.isFinite(leaf);
    const holds = (sample, broken) => leavesOf(read({ ...sample, ...broken })).every(isClean);
    fc.assert(fc.property(fc.constantFrom(...samples), damage, holds), { numRuns: 5000 });
  });
});
