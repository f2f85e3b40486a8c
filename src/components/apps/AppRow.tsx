import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon, Divider, SwitchRow } from '@/components/ui';
import type { InstalledApp } from '@/phone';
import { RADIUS } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

interface AppRowProps {
  app: InstalledApp;
  /** Distinguishes apps that have the same label. */
  showPackageName: boolean;
  on: boolean;
  onChange(on: boolean): void;
  first: boolean;
  last: boolean;
}

/** One slice of the card that the list's rows make together. */
export function AppRow({
  app,
  showPackageName,
  on,
  onChange,
  first,
  last,
}: AppRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      <SwitchRow
        title={app.label}
        subtitle={showPackageName ? app.packageName : undefined}
        lines={2}
        leading={<AppIcon packageName={app.packageName} />}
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
}));
