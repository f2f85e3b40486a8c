import { use, useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { TypingContext, useIslandInput } from '@/island/view/useIsland';

interface ReplyFocus {
  onFocus(): void;
  onBlur(): void;
}

/** Has the window take focus for as long as the field is typed in, and no longer. */
export function useReplyFocus(field: RefObject<TextInput | null>): ReplyFocus {
  const input = useIslandInput();
  const windowHasFocus = use(TypingContext);
  const phase = useRef<'idle' | 'asking' | 'refocusing' | 'typing'>('idle');

  useEffect(() => {
    if (windowHasFocus) return;
    phase.current = 'idle';
    field.current?.blur();
  }, [field, windowHasFocus]);

  useEffect(
    () => () => {
      if (phase.current !== 'idle') void input?.setTyping(false);
    },
    [input],
  );

  // Android shows the keyboard only for a focus that is taken once the window has its own.
  function refocus(): void {
    if (phase.current !== 'asking') return;
    phase.current = 'refocusing';
    field.current?.blur();
    field.current?.focus();
  }

  return {
    onFocus() {
      if (phase.current === 'refocusing') phase.current = 'typing';
      if (phase.current !== 'idle') return;
      phase.current = 'asking';
      void input?.setTyping(true).then(refocus);
    },
    onBlur() {
      if (phase.current === 'idle' || phase.current === 'refocusing') return;
      phase.current = 'idle';
      void input?.setTyping(false);
    },
  };
}
