import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import {
  type CollectionName,
  type Edit,
  type RecordOf,
  selectRecords,
} from '@core/sync/collections';
import type { Mutation, MutationResult } from '@core/sync/protocol';
import { hashPassword } from '@server/accounts/passwords';
import { startSession } from '@server/accounts/sessions';
import { insertUser, type NewUser } from '@server/accounts/users';
import { assignCoach } from '@server/admin/assignCoach';
import { saveRecords } from '@server/sync/applyMutations';
import { runMemberTransaction } from '@server/sync/memberTransaction';

import { type AppSocket, createSocket } from '@/services/socket';

import type { DevServer } from '../startDevServer';
import { createUser } from './fixtures';

const TEST_PASSWORD = 'test-password';
const testPasswordHash = hashPassword(TEST_PASSWORD);

export interface TestUser {
  id: string;
  name: string;
  email: string;
  password: string;
  accessToken: string;
  refreshToken: string;
  /** An authenticated client that resolves for every status. */
  api: AxiosInstance;
}

async function createTestUser(
  { context, url }: DevServer,
  { coachId, ...fields }: Omit<NewUser, 'email'>,
): Promise<TestUser> {
  const { birthDate, heightCm, timezone, createdAt } = createUser();
  const { id, name, email } = await insertUser(context.database, {
    email: `${randomUUID()}@example.com`,
    isEmailVerified: true,
    passwordHash: await testPasswordHash,
    birthDate,
    heightCm,
    timezone,
    createdAt,
    ...fields,
  });
  if (coachId) await assignCoach(context, id, coachId);
  const { accessToken, refreshToken } = await startSession(context, id);
  const api = axios.create({
    baseURL: url,
    validateStatus: null,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  return { id, name, email, password: TEST_PASSWORD, accessToken, refreshToken, api };
}

export function createTestMember(
  server: DevServer,
  fields: Partial<NewUser> = {},
): Promise<TestUser> {
  return createTestUser(server, { role: 'member', name: 'Maya Torres', ...fields });
}

export function createTestCoach(
  server: DevServer,
  fields: Partial<NewUser> = {},
): Promise<TestUser> {
  return createTestUser(server, { role: 'coach', name: 'Dana Reyes', ...fields });
}

export function createTestAdmin(server: DevServer): Promise<TestUser> {
  return createTestUser(server, { role: 'admin', name: 'Alex Morgan' });
}

export async function pushMutations(
  { api }: TestUser,
  mutations: readonly Mutation[],
): Promise<MutationResult[]> {
  const { data } = await api.post(
    '/sync/push',
    { mutations },
    { validateStatus: (status) => status === 200 },
  );
  return data.results;
}

/** Returns the records of `collection` that `reader` may see of the member. */
export async function fetchRecords<Name extends CollectionName>(
  reader: TestUser,
  collection: Name,
  memberId: string = reader.id,
): Promise<RecordOf<Name>[]> {
  const { data } = await reader.api.get(`/members/${memberId}/records`, {
    validateStatus: (status) => status === 200,
  });
  return selectRecords(data.items, collection);
}

/** Stores records of any collection, as the server's own writers do. */
export async function insertRecords(
  { context }: Pick<DevServer, 'context'>,
  memberId: string,
  edits: readonly (Edit | Mutation)[],
): Promise<void> {
  await runMemberTransaction(context, memberId, (transaction) =>
    saveRecords(transaction, 'server', edits),
  );
}

export function connectSocket(
  { url }: Pick<DevServer, 'url'>,
  { accessToken }: Pick<TestUser, 'accessToken'>,
): Promise<AppSocket> {
  const socket = createSocket(url, () => accessToken);
  socket.io.reconnection(false);
  return new Promise((resolve, reject) => {
    socket
      .once('connect', () => resolve(socket))
      .once('connect_error', reject)
      .connect();
  });
}
