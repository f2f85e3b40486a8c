import type { Clock, Unsubscribe } from '@/phone';

/** One deadline that can be moved. Null cancels it; the same time again costs nothing. */
export function movableDeadline(clock: Clock, run: () => void): (at: number | null) => void {
  let pending: { at: number; cancel: Unsubscribe } | null = null;

  function fire(): void {
    pending = null;
    run();
  }

  return (at) => {
    if (at === (pending?.at ?? null)) return;
    pending?.cancel();
    pending = at === null ? null : { at, cancel: clock.schedule(at, fire) };
  };
}
