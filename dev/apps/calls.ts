import { createStore } from 'zustand/vanilla';

import type { Readable } from '@/lib/readable';
import type { RawNotification } from '@/phone';

import { avatarOf, NUMBERS } from './people';
import type { Platform } from './platform';

const SHAPES = {
  dialer: { ringing: 'dialer-incoming-en', active: 'dialer-active-en' },
  signal: { ringing: 'signal-call-incoming-en', active: 'signal-call-active-en' },
};

export interface Call {
  key: string;
  app: keyof typeof SHAPES;
  name: string;
  /** Null while it rings. */
  startedAt: number | null;
}

export interface Calls {
  live: Readable<Call[]>;
  /** Rings from the first person who is not on a call already. */
  ring(app: Call['app']): void;
  dial(name: string): void;
  answer(call: Call): void;
  end(call: Call): void;
  /** The latest caller gives up or says goodbye. */
  callerHangsUp(): void;
  stop(): void;
}

export function startCalls({ sim, commands, shape, post }: Platform): Calls {
  const live = createStore<Call[]>(() => []);
  const without = ({ key }: Call): Call[] => live.getState().filter((call) => call.key !== key);
  let made = 0;

  function caller({ key, name, app }: Call): Partial<RawNotification> {
    const callerNumber = app === 'dialer' ? NUMBERS[name] : undefined;
    return { key, title: name, largeIcon: avatarOf(name), callerNumber, when: sim.clock.now() };
  }

  function newCall(app: Call['app'], name: string): Call {
    return { key: `call-${++made}`, app, name, startedAt: null };
  }

  const calls: Calls = {
    live,
    ring(app) {
      const busy = live.getState().map(({ name }) => name);
      const name = Object.keys(NUMBERS).find((person) => !busy.includes(person));
      if (!name) return;
      const call = newCall(app, name);
      const answer = (): void => calls.answer(call);
      const decline = (): void => calls.end(call);
      live.setState([...live.getState(), call], true);
      post(shape(SHAPES[app].ringing, caller(call)), { 0: decline, 1: answer, decline, answer });
    },
    dial: (name) => calls.answer(newCall('dialer', name)),
    answer(call) {
      const hangUp = (): void => calls.end(call);
      const switchSpeaker = (): void => {};
      live.setState([...without(call), { ...call, startedAt: sim.clock.now() }], true);
      post(shape(SHAPES[call.app].active, caller(call)), { 0: hangUp, 1: switchSpeaker, hangUp });
    },
    end(call) {
      live.setState(without(call), true);
      sim.remove(call.key);
    },
    callerHangsUp() {
      const call = live.getState().at(-1);
      if (!call) return;
      calls.end(call);
      if (call.app !== 'dialer' || call.startedAt !== null) return;
      const missed = { key: 'missed-call', text: call.name, largeIcon: avatarOf(call.name) };
      const callBack = (): void => {
        sim.remove(missed.key);
        calls.dial(call.name);
      };
      post(shape('dialer-missed-en', missed), { 0: callBack });
    },
    stop: () => live.getState().forEach(calls.end),
  };

  commands.subscribe((command) => {
    if (command.type !== 'telecom') return;
    const call = live.getState().findLast(({ app }) => app === 'dialer');
    if (call) return calls[command.verb](call);
    // A shape posted as it stands has no call behind it, so it can only go.
    const { defaultDialer } = sim.state.getState();
    const shown = sim.posted().findLast(({ packageName }) => packageName === defaultDialer);
    if (shown) sim.remove(shown.key);
  });
  return calls;
}
