import { createLinkCode, LINK_LIFETIME_MIN } from '../accounts/linkCodes';
import { assertMailAvailable } from '../accounts/linkEmails';
import { findUserByEmail } from '../accounts/users';
import type { ServerContext } from '../context';
import { sendEmailInBackground } from '../mail/composeEmail';

/** Resolves in the same way whether or not `email` has an account. */
export async function requestDeletionLink(
  context: ServerContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  await context.attemptLimiter.countAttempt({ action: 'requestLink', ipAddress, account: email });
  await assertMailAvailable(context);
  const user = await findUserByEmail(context.database, email);
  if (!user || user.role === 'admin') return;

  const code = await createLinkCode(context.database, user.id, 'deleteAccount');
  sendEmailInBackground(context, {
    to: user.email,
    subject: 'Delete your Sorrel account',
    introduction: 'Open this link to see what goes, and to confirm.',
    action: {
      label: 'Continue',
      url: `${context.configuration.publicUrl}/account/delete/confirm?code=${code}`,
    },
    footnote: `The link works once, for ${LINK_LIFETIME_MIN} minutes. If you didn't ask for it, ignore this email and nothing changes.`,
  });
}
