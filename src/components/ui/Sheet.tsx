import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION, RADIUS, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

import { Text } from './Text';
import { useReduceMotion } from './useMotion';
import { useScreenLayout } from './useScreenLayout';

const SLIDE = { duration: DURATION.calm, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  onClose(): void;
  /** Rows fit as they are; other content brings its own side padding. */
  children: ReactNode;
}

/** Open for as long as it is mounted. Its own window gives it Back and holds TalkBack's focus. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { gutter } = useScreenLayout();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={top + SPACE.sm}
          animationConfigs={SLIDE}
          overrideReduceMotion={useReduceMotion() ? ReduceMotion.Always : ReduceMotion.Never}
          backdropComponent={Backdrop}
          backgroundComponent={Ground}
          handleComponent={Handle}
          onClose={onClose}
          style={{ marginHorizontal: gutter - SPACE.lg }}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom + SPACE.lg }}>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop({ style, ...rest }: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...rest}
      accessibilityLabel="Close"
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, useStyles().scrim]}
    />
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().ground]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = paletteStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  ground: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.track,
  },
  title: { paddingHorizontal: SPACE.lg, marginBottom: SPACE.sm },
}));
