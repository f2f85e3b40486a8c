import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clock, Source, Unsubscribe } from '@/phone';

import { createChannel, type Channel } from './channel';
import { wordsOf, type Command, type PageRequest } from './commands';
import { createRecords, record, type Records } from './records';
import type { PhoneState } from './state';

type Select<Value> = (state: PhoneState) => Value;
type Same<Value> = (a: Value, b: Value) => boolean;

/** What every part of the simulated phone is built on. */
export interface Core {
  state: StoreApi<PhoneState>;
  records: Records;
  /** Eyot's view of the clock: its deadlines wait for the screen and die with its process. */
  clock: Clock;
  /** The commands that worked. */
  carriedOut: Channel<Command>;
  /** The words of every command. */
  logged: Channel<string>;
  pageRequests: Channel<PageRequest>;
  processDied: Channel<void>;
  /** A channel to Eyot's process, whose listeners die with it. */
  toProcess<Event = void>(): Channel<Event>;
  onChange<Value>(
    select: Select<Value>,
    listener: (value: Value) => void,
    same?: Same<Value>,
  ): void;
  source<Value>(select: Select<Value>, same?: Same<Value>): Source<Value>;
  /** Throws unless it is possible and has not been refused. */
  demand(words: string, possible?: boolean): void;
  send(command: Command, possible: boolean): Promise<void>;
  show(request: PageRequest): Promise<void>;
}

function processClock(clock: Clock, state: Core['state'], processDied: Channel<void>): Clock {
  const pending = new Set<Unsubscribe>();
  const overdue = new Set<() => void>();
  processDied.subscribe(() => pending.forEach((cancel) => cancel()));
  state.subscribe(() => {
    for (const fire of overdue) if (state.getState().screenOn) fire();
  });

  return {
    now: () => clock.now(),
    schedule(at, run) {
      function cancel(): void {
        unschedule();
        overdue.delete(fire);
        pending.delete(cancel);
      }
      function fire(): void {
        cancel();
        run();
      }
      const unschedule = clock.schedule(at, () =>
        state.getState().screenOn ? fire() : overdue.add(fire),
      );
      pending.add(cancel);
      return cancel;
    },
  };
}

export function createCore(clock: Clock, initial: PhoneState): Core {
  const state = createStore(() => initial);
  const processDied = createChannel();

  const core: Core = {
    state,
    processDied,
    records: createRecords(),
    clock: processClock(clock, state, processDied),
    carriedOut: createChannel(),
    logged: createChannel(),
    pageRequests: createChannel(),

    toProcess<Event>() {
      const channel = createChannel<Event>();
      processDied.subscribe(channel.clear);
      return channel;
    },

    onChange(select, listener, same = shallow) {
      let value = select(state.getState());
      state.subscribe(() => {
        const next = select(state.getState());
        if (!same(next, value)) listener((value = next));
      });
    },

    source<Value>(select: Select<Value>, same?: Same<Value>) {
      const changes = core.toProcess<Value>();
      core.onChange(select, changes.emit, same);
      return { subscribe: changes.subscribe, read: async () => select(state.getState()) };
    },

    demand(words, possible = true) {
      const refused = state.getState().refused.some((word) => `${words} `.startsWith(`${word} `));
      if (refused || !possible) throw new Error(`The phone refused “${words.split(' ')[0]}”.`);
    },

    async send(command, possible) {
      const words = wordsOf(command);
      record(core.records.sent, words);
      core.logged.emit(words);
      core.demand(words, possible);
      // Other apps run in processes of their own, so none reacts before the call has returned.
      queueMicrotask(() => core.carriedOut.emit(command));
    },

    async show(request) {
      record(core.records.pages, request);
      core.demand('page');
      core.pageRequests.emit(request);
    },
  };
  return core;
}
