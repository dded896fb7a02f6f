import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { SPACING } from '@/theme';

import { ScreenList, type ScreenListProps } from '../ScreenList';

function CardSeparator(): ReactNode {
  return <View style={styles.gap} />;
}

/** A list that fills a screen. Pulling it down refetches every community query. */
export function CardList<Item extends { id: string }>(listProps: ScreenListProps<Item>): ReactNode {
  const { community } = useAccount();
  const [refreshList, isRefreshing] = useAction(() => community.refetchQueries());
  return (
    <ScreenList
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={styles.gap}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ gap: { paddingBottom: SPACING.md } });
