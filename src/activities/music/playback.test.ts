import { describe, expect, it } from 'vitest';

import { choosePlayback, positionOf } from './playback';

const session = (id, state) => ({ id, state });

describe('choosePlayback', () => {
  const showing = { session: session('a', 'playing'), pausedAt: null };

  it('prefers the playing session to one ranked higher', () => {
    const sessions = [session('a', 'paused'), session('b', 'playing')];
    expect(choosePlayback(sessions, showing, 0).session.id).toBe('b');
  });

  it('passes over a session found already paused', () => {
    expect(choosePlayback([session('a', 'paused')], null, 0)).toBeNull();
  });

  it('keeps the moment of pausing through later reports', () => {
    const paused = choosePlayback([session('a', 'paused')], showing, 5);
    expect(choosePlayback([session('a', 'paused')], paused, 9).pausedAt).toBe(5);
  });

  it('does not stretch a pause when the clock is set back', () => {
    const paused = choosePlayback([session('a', 'paused')], showing, 900);
    expect(choosePlayback([session('a', 'paused')], paused, 5).pausedAt).toBe(5);
  });

  it('plays on through buffering and ends on stopping', () => {
    expect(choosePlayback([session('a', 'buffering')], showing, 5).pausedAt).toBeNull();
    expect(choosePlayback([session('a', 'stopped')], showing, 5)).toBeNull();
  });
});

describe('positionOf', () => {
  const playing = { state: 'playing', durationMs: 9000, positionMs: 1000, positionAt: 0, speed: 1 };

  it.each([
    [{}, 3000],
    [{ speed: 1.5 }, 4000],
    [{ state: 'paused' }, 1000],
    [{ durationMs: 2500 }, 2500],
    [{ durationMs: 0 }, null],
    [{ durationMs: undefined }, null],
    [{ positionMs: -1 }, null],
  ])('with %o is %s after two seconds', (change, position) => {
    expect(positionOf({ ...playing, ...change }, 2000)).toBe(position);
  });
});
