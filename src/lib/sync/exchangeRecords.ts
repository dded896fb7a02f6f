import type { AxiosInstance } from 'axios';

import type { ListResponse } from '@core/common/api';
import { addDays } from '@core/common/dates';
import type { Change } from '@core/sync/collections';
import type { PullResponse, PushResponse } from '@core/sync/protocol';

import type { OutboxEntry } from '@/storage/Outbox';
import { RECENT_DAY_COUNT } from '@/storage/RecordCache';

import { getToday } from '../clock';
import { listSendableEntries, toMutation } from './outboxEntries';
import type { RecordStore } from './RecordStore';

const PUSH_BATCH_SIZE = 100;

interface RecordExchange {
  api: AxiosInstance;
  memberId: string;
  records: RecordStore;
  /** Receives the downloaded fraction of a pull with several pages, then null. */
  onProgress: (fraction: number | null) => void;
}

async function downloadRecentRecords({ api, memberId, records }: RecordExchange): Promise<void> {
  const params = { from: addDays(getToday(), -RECENT_DAY_COUNT) };
  const { data } = await api.get<ListResponse<Change>>(`/members/${memberId}/records`, { params });
  await records.storePulledChanges(data.items, '');
}

async function pullChanges({ api, records, onProgress }: RecordExchange): Promise<void> {
  let cursor = records.getCursor() ?? '';
  let restoredChanges: Change[] | null = null;
  let hasMore = true;
  while (hasMore) {
    const { data: page } = await api.get<PullResponse>('/sync/pull', { params: { cursor } });
    ({ cursor, hasMore } = page);
    // After a restore, all pages are needed to tell which local records the backup lacks.
    if (page.isReset) restoredChanges = [];
    if (restoredChanges) restoredChanges.push(...page.changes);
    else await records.storePulledChanges(page.changes, cursor);
    onProgress(hasMore ? page.progress : null);
  }
  if (restoredChanges) await records.replaceRecords(restoredChanges, cursor);
}

/** Marks the rejected entries of `batch`, and returns the accepted ones. */
async function pushEntries(
  { api, records }: RecordExchange,
  batch: readonly OutboxEntry[],
  canRestamp: boolean,
): Promise<OutboxEntry[]> {
  const { data } = await api.post<PushResponse>('/sync/push', { mutations: batch.map(toMutation) });
  const errorsBySequence = new Map(
    batch.map(({ sequence }, index) => [sequence, data.results[index]?.error]),
  );
  if (canRestamp && data.results.some(({ error }) => error?.code === 'clock_skew')) {
    await records.restampEntries();
    return [];
  }
  await records.updateEntries((entries) =>
    entries.flatMap((entry) => {
      const error = errorsBySequence.get(entry.sequence);
      return error ? [{ ...entry, error }] : [];
    }),
  );
  return batch.filter(({ sequence }) => !errorsBySequence.get(sequence));
}

/** Pushes and pulls until no sendable entry remains. */
export async function exchangeRecords(exchange: RecordExchange): Promise<void> {
  const { records } = exchange;
  if (records.getCursor() === undefined) await downloadRecentRecords(exchange);

  let canRestamp = true;
  do {
    const batch = listSendableEntries(records.getOutbox()).slice(0, PUSH_BATCH_SIZE);
    const acceptedEntries: OutboxEntry[] =
      batch.length > 0 ? await pushEntries(exchange, batch, canRestamp) : [];
    // A second clock_skew in a row is an ordinary rejection, which ends the loop.
    canRestamp = batch.length === 0 || acceptedEntries.length > 0;
    await pullChanges(exchange);
    // Removed after the pull, which brings the server's copy and its bests and badges.
    if (acceptedEntries.length > 0) await records.removeEntries(acceptedEntries);
  } while (listSendableEntries(records.getOutbox()).length > 0);
}
