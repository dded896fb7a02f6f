import type { ReactNode } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useHasRecentRecords, useSyncError } from '@/hooks/useSyncStatus';

import { ErrorState } from '../ErrorState';
import { Skeleton, SkeletonList } from '../Skeleton';

function InitialSyncState(): ReactNode {
  const { refresh } = useAccount();
  const error = useSyncError();
  if (error) return <ErrorState error={error} onRetry={refresh} />;
  return (
    <>
      <Skeleton height={150} />
      <SkeletonList rowCount={3} />
    </>
  );
}

/** Keeps a member's tab from looking empty on a new device before her records have arrived. */
export function InitialSyncGate({ children }: { children: ReactNode }): ReactNode {
  return useHasRecentRecords() ? children : <InitialSyncState />;
}
