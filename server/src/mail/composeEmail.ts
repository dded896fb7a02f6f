import type { ServerContext } from '../context';
import { renderHtmlPage, renderLinkButton, renderParagraph } from '../http/htmlPage';
import type { Email } from './mailer';

interface EmailContent {
  to: string;
  subject: string;
  introduction: string;
  action: { label: string; url: string };
  footnote: string;
}

/** Renders plain-text content as the text and HTML parts of an email. */
export function composeEmail({ to, subject, introduction, action, footnote }: EmailContent): Email {
  const bodyHtml =
    renderParagraph(introduction) +
    renderLinkButton(action.label, action.url) +
    renderParagraph(footnote);
  return {
    to,
    subject,
    text: [introduction, `${action.label}: ${action.url}`, footnote].join('\n\n'),
    html: renderHtmlPage(subject, bodyHtml),
  };
}

/** Does not wait for delivery, whose duration would reveal that an account exists. */
export function sendEmailInBackground(
  { mailer, logger }: ServerContext,
  content: EmailContent,
): void {
  mailer
    .sendEmail(composeEmail(content))
    .catch((err: Error) => logger.error({ err }, 'Email delivery failed'));
}
