import { describe, expect, it } from 'vitest';

import { NOW, read } from '../../../dev/cases/samples';

const recorder = { flags: ['ongoing'], title: 'Recording screen', actions: [{ title: 'Stop' }] };

describe('screen recording', () => {
  it('starts when its chronometer or its written time did', () => {
    expect(read({ ...recorder, chronometer: {}, when: NOW - 4000 }).startedAt).toBe(NOW - 4000);
    expect(read({ ...recorder, text: '00:04' }).startedAt).toBe(NOW - 4000);
  });

  it('is paused while it offers to resume', () => {
    expect(read(recorder).paused).toBe(false);
    expect(read({ ...recorder, actions: [{ title: 'Stop' }, { title: 'Resume' }] }).paused).toBe(
      true,
    );
  });

  it("knows a phone maker's recorder in any language, but not its screenshots", () => {
    const builtIn = { packageName: 'com.samsung.android.app.smartcapture', flags: ['ongoing'] };
    expect(read(builtIn).kind).toBe('recording');
    expect(read({ ...builtIn, channelId: 'screenshots' }).kind).toBe('ignore');
  });

  it.each([
    ['Tap to stop recording', 'recording'],
    ['Tap to close', 'ignore'],
  ])('classifies a recorder with no actions and the text "%s" as %s', (text, expectedKind) => {
    expect(read({ flags: ['ongoing'], title: 'Screen recorder', text }).kind).toBe(expectedKind);
  });

  it('is over while the file is being saved', () => {
    const progress = { value: 0, max: 0, indeterminate: true };
    expect(read({ ...recorder, progress }).kind).toBe('ignore');
  });
});
