import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLostPermissions } from '@/components/permissions/useLostPermissions';
import { IconButton, useMayLoop, useScreenLayout } from '@/components/ui';
import { Floating } from '@/components/ui/Floating';
import { useRuntime } from '@/runtime/useRuntime';
import { DEFAULT_LOOK } from '@/stores/look';
import { translucent } from '@/theme/palette';
import { SPACE } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Pager } from './Pager';
import { PagerFooter } from './PagerFooter';
import { firstPageFor, PAGES } from './pages';
import { PermissionPage } from './PermissionPage';

const PICTURE_HEIGHT = 72;
/** What the longest page and the footer need. Room beyond it goes above the picture. */
const CONTENT_HEIGHT = 640;

export function Onboarding(): ReactNode {
  const { stores } = useRuntime();
  const { accent } = usePalette();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { short, fontScale } = useScreenLayout();
  const looping = useMayLoop();
  const [returning] = useState(stores.setup.getState().finished);
  const [current, setCurrent] = useState(firstPageFor(useLostPermissions()));

  const pictureTop = Math.max(
    insets.top + SPACE.sm,
    height - insets.bottom - CONTENT_HEIGHT * fontScale - PICTURE_HEIGHT,
  );
  const pageTop = short ? insets.top : pictureTop + PICTURE_HEIGHT;
  const { picture } = PAGES[current] ?? PAGES[0];

  function finish(): void {
    stores.setup.setState({ finished: true });
    router.dismissTo('/');
  }

  return (
    <View style={styles.fill}>
      <LinearGradient
        colors={[translucent(accent, 0.3), translucent(accent, 0)]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.55, y: 0.55 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.fill}>
        {!short && (
          <View style={[styles.picture, { top: pictureTop }]}>
            <></>
          </View>
        )}
        <Pager current={current} onTurn={setCurrent}>
          {PAGES.map((page) => (
            <View key={page.title} style={[styles.fill, { paddingTop: pageTop }]}>
              <PermissionPage page={page} />
            </View>
          ))}
        </Pager>
        <Floating bottom={0} />
      </View>
      <PagerFooter current={current} turnTo={setCurrent} onFinish={finish} />
      {returning && (
        <View style={[styles.close, { top: insets.top, right: insets.right }]}>
          <IconButton label="Close set-up" icon="close" tone="text" onPress={finish} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picture: { position: 'absolute', left: 0, right: 0, height: PICTURE_HEIGHT },
  close: { position: 'absolute' },
});
