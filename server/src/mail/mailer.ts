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

const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from });
    },
    async verifyConnection() {
      await transport.verify();
    },
  };
}
