import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { PageStatus } from '../PageStatus';
import { QueryView } from '../QueryView';
import type { ScreenListProps } from '../ScreenList';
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
  const { data, hasNextPage, isError, isFetching, fetchNextPage } = query;

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    // A page request would cancel a refetch in flight, and keep the content that it removes.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  const pageStatus = (
    <PageStatus
      errorMessage={isError && !isFetching ? t('community.nextPageFailed') : null}
      onRetry={loadNextPage}
    />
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
