import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { SPACE } from '@/theme/tokens';

const POINTS: [IconName, string][] = [
  ['apps-outline', 'It sees which app is in front, to hide the island where you ask.'],
  [
    'radio-button-on',
    'It sees which app posts an ongoing notification, to spot a screen recording.',
  ],
  ['chevron-down', 'It opens the notification shade when you swipe down on the island.'],
  [
    'lock-closed-outline',
    'It cannot read your screen or your typing. Nothing it sees is stored or shared.',
  ],
];

/** All that the accessibility service does. The owner reads it before agreeing. */
export function Disclosure(): ReactNode {
  return POINTS.map(([icon, words]) => (
    <View key={icon} style={styles.point}>
      <Icon name={icon} tone="accent" size={18} />
      <Text style={styles.words}>{words}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
});
