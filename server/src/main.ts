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
  const { app } = await createServer({ configuration, mailer, logger });
  closeOnSignal(async () => {
    await app.close();
    await mailer.waitForDeliveries();
  });
  await app.listen({ host: configuration.host, port: configuration.port });
}

main().catch(exitWithError);
