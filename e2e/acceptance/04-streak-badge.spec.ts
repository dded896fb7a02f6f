import { createHabitHistory } from '@dev/testing/testHabits';
import { fetchRecords, insertRecords } from '@dev/testing/testUsers';

import { expect, test } from '../support/fixtures';
import { getButton, getText, goOffline, goOnline } from '../support/phone';

test('checking a habit on its seventh scheduled day earns one 7-day badge', async ({
  openPhone,
  server,
  member,
}) => {
  await insertRecords(server, member.id, createHabitHistory(6, { memberId: member.id }));
  const page = await openPhone(member);
  const checkbox = page.getByRole('checkbox', { name: 'Walk' });

  await checkbox.click();
  await expect(getText(page, '7-day streak')).toBeVisible();
  await getButton(page, 'Done').click();

  await goOffline(page);
  await checkbox.click();
  await expect(getText(page, '6 days')).toBeVisible();
  await checkbox.click();
  await expect(getText(page, '7 days')).toBeVisible();
  await goOnline(page);
  await expect(getText(page, 'Pending')).toBeHidden();

  await expect(getText(page, '7-day streak')).toBeHidden();
  expect(await fetchRecords(member, 'badges')).toMatchObject([{ kind: 'streak7' }]);
});
