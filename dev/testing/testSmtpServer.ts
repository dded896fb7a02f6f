import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';

export interface TestSmtpServer {
  url: string;
  /** The recipient of each accepted email. */
  recipients: string[];
  close: () => Promise<void>;
}

export async function startTestSmtpServer(): Promise<TestSmtpServer> {
  const recipients: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acceptEmail) {
      stream.resume().once('end', () => {
        recipients.push(...envelope.rcptTo.map(({ address }) => address));
        acceptEmail();
      });
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    recipients,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
