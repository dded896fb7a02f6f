import { readConfiguration } from './configuration';
import { createServer } from './createServer';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { prepareMediaDirectory } from './media/prepareMediaDirectory';
import { closeOnSignal, exitWithError } from './process';

async function main(): Promise<void> {
  const configuration = readConfiguration(process.env);
  await prepareMediaDirectory(configuration.mediaDirectory);
  const mailer = createSmtpMailer(configuration.smtpUrl, configuration.mailFrom);
  const logger = createLogger(configuration.logLevel);
  // pg-boss 10 does not await the statement that ends a job, which rejects in a database outage.
  process.on('unhandledRejection', (err) => logger.error({ err }, 'Unhandled rejection'));
  const { app } = await createServer({ configuration, mailer, logger });
  closeOnSignal(async () => {
    await app.close();
    await mailer.waitForDeliveries();
  });
  await app.listen({ host: configuration.host, port: configuration.port });
}

main().catch(exitWithError);
