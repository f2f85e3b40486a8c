import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import { paletteStyles } from '@/theme/usePalette';

import { Themed } from './Themed';

/** Takes the place of every screen when one of them fails to draw. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashes } = useRuntime();
  useEffect(() => void crashes.record(error), [crashes, error]);
  return (
    <Themed>
      <Apology retry={retry} />
    </Themed>
  );
}

function Apology({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  return (
    <View style={useStyles().page}>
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
