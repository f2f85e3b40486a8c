import { createStore } from 'zustand/vanilla';

import type { Readable } from '@/lib/readable';
import {
  follow,
  type AccessFacts,
  type BatteryFacts,
  type BluetoothDevice,
  type MediaSession,
  type Phone,
  type ScreenFacts,
  type Source,
  type SystemFacts,
  type Unsubscribe,
} from '@/phone';

/** The phone's latest facts, readable at once. They stay in memory. */
export interface Facts {
  screen: Readable<ScreenFacts>;
  system: Readable<SystemFacts>;
  access: Readable<AccessFacts>;
  foregroundApp: Readable<string | null>;
  appOpen: Readable<boolean>;
  online: Readable<boolean>;
  battery: Readable<BatteryFacts>;
  bluetooth: Readable<BluetoothDevice[] | null>;
  mediaSessions: Readable<MediaSession[]>;
}

export async function followFacts(phone: Phone, own: (stop: Unsubscribe) => void): Promise<Facts> {
  const arrivals: Promise<void>[] = [];

  function mirror<Value>(source: Source<Value>): Readable<Value> {
    // Nobody gets the store before its first value has arrived.
    const store = createStore<Value>(() => undefined as Value);
    const { ready, stop } = follow(source, (value) => store.setState(value, true));
    arrivals.push(ready);
    own(stop);
    return store;
  }

  const facts: Facts = {
    screen: mirror(phone.screen),
    system: mirror(phone.system),
    access: mirror(phone.permissions.access),
    foregroundApp: mirror(phone.foregroundApp),
    appOpen: mirror(phone.appOpen),
    online: mirror(phone.online),
    battery: mirror(phone.battery),
    bluetooth: mirror(phone.bluetooth),
    mediaSessions: mirror(phone.media.sessions),
  };
  await Promise.all(arrivals);
  return facts;
}
