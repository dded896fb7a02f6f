import { expect, onTestFinished } from 'vitest';

import type { Configuration } from '@server/configuration';

import { createSocket } from '@/services/socket';

import { it as serverIt } from './serverFixture';
import { ServerProcess } from './ServerProcess';
import { TestDevice } from './TestDevice';
import { startTestSmtpServer, type TestSmtpServer } from './testSmtpServer';
import type { TestUser } from './testUsers';

interface ProcessFixtures {
  /** Receives the email of the child processes. */
  smtpServer: TestSmtpServer;
  /** Starts a child process, by default on the database and media directory of `server`. */
  startProcess: (overrides?: Partial<Configuration>) => Promise<ServerProcess>;
}

/** The server fixture's `it`, with child processes that are killed after the file's last test. */
export const it = serverIt.extend<ProcessFixtures>({
  smtpServer: [
    async ({}, provide) => {
      const smtpServer = await startTestSmtpServer();
      await provide(smtpServer);
      await smtpServer.close();
    },
    { scope: 'file' },
  ],
  startProcess: [
    async ({ server, smtpServer }, provide) => {
      const serverProcesses: ServerProcess[] = [];
      await provide((overrides) => {
        const configuration = { ...server.context.configuration, ...overrides };
        const serverProcess = new ServerProcess(configuration, smtpServer.url);
        serverProcesses.push(serverProcess);
        return serverProcess.start();
      });
      await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
    },
    { scope: 'file' },
  ],
});

/** Returns a signed-in phone with a connected socket. It is closed when the test ends. */
export async function connectDevice({ url }: { url: string }, user: TestUser): Promise<TestDevice> {
  const device = await new TestDevice(url, { createSocket }).signIn(user);
  onTestFinished(() => device.close());
  await expect.poll(() => device.account.socket.connected).toBe(true);
  await device.account.refresh();
  return device;
}

/** Returns the texts that `device` shows in its first thread, oldest first. */
export function listLoadedTexts({ account: { chat } }: TestDevice): (string | null)[] {
  const [thread] = chat.threads.listThreads();
  const messages = thread ? chat.histories.openHistory(thread.id).state.getState().messages : [];
  return messages.map(({ text }) => text);
}
