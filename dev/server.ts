import path from 'node:path';

import { createLogger } from '@server/logger';
import type { Mailer } from '@server/mail/mailer';
import { closeOnSignal, exitWithError } from '@server/process';

import { API_PORT, EXPO_PORT, getLanHostname } from './addresses';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { seedIfEmpty } from './seed';
import { startDevServer } from './startDevServer';

const terminalMailer: Mailer = {
  async sendEmail({ to, subject, text }) {
    console.log(`\nEmail to ${to}: ${subject}\n${text}`);
    const [, linkQuery] = /\/auth\/link(\?\S+)/.exec(text) ?? [];
    if (linkQuery)
      console.log(`In the browser preview: http://localhost:${EXPO_PORT}/open-link${linkQuery}\n`);
  },
  verifyConnection: async () => undefined,
};

async function main(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const mediaDirectory =
    process.env.MEDIA_DIRECTORY ?? path.join(__dirname, 'data', new URL(databaseUrl).pathname);
  const options = {
    publicHostname: getLanHostname(),
    configuration: { databaseUrl, mediaDirectory },
    mailer: terminalMailer,
    logger: createLogger('warn'),
  };

  // A private instance seeds first, so that `/health` answers only once the test logins exist.
  const seedingServer = await startDevServer({ ...options, host: '127.0.0.1', port: 0 });
  await seedIfEmpty(seedingServer);
  await seedingServer.close();

  const server = await startDevServer({ ...options, host: '0.0.0.0', port: API_PORT });
  closeOnSignal(server.close);
  console.log(`The API is ready at http://localhost:${API_PORT}`);
  process.send?.('ready');
}

main().catch(exitWithError);
