import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, IslandText, ProgressRing, type GlyphName, type Ink } from '@/island/view/parts';
import type { BluetoothKind } from '@/phone';

import type { DeviceFace } from './devices';

const MOST_LISTED = 4;
const LOW_LEVEL = 20;

export const DEVICE_GLYPHS: Record<BluetoothKind, GlyphName> = {
  headphones: 'headset',
  speaker: 'volume-high',
  watch: 'watch',
  car: 'car',
  computer: 'laptop',
  phone: 'phone-portrait',
  input: 'game-controller',
  other: 'bluetooth',
};

export function levelInk({ level }: DeviceFace): Ink {
  return level !== null && level <= LOW_LEVEL ? 'red' : 'green';
}

export function DeviceLevel({ device, large }: { device: DeviceFace; large?: boolean }): ReactNode {
  const { level, levelText } = device;
  return (
    <View style={styles.row}>
      <IslandText
        variant={large ? 'title' : 'strong'}
        ink={level === null ? 'muted' : 'text'}
        tabular
      >
        {levelText}
      </IslandText>
      {level !== null && (
        <ProgressRing progress={level / 100} size={large ? 26 : 18} ink={levelInk(device)} />
      )}
    </View>
  );
}

export function DeviceList({ devices }: { devices: DeviceFace[] }): ReactNode {
  return devices.slice(0, MOST_LISTED).map((device) => (
    <View key={device.address} style={[styles.row, styles.device]}>
      <Glyph name={DEVICE_GLYPHS[device.kind]} size={20} />
      <IslandText style={styles.name}>{device.name}</IslandText>
      <DeviceLevel device={device} />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  device: { paddingHorizontal: 6 },
  name: { flex: 1 },
});
