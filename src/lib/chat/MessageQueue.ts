import { createStore } from 'zustand/vanilla';

import { type Message, sendRequestSchema } from '@core/chat/schemas';
import { convertZodError } from '@core/common/api';

import type { AccountContext } from '../accounts/AccountContext';
import { getServerTimeMs } from '../api/httpClient';
import { AppError } from '../errors';
import type { MediaModule } from '../media/mediaModule';

const KEY_PREFIX = 'chat:queue:';

type MessageContent = Pick<Message, 'text' | 'imagePath' | 'workoutLogId' | 'workout'>;

/** A message that the server has not acknowledged. Its `imagePath` is a local path. */
export interface UnsentMessage extends Omit<Message, 'id' | 'sequence' | 'state'> {
  state: 'queued' | 'failed';
  /** Orders the queue, independently of the device's clock. */
  position: number;
  failureCount: number;
  /** The code of the latest failure. */
  errorCode: string | null;
}

function createClientId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

/** The unsent messages of all threads, oldest first. Each is stored under a key of its own. */
export class MessageQueue {
  readonly state = createStore<readonly UnsentMessage[]>()(() => []);
  private nextPosition = 0;

  constructor(
    private readonly context: AccountContext,
    private readonly media: MediaModule,
  ) {}

  async load(): Promise<void> {
    const { storage } = this.context;
    const messages = (await storage.readValues<UnsentMessage>(await storage.listKeys(KEY_PREFIX)))
      .filter((message) => message !== undefined)
      .sort((left, right) => left.position - right.position);
    this.nextPosition = (messages.at(-1)?.position ?? 0) + 1;
    this.state.setState(messages, true);
  }

  listMessages(): readonly UnsentMessage[] {
    return this.state.getState();
  }

  findNextQueued(): UnsentMessage | undefined {
    return this.listMessages().find(({ state }) => state === 'queued');
  }

  /** Resolves once the message is stored. A `clientId` from the queue moves its message to the end. */
  async enqueueMessage(
    threadId: string,
    { text, imagePath, workoutLogId, workout }: MessageContent,
    clientId = createClientId(),
  ): Promise<void> {
    const { connection, storage, userId } = this.context;
    const message: UnsentMessage = {
      threadId,
      clientId,
      text: text?.trim() || null,
      imagePath,
      workoutLogId,
      workout,
      senderId: userId,
      sentAt: new Date(getServerTimeMs(connection)).toISOString(),
      state: 'queued',
      position: this.nextPosition++,
      failureCount: 0,
      errorCode: null,
    };
    const { error } = sendRequestSchema.safeParse(message);
    if (error) throw new AppError(convertZodError(error));
    await storage.writeValue(KEY_PREFIX + clientId, message);
    const otherMessages = this.listMessages().filter((other) => other.clientId !== clientId);
    this.state.setState([...otherMessages, message], true);
  }

  /** Does nothing if `message` has left the queue. */
  async updateMessage(message: UnsentMessage, fields: Partial<UnsentMessage>): Promise<void> {
    if (!this.listMessages().includes(message)) return;
    const updatedMessage = { ...message, ...fields };
    this.state.setState(
      this.listMessages().map((other) => (other === message ? updatedMessage : other)),
      true,
    );
    await this.context.storage.writeValue(KEY_PREFIX + message.clientId, updatedMessage);
  }

  /** Updates the state at once, and then removes the stored copies and their images. */
  async removeMessages(isRemoved: (message: UnsentMessage) => boolean): Promise<void> {
    const removedMessages = this.listMessages().filter(isRemoved);
    if (removedMessages.length === 0) return;
    this.state.setState(
      this.listMessages().filter((message) => !isRemoved(message)),
      true,
    );
    for (const { clientId, imagePath } of removedMessages) {
      await this.context.storage.removeValues([KEY_PREFIX + clientId]);
      if (imagePath) await this.media.discardImage(imagePath);
    }
  }
}
