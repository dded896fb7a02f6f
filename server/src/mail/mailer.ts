import nodemailer from 'nodemailer';

import { PendingOperations } from '../PendingOperations';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendEmail: (email: Email) => Promise<void>;
  /** Rejects when the mail server is unreachable. */
  verifyConnection: () => Promise<void>;
}

interface SmtpMailer extends Mailer {
  /** Resolves once each email that is being sent has been accepted or has failed. */
  waitForDeliveries: () => Promise<void>;
}

const CONNECTION_TIMEOUT_MS = 8000;
const IDLE_TIMEOUT_MS = 20_000;

export function createSmtpMailer(smtpUrl: string, from: string): SmtpMailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: IDLE_TIMEOUT_MS,
  });
  const deliveries = new PendingOperations();
  return {
    async sendEmail(email) {
      await deliveries.trackOperation(transport.sendMail({ ...email, from }));
    },
    async verifyConnection() {
      await transport.verify();
    },
    waitForDeliveries: () => deliveries.waitUntilIdle(),
  };
}
