import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { appIconId } from '@/phone';
import { usePicture } from '@/runtime/usePicture';
import { RADIUS, SIZE } from '@/theme/tokens';

import { IconWell } from './Icon';

export function AppIcon({ packageName }: { packageName: string }): ReactNode {
  const uri = usePicture(appIconId(packageName));
  if (!uri) return <IconWell name="cube-outline" tone="faint" />;
  return <Image aria-hidden source={{ uri }} fadeDuration={0} style={styles.icon} />;
}

const styles = StyleSheet.create({
  icon: { width: SIZE.well, height: SIZE.well, borderRadius: RADIUS.md },
});
