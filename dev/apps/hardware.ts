import { movableDeadline } from '@/lib/deadline';
import { MINUTE } from '@/lib/time';
import type { BatteryFacts, BluetoothDevice } from '@/phone';

import type { Platform } from './platform';

export const ACCESSORIES: BluetoothDevice[] = [
  { address: '00:00:5E:00:53:01', name: 'Buds', kind: 'headphones', batteryPercent: 80 },
  { address: '00:00:5E:00:53:02', name: 'Watch', kind: 'watch', batteryPercent: 35 },
  { address: '00:00:5E:00:53:03', name: 'Car', kind: 'car', batteryPercent: null },
];

export interface Hardware {
  /** Charges by one per cent a minute. */
  plugIn(): void;
  unplug(): void;
  /** Plugged in at a charge limit. */
  holdCharge(): void;
  setLevel(percent: number): void;
  setConnected(accessory: BluetoothDevice, connected: boolean): void;
  stop(): void;
}

export function startHardware({ sim }: Platform): Hardware {
  const battery = (): BatteryFacts => sim.state.getState().battery;
  const gainAt = movableDeadline(sim.clock, () => {
    if (battery().charging) report({ percent: Math.min(battery().percent + 1, 100) });
  });

  function report(change: Partial<BatteryFacts>): void {
    const next = { ...battery(), ...change };
    gainAt(next.charging && next.percent < 100 ? sim.clock.now() + MINUTE : null);
    sim.set({ battery: next });
  }

  const unplug = (): void => report({ plug: 'none', charging: false });
  return {
    plugIn: () => report({ plug: 'ac', charging: true }),
    unplug,
    holdCharge: () => report({ plug: 'ac', charging: false, percent: 80 }),
    setLevel: (percent) => report({ percent }),
    setConnected(accessory, connected) {
      const others = sim.state
        .getState()
        .bluetooth.filter(({ address }) => address !== accessory.address);
      sim.set({ bluetooth: connected ? [...others, accessory] : others });
    },
    stop: unplug,
  };
}
