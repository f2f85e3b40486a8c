import type { WorkCounts } from '../../dev/profiling/counters';
import type { PhonePage } from './phonePage';

/** Returns the work done while `action` runs. Requires `installCounters` as an init script. */
export async function countWorkDuring(
  phone: PhonePage,
  action: () => Promise<unknown>,
): Promise<WorkCounts> {
  const initialCounts = await phone.island.evaluate(() => window.getWorkCounts());
  await action();
  const counts = await phone.island.evaluate(() => window.getWorkCounts());
  for (const key of Object.keys(counts) as (keyof WorkCounts)[]) counts[key] -= initialCounts[key];
  return counts;
}
