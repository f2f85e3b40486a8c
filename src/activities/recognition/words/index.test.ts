import { describe, expect, it } from 'vitest';

import { entriesFor, fold, says, saysOnly } from '.';
import { LANGUAGES } from './languages';

describe('the table of words', () => {
  it.each(Object.keys(LANGUAGES.en))(
    'finds every entry for %s, and nothing in a blank',
    (meaning) => {
      expect(entriesFor(meaning).filter((entry) => !fold(entry) || !says(entry, meaning))).toEqual(
        [],
      );
      expect(says('', meaning)).toBe(false);
    },
  );

  it.each([
    ['answer', 'hangUp'],
    ['answer', 'leave'],
    ['answer', 'dismiss'],
    ['snooze', 'dismiss'],
    ['pause', 'resume'],
  ])('has no label that means both %s and %s, in any two languages', (one, other) => {
    expect(entriesFor(one).filter((entry) => saysOnly(entry, other))).toEqual([]);
    expect(entriesFor(other).filter((entry) => saysOnly(entry, one))).toEqual([]);
  });

  it('has only one label that answers in one language and declines in another', () => {
    expect(entriesFor('answer').filter((entry) => saysOnly(entry, 'decline'))).toEqual(['رد']);
  });

  it('matches whole words, whatever their case and accents', () => {
    expect(says('ARRETER', 'dismiss')).toBe(true);
    expect(says('Telegram-Videoanruf', 'call')).toBe(true);
    expect(says('Callum', 'call')).toBe(false);
    expect(says('अस्वीकार', 'answer')).toBe(false);
  });
});
