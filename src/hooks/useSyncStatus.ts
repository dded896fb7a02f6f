import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CollectionName } from '@core/sync/collections';

import { isEntryOf } from '@/lib/sync/outboxEntries';
import type { OutboxEntry } from '@/storage/Outbox';

import { useAccount } from './useAccount';

type SyncStatus = 'synced' | 'pending' | 'rejected';

export function useSyncStatus(collection: CollectionName, id: string): SyncStatus {
  return useStore(useAccount().records.state, ({ outbox }) => {
    const entries = outbox.filter((entry) => isEntryOf(entry, { collection, id }));
    if (entries.length === 0) return 'synced';
    return entries.some((entry) => entry.error) ? 'rejected' : 'pending';
  });
}

export function useRejectedEntries(): OutboxEntry[] {
  return useStore(
    useAccount().records.state,
    useShallow(({ outbox }) => outbox.filter((entry) => entry.error)),
  );
}

export function useHasRecentRecords(): boolean {
  return useStore(useAccount().records.state, (state) => state.hasRecentRecords);
}

export function useHistoryProgress(): number | null {
  return useStore(useAccount().sync.state, (state) => state.historyProgress);
}

export function useSyncError(): unknown {
  return useStore(useAccount().sync.state, (state) => state.error);
}
