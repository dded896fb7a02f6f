import { randomUUID } from 'node:crypto';

import type { Message, SendRequest, Thread } from '@core/chat/schemas';

import type { DevServer } from '../startDevServer';
import { connectSocket, type TestUser } from './testUsers';

type ChatServer = Pick<DevServer, 'url'>;

/** Returns the user's first thread, which for a member is the one with her current coach. */
export async function fetchThread({ api }: TestUser): Promise<Thread> {
  return (await api.get('/threads')).data.items[0];
}

/** Reads every page of the user's first thread. Returns the oldest message first. */
export async function fetchMessages(user: TestUser): Promise<Message[]> {
  const { id } = await fetchThread(user);
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await user.api.get(`/threads/${id}/messages`, { params: { cursor } });
    messages.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return messages.reverse();
}

/** Returns the texts "Message 1" to "Message `count`". */
export function createMessageTexts(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}

/** Sends to the sender's first thread, over a socket of its own. A string is a message's text. */
export async function sendTestMessages(
  server: ChatServer,
  sender: TestUser,
  contents: readonly (string | Partial<SendRequest>)[],
): Promise<void> {
  const { id: threadId } = await fetchThread(sender);
  const socket = await connectSocket(server, sender);
  try {
    for (const content of contents) {
      const fields = typeof content === 'string' ? { text: content } : content;
      const request = { threadId, clientId: randomUUID(), ...fields };
      const { error } = await socket.emitWithAck('message:send', request);
      if (error) throw new Error(`The server refused a test message: ${error.message}`);
    }
  } finally {
    socket.disconnect();
  }
}
