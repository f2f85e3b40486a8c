import type { Phone, Unsubscribe } from '@/phone';
import { openStores, type Stores } from '@/stores';

import { followFacts, type Facts } from './facts';

export interface Runtime {
  phone: Phone;
  stores: Stores;
  facts: Facts;
  stop(): void;
}

/** Starts all of Eyot that needs no screen, on whichever phone it is handed. */
export async function startRuntime(phone: Phone): Promise<Runtime> {
  const stops: Unsubscribe[] = [];
  const own = (stop: Unsubscribe): void => void stops.push(stop);
  const [stores, facts] = await Promise.all([openStores(phone), followFacts(phone, own)]);
  return { phone, stores, facts, stop: () => stops.splice(0).forEach((stop) => stop()) };
}
