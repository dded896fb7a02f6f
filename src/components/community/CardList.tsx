import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { SPACING } from '@/theme';

import { SCREEN_CONTENT_STYLE } from '../Screen';

/** A new first item must appear, and not be inserted above the viewport. */
const POSITION_OPTIONS = { disabled: true };

export type CardListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

function CardSeparator(): ReactNode {
  return <View style={styles.gap} />;
}

/** A list that fills a screen. Pulling it down refetches every community query. */
export function CardList<Item extends { id: string }>(listProps: CardListProps<Item>): ReactNode {
  const { community } = useAccount();
  const [refreshList, isRefreshing] = useAction(() => community.refetchQueries());
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={styles.gap}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={refreshList}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ gap: { paddingBottom: SPACING.md } });
