import { createMutation } from '@dev/testing/fixtures';
import { createMessageTexts, fetchMessages, sendTestMessages } from '@dev/testing/testChat';
import { createTestCoach, createTestMember, pushMutations } from '@dev/testing/testUsers';
import { assignCoach } from '@server/admin/assignCoach';

import { openClientThread, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { choosePhoto } from './support/media';
import {
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openTab,
  restartApp,
} from './support/phone';

test('a message is sent, delivered and read', async ({ openPhone, member, coach }) => {
  const page = await openPhone(member);
  await openTab(page, 'Chat');
  await sendMessage(page, 'Can we move Saturday?');
  await expect(getText(page, 'Sent')).toBeVisible();

  const coachPage = await openPhone(coach);
  await expect(coachPage.getByRole('tab', { name: 'Inbox, 1 new' })).toBeVisible();
  await expect(getText(page, 'Delivered')).toBeVisible();

  await openClientThread(coachPage, member.name);
  await expect(getText(page, 'Read')).toBeVisible();
  await getButton(coachPage, 'Back').click();
  await expect(coachPage.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a message stays unread while Chat is behind another tab', async ({
  openPhone,
  server,
  member,
  coach,
}) => {
  await sendTestMessages(server, coach, createMessageTexts(25));
  const page = await openPhone(member);
  await openTab(page, 'Chat');
  await getText(page, 'Message 25').waitFor();
  await openTab(page, 'Today');

  await sendTestMessages(server, coach, ['How was it?']);

  await page.getByRole('tab', { name: 'Chat, 1 new' }).click();
  await expect(getText(page, 'How was it?')).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('Chat opens without a restart when a coach is assigned', async ({
  openPhone,
  server,
  coach,
}) => {
  const member = await createTestMember(server);
  const page = await openPhone(member);
  await openTab(page, 'Chat');
  await expect(getText(page, 'Chat opens with your coach')).toBeVisible();

  await assignCoach(server.context, member.id, coach.id);

  await expect(getText(page, 'Say hello to Dana')).toBeVisible();
  await openTab(page, 'Today');
  await expect(getText(page, 'Waiting for coach')).toBeHidden();
});

test('a photo queued offline survives a restart and opens for the coach', async ({
  openPhone,
  member,
  coach,
}) => {
  const page = await openPhone(member);
  await openTab(page, 'Chat');
  await getButton(page, 'Add a photo').click();
  await goOffline(page);
  await choosePhoto(page);
  await getButton(page, 'Send').click();
  await getText(page, 'Waiting to send').waitFor();
  await restartApp(page);
  await goOnline(page);

  const coachPage = await openPhone(coach);
  await openClientThread(coachPage, member.name);
  await getButton(coachPage, 'Open photo').click();

  await expect(coachPage.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 600);
});

test('history pages back and holds its position', async ({ openPhone, server, member, coach }) => {
  await sendTestMessages(server, coach, createMessageTexts(100));
  const page = await openPhone(member);
  await openTab(page, 'Chat');
  await expect(getText(page, 'Message 100')).toBeInViewport();

  await getText(page, 'Message 100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(getText(page, 'Message 1')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 20_000 });

  await sendTestMessages(server, coach, ['Still there?']);
  await expect(page.getByRole('tab', { name: 'Chat, 1 new' })).toBeVisible();
  await expect(getText(page, 'Message 1')).toBeInViewport();

  await getButton(page, 'Go to the latest message').click();
  await expect(getText(page, 'Still there?')).toBeInViewport();
});

test("the coach's reply to a workout opens the log for both", async ({
  openPhone,
  member,
  coach,
}) => {
  await pushMutations(member, [createMutation('workoutLogs', { id: 'log', title: 'Legs' })]);
  const coachPage = await openPhone(coach);
  await coachPage.goto(`/thread/${member.id}?workoutLogId=log`);
  await getText(coachPage, 'Legs · 45 min').waitFor();
  await sendMessage(coachPage, 'Strong work');
  await getButton(coachPage, /Legs · 45 min/).click();
  await expect(coachPage).toHaveURL(`/clients/${member.id}/workout-log/log`);

  const page = await openPhone(member);
  await openTab(page, 'Chat');
  await getButton(page, /Legs · 45 min/).click();

  await expect(page).toHaveURL('/workout-log/log');
});

test('a message that missed the former coach can go to the new one', async ({
  openPhone,
  server,
  member,
}) => {
  const newCoach = await createTestCoach(server, { name: 'Ruth Adeyemi' });
  const page = await openPhone(member);
  await openTab(page, 'Chat');
  await getField(page, 'Message').waitFor();
  await goOffline(page);
  await sendMessage(page, 'Can we move Saturday?');
  await assignCoach(server.context, member.id, newCoach.id);
  await goOnline(page);

  await getButton(page, 'Send to Ruth').click();

  await expect(getText(page, 'Sent')).toBeVisible();
  expect(await fetchMessages(newCoach)).toMatchObject([{ text: 'Can we move Saturday?' }]);
});
