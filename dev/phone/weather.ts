import { SECOND } from '@/lib/time';
import type { Clock, WeatherResult, WeatherSource } from '@/phone';

import type { Core } from './core';
import { DEVICE_PLACE, type WeatherMode } from './state';

const FIXED: WeatherResult = {
  status: 'ok',
  reading: { ...DEVICE_PLACE, temperatureC: 18.2, symbolCode: 'partlycloudy_day' },
};

const ANSWERS: Record<WeatherMode, { result: WeatherResult; afterMs?: number }> = {
  ok: { result: FIXED },
  slow: { result: FIXED, afterMs: 6 * SECOND },
  timeout: { result: { status: 'unreachable' }, afterMs: 10 * SECOND },
  fail: { result: { status: 'unreachable' } },
  unreadable: { result: { status: 'unreadable' } },
  refuse: { result: { status: 'refused' } },
};

/** `clock` is the world's own: an answer also arrives while the screen is off. */
export function simulateWeather({ state, send }: Core, clock: Clock): WeatherSource {
  return {
    async fetch() {
      const { online, weather } = state.getState();
      const { result, afterMs } = await send({ type: 'weather' }, true).then(
        () => ANSWERS[online ? weather : 'fail'],
        () => ANSWERS.refuse,
      );
      if (afterMs) await new Promise<void>((wake) => clock.schedule(clock.now() + afterMs, wake));
      return result;
    },
  };
}
