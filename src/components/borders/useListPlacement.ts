import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';

import { useScreenLayout } from '@/components/ui';

interface Placement {
  width: number;
  viewHeight: number;
  /** Where each item ends in the scrolling content. */
  ends: number[];
}

interface ListProps<Item> {
  data: readonly Item[];
  ref: RefObject<FlashListRef<Item> | null>;
  onCommitLayoutEffect(): void;
}

/** Where a FlashList has put its items, and the props that let it tell. */
export function useListPlacement<Item>(data: readonly Item[]): [Placement, ListProps<Item>] {
  const { columnWidth } = useScreenLayout();
  const ref = useRef<FlashListRef<Item>>(null);
  const [placement, setPlacement] = useState<Placement>({
    width: columnWidth,
    viewHeight: 0,
    ends: [],
  });

  function onCommitLayoutEffect(): void {
    const list = ref.current;
    if (!list) return;
    const { width, height } = list.getWindowSize();
    const ends = data.map((_, index) => {
      const item = list.getLayout(index);
      return item ? Math.round(list.getFirstItemOffset() + item.y + item.height) : 0;
    });
    const next = { width: Math.floor(width), viewHeight: Math.round(height), ends };
    if (JSON.stringify(next) !== JSON.stringify(placement)) setPlacement(next);
  }

  return [placement, { data, ref, onCommitLayoutEffect }];
}
