import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';

import { describeError } from '../lib/errors';
import { Alert } from './Alert';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeletonRowCount?: number;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`. Loaded data stays when a refetch fails. */
export function QueryView<Data>({
  query,
  skeletonRowCount = 5,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isPending) {
    return (
      <div className="card skeleton" role="progressbar" aria-label="Loading">
        {Array.from({ length: skeletonRowCount }, (_, index) => (
          <div key={index} />
        ))}
      </div>
    );
  }
  if (query.isLoadingError) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="error"
        title="This didn't load"
        message={describeError(query.error)}
      >
        <Button onClick={() => query.refetch()}>Retry</Button>
      </EmptyState>
    );
  }
  return (
    <div className="stack" aria-busy={query.isPlaceholderData}>
      {query.isRefetchError && (
        <Alert message={`This may be out of date. ${describeError(query.error)}`} />
      )}
      {children(query.data)}
    </div>
  );
}
