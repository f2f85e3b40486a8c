import { useIsFocused } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ActivityKind } from '@/activities/registry';
import { useMayLoop } from '@/components/ui';
import { ScrolledContext } from '@/components/ui/ScreenFrame';
import type { Look } from '@/stores/look';

import { Wallpaper } from './Wallpaper';

const HEIGHTS = { compact: 84, expanded: 210 };

interface PreviewCardProps {
  look: Look;
  kind?: ActivityKind;
  state?: keyof typeof HEIGHTS;
  height?: number;
}

/** The island on a wallpaper. In a scroller it must be a direct child, to know when it is seen. */
export function PreviewCard({
  look,
  kind = 'music',
  state = 'compact',
  height = HEIGHTS[state],
}: PreviewCardProps): ReactNode {
  const focused = useIsFocused();
  const mayLoop = useMayLoop();
  const scrolled = use(ScrolledContext);
  const [top, setTop] = useState(0);
  const [inView, setInView] = useState(true);

  useAnimatedReaction(
    () => scrolled === null || scrolled.get() < top + height,
    (seen, before) => {
      if (seen !== before) scheduleOnRN(setInView, seen);
    },
  );

  return (
    <Wallpaper style={{ height }} onLayout={(event) => setTop(event.nativeEvent.layout.y)}>
      {focused && <></>}
    </Wallpaper>
  );
}
