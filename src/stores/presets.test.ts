import { describe, expect, it } from 'vitest';

import { DEFAULT_LOOK } from './look';
import {
  activatePreset,
  createPreset,
  deletePreset,
  isEdited,
  renamePreset,
  saveLook,
  undoActivation,
} from './presetChanges';
import { newNameSchema, numberedName } from './presets';

const NONE = { look: DEFAULT_LOOK, activePresetId: null, presets: [] };
const WIDE = { ...DEFAULT_LOOK, widthDp: 300 };
const FAMILY = '👨‍👩‍👧';
const night = createPreset(NONE, 'Night', 'n', 1);
const nightAndWide = createPreset({ ...night, look: WIDE }, 'Wide', 'w', 2);

describe('a name', () => {
  const rules = newNameSchema(['Night', 'Café', 'Straße'].map((name) => ({ name })));

  it.each([
    ['  Late \n night ', 'Late night'],
    ['Cre\u0300me', 'Crème'],
    ['Cafe', 'Cafe'],
    [FAMILY.repeat(30), FAMILY.repeat(30)],
  ])('%j is taken as %j', (typed, name) => expect(rules.parse(typed)).toBe(name));

  it.each([
    ['', 'Give the preset a name'],
    [' \u200b\u200d ', 'Give the preset a name'],
    ['x'.repeat(31), '30 characters at most'],
    [' NIGHT ', 'already have'],
    ['Ｎｉｇｈｔ', 'already have'],
    ['cafe\u0301', 'already have'],
    ['STRASSE', 'already have'],
  ])('%j is refused, saying %j', (typed, cause) => {
    expect(rules.safeParse(typed).error.issues[0].message).toContain(cause);
  });

  it('makes room for a number without splitting a character', () => {
    expect(numberedName(FAMILY.repeat(30), 12)).toBe(`${FAMILY.repeat(25)} (12)`);
  });
});

describe('presets', () => {
  it('are copied from the current look and start active', () => {
    expect(night).toEqual({
      look: DEFAULT_LOOK,
      activePresetId: 'n',
      presets: [
        { id: 'n', name: 'Night', settingsSnapshot: DEFAULT_LOOK, createdAt: 1, updatedAt: 1 },
      ],
    });
  });

  it('number 200 at most', () => {
    let looks = NONE;
    for (let n = 0; n < 200; n += 1) looks = createPreset(looks, `Look ${n}`, `${n}`, n);
    expect(() => createPreset(looks, 'One more', 'x', 0)).toThrow('200 presets at most');
  });

  it('can be renamed to their own name in another case, but not to another’s', () => {
    const [renamed] = renamePreset(nightAndWide, 'n', 'NIGHT', 5).presets;
    expect(renamed).toMatchObject({ name: 'NIGHT', createdAt: 1, updatedAt: 5 });
    expect(() => renamePreset(nightAndWide, 'n', 'wide', 5)).toThrow('already have');
  });

  it('leave the look as it is when deleted', () => {
    expect(deletePreset(nightAndWide, 'w')).toEqual({ ...night, look: WIDE, activePresetId: null });
    expect(deletePreset(nightAndWide, 'n').activePresetId).toBe('w');
  });

  it('are saved to only while active', () => {
    const tall = { ...WIDE, heightDp: 80 };
    const saved = saveLook(nightAndWide, { ...tall, heightDp: 999 }, 9);
    expect(saved.look).toEqual(tall);
    expect(saved.presets).toMatchObject([
      night.presets[0],
      { settingsSnapshot: tall, updatedAt: 9 },
    ]);
    expect(saveLook({ ...night, activePresetId: null }, tall, 9).presets).toEqual(night.presets);
  });

  it('show as edited once the look alone changes, until updated', () => {
    const applied = { ...night, look: { ...DEFAULT_LOOK, borderSpeed: 2 } };
    const updated = saveLook(applied, applied.look, 3);
    expect([NONE, night, applied, updated].map(isEdited)).toEqual([false, false, true, false]);
  });

  it('can be activated, and that undone with the edits that it replaced', () => {
    const before = { ...nightAndWide, look: { ...WIDE, heightDp: 50 } };
    const after = activatePreset(before, 'n');
    expect(after).toMatchObject({ look: DEFAULT_LOOK, activePresetId: 'n' });
    expect(undoActivation(after, before)).toEqual(before);
    expect(undoActivation(deletePreset(after, 'w'), before)).toEqual(deletePreset(before, 'w'));
  });
});
