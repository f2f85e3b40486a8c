import dayjs from 'dayjs';
import { createStore } from 'zustand/vanilla';

import { movableDeadline } from '@/lib/deadline';
import type { Readable } from '@/lib/readable';
import { MINUTE } from '@/lib/time';

import type { Platform } from './platform';

const KEY = 'alarm';
const SNOOZE_MS = 10 * MINUTE;
const WAKING_HOUR = 7;

export interface Alarm {
  ringing: Readable<boolean>;
  ring(): void;
  snooze(): void;
  /** Silences it until tomorrow morning. */
  stop(): void;
}

export function startAlarm({ sim, shape, post }: Platform): Alarm {
  const ringing = createStore(() => false);
  const ringAt = movableDeadline(sim.clock, () => alarm.ring());

  function setFor(nextAlarmAt: number): void {
    ringing.setState(false);
    sim.remove(KEY);
    sim.set({ nextAlarmAt });
    ringAt(nextAlarmAt);
  }

  const alarm: Alarm = {
    ringing,
    ring() {
      alarm.stop();
      ringing.setState(true);
      const text = dayjs(sim.clock.now()).format('ddd HH:mm');
      post(shape('deskclock-alarm-ringing-en', { key: KEY, text }), {
        0: alarm.snooze,
        1: alarm.stop,
      });
    },
    snooze: () => setFor(sim.clock.now() + SNOOZE_MS),
    stop: () =>
      setFor(dayjs(sim.clock.now()).add(1, 'day').startOf('day').hour(WAKING_HOUR).valueOf()),
  };
  alarm.stop();
  return alarm;
}
