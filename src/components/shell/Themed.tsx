import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useHandedInsets } from '@/runtime/useHandedInsets';
import { useRuntime } from '@/runtime/useRuntime';
import { paletteOf } from '@/theme/palette';
import { PaletteContext } from '@/theme/usePalette';

/** Gives its children, the navigators and the window the owner's theme. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const { theme, accent } = useStore(useRuntime().stores.theme);
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'night';
  const palette = paletteOf(theme === 'system' ? systemTheme : theme, accent);
  const base = palette.dark ? DarkTheme : DefaultTheme;
  const ownInsets = useSafeAreaInsets();
  const insets = useHandedInsets() ?? ownInsets;

  useEffect(() => hideSplash(), []);
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette.page]);

  return (
    <GestureHandlerRootView>
      <StatusBar style={palette.dark ? 'light' : 'dark'} />
      <SafeAreaInsetsContext value={insets}>
        <PaletteContext value={palette}>
          <ThemeProvider value={{ ...base, colors: { ...base.colors, background: palette.page } }}>
            {children}
          </ThemeProvider>
        </PaletteContext>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
}
