import type { ReactNode } from 'react';

import { getAccessibleData } from '@/lib/api/getAccessibleData';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows cached data at once, otherwise a skeleton or the error. Lost access hides cached data. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { error, refetch } = query;
  const data = getAccessibleData(query);
  if (data !== undefined) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
}
