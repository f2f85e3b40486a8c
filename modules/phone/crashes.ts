import type { ErrorUtils } from 'react-native';

import { describeError } from '@/crashes/describe';
import { SECOND } from '@/lib/time';
import type { Clock, Crashes } from '@/phone';

const REPORT_LIMIT_MS = 2 * SECOND;

interface CrashOptions {
  errors: ErrorUtils;
  clock: Clock;
  /** React Native writes an error's message to the system log, and it may quote private text. */
  logMessages: boolean;
}

function withoutMessage(error: unknown): Error {
  const { type, frames } = describeError(error);
  const stack = [type, ...frames.map((frame) => `    at ${frame}`)].join('\n');
  return Object.assign(new Error(type), { stack });
}

/** Holds back React Native's own handler, which ends the process, until the report is stored. */
export function captureCrashes({ errors, clock, logMessages }: CrashOptions): Crashes {
  return {
    subscribe(listener) {
      const usual = errors.getGlobalHandler();
      errors.setGlobalHandler((error: unknown, isFatal) => {
        const tooLate = new Promise<void>((resolve) => {
          clock.schedule(clock.now() + REPORT_LIMIT_MS, resolve);
        });
        const passOn = (): void => usual(logMessages ? error : withoutMessage(error), isFatal);
        void Promise.race([listener(error), tooLate]).then(passOn, passOn);
      });
      return () => errors.setGlobalHandler(usual);
    },
  };
}
