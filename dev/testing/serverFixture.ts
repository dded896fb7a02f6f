import { test } from 'vitest';

import { TestDevice } from './TestDevice';
import { startTestServer, type TestServer } from './testServer';
import { createTestAdmin, createTestCoach, createTestMember, type TestUser } from './testUsers';

interface ServerFixtures {
  /** Shared by the tests of one file. */
  server: TestServer;
  admin: TestUser;
  coach: TestUser;
  /** A client of `coach`. */
  member: TestUser;
  /** A phone on which `member` is signed in. */
  device: TestDevice;
}

/** Vitest's `it`, with a running server and new accounts for each test. */
export const it = test.extend<ServerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  admin: async ({ server }, provide) => provide(await createTestAdmin(server)),
  coach: async ({ server }, provide) => provide(await createTestCoach(server)),
  member: async ({ server, coach }, provide) =>
    provide(await createTestMember(server, { coachId: coach.id })),
  async device({ server, member }, provide) {
    const device = await new TestDevice(server.url).signIn(member);
    await provide(device);
    device.close();
  },
});
