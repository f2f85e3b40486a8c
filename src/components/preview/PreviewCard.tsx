import { useIsFocused } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ActivityKind } from '@/activities/registry';
import { useMayLoop } from '@/components/ui';
import { ScrolledContext } from '@/components/ui/ScreenFrame';
import { IslandPreview } from '@/island/view/IslandPreview';
import type { Look } from '@/stores/look';

import { Wallpaper } from './Wallpaper';

export const PREVIEW_HEIGHTS = { compact: 84, expanded: 215 };

interface PreviewCardProps {
  look: Look;
  kind?: ActivityKind;
  state?: keyof typeof PREVIEW_HEIGHTS;
  height?: number;
}

/** The island on a wallpaper. In a scroller it must be a direct child, to know when it is seen. */
export function PreviewCard({
  look,
  kind = 'music',
  state = 'compact',
  height = PREVIEW_HEIGHTS[state],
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
    <Wallpaper
      style={{ height, flexShrink: 1 }}
      onLayout={(event) => setTop(event.nativeEvent.layout.y)}
    >
      {focused && <IslandPreview {...{ look, kind, state }} looping={mayLoop && inView} />}
    </Wallpaper>
  );
}
