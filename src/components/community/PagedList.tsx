import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { SIZES, SPACING, usePalette } from '@/theme';

import { Button } from '../Button';
import { Row } from '../Layout';
import { QueryView } from '../QueryView';
import type { ScreenListProps } from '../ScreenList';
import { Text } from '../Text';
import { CardList } from './CardList';

type PagedListProps<Item> = Omit<ScreenListProps<Item>, 'data'> & {
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: ReactNode;
};

/** Loads the next page near the end of the list. Loading and error states appear below its header. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const palette = usePalette();
  const { data, hasNextPage, isError, isFetching, fetchNextPage } = query;

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    // A page request would cancel a refetch in flight, and keep the content that it removes.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  const pageStatus = (
    <Row gap="xs" justify="center" style={styles.pageStatus}>
      {isError && !isFetching ? (
        <>
          <Text variant="caption" color="secondary">
            {t('community.nextPageFailed')}
          </Text>
          <Button isCompact variant="plain" label={t('common.retry')} onPress={loadNextPage} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.text.tertiary} />
      )}
    </Row>
  );

  return (
    <CardList
      data={data}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={hasNextPage ? pageStatus : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  pageStatus: { minHeight: SIZES.control, marginTop: SPACING.sm },
});
