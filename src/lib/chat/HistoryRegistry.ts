import type { Message } from '@core/chat/schemas';

import type { AccountContext } from '../accounts/AccountContext';
import { HISTORY_KEY_PREFIX, MessageHistory } from './MessageHistory';

/** Opens each thread's history on first use, so that a coach's launch does not read them all. */
export class HistoryRegistry {
  private readonly historiesByThreadId = new Map<string, MessageHistory>();

  constructor(
    private readonly context: AccountContext,
    private readonly onMessagesAdded: (messages: readonly Message[]) => void,
  ) {}

  isOpen(threadId: string): boolean {
    return this.historiesByThreadId.has(threadId);
  }

  openHistory(threadId: string): MessageHistory {
    const history =
      this.historiesByThreadId.get(threadId) ??
      new MessageHistory(this.context, threadId, this.onMessagesAdded);
    this.historiesByThreadId.set(threadId, history);
    return history;
  }

  /** Removes the messages of all other threads from memory and from storage. */
  async retainThreads(threadIds: ReadonlySet<string>): Promise<void> {
    for (const [threadId, history] of this.historiesByThreadId) {
      if (threadIds.has(threadId)) continue;
      history.stop();
      this.historiesByThreadId.delete(threadId);
    }
    const { storage } = this.context;
    const keys = await storage.listKeys(HISTORY_KEY_PREFIX);
    await storage.removeValues(
      keys.filter((key) => !threadIds.has(key.slice(HISTORY_KEY_PREFIX.length))),
    );
  }

  stop(): void {
    this.historiesByThreadId.forEach((history) => history.stop());
  }
}
