import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Change, Edit } from '@core/sync/collections';
import { deriveChanges } from '@core/sync/deriveChanges';
import { mergeRecord } from '@core/sync/mergeRecord';
import { createUpdateStamp } from '@core/sync/protocol';
import { RecordSet } from '@core/sync/RecordSet';

import type { JsonStorage } from '@/storage/JsonStorage';
import { Outbox, type OutboxEntry } from '@/storage/Outbox';
import { RecordCache } from '@/storage/RecordCache';

import { getToday } from '../clock';
import { AppError } from '../errors';
import { listLostChanges } from './lostChanges';
import { getChangeKey, isEntryOf, listEntryChanges, restampFutureEntries } from './outboxEntries';
import { advanceRevisions, type Revisions } from './revisions';

const HISTORY_KEYS_PER_READ = 6;

interface RecordStoreState {
  outbox: readonly OutboxEntry[];
  /** False on a new device until the recent weeks have arrived. */
  hasRecentRecords: boolean;
  revisions: Revisions;
}

/** The member's records: those that the server has confirmed, overlaid with the outbox. */
export class RecordStore {
  readonly visible = new RecordSet();
  readonly state = createStore<RecordStoreState>()(() => ({
    outbox: [],
    hasRecentRecords: false,
    revisions: {},
  }));
  private readonly cache: RecordCache;
  private readonly outbox: Outbox;
  private readonly writeMutex = new Mutex();
  private revisions: Revisions = {};
  private historyKeys: string[] = [];

  constructor(
    private readonly memberId: string,
    storage: JsonStorage,
    private readonly getServerTimeMs: () => number,
  ) {
    this.cache = new RecordCache(storage);
    this.outbox = new Outbox(storage);
  }

  getCursor(): string | undefined {
    return this.cache.cursor;
  }

  getOutbox(): readonly OutboxEntry[] {
    return this.outbox.entries;
  }

  async loadRecentRecords(): Promise<void> {
    const { recentKeys, historyKeys } = await this.cache.open(getToday());
    this.historyKeys = historyKeys;
    await this.outbox.load();
    this.publishChanges(await this.cache.loadPartitions(recentKeys));
  }

  /** Reads in small batches, so that touches are handled in between. Must precede any pull. */
  async loadHistory(): Promise<void> {
    if (this.historyKeys.length === 0) return;
    while (this.historyKeys.length > 0) {
      const keys = this.historyKeys.slice(0, HISTORY_KEYS_PER_READ);
      const changes = await this.cache.loadPartitions(keys);
      await this.writeMutex.runExclusive(() => this.updateVisibleRecords(changes));
      this.historyKeys = this.historyKeys.slice(keys.length);
    }
    await this.writeMutex.runExclusive(() => this.publishChanges([]));
  }

  /** Resolves once all `edits` are stored, to the bests, badges and goal states that they caused. */
  saveEdits(edits: readonly Edit[]): Promise<Change[]> {
    return this.writeMutex.runExclusive(async () => {
      const entries: OutboxEntry[] = [];
      try {
        for (const edit of edits) entries.push(this.applyEdit(edit));
        await this.outbox.putEntries(entries);
      } finally {
        // After a failure the entries are not in the outbox, so this reverts `visible`.
        this.publishChanges(listEntryChanges(entries));
      }
      await this.removeCorrectedEntries(entries);
      return entries.flatMap(({ derivedChanges }) => derivedChanges);
    });
  }

