import { createStore } from 'zustand/vanilla';

import { movableDeadline } from '@/lib/deadline';
import type { Readable } from '@/lib/readable';
import { MINUTE } from '@/lib/time';
import type { RawCustomView } from '@/phone';

import type { Platform } from './platform';

export interface Timer {
  id: number;
  label: string;
  state: 'running' | 'paused' | 'ringing';
  /** What was left at `since`. */
  leftMs: number;
  since: number;
}

export interface Timers {
  live: Readable<Timer[]>;
  start(lengthMs: number, label?: string): void;
  pauseOrResume(timer: Timer): void;
  clear(timer: Timer): void;
  stop(): void;
}

export function timeLeftOf({ state, leftMs, since }: Timer, now: number): number {
  return state === 'running' ? leftMs - Math.max(now - since, 0) : leftMs;
}

export function startTimers({ sim, shape, post }: Platform): Timers {
  const live = createStore<Timer[]>(() => []);
  const left = (timer: Timer): number => timeLeftOf(timer, sim.clock.now());
  const running = (): Timer[] => live.getState().filter(({ state }) => state === 'running');
  const ringAt = movableDeadline(sim.clock, () =>
    running().forEach((timer) => left(timer) <= 0 && put(timer, 'ringing', 0)),
  );
  let made = 0;

  live.subscribe(() => {
    const ends = running().map(({ since, leftMs }) => since + leftMs);
    ringAt(ends.length > 0 ? Math.min(...ends) : null);
  });

  // As in the real app, a ringing timer is a different notification from a running one.
  function notify(timer: Timer): void {
    const { id, state, label, since, leftMs } = timer;
    const view = (text: string): RawCustomView => ({
      texts: [{ id: 'state', text }],
      chronometer: { at: since + leftMs, countDown: true, running: state !== 'paused' },
    });
    const clear = (): void => timers.clear(timer);
    const toggle = (): void => timers.pauseOrResume(timer);
    const addMinute = (): void => put(timer, 'running', left(timer) + MINUTE);

    sim.remove(state === 'ringing' ? `timer-${id}` : `ringing-timer-${id}`);
    if (state === 'ringing') {
      const ringing = { key: `ringing-timer-${id}`, customView: view(label) };
      return post(shape('deskclock-timer-ringing-en', ringing), { 0: clear, 1: addMinute });
    }
    const counting = shape('deskclock-timer-running-en', {
      key: `timer-${id}`,
      customView: view(label),
    });
    if (state === 'running') return post(counting, { 0: toggle, 1: addMinute });
    const actions = [{ title: 'Resume' }, { title: 'Reset' }];
    post({ ...counting, actions, customView: view('Timer paused') }, { 0: toggle, 1: clear });
  }

  function put(
    { id, label }: Pick<Timer, 'id' | 'label'>,
    state: Timer['state'],
    leftMs: number,
  ): void {
    const timer = { id, label, state, leftMs, since: sim.clock.now() };
    const others = live.getState().filter((each) => each.id !== id);
    live.setState(
      [...others, timer].sort((a, b) => a.id - b.id),
      true,
    );
    notify(timer);
  }

  const timers: Timers = {
    live,
    start: (lengthMs, label = 'Timer') => put({ id: ++made, label }, 'running', lengthMs),
    pauseOrResume: (timer) =>
      put(timer, timer.state === 'paused' ? 'running' : 'paused', left(timer)),
    clear({ id }) {
      live.setState(
        live.getState().filter((each) => each.id !== id),
        true,
      );
      sim.remove(`timer-${id}`);
      sim.remove(`ringing-timer-${id}`);
    },
    stop: () => live.getState().forEach(timers.clear),
  };
  return timers;
}
