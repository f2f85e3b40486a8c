import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useLostPermissions } from '@/components/permissions/useLostPermissions';
import { IconButton, useEased, useMayLoop, useScreenLayout } from '@/components/ui';
import { AppNotice } from '@/components/ui/AppNotice';
import { Snackbar } from '@/components/ui/Snackbar';
import { IslandPreview } from '@/island/view/IslandPreview';
import { useRuntime } from '@/runtime/useRuntime';
import { translucent, washOf } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { Pager } from './Pager';
import { PagerFooter } from './PagerFooter';
import { firstPageFor, PAGES, type Page } from './pages';
import { PermissionPage } from './PermissionPage';

const PICTURE_HEIGHT = 72;

export function Onboarding(): ReactNode {
  const { phone, stores } = useRuntime();
  const look = useStore(stores.settings);
  const wash = washOf(usePalette());
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { short, fontScale } = useScreenLayout();
  const looping = useMayLoop();
  const eased = useEased(['transform', 'opacity'], 'calm');
  const [returning] = useState(stores.setup.getState().finished);
  const [pageIndex, setPageIndex] = useState(firstPageFor(useLostPermissions()));

  useEffect(() => {
    if (pageIndex === 0) return;
    return phone.interceptBack(() => setPageIndex(pageIndex - 1));
  }, [phone, pageIndex]);

  const page = PAGES[pageIndex] ?? PAGES[0];

  const getFreeHeight = ({ room }: Page): number => height - insets.bottom - room * fontScale;
  // The words and the button come before the pictures.
  const exceedsViewport = (each: Page): boolean => getFreeHeight(each) < insets.top;
  const getContentTop = (each: Page): number =>
    exceedsViewport(each) ? insets.top : Math.max(insets.top + PICTURE_HEIGHT, getFreeHeight(each));
  const previewStyle = {
    opacity: exceedsViewport(page) ? 0 : 1,
    transform: [{ translateY: getContentTop(page) - PICTURE_HEIGHT }],
  };

  function finish(): void {
    stores.setup.setState({ finished: true });
    router.dismissTo('/');
  }

  return (
    <View style={styles.fill}>
      <LinearGradient
        colors={[wash, translucent(wash, 0)]}
        locations={[0, 0.6]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.fill}>
        {!short && (
          <Animated.View style={[styles.picture, previewStyle, eased]}>
            <IslandPreview
              look={look}
              kind={page.picture}
              state="compact"
              looping={looping && !exceedsViewport(page)}
            />
          </Animated.View>
        )}
        <Pager current={pageIndex} onTurn={setPageIndex}>
          {PAGES.map((each) => (
            <View key={each.title} style={[styles.fill, { paddingTop: getContentTop(each) }]}>
              <PermissionPage page={each} plain={exceedsViewport(each) && !short} />
            </View>
          ))}
        </Pager>
        <Snackbar bottom={0} />
      </View>
      <AppNotice bottom={0} />
      <PagerFooter current={pageIndex} turnTo={setPageIndex} onFinish={finish} />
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
