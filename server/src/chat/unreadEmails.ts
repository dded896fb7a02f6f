import { getFirstName } from '@core/accounts/profile';
import type { ChatRole } from '@core/chat/schemas';

import type { ServerContext } from '../context';
import { runTransaction } from '../db/database';
import { renderHtmlPage, renderLinkButton, renderParagraph } from '../http/htmlPage';
import { composeEmail } from '../mail/composeEmail';

interface DueEmail {
  threadId: string;
  lastSequence: number;
  role: ChatRole;
  emailAddress: string;
  senderName: string;
}

const APP_LINKS = { member: 'sorrel://chat', coach: 'sorrel://inbox' };

function buildDueEmailSql(role: ChatRole, senderRole: ChatRole): string {
  return `
    select threads.id as "threadId", last_sequence as "lastSequence", ${role}.role,
      ${role}.email as "emailAddress", ${senderRole}.name as "senderName"
    from chat_threads threads
    join users member on member.id = threads.member_id and member.coach_id = threads.coach_id
    join users coach on coach.id = threads.coach_id
    where unread_${role} > 0 and ${role}.is_unread_email_enabled and ${role}.suspended_at is null
      and member.deleted_at is null and coach.deleted_at is null
      and exists (
        select from chat_messages
        where thread_id = threads.id and sender_id = ${senderRole}.id
          and sequence > greatest(${role}_read_sequence, ${role}_emailed_sequence)
          and sent_at <= now() - interval '1 hour')`;
}

const DUE_EMAILS_SQL = `
  ${buildDueEmailSql('member', 'coach')} union all ${buildDueEmailSql('coach', 'member')}`;

async function sendUnreadEmail(
  { configuration, database, mailer }: ServerContext,
  { threadId, lastSequence, role, emailAddress, senderName }: DueEmail,
): Promise<void> {
  await mailer.sendEmail(
    composeEmail({
      to: emailAddress,
      subject: 'You have a new message in Sorrel',
      introduction: `${getFirstName(senderName)} wrote to you. Open Sorrel to read it.`,
      action: { label: 'Read it in Sorrel', url: `${configuration.publicUrl}/open-chat/${role}` },
      footnote: "You can turn these emails off in Sorrel's settings.",
    }),
  );
  await database.$client.query(
    `update chat_threads set ${role}_emailed_sequence = $2 where id = $1`,
    [threadId, lastSequence],
  );
}

/**
 * Emails each recipient of a message that has been unread for an hour. One email covers all of the
 * thread's messages so far. A failed email stays due for the next run.
 */
export async function sendUnreadEmails(context: ServerContext): Promise<void> {
  await runTransaction(context.database, async ({ $client: client }) => {
    // A slow run can overlap the next one, which would select the same emails.
    await client.query("select pg_advisory_xact_lock(hashtext('send_unread_emails'))");
    const { rows } = await client.query<DueEmail>(DUE_EMAILS_SQL);
    for (const dueEmail of rows) {
      await sendUnreadEmail(context, dueEmail).catch((err: Error) =>
        context.logger.warn({ err }, 'Unread-message email failed'),
      );
    }
  });
}

/** Mail apps do not follow the app's URL scheme, so the email links to this page. */
export function renderOpenChatPage(role: ChatRole): string {
  return renderHtmlPage(
    'Read your message',
    renderParagraph('Your messages are in the Sorrel app on your phone.') +
      renderLinkButton('Open Sorrel', APP_LINKS[role]),
  );
}
