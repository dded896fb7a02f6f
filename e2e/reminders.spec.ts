import dayjs from 'dayjs';

import { addDays } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { insertRecords } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { expect, test } from './support/fixtures';
import { getText } from './support/phone';

test.beforeEach(async ({ server, member }) => {
  const date = addDays(getToday(), 1);
  await insertRecords(server, member.id, [
    createMutation('planAssignments', { id: 'assignment', startDate: date }),
    createMutation('scheduledWorkouts', { date }),
  ]);
});

test('Today shows the next reminder', async ({ openPhone, member }) => {
  const page = await openPhone(member);

  await expect(getText(page, 'Tomorrow at 17:30')).toBeVisible();
});

test('a tapped reminder opens its workout', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await getText(page, 'Tomorrow at 17:30').waitFor();

  await page.evaluate(async () => {
    const [{ id }] = await sorrelReminders.pushGateway.listScheduled();
    sorrelReminders.pushGateway.fireNotification(id);
  });

  await expect(
    page.getByRole('heading', { name: dayjs().add(1, 'day').format('dddd D MMMM') }),
  ).toBeVisible();
});
