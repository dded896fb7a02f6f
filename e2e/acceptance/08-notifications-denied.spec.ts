import { addDays } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { insertRecords } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { expect, test } from '../support/fixtures';
import { getText } from '../support/phone';
import { denyNotifications } from '../support/reminders';

test('with notifications denied, a scheduled workout is announced in the app and not by push', async ({
  openPhone,
  server,
  member,
}) => {
  await member.api.patch('/me', { workoutReminderTime: '00:00' });
  const page = await openPhone(member, { preparePage: denyNotifications });

  await insertRecords(server, member.id, [
    createMutation('planAssignments', { id: 'assignment', startDate: getToday() }),
    createMutation('scheduledWorkouts', { date: getToday() }),
    createMutation('scheduledWorkouts', { date: addDays(getToday(), 2), day: 3 }),
  ]);

  await expect(getText(page, 'Notifications are off, so reminders show here only.')).toBeVisible();
  await expect(getText(page, '0:00 reminder: Lower body strength')).toBeVisible();
  expect(await page.evaluate(() => sorrelReminders.pushGateway.listScheduled())).toEqual([]);
});
