import { useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Activity, Control } from '@/island/activity';
import {
  ControlTarget,
  Glyph,
  LARGEST_TEXT_SCALE,
  TARGET,
  TARGET_INSET,
  useIslandInput,
  useTones,
} from '@/island/view/parts';
import { FILLS } from '@/island/view/tones';
import { FONTS, TYPE } from '@/theme/typography';

import type { NotificationPayload } from './index';
import { useReplyFocus } from './useReplyFocus';

const SEND = 32;

interface ReplyFieldProps {
  activity: Activity<NotificationPayload>;
  send: Control;
}

export function ReplyField({ activity, send }: ReplyFieldProps): ReactNode {
  const tones = useTones();
  const input = useIslandInput();
  const field = useRef<TextInput>(null);
  const { onFocus, onBlur } = useReplyFocus(field);
  const { draft, setDraft } = activity.payload;
  // Claims a drag along the text, which selects it and must not turn the page.
  const selecting = Gesture.Pan().activeOffsetX([-8, 8]);

  return (
    <View style={styles.row}>
      <View style={[styles.well, { backgroundColor: tones.well }]} />
      <GestureDetector gesture={selecting} userSelect="text">
        <View collapsable={false} style={styles.entry}>
          <TextInput
            ref={field}
            aria-label="Reply"
            placeholder="Reply"
            placeholderTextColor={tones.muted}
            cursorColor={tones.blue}
            value={draft}
            onChangeText={setDraft}
            onFocus={onFocus}
            onBlur={onBlur}
            onSubmitEditing={() => void input?.press(activity, send)}
            readOnly={!input}
            tabIndex={input ? 0 : -1}
            enterKeyHint="send"
            autoComplete="off"
            importantForAutofill="no"
            disableFullscreenUI
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
            style={[styles.text, { color: tones.text }]}
          />
        </View>
      </GestureDetector>
      <ControlTarget
        activity={activity}
        control={draft.trim() === '' ? undefined : send}
        label={send.label}
        pill={styles.send}
      >
        <Glyph name="arrow-up" size={20} color={FILLS.blue.ink} />
      </ControlTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  well: {
    position: 'absolute',
    inset: 0,
    marginVertical: TARGET_INSET,
    marginRight: TARGET_INSET,
    borderRadius: TARGET / 2,
  },
  entry: { flex: 1 },
  text: {
    height: TARGET,
    paddingVertical: 0,
    paddingLeft: 16,
    paddingRight: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPE.body.size,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  send: { width: SEND, height: SEND, alignSelf: 'center', backgroundColor: FILLS.blue.ground },
});
