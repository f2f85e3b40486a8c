import { createStore } from 'zustand';

import { SECOND } from '@/lib/time';
import { useRuntime } from '@/runtime/useRuntime';

import type { Action } from './Button';
import { useHaptics } from './useHaptics';

export interface Snack {
  message: string;
  action?: Pick<Action, 'label' | 'onPress'>;
}

/** One message at a time. It outlives the screen that raised it. */
export const currentSnack = createStore<Snack | null>(() => null);

export function useSnackbar(): (message: string, action?: Snack['action']) => void {
  const { clock } = useRuntime().phone;
  return (message, action) => {
    const snack = { message, action };
    currentSnack.setState(snack, true);
    clock.schedule(clock.now() + (action ? 10 : 5) * SECOND, () => {
      if (currentSnack.getState() === snack) currentSnack.setState(null, true);
    });
  };
}

/** Waits for a command to the phone, and says so if it fails. */
export function useAttempt(): (command: Promise<unknown>, failure: string) => void {
  const say = useSnackbar();
  const feel = useHaptics();
  return (command, failure) =>
    void command.catch(() => {
      feel('refuse');
      say(failure);
    });
}
