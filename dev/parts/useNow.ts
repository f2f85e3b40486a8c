import { useEffect, useState } from 'react';

import { nextBeat } from '@/lib/time';

import { useDesk } from './useDesk';

/** The phone's time, renewed once a period. */
export function useNow(periodMs: number): number {
  const { clock } = useDesk().sim;
  const [now, setNow] = useState(() => clock.now());
  useEffect(
    () => clock.schedule(nextBeat(0, now, periodMs), () => setNow(clock.now())),
    [clock, now, periodMs],
  );
  return now;
}
