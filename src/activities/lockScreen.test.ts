import { expect, it } from 'vitest';

import { exposureOf } from './lockScreen';

const permissive = { lockScreenShowsNotifications: true, lockScreenShowsPrivate: true };

it('withholds nothing from an unlocked phone', () => {
  expect(exposureOf({ visibility: 'secret' }, { locked: false }, permissive)).toBe('everything');
});

it.each([
  [{ visibility: 'public' }, {}, 'content'],
  [{ visibility: 'private' }, {}, 'app'],
  [{}, {}, 'app'],
  [{ visibility: 'secret' }, {}, 'nothing'],
  [{ visibility: 'public', visibilityOverride: 'private' }, {}, 'app'],
  [{ visibility: 'public', visibilityOverride: 'secret' }, {}, 'nothing'],
  [{ visibility: 'private', visibilityOverride: 'public' }, {}, 'app'],
  [{ visibility: 'public' }, { lockScreenShowsPrivate: false }, 'app'],
  [{ visibility: 'public' }, { lockScreenShowsNotifications: false }, 'nothing'],
])('shows of %o on a locked phone with %o: %s', (raw, system, exposure) => {
  expect(exposureOf(raw, { locked: true }, { ...permissive, ...system })).toBe(exposure);
});
