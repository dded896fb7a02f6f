import { eq } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';

import { MINUTE_MS } from '@core/common/dates';
import { fetchThread, sendTestMessages } from '@dev/testing/testChat';
import { getEmailedLink } from '@dev/testing/testServer';

import { assignCoach } from '../../admin/assignCoach';
import { chatMessages } from '../tables';
import { sendUnreadEmails } from '../unreadEmails';
import { it } from './chatFixture';

async function sendBackdatedMessages(server, sender, ageMin = 61) {
  await sendTestMessages(server, sender, ['How is the knee?', 'Any knee pain?']);
  await server.context.database
    .update(chatMessages)
    .set({ sentAt: new Date(Date.now() - ageMin * MINUTE_MS).toISOString() })
    .where(eq(chatMessages.threadId, (await fetchThread(sender)).id));
}

async function runJobAndListEmails(server, recipient) {
  await sendUnreadEmails(server.context);
  return server.sentEmails.filter(({ to }) => to === recipient.email);
}

describe('sendUnreadEmails', () => {
  it('sends one email, however often it runs', async ({ server, member, coach }) => {
    await sendBackdatedMessages(server, coach);

    await Promise.all([sendUnreadEmails(server.context), sendUnreadEmails(server.context)]);

    expect(await runJobAndListEmails(server, member)).toHaveLength(1);
  });

  it("omits the message's text", async ({ server, member, coach }) => {
    await sendBackdatedMessages(server, member);

    const [email] = await runJobAndListEmails(server, coach);

    expect(email.text).toContain('Maya wrote to you.');
    expect(JSON.stringify(email)).not.toContain('knee');
  });

  it('links to a page that opens Chat', async ({ server, member, coach }) => {
    await sendBackdatedMessages(server, coach);
    await sendUnreadEmails(server.context);

    const { data } = await server.api.get(getEmailedLink(server, member.email).pathname);

    expect(data).toContain('sorrel://chat');
  });

  it('skips a message that is 59 minutes old', async ({ server, member, coach }) => {
    await sendBackdatedMessages(server, coach, 59);

    expect(await runJobAndListEmails(server, member)).toEqual([]);
  });

  it('skips a read message', async ({ server, member, coach, threadId, openSocket }) => {
    await sendBackdatedMessages(server, coach);
    await (await openSocket(member)).emitWithAck('message:read', { threadId });

    expect(await runJobAndListEmails(server, member)).toEqual([]);
  });

  it('skips a recipient who turned the email off', async ({ server, member, coach }) => {
    await member.api.patch('/me', { isUnreadEmailEnabled: false });
    await sendBackdatedMessages(server, coach);

    expect(await runJobAndListEmails(server, member)).toEqual([]);
  });

  it('skips a former coach', async ({ server, member, coach }) => {
    await sendBackdatedMessages(server, member);
    await assignCoach(server.context, member.id, null);

    expect(await runJobAndListEmails(server, coach)).toEqual([]);
  });

  it('retries an email that the mail server refused', async ({ server, member, coach }) => {
    await sendBackdatedMessages(server, coach);
    vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValueOnce(new Error('SMTP failure'));
    await sendUnreadEmails(server.context);

    expect(await runJobAndListEmails(server, member)).toHaveLength(1);
  });
});
