import { createStore } from 'zustand/vanilla';

import type { Readable } from '@/lib/readable';

import type { Platform } from './platform';

const KEY = 'stopwatch';

export interface StopwatchState {
  /** Null while it stands. */
  runningSince: number | null;
  countedMs: number;
}

export interface Stopwatch {
  state: Readable<StopwatchState>;
  startOrPause(): void;
  stop(): void;
}

export function elapsedOf({ runningSince, countedMs }: StopwatchState, now: number): number {
  return countedMs + Math.max(now - (runningSince ?? now), 0);
}

export function startStopwatch({ sim, shape, post }: Platform): Stopwatch {
  const state = createStore<StopwatchState>(() => ({ runningSince: null, countedMs: 0 }));

  function stop(): void {
    state.setState(state.getInitialState());
    sim.remove(KEY);
  }

  function startOrPause(): void {
    const now = sim.clock.now();
    const running = state.getState().runningSince === null;
    const countedMs = elapsedOf(state.getState(), now);
    const paused = shape('deskclock-stopwatch-paused-en', { key: KEY });
    const chronometer = { at: now - countedMs, running };
    state.setState({ runningSince: running ? now : null, countedMs });
    post(
      running
        ? {
            ...paused,
            flags: ['ongoing', 'localOnly'],
            actions: [{ title: 'Pause' }, { title: 'Reset' }],
            customView: { chronometer },
          }
        : { ...paused, customView: { ...paused.customView, chronometer } },
      { 0: startOrPause, 1: stop },
    );
  }

  return { state, startOrPause, stop };
}
