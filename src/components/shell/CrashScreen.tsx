import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState, useScreenLayout } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import { paletteStyles } from '@/theme/usePalette';

import { Themed } from './Themed';

/** Takes the place of every screen when one of them fails to draw. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashes } = useRuntime();
  useEffect(() => void crashes.record(error), [crashes, error]);
  return (
    <Themed>
      <CrashMessage retry={retry} />
    </Themed>
  );
}

function CrashMessage({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  const styles = useStyles();
  const { gutter } = useScreenLayout();
  return (
    <View style={[styles.page, { paddingHorizontal: gutter }]}>
      <ErrorState
        title="Something went wrong"
        message="Your saved settings are safe. A crash report is in Troubleshooting, on this phone only."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
}));
