import { clamp } from '@/lib/numbers';
import type { Clock } from '@/phone';

/** 08:00 UTC on a Friday. */
export const VIRTUAL_START = 1_800_000_000_000;

const PROMISE_TURNS = 100;
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

export interface MovableClock extends Clock {
  /** Moves on, running each deadline at its own time and letting promises settle in between. */
  advance(ms: number): Promise<void>;
  /** Sets the time forwards or back at once, so that whatever fell due runs late. */
  jump(ms: number): Promise<void>;
}

/** Lets promise chains finish. Nothing in the simulated phone waits on anything but its clock. */
export async function settle(): Promise<void> {
  for (let turn = 0; turn < PROMISE_TURNS; turn++) await undefined;
}

interface Deadline {
  at: number;
  run(): void;
}

function createClock(base: () => number, flows: boolean): MovableClock {
  const deadlines = new Set<Deadline>();
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let offset = 0;
  const now = (): number => base() + offset;

  function earliest(): Deadline | undefined {
    let first: Deadline | undefined;
    for (const deadline of deadlines) if (!first || deadline.at < first.at) first = deadline;
    return first;
  }

  function arm(): void {
    const next = earliest();
    clearTimeout(timeout);
    // Even while time stands still, a deadline that is set in the past has to run.
    if (!next || (!flows && next.at > now())) return;
    timeout = setTimeout(() => void advance(0), clamp(next.at - now(), 0, LONGEST_TIMEOUT_MS));
  }

  async function advance(ms: number): Promise<void> {
    let left = ms;
    await settle();
    for (let next = earliest(); next && next.at <= now() + left; next = earliest()) {
      const step = Math.max(next.at - now(), 0);
      offset += step;
      left -= step;
      deadlines.delete(next);
      arm();
      next.run();
      await settle();
    }
    offset += left;
    arm();
  }

  return {
    now,
    advance,
    jump(ms) {
      offset += ms;
      return advance(0);
    },
    schedule(at, run) {
      const deadline = { at, run };
      deadlines.add(deadline);
      arm();
      return () => void (deadlines.delete(deadline) && arm());
    },
  };
}

/** Stands still until it is moved. */
export function createVirtualClock(start: number = VIRTUAL_START): MovableClock {
  return createClock(() => start, false);
}

/** Follows the wall clock, and can be moved on from it. */
export function createRealClock(): MovableClock {
  return createClock(() => Date.now(), true);
}
