import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '@/phone';

import type { PreviewLine } from '../../activity';
import { IslandText } from '../parts/IslandText';
import { pinned, useTestId } from '../useShell';

interface LineFaceProps {
  line: PreviewLine;
  rect: Rect;
  outline: Rect;
}

/** The line under the camera that says who a new notification is from and how it starts. */
export function LineFace({ line: { sender, text }, rect, outline }: LineFaceProps): ReactNode {
  const testID = useTestId('island-preview-line');
  return (
    <View testID={testID} style={[styles.line, pinned(rect, outline, 'left')]}>
      <IslandText font="semibold" style={[styles.words, text !== '' && styles.sender]}>
        {sender}
      </IslandText>
      <IslandText ink="muted" style={styles.words}>
        {text.replaceAll('\n', ' ')}
      </IslandText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, pointerEvents: 'none' },
  words: { fontSize: 13, lineHeight: 18 },
  sender: { flexShrink: 0, maxWidth: '45%' },
});
