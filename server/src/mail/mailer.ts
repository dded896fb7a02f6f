import nodemailer from 'nodemailer';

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
  const pendingDeliveries = new Set<Promise<unknown>>();
  return {
    async sendEmail(email) {
      const delivery = transport.sendMail({ ...email, from });
      pendingDeliveries.add(delivery);
      await delivery.finally(() => pendingDeliveries.delete(delivery));
    },
    async verifyConnection() {
      await transport.verify();
    },
    async waitForDeliveries() {
      await Promise.allSettled(pendingDeliveries);
    },
  };
}
