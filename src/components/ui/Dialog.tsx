import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

import { Button, type Action } from './Button';
import { Text } from './Text';
import { useReduceMotion } from './useMotion';
import { useScreenLayout } from './useScreenLayout';

const MAX_PORTRAIT_WIDTH = 420;

interface DialogProps {
  title: string;
  message?: string;
  /** The last is the main one; the others are quiet unless they name a kind. */
  actions: Action[];
  /** Back was pressed. A touch outside does nothing, so that no typing is lost by a slip. */
  onClose(): void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, message, actions, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { short, columnWidth } = useScreenLayout();
  const bounds = {
    maxWidth: short ? columnWidth : MAX_PORTRAIT_WIDTH,
    marginTop: top + SPACE.sm,
    marginBottom: bottom + SPACE.sm,
  };
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReduceMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
          <View style={[styles.panel, bounds]}>
            <ScrollView
              persistentScrollbar
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, short && styles.compactContent]}
            >
              <Text role="heading" variant="title">
                {title}
              </Text>
              {!!message && <Text tone="muted">{message}</Text>}
              {children}
            </ScrollView>
            <View style={[styles.actions, short && styles.compactActions]}>
              {actions.map((action, index) => (
                <Button
                  key={action.label}
                  small
                  kind={index === actions.length - 1 ? 'primary' : 'quiet'}
                  {...action}
                />
              ))}
            </View>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = paletteStyles((palette) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    backgroundColor: palette.scrim,
  },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
  },
  content: { padding: SPACE.xl, paddingBottom: SPACE.md, gap: SPACE.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
    paddingHorizontal: SPACE.xl,
  },
  compactContent: { paddingTop: SPACE.lg, gap: SPACE.sm },
  compactActions: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
}));
