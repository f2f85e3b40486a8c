import type { Activity } from '@/island/activity';
import { SECOND } from '@/lib/time';
import type { BluetoothDevice } from '@/phone';

import type { ActivityModule } from '../module';
import { changesBetween, deviceFace, type DeviceChange, type DeviceFace } from './devices';

export interface BluetoothPayload {
  device: DeviceFace;
  connected: boolean;
  /** The other devices that are connected. */
  others: DeviceFace[];
}

function shown(change: DeviceChange, all: BluetoothDevice[]): Activity<BluetoothPayload> {
  const { connected } = change;
  const isSubject = ({ address }: BluetoothDevice): boolean => address === change.device.address;
  const device = deviceFace(all.find(isSubject) ?? change.device);
  const others = all.filter((each) => !isSubject(each)).map(deviceFace);
  const status = connected ? 'Connected' : 'Disconnected';
  return {
    id: `bluetooth:${device.address}`,
    kind: 'bluetooth',
    priority: 20,
    edition: status,
    displayMs: 4 * SECOND,
    controls: [],
    payload: { device, connected, others },
    wording: () => ({
      source: 'Bluetooth',
      status,
      title: device.name,
      detail: device.kindName,
      value: connected ? device.levelText : undefined,
      more: others.map(({ name, levelText }) => `${name} ${levelText}`),
    }),
    progress: () => (connected && device.level !== null ? device.level / 100 : null),
  };
}

export const bluetooth: ActivityModule<BluetoothPayload> = {
  switchedBy: 'bluetooth',
  needs: 'bluetooth',

  start({ facts, own }, publish) {
    const changes = new Map<string, DeviceChange>();

    function offer(): void {
      publish(
        [...changes].map(([address, change]) => ({
          ...shown(change, facts.bluetooth.getState() ?? []),
          onDismissed() {
            if (changes.get(address) === change) changes.delete(address);
            offer();
          },
        })),
      );
    }

    own(
      facts.bluetooth.subscribe((after, before) => {
        for (const change of changesBetween(before, after)) {
          changes.set(change.device.address, change);
        }
        offer();
      }),
    );
  },

  preview() {
    const device = {
      address: '',
      name: 'Earbuds',
      kind: 'headphones',
      batteryPercent: 80,
    } as const;
    return shown({ device, connected: true }, []);
  },
};
