import escapeHtml from 'escape-html';

import { renderHtmlPage, renderLinkButton, renderParagraph } from '../http/htmlPage';

const DELETION_SUMMARY = renderParagraph(
  'This removes your profile, workouts, food, habits, measurements, goals, check-ins, cycle log, photos, chats, posts and connected devices. Nobody can see them from that moment, and they are erased from our server within a day.',
);

const FAILURE_MESSAGES: Record<string, string> = {
  validation_failed: 'Enter an email address like name@example.com.',
  invalid_link: 'The link has expired or was already used.',
  rate_limited: "That's a lot of tries. Wait a few minutes, then try again.",
  mail_unavailable: "We can't send email right now. Try again later.",
  coach_has_clients: 'Ask your admin to move your clients to another coach first.',
  deletion_needs_admin: "Your account can't be deleted yet. Ask your admin for help.",
};

export function renderRequestPage(): string {
  return renderHtmlPage(
    'Delete your account',
    `${DELETION_SUMMARY}
    <form method="post">
      <label>Email<input name="email" type="email" autocomplete="email" required></label>
      <button class="button">Email me a link</button>
    </form>`,
  );
}

export function renderLinkSentPage(email: string): string {
  return renderHtmlPage(
    'Check your email',
    renderParagraph(
      `If ${email} has an account, a link is on its way. Nothing is deleted until you confirm there.`,
    ),
  );
}

export function renderConfirmationPage(code: string): string {
  return renderHtmlPage(
    'Delete your account for good?',
    `${DELETION_SUMMARY}${renderParagraph("This can't be undone.")}
    <form method="post">
      <input name="code" type="hidden" value="${escapeHtml(code)}">
      <button class="button">Delete my account</button>
    </form>`,
  );
}

export function renderDeletedPage(): string {
  return renderHtmlPage(
    'Your account is deleted',
    renderParagraph(
      'Uninstall Sorrel to remove what is still stored on your phone. Thank you for training with us.',
    ),
  );
}

export function renderFailurePage(errorCode: string): string {
  return renderHtmlPage(
    "That didn't work",
    renderParagraph(FAILURE_MESSAGES[errorCode] ?? 'Something went wrong on our side.') +
      renderLinkButton('Start again', '/account/delete'),
  );
}
