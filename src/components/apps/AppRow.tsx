import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { Divider, IconWell, SwitchRow } from '@/components/ui';
import { appIconId, type InstalledApp } from '@/phone';
import { usePicture } from '@/runtime/usePicture';
import { RADIUS, SIZE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

interface AppRowProps {
  app: InstalledApp;
  on: boolean;
  onChange(on: boolean): void;
  first: boolean;
  last: boolean;
}

/** One slice of the card that the list's rows make together. */
export function AppRow({ app, on, onChange, first, last }: AppRowProps): ReactNode {
  const styles = useStyles();
  const uri = usePicture(appIconId(app.packageName));
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      <SwitchRow
        title={app.label}
        subtitle={app.label === app.packageName ? undefined : app.packageName}
        lines={1}
        leading={
          uri ? (
            <Image aria-hidden source={{ uri }} fadeDuration={0} style={styles.icon} />
          ) : (
            <IconWell name="cube-outline" tone="faint" />
          )
        }
        value={on}
        onChange={onChange}
      />
      {!last && <Divider />}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
  icon: { width: SIZE.well, height: SIZE.well },
}));
