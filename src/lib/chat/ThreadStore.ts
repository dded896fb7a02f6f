import { createStore } from 'zustand/vanilla';

import type { Message, Thread, ThreadStatus } from '@core/chat/schemas';
import { getParticipantStatus } from '@core/chat/threads';
import type { ListResponse } from '@core/common/api';

import type { AccountContext } from '../accounts/AccountContext';
import { RetryingTask } from '../sync/RetryingTask';

const STORAGE_KEY = 'chat:threads';

export interface LocalThread extends Thread {
  /** The latest message that this phone has shown. The server's receipt can lag behind it. */
  localReadSequence: number;
}

interface ThreadState {
  /** Undefined until the first response. */
  threads: LocalThread[] | undefined;
  /** The failure of the latest request, or null. */
  error: unknown;
}

export function countUnreadMessages(thread: LocalThread, userId: string): number {
  const isReadLocally = thread.localReadSequence >= (thread.lastMessage?.sequence ?? 0);
  return isReadLocally ? 0 : getParticipantStatus(thread, userId).unreadCount;
}

function selectLaterMessage(left: Message | null, right: Message | null): Message | null {
  return (left?.sequence ?? 0) > (right?.sequence ?? 0) ? left : right;
}

/** Accepts lower sequences too, which the server has after a backup is restored. */
function replaceThread(stored: LocalThread | undefined, fetched: Thread): LocalThread {
  const lastSequence = fetched.lastMessage?.sequence ?? 0;
  return { ...fetched, localReadSequence: Math.min(stored?.localReadSequence ?? 0, lastSequence) };
}

/** For a thread that changed while the request was in flight: the newer counters and message win. */
function mergeThread(stored: LocalThread, fetched: Thread): LocalThread {
  const { memberName, coachName, isReadOnly } = fetched;
  return {
    ...stored,
    ...(fetched.version >= stored.version ? fetched : { memberName, coachName, isReadOnly }),
    lastMessage: selectLaterMessage(stored.lastMessage, fetched.lastMessage),
  };
}

/** The user's threads with their counters, cached for offline launches. */
export class ThreadStore {
  readonly state = createStore<ThreadState>()(() => ({ threads: undefined, error: null }));
  readonly fetchTask: RetryingTask;

  constructor(
    private readonly context: AccountContext,
    onFetched: (threads: readonly LocalThread[]) => Promise<void>,
  ) {
    this.fetchTask = new RetryingTask(
      async () => {
        await this.fetchThreads();
        await onFetched(this.listThreads());
      },
      (error) => {
        this.state.setState({ error });
        context.reportError(error);
      },
    );
  }

  async load(): Promise<void> {
    const threads = await this.context.storage.readValue<LocalThread[]>(STORAGE_KEY);
    this.state.setState({ threads });
  }

  listThreads(): LocalThread[] {
    return this.state.getState().threads ?? [];
  }

  findThread(threadId: string): LocalThread | undefined {
    return this.listThreads().find(({ id }) => id === threadId);
  }

  applyStatus(status: ThreadStatus): void {
    this.updateThread(status.id, ({ version }) => (status.version > version ? status : {}));
  }

  applyMessage(message: Message): void {
    this.updateThread(message.threadId, ({ lastMessage }) => ({
      lastMessage: selectLaterMessage(lastMessage, message),
    }));
  }

  markRead(threadId: string, sequence: number): void {
    this.updateThread(threadId, ({ localReadSequence }) => ({
      localReadSequence: Math.max(localReadSequence, sequence),
    }));
  }

  private async fetchThreads(): Promise<void> {
    const threadsBeforeRequest = new Set(this.listThreads());
    const { data } = await this.context.api.get<ListResponse<Thread>>('/threads');
    this.setThreads(
      data.items.map((fetched) => {
        const stored = this.findThread(fetched.id);
        return stored && !threadsBeforeRequest.has(stored)
          ? mergeThread(stored, fetched)
          : replaceThread(stored, fetched);
      }),
    );
    this.state.setState({ error: null });
  }

  private updateThread(
    threadId: string,
    getChangedFields: (thread: LocalThread) => Partial<LocalThread>,
  ): void {
    const stored = this.findThread(threadId);
    if (!stored) return;
    const updated = { ...stored, ...getChangedFields(stored) };
    this.setThreads(this.listThreads().map((thread) => (thread === stored ? updated : thread)));
    // The coach's client list shows the unread count and who wrote last.
    if (updated.unreadCoach !== stored.unreadCoach || updated.lastMessage !== stored.lastMessage)
      void this.context.queryClient.invalidateQueries({ queryKey: ['clients'] });
  }

  private setThreads(threads: LocalThread[]): void {
    this.state.setState({ threads });
    this.context.storage.writeValue(STORAGE_KEY, threads).catch(this.context.reportError);
  }
}
