import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Tappable, Text, useScreenLayout } from '@/components/ui';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

export const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'style', title: 'Style', icon: 'color-palette' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { short, gutter } = useScreenLayout();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom, paddingHorizontal: gutter - SPACE.lg }]}
    >
      {TABS.map(({ name, title, icon }) => {
        const current = state.routes[state.index]?.name === name;
        const tone = current ? 'accent' : 'faint';
        return (
          <Tappable
            key={name}
            role="tab"
            label={title}
            aria-selected={current}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, short && styles.lowTab]}
          >
            <Icon name={current ? icon : `${icon}-outline`} tone={tone} size={22} />
            <Text variant="caption" font="medium" tone={tone} numberOfLines={1}>
              {title}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.raised,
  },
  tab: {
    flex: 1,
    minHeight: SIZE.touch,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  lowTab: { flexDirection: 'row', gap: SPACE.sm },
}));
