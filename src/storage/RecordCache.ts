import { addDays, getMonth, type IsoDate } from '@core/common/dates';
import { QUANTITIES } from '@core/common/quantities';
import { type Change, COLLECTION_NAMES, type CollectionName } from '@core/sync/collections';
import { getPartitionKey, RecordSet } from '@core/sync/RecordSet';
import { getCollectionRules } from '@core/sync/registry';

import type { JsonStorage } from './JsonStorage';

const KEY_PREFIX = 'records:';
const CURSOR_KEY = 'cursor';

/** The days before today that Today needs. Older records load after the first render. */
export const RECENT_DAY_COUNT = 35;
/** Today reads no more than a week of these large collections. */
const WEEK_COLLECTIONS: readonly CollectionName[] = ['mealEntries', 'dailyMetrics'];
const MAX_PLAN_DAY_COUNT = 7 * QUANTITIES.planWeeks.max;

/** Undated records that accumulate with workouts get the last month in which Today can need them. */
function getStoredPartitionKey({ collection, record }: Change): string {
  if (collection === 'badges' && record.kind === 'pb') return getMonth(record.earnedAt);
  if (collection !== 'workoutOverrides') return getPartitionKey(record);
  const changesSchedule = record.isSkipped || record.movedToDate !== null;
  return getMonth(
    changesSchedule ? addDays(record.updatedAt, MAX_PLAN_DAY_COUNT) : record.updatedAt,
  );
}

function getStorageKey(change: Change): string {
  return `${KEY_PREFIX}${change.collection}:${getStoredPartitionKey(change)}`;
}

function parseStorageKey(storageKey: string): [collection: CollectionName, partitionKey: string] {
  return storageKey.slice(KEY_PREFIX.length).split(':') as [CollectionName, string];
}

/** The records that the server has confirmed, stored as one value per collection and month. */
export class RecordCache {
  records = new RecordSet();
  /** Undefined before the first download, and empty until the first page of history. */
  cursor: string | undefined;

  constructor(private readonly storage: JsonStorage) {}

  /** Reads the cursor, and splits the stored keys into those that Today needs and the rest. */
  async open(today: IsoDate): Promise<{ recentKeys: string[]; historyKeys: string[] }> {
    this.cursor = await this.storage.readValue<string>(CURSOR_KEY);
    const firstWeekMonth = getMonth(addDays(today, -7));
    const firstRecentMonth = getMonth(addDays(today, -RECENT_DAY_COUNT));
    const recentKeys: string[] = [];
    const historyKeys: string[] = [];
    for (const key of await this.storage.listKeys(KEY_PREFIX)) {
      const [collection, partitionKey] = parseStorageKey(key);
      const firstMonth = WEEK_COLLECTIONS.includes(collection) ? firstWeekMonth : firstRecentMonth;
      // `UNDATED_PARTITION` sorts after every month.
      (partitionKey < firstMonth ? historyKeys : recentKeys).push(key);
    }
    return { recentKeys, historyKeys };
  }

  /** Returns the loaded records. A corrupt value resets the cursor, so that it is pulled again. */
  async loadPartitions(keys: readonly string[]): Promise<Change[]> {
    const partitions = await this.storage.readValues<Change['record'][]>(keys);
    const corruptKeys = keys.filter((_key, index) => !Array.isArray(partitions[index]));
    if (corruptKeys.length > 0) {
      await this.storeCursor('');
      await this.storage.removeValues(corruptKeys);
      return this.loadPartitions(keys.filter((key) => !corruptKeys.includes(key)));
    }
    const changes = keys.flatMap((key, index) => {
      const [collection] = parseStorageKey(key);
      return (partitions[index] ?? []).map((record) => ({ collection, record }) as Change);
    });
    for (const change of changes) {
      // An interrupted write can leave a record that changed its month in both months.
      const duplicate = this.records.getIncludingDeleted(change.collection, change.record.id);
      if (!duplicate || duplicate.updatedAt < change.record.updatedAt) this.records.put(change);
    }
    return changes;
  }

  async storeChanges(changes: readonly Change[]): Promise<void> {
    const changedKeys = new Set<string>();
    for (const change of changes) {
      const previous = this.records.getIncludingDeleted(change.collection, change.record.id);
      if (previous) changedKeys.add(getStorageKey({ ...change, record: previous } as Change));
      changedKeys.add(getStorageKey(change));
      this.records.put(change);
    }
    await this.storage.writeValues(
      [...changedKeys].map((key) => [key, this.listStoredRecords(key)]),
    );
  }

  async storeCursor(cursor: string): Promise<void> {
    if (cursor !== this.cursor) await this.storage.writeValue(CURSOR_KEY, cursor);
    this.cursor = cursor;
  }

  listChanges(): Change[] {
    return COLLECTION_NAMES.flatMap((collection) =>
      this.records
        .listIncludingDeleted(collection)
        .map((record) => ({ collection, record }) as Change),
    );
  }

  async clear(): Promise<void> {
    await this.storeCursor('');
    await this.storage.removeValues(await this.storage.listKeys(KEY_PREFIX));
    this.records = new RecordSet();
  }

  private listStoredRecords(storageKey: string): Change['record'][] {
    const [collection, partitionKey] = parseStorageKey(storageKey);
    if (getCollectionRules(collection).dating) {
      return this.records.listPartition(collection, partitionKey);
    }
    return this.records
      .listIncludingDeleted(collection)
      .filter((record) => getStoredPartitionKey({ collection, record } as Change) === partitionKey);
  }
}
