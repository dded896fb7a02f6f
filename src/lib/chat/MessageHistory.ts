import { createStore } from 'zustand/vanilla';

import { type Message, MESSAGE_PAGE_SIZE } from '@core/chat/schemas';
import type { ListResponse } from '@core/common/api';

import type { AccountContext } from '../accounts/AccountContext';
import { RetryingTask } from '../sync/RetryingTask';
import { findGapEnd, hasEarlierMessages, mergeMessages, mergePage } from './messageSequences';

export const HISTORY_KEY_PREFIX = 'chat:messages:';
const CACHED_MESSAGE_COUNT = 2 * MESSAGE_PAGE_SIZE;

export interface HistoryState {
  /** Oldest first. */
  messages: readonly Message[];
  isCacheLoaded: boolean;
  /** The failure of the latest request, or null. */
  error: unknown;
}

/** The loaded messages of one thread. The latest of them are cached for offline reading. */
export class MessageHistory {
  readonly state = createStore<HistoryState>()(() => ({
    messages: [],
    isCacheLoaded: false,
    error: null,
  }));
  private readonly cacheLoad: Promise<void>;
  private readonly fetchTask: RetryingTask;
  private isEarlierPageRequested = false;
  private isStopped = false;

  constructor(
    private readonly context: AccountContext,
    private readonly threadId: string,
    private readonly onMessagesAdded: (messages: readonly Message[]) => void,
  ) {
    this.cacheLoad = this.loadCache();
    this.fetchTask = new RetryingTask(
      () => this.fetchPages(),
      (error) => {
        this.state.setState({ error });
        context.reportError(error);
      },
    );
  }

  /** Adds `message` at once. Resolves after an attempt to fetch any messages missing before it. */
  async addMessage(message: Message): Promise<void> {
    this.setMessages(mergeMessages(this.getMessages(), [message]), [message]);
    await this.fetchTask.run();
  }

  /** Reloads a history that contradicts the server, as it does after a backup is restored. */
  async reconcileMessages(getLastMessage: () => Message | null | undefined): Promise<void> {
    await this.cacheLoad;
    const lastMessage = getLastMessage();
    const isContradicted = this.getMessages().some(
      ({ id, sequence }) => sequence >= (lastMessage?.sequence ?? 0) && id !== lastMessage?.id,
    );
    if (isContradicted) this.setMessages([], []);
    if (lastMessage) await this.addMessage(lastMessage);
  }

  readonly fetchEarlierPage = (): Promise<boolean> => {
    this.isEarlierPageRequested = true;
    return this.fetchTask.run();
  };

  stop(): void {
    this.isStopped = true;
    this.fetchTask.stop();
  }

  private getMessages(): readonly Message[] {
    return this.state.getState().messages;
  }

  private async loadCache(): Promise<void> {
    const { reportError, storage } = this.context;
    const key = HISTORY_KEY_PREFIX + this.threadId;
    const cachedMessages = (await storage.readValue<Message[]>(key).catch(reportError)) ?? [];
    const messages = mergeMessages(cachedMessages, this.getMessages());
    this.state.setState({ messages, isCacheLoaded: true });
    this.onMessagesAdded(cachedMessages);
  }

  private async saveCache(): Promise<void> {
    await this.cacheLoad;
    if (this.isStopped) return;
    const latestMessages = this.getMessages().slice(-CACHED_MESSAGE_COUNT);
    await this.context.storage.writeValue(HISTORY_KEY_PREFIX + this.threadId, latestMessages);
  }

  private setMessages(messages: readonly Message[], addedMessages: readonly Message[]): void {
    this.state.setState({ messages });
    this.saveCache().catch(this.context.reportError);
    this.onMessagesAdded(addedMessages);
  }

  private findNextCursor(): number | undefined {
    const messages = this.getMessages();
    const needsEarlierPage =
      hasEarlierMessages(messages) &&
      (this.isEarlierPageRequested || messages.length < MESSAGE_PAGE_SIZE);
    return findGapEnd(messages) ?? (needsEarlierPage ? messages[0]?.sequence : undefined);
  }

  private async fetchPages(): Promise<void> {
    await this.cacheLoad;
    const url = `/threads/${this.threadId}/messages`;
    for (let cursor = this.findNextCursor(); cursor; cursor = this.findNextCursor()) {
      const { data } = await this.context.api.get<ListResponse<Message>>(url, {
        params: { cursor },
      });
      if (data.items[0]?.sequence !== cursor - 1)
        throw new Error(`The page before cursor ${cursor} lacks sequence ${cursor - 1}`);
      this.isEarlierPageRequested = false;
      this.setMessages(mergePage(this.getMessages(), data.items), data.items);
    }
    this.state.setState({ error: null });
  }
}
