import { readConfiguration } from './configuration';
import { createServer } from './createServer';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { closeOnSignal, exitWithError } from './process';

async function main(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const { app } = await createServer({
    configuration,
    mailer: createSmtpMailer(configuration.smtpUrl, configuration.mailFrom),
    logger: createLogger(configuration.logLevel),
  });
  closeOnSignal(() => app.close());
  await app.listen({ host: configuration.host, port: configuration.port });
}

main().catch(exitWithError);
