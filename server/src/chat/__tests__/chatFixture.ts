import { it as serverIt } from '@dev/testing/serverFixture';
import { fetchThread } from '@dev/testing/testChat';
import { connectSocket, type TestUser } from '@dev/testing/testUsers';

import type { AppSocket } from '@/services/socket';

interface ChatFixtures {
  /** The thread of `member` and `coach`. */
  threadId: string;
  openSocket: (user: TestUser) => Promise<AppSocket>;
}

export const it = serverIt.extend<ChatFixtures>({
  threadId: async ({ member }, provide) => provide((await fetchThread(member)).id),
  async openSocket({ server }, provide) {
    const sockets: AppSocket[] = [];
    await provide(async (user) => {
      const socket = await connectSocket(server, user);
      sockets.push(socket);
      return socket;
    });
    sockets.forEach((socket) => socket.disconnect());
  },
});

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