  /** Stores the entries that `selectUpdates` returns in place of those with the same sequence. */
  updateEntries(selectUpdates: (entries: readonly OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const entries = selectUpdates(this.outbox.entries);
      if (entries.length === 0) return;
      await this.outbox.putEntries(entries);
      this.publishChanges(listEntryChanges(entries));
    });
  }

  restampEntries(): Promise<void> {
    return this.updateEntries((entries) =>
      restampFutureEntries(entries, this.cache.records, this.getServerTimeMs()),
    );
  }

  removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      await this.outbox.removeEntries(entries);
      this.publishChanges(listEntryChanges(entries));
    });
  }

  /** Stores `cursor` after its records, so an interruption repeats the page and never skips it. */
  storePulledChanges(changes: readonly Change[], cursor: string): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      if (changes.length === 0 && cursor === this.cache.cursor) return;
      await this.cache.storeChanges(changes);
      await this.cache.storeCursor(cursor);
      this.publishChanges(changes);
    });
  }

  /** Adopts the records of a restored server, and queues the member's writes that the backup lacks. */
  replaceRecords(changes: readonly Change[], cursor: string): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const cachedChanges = this.cache.listChanges();
      const lostChanges = listLostChanges(cachedChanges, changes);
      // The lost changes precede the queued entries, which may have been rejected for lack of them.
      const { entries } = this.outbox;
      const firstSequence =
        (entries[0]?.sequence ?? this.outbox.allocateSequence()) - lostChanges.length;
      await this.outbox.putEntries([
        ...lostChanges.map((change, index) => ({
          sequence: firstSequence + index,
          change,
          derivedChanges: [],
          omitsHiddenFlag: false,
        })),
        ...entries
          .filter(({ error }) => error?.code === 'missing_reference')
          .map((entry) => ({ ...entry, error: undefined })),
      ]);
      await this.cache.clear();
      await this.cache.storeChanges(changes);
      await this.cache.storeCursor(cursor);
      this.publishChanges([...cachedChanges, ...changes]);
    });
  }

  private applyEdit({ collection, record: patch }: Edit): OutboxEntry {
    const today = getToday();
    const stored = this.visible.getIncludingDeleted(collection, patch.id);
    const updatedAt = createUpdateStamp(this.getServerTimeMs(), stored?.updatedAt);
    const merged = mergeRecord(
      collection,
      stored,
      { deletedAt: null, ...patch, updatedAt },
      { memberId: this.memberId, today, maxDate: today },
    );
    if (merged.error) throw new AppError(merged.error);

    const { change } = merged;
    this.visible.put(change);
    const derivedChanges = deriveChanges(this.visible, change, today);
    derivedChanges.forEach((derivedChange) => this.visible.put(derivedChange));

    // A correction takes the position of the rejected entry, ahead of that entry's dependants.
    const rejectedEntry = this.outbox.entries.find(
      (entry) => entry.error && isEntryOf(entry, { collection, id: patch.id }),
    );
    const sequence = rejectedEntry?.sequence ?? this.outbox.allocateSequence();
    return { sequence, change, derivedChanges, omitsHiddenFlag: !('isHidden' in patch) };
  }

  /** A correction replaces only the first rejected entry of its record. This removes the others. */
  private async removeCorrectedEntries(corrections: readonly OutboxEntry[]): Promise<void> {
    const keys = new Set(corrections.map(({ change }) => getChangeKey(change)));
    const entries = this.outbox.entries.filter(
      ({ change, error }) => error && keys.has(getChangeKey(change)),
    );
    if (entries.length === 0) return;
    await this.outbox.removeEntries(entries);
    this.publishChanges(listEntryChanges(entries));
  }

  /** Resets the records of `changes` to their confirmed state, then applies the outbox. */
  private updateVisibleRecords(changes: readonly Change[]): void {
    this.revisions = advanceRevisions(this.revisions, changes, getToday());
    for (const { collection, record } of changes) {
      const confirmedRecord = this.cache.records.getIncludingDeleted(collection, record.id);
      if (confirmedRecord) this.visible.put({ collection, record: confirmedRecord } as Change);
      else this.visible.remove(collection, record.id);
    }
    for (const { change, derivedChanges } of this.outbox.entries) {
      const current = this.visible.getIncludingDeleted(change.collection, change.record.id);
      if (current && current.updatedAt > change.record.updatedAt) continue;
      this.visible.put(change);
      for (const derivedChange of derivedChanges) {
        if (!this.hasNewerConfirmedRecord(derivedChange)) this.visible.put(derivedChange);
      }
    }
  }

  private hasNewerConfirmedRecord({ collection, record }: Change): boolean {
    const confirmedRecord = this.cache.records.getIncludingDeleted(collection, record.id);
    return confirmedRecord !== undefined && confirmedRecord.updatedAt > record.updatedAt;
  }

  private publishChanges(changes: readonly Change[]): void {
    this.updateVisibleRecords(changes);
    this.state.setState({
      outbox: this.outbox.entries,
      hasRecentRecords: this.cache.cursor !== undefined,
      revisions: this.revisions,
    });
  }
}
