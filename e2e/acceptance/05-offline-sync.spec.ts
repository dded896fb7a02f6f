import { fetchMessages } from '@dev/testing/testChat';
import { fetchRecords } from '@dev/testing/testUsers';

import { sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, goOffline, goOnline, openTab } from '../support/phone';

test('a meal and a message are pending offline, and sync once online', async ({
  openPhone,
  member,
  coach,
}) => {
  const page = await openPhone(member);
  await openTab(page, 'Chat');
  await getField(page, 'Message').waitFor();
  await goOffline(page);

  await sendMessage(page, 'Lunch is logged');
  await expect(getText(page, 'Waiting to send')).toBeVisible();
  await openTab(page, 'Today');
  await getButton(page, 'Log food').click();
  await getButton(page, 'Enter it').click();
  await getField(page, 'Name').fill('Lentil curry');
  await getField(page, 'Calories').fill('430');
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await openTab(page, 'Food');
  await expect(getText(page, 'Pending')).toBeVisible();
  expect(await fetchMessages(coach)).toEqual([]);

  await goOnline(page);

  await expect(getText(page, 'Pending')).toBeHidden();
  await openTab(page, 'Chat');
  await expect(getText(page, 'Sent')).toBeVisible();
  expect(await fetchRecords(member, 'mealEntries')).toMatchObject([{ name: 'Lentil curry' }]);
  expect(await fetchMessages(coach)).toMatchObject([{ text: 'Lunch is logged' }]);
});
