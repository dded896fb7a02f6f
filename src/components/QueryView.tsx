import type { ReactNode } from 'react';

import { getErrorBody } from '@/lib/errors';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

const ACCESS_ERROR_CODES = ['forbidden', 'not_found'];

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
  const { data, error, refetch } = query;
  const hasLostAccess = Boolean(error) && ACCESS_ERROR_CODES.includes(getErrorBody(error).code);
  if (data !== undefined && !hasLostAccess) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
}
