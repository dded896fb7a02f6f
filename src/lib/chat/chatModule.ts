import type { Message, ThreadStatus, WorkoutSummary } from '@core/chat/schemas';
import { getPeerName } from '@core/chat/threads';

import type { AccountContext, AccountModule } from '../accounts/AccountContext';
import { AppError } from '../errors';
import type { MediaModule } from '../media/mediaModule';
import { RetryingTask } from '../sync/RetryingTask';
import { DraftStore, EMPTY_DRAFT } from './DraftStore';
import { flushQueue, waitUntilFlushed } from './flushQueue';
import { HistoryRegistry } from './HistoryRegistry';
import { MessageQueue, type UnsentMessage } from './MessageQueue';
import { sendReceipts } from './sendReceipts';
import { countUnreadMessages, type LocalThread, ThreadStore } from './ThreadStore';

interface UnreadThread {
  threadId: string;
  memberId: string;
  senderName: string;
  unreadCount: number;
  lastMessageAt: string;
}

/** Connects the threads, histories, queue and drafts to the socket and to each other. */
export class ChatModule implements AccountModule {
  readonly threads: ThreadStore;
  readonly histories: HistoryRegistry;
  readonly queue: MessageQueue;
  readonly drafts: DraftStore;
  private readonly flushTask: RetryingTask;
  private readonly receiptTask: RetryingTask;

  constructor(
    private readonly context: AccountContext,
    media: MediaModule,
  ) {
    const { reportError } = context;
    this.threads = new ThreadStore(context, (threads) => this.reconcileThreads(threads));
    this.histories = new HistoryRegistry(context, (messages) => this.dequeueMessages(messages));
    this.queue = new MessageQueue(context, media);
    this.drafts = new DraftStore(context);
    this.receiptTask = new RetryingTask(() => sendReceipts(context, this.threads), reportError);
    this.flushTask = new RetryingTask(
      () => flushQueue({ context, media, queue: this.queue, onSent: this.applyMessage }),
      reportError,
    );
    media.retainImages(() =>
      [...this.queue.listMessages(), ...this.drafts.listDrafts()].map(({ imagePath }) => imagePath),
    );
  }

  async load(): Promise<void> {
    await Promise.all([this.threads.load(), this.queue.load(), this.drafts.load()]);
    this.subscribeToEvents();
  }

  /** Resolves after the threads are read and the queue has had a bounded time to flush. */
  async refresh(): Promise<void> {
    void this.flushTask.run();
    if (await this.threads.fetchTask.run()) await waitUntilFlushed(this.queue);
  }

  countUnsentItems(): number {
    return this.queue.listMessages().length;
  }

  stop(): void {
    this.flushTask.stop();
    this.receiptTask.stop();
    this.threads.fetchTask.stop();
    this.histories.stop();
  }

  /** Clears the draft at once, so that a second tap sends nothing. A failure restores it. */
  async sendDraft(threadId: string, workout: WorkoutSummary | null): Promise<void> {
    const draft = this.drafts.getDraft(threadId);
    const queueWrite = this.queue.enqueueMessage(threadId, { ...draft, workout });
    this.drafts.updateDraft(threadId, EMPTY_DRAFT);
    await queueWrite.catch((error: unknown) => {
      this.drafts.updateDraft(threadId, draft);
      throw error;
    });
    void this.flushTask.run();
  }

  /** Queues `text` in the member's thread with her current coach. */
  async sendToCoach(text: string): Promise<void> {
    if (!this.findCoachThread()) await this.threads.fetchTask.run();
    const thread = this.findCoachThread();
    if (!thread)
      throw new AppError({ code: 'no_coach_thread', message: 'The member has no writable thread' });
    await this.queue.enqueueMessage(thread.id, { ...EMPTY_DRAFT, text, workout: null });
    void this.flushTask.run();
  }

  /** `threadId` differs from the message's own when the member sends it to her new coach. */
  async retryMessage(message: UnsentMessage, threadId: string): Promise<void> {
    await this.queue.enqueueMessage(threadId, message, message.clientId);
    void this.flushTask.run();
  }

  markRead(threadId: string, sequence: number): void {
    this.threads.markRead(threadId, sequence);
    void this.receiptTask.run();
  }

  listUnreadThreads(): UnreadThread[] {
    const { userId } = this.context;
    return this.threads.listThreads().flatMap((thread) => {
      const { id: threadId, memberId, lastMessage } = thread;
      const unreadCount = countUnreadMessages(thread, userId);
      if (unreadCount === 0 || !lastMessage) return [];
      const senderName = getPeerName(thread, userId);
      return [{ threadId, memberId, senderName, unreadCount, lastMessageAt: lastMessage.sentAt }];
    });
  }

  private findCoachThread(): LocalThread | undefined {
    const { coachId } = this.context.profile.getUser();
    return this.threads.listThreads().find((thread) => thread.coachId === coachId);
  }

  private subscribeToEvents(): void {
    const { socket } = this.context;
    socket.on('connect', () => void this.refresh());
    socket.on('resource:changed', ({ resource }) => {
      if (resource === 'threads') void this.threads.fetchTask.run();
    });
    socket.on('message:delivered', ({ thread }) => this.threads.applyStatus(thread));
    socket.on('message:read', ({ thread }) => this.threads.applyStatus(thread));
    socket.on('message:new', ({ message, thread }) => this.receiveMessage(message, thread));
  }

  private receiveMessage(message: Message, status: ThreadStatus): void {
    if (!this.threads.findThread(status.id)) return void this.threads.fetchTask.run();
    this.threads.applyStatus(status);
    this.applyMessage(message);
    void this.receiptTask.run();
  }

  private readonly applyMessage = (message: Message): void => {
    this.threads.applyMessage(message);
    void this.histories.openHistory(message.threadId).addMessage(message);
  };

  /** A message whose acknowledgement was lost can also come back through its history. */
  private dequeueMessages(storedMessages: readonly Message[]): void {
    const isStored = ({ senderId, clientId }: UnsentMessage): boolean =>
      storedMessages.some((stored) => stored.senderId === senderId && stored.clientId === clientId);
    this.queue.removeMessages(isStored).catch(this.context.reportError);
  }

  /** Removes what belongs to inaccessible threads, and fetches the messages missed while away. */
  private async reconcileThreads(threads: readonly LocalThread[]): Promise<void> {
    const threadIds = new Set(threads.map(({ id }) => id));
    const isCoach = this.context.profile.getUser().role === 'coach';
    await this.histories.retainThreads(threadIds);
    await this.drafts.retainThreads(threadIds);
    if (isCoach) await this.queue.removeMessages(({ threadId }) => !threadIds.has(threadId));

    for (const { id, unreadCoach } of threads) {
      const isPrefetched = !isCoach || unreadCoach > 0 || this.histories.isOpen(id);
      if (!isPrefetched) continue;
      const history = this.histories.openHistory(id);
      await history.reconcileMessages(() => this.threads.findThread(id)?.lastMessage);
    }
    void this.receiptTask.run();
  }
}
