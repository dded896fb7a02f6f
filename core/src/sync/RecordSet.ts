import { type DateRange, getMonth, isDateInRange, type IsoDate, sortByDate } from '../common/dates';
import type { Change, CollectionName, RecordOf } from './collections';
import type { BaseRecord } from './recordFields';

const UNDATED_PARTITION = 'undated';

export type DatedCollectionName = {
  [Name in CollectionName]: RecordOf<Name> extends { date: IsoDate } ? Name : never;
}[CollectionName];

type IndexedRecord = BaseRecord & { date?: IsoDate };

interface CollectionIndex<Item> {
  recordsById: Map<string, Item>;
  partitions: Map<string, Map<string, Item>>;
  cachedList: Item[] | null;
}

/** Returns the record's month, or `UNDATED_PARTITION`. */
export function getPartitionKey(record: IndexedRecord): string {
  return record.date ? getMonth(record.date) : UNDATED_PARTITION;
}

function isLive(record: BaseRecord): boolean {
  return record.deletedAt === null;
}

/** The read methods that exclude tombstones. Rules take this as their input. */
export type RecordReader = Pick<RecordSet, 'get' | 'list' | 'listInRange' | 'findLatest'>;

/** One member's records in memory, indexed by id and by month. */
export class RecordSet {
  private readonly indexes = new Map<CollectionName, CollectionIndex<IndexedRecord>>();

  constructor(changes: readonly Change[] = []) {
    changes.forEach((change) => this.put(change));
  }

  get<Name extends CollectionName>(collection: Name, id: string): RecordOf<Name> | undefined {
    const record = this.getIncludingDeleted(collection, id);
    return record && isLive(record) ? record : undefined;
  }

  getIncludingDeleted<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): RecordOf<Name> | undefined {
    return this.getIndex(collection).recordsById.get(id);
  }

  /** Unordered. Returns the same array until the collection changes. */
  list<Name extends CollectionName>(collection: Name): readonly RecordOf<Name>[] {
    const index = this.getIndex(collection);
    index.cachedList ??= this.listIncludingDeleted(collection).filter(isLive);
    return index.cachedList;
  }

  listIncludingDeleted<Name extends CollectionName>(collection: Name): RecordOf<Name>[] {
    return [...this.getIndex(collection).recordsById.values()];
  }

  /** Oldest first. Reads only the months that `range` covers. */
  listInRange<Name extends DatedCollectionName>(
    collection: Name,
    range: DateRange,
  ): RecordOf<Name>[] {
    const monthRange = { from: getMonth(range.from), to: getMonth(range.to) };
    const months =
      monthRange.from === monthRange.to
        ? [monthRange.from]
        : [...this.getIndex(collection).partitions.keys()].filter((month) =>
            isDateInRange(month, monthRange),
          );
    const records = months.flatMap((month) => this.listPartition(collection, month));
    return sortByDate(
      records.filter((record) => isLive(record) && isDateInRange(record.date, range)),
    );
  }

  /** Returns the match at `offset` from the latest one. Reads only the months down to that match. */
  findLatest<Name extends DatedCollectionName>(
    collection: Name,
    isMatch: (record: RecordOf<Name>) => boolean,
    offset = 0,
  ): RecordOf<Name> | undefined {
    let remainingOffset = offset;
    for (const month of [...this.getIndex(collection).partitions.keys()].sort().reverse()) {
      const matches = this.listPartition(collection, month).filter(isLive).filter(isMatch);
      if (matches.length > remainingOffset) return sortByDate(matches).at(-1 - remainingOffset);
      remainingOffset -= matches.length;
    }
    return undefined;
  }

  /** Includes tombstones. */
  listPartition<Name extends CollectionName>(
    collection: Name,
    partitionKey: string,
  ): RecordOf<Name>[] {
    return [...(this.getIndex(collection).partitions.get(partitionKey)?.values() ?? [])];
  }

  put({ collection, record }: Change): void {
    const index = this.getIndex(collection);
    const previous = index.recordsById.get(record.id);
    if (previous === record) return;
    const partitionKey = getPartitionKey(record);
    if (previous && getPartitionKey(previous) !== partitionKey) this.remove(collection, record.id);
    const partition = index.partitions.get(partitionKey) ?? new Map();
    index.partitions.set(partitionKey, partition.set(record.id, record));
    index.recordsById.set(record.id, record);
    index.cachedList = null;
  }

  /** Removes the record without leaving a tombstone. */
  remove(collection: CollectionName, id: string): void {
    const index = this.getIndex(collection);
    const record = index.recordsById.get(id);
    if (!record) return;
    index.partitions.get(getPartitionKey(record))?.delete(id);
    index.recordsById.delete(id);
    index.cachedList = null;
  }

  private getIndex<Name extends CollectionName>(collection: Name): CollectionIndex<RecordOf<Name>> {
    if (!this.indexes.has(collection)) {
      this.indexes.set(collection, {
        recordsById: new Map(),
        partitions: new Map(),
        cachedList: null,
      });
    }
    return this.indexes.get(collection) as CollectionIndex<RecordOf<Name>>;
  }
}
