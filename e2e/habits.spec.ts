import { createHabitHistory } from '@dev/testing/testHabits';
import { fetchRecords, insertRecords } from '@dev/testing/testUsers';

import { expect, test } from './support/fixtures';
import { getButton, getField, getText, pickValue } from './support/phone';

test('checking a habit takes one tap from Today', async ({ openPhone, server, member }) => {
  await insertRecords(server, member.id, createHabitHistory(0, { memberId: member.id }));
  const page = await openPhone(member);

  await page.getByRole('checkbox', { name: 'Walk' }).tap();

  await expect(getText(page, '1 of 1')).toBeVisible();
  await expect.poll(() => fetchRecords(member, 'habitChecks')).toMatchObject([{ done: true }]);
});

test('a member creates a weekday habit with a reminder', async ({ openPhone, member }) => {
  const page = await openPhone(member);

  await getText(page, 'No habits yet').click();
  await getField(page, 'Habit').fill('Read');
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await pickValue(page, 'Reminder', '20:00');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => fetchRecords(member, 'habits'))
    .toMatchObject([{ title: 'Read', schedule: [1, 2, 3, 4, 5], reminderTime: '20:00' }]);
});
