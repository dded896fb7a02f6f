import type { StoreApi } from 'zustand/vanilla';

import { PersistedValue } from '@/storage/PersistedValue';

import type { AccountContext } from '../accounts/AccountContext';

export interface MessageDraft {
  text: string;
  /** A local path. */
  imagePath: string | null;
  workoutLogId: string | null;
}

type DraftsByThreadId = Record<string, MessageDraft>;

export const EMPTY_DRAFT: MessageDraft = { text: '', imagePath: null, workoutLogId: null };

/** The composer's content for each thread, kept across restarts. */
export class DraftStore {
  readonly state: StoreApi<DraftsByThreadId>;
  private readonly drafts: PersistedValue<DraftsByThreadId>;

  constructor(private readonly context: AccountContext) {
    this.drafts = new PersistedValue(context.storage, 'chat:drafts', {});
    this.state = this.drafts.store;
  }

  load(): Promise<void> {
    return this.drafts.load();
  }

  listDrafts(): MessageDraft[] {
    return Object.values(this.drafts.get());
  }

  getDraft(threadId: string): MessageDraft {
    return this.drafts.get()[threadId] ?? EMPTY_DRAFT;
  }

  /** The draft stays in memory if it cannot be stored. */
  updateDraft(threadId: string, fields: Partial<MessageDraft>): void {
    const draft = { ...this.getDraft(threadId), ...fields };
    this.drafts.set({ ...this.drafts.get(), [threadId]: draft }).catch(this.context.reportError);
  }

  /** Removes the drafts of all other threads. */
  async retainThreads(threadIds: ReadonlySet<string>): Promise<void> {
    const entries = Object.entries(this.drafts.get());
    const retainedEntries = entries.filter(([threadId]) => threadIds.has(threadId));
    if (retainedEntries.length < entries.length)
      await this.drafts.set(Object.fromEntries(retainedEntries));
  }
}
