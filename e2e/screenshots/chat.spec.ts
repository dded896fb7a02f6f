import { createMutation } from '@dev/testing/fixtures';
import { createMessageTexts, sendTestMessages } from '@dev/testing/testChat';
import { createTestCoach, pushMutations } from '@dev/testing/testUsers';
import { assignCoach } from '@server/admin/assignCoach';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { openClientThread, sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { choosePhoto } from '../support/media';
import { getButton, getField, getText, goOffline, goOnline, openTab } from '../support/phone';

test("the member's chat", async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('maya'));
  await openTab(page, 'Chat');
  await getText(page, /Look at that/).waitFor();
  await captureScreen(page, 'chat/thread');

  await goOffline(page);
  await sendMessage(page, 'Deal. Can we move Saturday to Sunday?');
  await captureScreen(page, 'chat/offline', { includesSmallPhone: true });

  await getButton(page, 'Add a photo').click();
  await choosePhoto(page);
  await getButton(page, 'Remove photo').waitFor();
  await getField(page, 'Message').fill('This is the bench at my gym. '.repeat(140));
  await captureScreen(page, 'chat/composer-too-long');

  await sendMessage(page, 'Is this the right bench?');
  await captureScreen(page, 'chat/photo');
});

test('a change of coach', async ({ openPhone, server, member, coach }) => {
  const page = await openPhone(member);
  await openTab(page, 'Chat');
  await getText(page, 'Say hello to Dana').waitFor();
  await captureScreen(page, 'chat/empty');

  await page.evaluate("globalThis.sorrelDeniedImageSources = ['camera']");
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'chat/camera-denied');
  await getButton(page, 'Open settings').click();

  await sendTestMessages(server, coach, ['It has been a joy to coach you. Ruth is wonderful.']);
  await getText(page, /a joy/).waitFor();
  await goOffline(page);
  await sendMessage(page, 'Can we move Saturday to Sunday?');
  await assignCoach(server.context, member.id, null);
  await goOnline(page);
  await getButton(page, /Messages with Dana/).waitFor();
  await captureScreen(page, 'chat/no-coach');

  const newCoach = await createTestCoach(server, { name: 'Ruth Adeyemi' });
  await assignCoach(server.context, member.id, newCoach.id);
  await getButton(page, 'Send to Ruth').waitFor();
  await captureScreen(page, 'chat/failed');

  await getButton(page, 'More options').click();
  await captureScreen(page, 'chat/menu');

  await getButton(page, /Messages with Dana/).click();
  await getText(page, /a joy/).waitFor();
  await captureScreen(page, 'chat/former-coach');
});

test("the coach's inbox", async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('dana', 'coach'));
  await openTab(page, 'Inbox');
  await getText(page, 'Aisha Khan').waitFor();
  await captureScreen(page, 'chat/inbox', { includesSmallPhone: true });

  await page.getByRole('searchbox', { name: 'Search by name' }).fill('ines');
  await openClientThread(page, 'Inés');
  await getText(page, 'Read').first().waitFor();
  await captureScreen(page, 'chat/client-thread', { includesSmallPhone: true });
});

test('a reply to a workout, and history offline', async ({ openPhone, server, member, coach }) => {
  await pushMutations(member, [createMutation('workoutLogs', { id: 'log', title: 'Morning run' })]);
  await sendTestMessages(server, member, createMessageTexts(40));
  const page = await openPhone(coach);
  await page.goto(`/thread/${member.id}?workoutLogId=log`);
  await getText(page, /Morning run/).waitFor();
  await getText(page, 'Message 40').hover();
  await goOffline(page);
  await captureScreen(page, 'chat/workout-reply');

  await page.mouse.wheel(0, -5000);
  await getButton(page, 'Go to the latest message').waitFor();
  await captureScreen(page, 'chat/history-offline');
  await expect(getText(page, "Earlier messages didn't load.")).toBeInViewport();

  await sendMessage(page, 'Lovely pace.');
  await expect(getText(page, 'Waiting to send')).toBeInViewport();
  await getButton(page, 'Back').click();
  await openTab(page, 'Inbox');
  await captureScreen(page, 'chat/inbox-offline');
});

test('a coach without clients', async ({ openPhone, coach }) => {
  const page = await openPhone(coach);
  await openTab(page, 'Inbox');
  await getText(page, 'No conversations yet').waitFor();
  await captureScreen(page, 'chat/inbox-empty');

  await page.goto('/thread/unknown');
  await getText(page, "This chat isn't available").waitFor();
  await captureScreen(page, 'chat/unavailable');
});
