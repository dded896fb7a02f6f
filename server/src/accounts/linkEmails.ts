import type { Role } from '@core/accounts/schemas';

import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import { sendEmailInBackground } from '../mail/composeEmail';
import { createLinkCode, LINK_LIFETIME_MIN } from './linkCodes';

const LINK_EMAILS = {
  signIn: {
    subject: 'Sign in to Sorrel',
    introduction: 'Open this link on your phone to sign in.',
    label: 'Sign in',
  },
  verifyEmail: {
    subject: 'Welcome to Sorrel',
    introduction: 'Open this link on your phone to confirm your email address.',
    label: 'Confirm my email',
  },
  resetPassword: {
    subject: 'Choose a new Sorrel password',
    introduction: 'Open this link to choose a new password.',
    label: 'Choose a password',
  },
  inviteCoach: {
    subject: 'Your Sorrel coach account is ready',
    introduction:
      'Install Sorrel, then open this link on your phone to choose a password. If it has expired, tap "Email me a link" in the app.',
    label: 'Choose a password',
  },
};

type SignInLinkPurpose = keyof typeof LINK_EMAILS;
export const SIGN_IN_LINK_PURPOSES = Object.keys(LINK_EMAILS) as SignInLinkPurpose[];

/** Call before looking up an account, so that an outage gives every address one response. */
export async function assertMailAvailable({ mailer, logger }: ServerContext): Promise<void> {
  await mailer.verifyConnection().catch((err: Error) => {
    logger.error({ err }, 'SMTP connection failed');
    throw new RequestError(503, {
      code: 'mail_unavailable',
      message: 'The SMTP server is unreachable',
    });
  });
}

/** An admin resets her password in the console. The fragment keeps `code` out of access logs. */
function buildLinkPath(code: string, role: Role, purpose: SignInLinkPurpose): string {
  return role === 'admin' && purpose === 'resetPassword'
    ? `/console/reset-password#${code}`
    : `/auth/link?code=${code}`;
}

export async function sendSignInLink(
  context: ServerContext,
  user: { id: string; email: string; role: Role },
  purpose: SignInLinkPurpose,
): Promise<void> {
  const { subject, introduction, label } = LINK_EMAILS[purpose];
  const code = await createLinkCode(context.database, user.id, purpose);
  sendEmailInBackground(context, {
    to: user.email,
    subject,
    introduction,
    action: {
      label,
      url: context.configuration.publicUrl + buildLinkPath(code, user.role, purpose),
    },
    footnote: `The link works once, for ${LINK_LIFETIME_MIN} minutes. If you weren't expecting it, you can ignore this email.`,
  });
}
