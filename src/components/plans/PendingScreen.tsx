import type { ReactNode } from 'react';

import { ErrorState } from '../ErrorState';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { SkeletonList } from '../Skeleton';

interface PendingScreenProps {
  title: string;
  query: { error: unknown; refetch: () => Promise<unknown> };
}

/** The skeleton or the error of a screen whose header and footer also need the query's data. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactNode {
  return (
    <Screen header={<NavigationHeader title={title} />}>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <SkeletonList />}
    </Screen>
  );
}
