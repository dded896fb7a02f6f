import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import axios, { type AxiosInstance } from 'axios';

import type { Configuration } from '@server/configuration';
import type { ServerDependencies } from '@server/context';
import { createLogger } from '@server/logger';
import type { Email } from '@server/mail/mailer';

import { createTemporaryDatabase, dropDatabase } from '../database';
import { type DevServer, startDevServer } from '../startDevServer';

export interface TestServer extends DevServer {
  /** An unauthenticated client that resolves for every status. */
  api: AxiosInstance;
  sentEmails: Email[];
}

type TestServerOptions = Partial<Configuration> &
  Partial<Pick<ServerDependencies, 'mailer' | 'logger'>>;

/** Otherwise a test's result would depend on whether a recurring job is due while it runs. */
async function removeSchedules({ context: { jobs } }: DevServer): Promise<void> {
  for (const { name } of await jobs.getSchedules()) await jobs.unschedule(name);
  for (const { name } of await jobs.getQueues()) await jobs.purgeQueue(name);
}

/** Starts a server on a loopback port, with a database and a media directory that `close` removes. */
export async function startTestServer({
  mailer,
  logger,
  ...configuration
}: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'sorrel-media-'));
  const sentEmails: Email[] = [];

  const server = await startDevServer({
    host: '127.0.0.1',
    publicHostname: '127.0.0.1',
    port: 0,
    configuration: { databaseUrl, mediaDirectory, ...configuration },
    logger: logger ?? createLogger('error'),
    mailer: mailer ?? {
      sendEmail: async (email) => void sentEmails.push(email),
      verifyConnection: async () => undefined,
    },
  }).catch(async (error: unknown) => {
    await dropDatabase(databaseUrl);
    throw error;
  });
  await removeSchedules(server);

  return {
    ...server,
    api: axios.create({ baseURL: server.url, validateStatus: null }),
    sentEmails,
    async close() {
      await server.close();
      await Promise.all([dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true })]);
    },
  };
}

/** Returns the link in the latest email to `address`. */
export function getEmailedLink(
  { sentEmails }: Pick<TestServer, 'sentEmails'>,
  address: string,
): URL {
  const [link] = sentEmails.findLast(({ to }) => to === address)?.text.match(/http\S+/) ?? [];
  if (!link) throw new Error(`No email with a link was sent to ${address}`);
  return new URL(link);
}
