import type { ErrorBody } from '@core/common/api';
import type { Change } from '@core/sync/collections';

import type { JsonStorage } from './JsonStorage';

const KEY_PREFIX = 'outbox:';

export interface OutboxEntry {
  sequence: number;
  change: Change;
  /** Bests, badges and goal states, shown until the server confirms its own. */
  derivedChanges: Change[];
  /** True for an import, which must leave the server's `isHidden` alone. */
  omitsHiddenFlag: boolean;
  /** Set when the server rejected the change. */
  error?: ErrorBody;
}

function getEntryKey({ sequence }: OutboxEntry): string {
  return KEY_PREFIX + sequence;
}

/** Unsent changes in first-in, first-out order. Each has its own key, so a save writes one value. */
export class Outbox {
  entries: readonly OutboxEntry[] = [];
  private lastSequence = 0;

  constructor(private readonly storage: JsonStorage) {}

  async load(): Promise<void> {
    const storedEntries = await this.storage.readValues<OutboxEntry>(
      await this.storage.listKeys(KEY_PREFIX),
    );
    this.mergeEntries(storedEntries.filter((entry) => entry !== undefined));
    this.lastSequence = this.entries.at(-1)?.sequence ?? 0;
  }

  allocateSequence(): number {
    return ++this.lastSequence;
  }

  /** Stores `entries`, replacing those with the same sequence. */
  async putEntries(entries: readonly OutboxEntry[]): Promise<void> {
    await this.storage.writeValues(entries.map((entry) => [getEntryKey(entry), entry]));
    this.mergeEntries(entries);
  }

  async removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    await this.storage.removeValues(entries.map(getEntryKey));
    this.entries = this.listOtherEntries(entries);
  }

  private mergeEntries(entries: readonly OutboxEntry[]): void {
    this.entries = [...this.listOtherEntries(entries), ...entries].sort(
      (left, right) => left.sequence - right.sequence,
    );
  }

  private listOtherEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
    const sequences = new Set(entries.map(({ sequence }) => sequence));
    return this.entries.filter(({ sequence }) => !sequences.has(sequence));
  }
}
