import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { appIconId } from '@/phone';
import { usePicture } from '@/runtime/usePicture';
import { RADIUS, SIZE } from '@/theme/tokens';

import { IconWell } from './Icon';

/** The placeholder stays mounted, so that a recycled list row does not rebuild it. */
export function AppIcon({ packageName }: { packageName: string }): ReactNode {
  const uri = usePicture(appIconId(packageName));
  return (
    <View aria-hidden>
      <View style={uri !== null && styles.hidden}>
        <IconWell name="cube-outline" tone="faint" />
      </View>
      {uri !== null && <Image source={{ uri }} fadeDuration={0} style={styles.icon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  icon: { position: 'absolute', width: SIZE.well, height: SIZE.well, borderRadius: RADIUS.md },
});
