import { describe, expect, it } from 'vitest';

import { BODY_LIMIT, characters, cleanBody, cleanTitle, cut, TITLE_LIMIT } from './text';

const WHOLE = ['👨‍👩‍👧‍👦', '🇳🇴', '👍🏽', 'e\u0301', '1️⃣', '𠮷', '한'.normalize('NFD'), 'कि', 'क्षि'];

describe('cut', () => {
  it.each(WHOLE)('counts %s as one character and never splits it', (character) => {
    expect(characters(character.repeat(3))).toEqual([character, character, character]);
    expect(cut(character.repeat(5), 5)).toBe(character.repeat(5));
    expect(cut(character.repeat(6), 5)).toBe(`${character.repeat(4)}…`);
  });

  it('bounds a letter under a million marks', () => {
    expect(cut(`ab${'\u0301'.repeat(1e6)}`, 10)).toBe('a…');
  });
});

describe('cleaning', () => {
  it('drops direction marks and control characters, and keeps markup as text', () => {
    expect(cleanTitle('\u200f\u202a+1 202\u202c \u202e<b>x</b>\0')).toBe('+1 202 <b>x</b>');
  });

  it('makes a title one line and keeps a body’s lines', () => {
    expect(cleanTitle(' a \r\n\n b\u00a0c ')).toBe('a b c');
    expect(cleanBody(' a \r\n\n b\tc ')).toBe('a\nb c');
  });

  it('cuts a megabyte to the limits', () => {
    const huge = 'x'.repeat(1e6);
    expect(cleanTitle(huge)).toHaveLength(TITLE_LIMIT);
    expect(cleanBody(huge)).toHaveLength(BODY_LIMIT);
  });

  it.each([undefined, null, 7, {}])('makes nothing of %s', (missing) => {
    expect(cleanTitle(missing)).toBe('');
  });
});
