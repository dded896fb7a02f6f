import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

/** Returns the ref of a list that scrolls to its top whenever `filter` changes. */
export function useScrollReset<Item>(filter: unknown): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);
  return listRef;
}
