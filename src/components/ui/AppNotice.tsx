import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { useScreenLayout } from './useScreenLayout';

/** What the app has to say on whichever screen is in front. */
export const AppNoticeContext = createContext<ReactNode>(null);

/** It may stay for long, so it takes room under the content and covers none of it. */
export function AppNotice({ bottom }: { bottom: number }): ReactNode {
  const notice = use(AppNoticeContext);
  const focused = useIsFocused();
  const { gutter } = useScreenLayout();
  // Unlike padding, a gap takes no room while the notice draws nothing.
  return (
    <View style={{ paddingHorizontal: gutter, gap: bottom + SPACE.sm }}>
      {focused && notice}
      <View />
    </View>
  );
}
