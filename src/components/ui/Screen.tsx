import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import Animated from 'react-native-reanimated';

import { SPACE } from '@/theme/tokens';

import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { useScreenLayout } from './useScreenLayout';

// Wrapping a component loses its type parameter.
const AnimatedList = Animated.createAnimatedComponent(FlashList) as typeof FlashList;

interface ScreenProps extends FrameProps {
  /** A picture that scrolls away with the content, but stands beside it in landscape. */
  lead?: ReactNode;
  children: ReactNode;
}

/** A screen whose children scroll in one column. */
export function Screen({ lead, children, ...frame }: ScreenProps): ReactNode {
  const { short } = useScreenLayout();
  return (
    <ScreenFrame pinned={short && lead} {...frame}>
      {(scroller) => (
        <Animated.ScrollView
          {...scroller}
          contentContainerStyle={[scroller.contentContainerStyle, { gap: SPACE.md }]}
        >
          {!short && lead}
          {children}
        </Animated.ScrollView>
      )}
    </ScreenFrame>
  );
}

type ListScreenProps<Item> = FrameProps &
  Omit<FlashListProps<Item>, 'onScroll' | 'contentContainerStyle'> & {
    ref?: Ref<FlashListRef<Item>>;
  };

/** A screen whose scroller is a FlashList. */
export function ListScreen<Item>({
  title,
  parent,
  trailing,
  pinned,
  footer,
  ...list
}: ListScreenProps<Item>): ReactNode {
  return (
    <ScreenFrame {...{ title, parent, trailing, pinned, footer }}>
      {(scroller) => (
        <AnimatedList maintainVisibleContentPosition={{ disabled: true }} {...list} {...scroller} />
      )}
    </ScreenFrame>
  );
}
