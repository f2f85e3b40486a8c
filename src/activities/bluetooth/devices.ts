import { cleanTitle } from '@/lib/text';
import type { BluetoothDevice, BluetoothKind } from '@/phone';

const KIND_NAMES: Record<BluetoothKind, string> = {
  headphones: 'Headphones',
  speaker: 'Speaker',
  watch: 'Watch',
  car: 'Car',
  computer: 'Computer',
  phone: 'Phone',
  input: 'Input device',
  other: 'Bluetooth device',
};

/** A device as the island shows it. */
export interface DeviceFace {
  address: string;
  name: string;
  kind: BluetoothKind;
  kindName: string;
  /** From 0 to 100; null when the device reports none. */
  level: number | null;
  levelText: string;
}

export function deviceFace({ address, name, kind, batteryPercent }: BluetoothDevice): DeviceFace {
  const reported = batteryPercent !== null && batteryPercent >= 0 && batteryPercent <= 100;
  const level = reported ? Math.round(batteryPercent) : null;
  const kindName = KIND_NAMES[kind];
  const levelText = level === null ? '—' : `${level}%`;
  return { address, name: cleanTitle(name) || kindName, kind, kindName, level, levelText };
}

export interface DeviceChange {
  device: BluetoothDevice;
  connected: boolean;
}

/** Gaining or losing the permission, where a list is null, changes no connection. */
export function changesBetween(
  before: BluetoothDevice[] | null,
  after: BluetoothDevice[] | null,
): DeviceChange[] {
  if (!before || !after) return [];
  const missingFrom = (list: BluetoothDevice[]) => (device: BluetoothDevice) =>
    !list.some(({ address }) => address === device.address);
  return [
    ...before.filter(missingFrom(after)).map((device) => ({ device, connected: false })),
    ...after.filter(missingFrom(before)).map((device) => ({ device, connected: true })),
  ];
}
