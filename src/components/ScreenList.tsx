import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

import { SCREEN_CONTENT_STYLE } from './Screen';

/** A new first item must appear, and not be inserted above the viewport. */
const POSITION_OPTIONS = { disabled: true };

export type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'CellRendererComponent'> & {
  ref?: Ref<FlashListRef<Item>>;
};

/**
 * Drops a layout event whose `index` is past the end of the list. Layout events are asynchronous,
 * so `data` can shrink before one is delivered, and FlashList's handler would then throw.
 */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const list = useFlashListContext();

  function forwardLayoutEvent(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={forwardLayoutEvent} />;
}

/** The virtualized list of a screen with `isScrollable={false}`. */
export function ScreenList<Item>(listProps: ScreenListProps<Item>): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
      CellRendererComponent={ListCell}
    />
  );
}
