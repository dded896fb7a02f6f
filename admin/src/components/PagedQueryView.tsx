import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Page } from '@core/admin/paging';

import { Pagination } from './Pagination';
import { QueryView } from './QueryView';

interface PagedQueryViewProps<Item> {
  query: UseQueryResult<Page<Item>>;
  offset: number;
  onOffsetChange: (offset: number) => void;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function PagedQueryView<Item>({
  query,
  offset,
  onOffsetChange,
  emptyState,
  children,
}: PagedQueryViewProps<Item>): ReactNode {
  return (
    <QueryView query={query}>
      {({ items, totalCount }) => (
        <>
          {totalCount === 0 ? emptyState : children(items)}
          <Pagination offset={offset} totalCount={totalCount} onChange={onOffsetChange} />
        </>
      )}
    </QueryView>
  );
}
