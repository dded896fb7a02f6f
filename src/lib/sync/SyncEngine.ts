import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { Change, Edit } from '@core/sync/collections';

import type { OutboxEntry } from '@/storage/Outbox';

import type { ProfileStore } from '../accounts/ProfileStore';
import { exchangeRecords } from './exchangeRecords';
import { listWithDependants } from './outboxEntries';
import type { RecordStore } from './RecordStore';
import { RetryingTask } from './RetryingTask';

interface SyncState {
  /** The downloaded fraction of the history, or null when no long pull is running. */
  historyProgress: number | null;
  /** The failure of the latest run, or null. */
  error: unknown;
}

interface SyncDependencies {
  api: AxiosInstance;
  profile: ProfileStore;
  records: RecordStore;
  reportError: (error: unknown) => void;
}

/** Sends the queued profile and records, and receives the server's changes. */
export class SyncEngine {
  readonly state = createStore<SyncState>()(() => ({ historyProgress: null, error: null }));
  private readonly task: RetryingTask;

  constructor(private readonly dependencies: SyncDependencies) {
    this.task = new RetryingTask(
      () => this.exchangeChanges(),
      (error) => {
        this.state.setState({ historyProgress: null, error });
        dependencies.reportError(error);
      },
    );
  }

  /** Resolves to whether the run succeeded. A failed run is retried in the background. */
  synchronize(): Promise<boolean> {
    return this.task.run();
  }

  /** Resolves once `edits` are stored on the phone, without waiting for the network. */
  async saveEdits(edits: readonly Edit[]): Promise<Change[]> {
    const derivedChanges = await this.dependencies.records.saveEdits(edits);
    void this.synchronize();
    return derivedChanges;
  }

  async retryEntry({ sequence }: OutboxEntry): Promise<void> {
    await this.dependencies.records.updateEntries((entries) =>
      entries
        .filter((entry) => entry.sequence === sequence)
        .map((entry) => ({ ...entry, error: undefined })),
    );
    await this.synchronize();
  }

  /** Also discards the entries that depend on it. */
  discardEntry({ sequence }: OutboxEntry): Promise<void> {
    const { records } = this.dependencies;
    return records.removeEntries(
      listWithDependants(records.getOutbox(), (entry) => entry.sequence === sequence),
    );
  }

  stop(): void {
    this.task.stop();
  }

  private async exchangeChanges(): Promise<void> {
    const { api, profile, records } = this.dependencies;
    await records.loadHistory();
    await profile.pushPendingUpdate();
    const { id: memberId, role } = profile.getUser();
    if (role === 'member') {
      await exchangeRecords({
        api,
        memberId,
        records,
        onProgress: (historyProgress) => this.state.setState({ historyProgress }),
      });
    }
    this.state.setState({ error: null });
  }
}
