import { createHabitHistory } from '@dev/testing/testHabits';
import { insertRecords } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { getButton, getText, goOffline } from '../support/phone';

test('habits with a history', async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('maya'));

  await getButton(page, 'See all').click();
  await captureScreen(page, 'habits/list', { includesSmallPhone: true });

  await getButton(page, /^Drink 2 litres/).click();
  await captureScreen(page, 'habits/calendar', { includesSmallPhone: true });

  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'habits/calendar-previous-month');

  await getButton(page, 'Edit habit').click();
  await captureScreen(page, 'habits/edit');
});

test('empty and invalid habits', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await page.goto('/habits');
  await getText(page, 'No habits yet').waitFor();
  await captureScreen(page, 'habits/empty');

  await getButton(page, 'Add habit').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'habits/add-invalid', { includesSmallPhone: true });

  await page.goto('/habit/unknown');
  await getText(page, "We can't find that page").waitFor();
  await captureScreen(page, 'habits/missing');
});

test('long, pending and inactive habits', async ({ openPhone, server, member }) => {
  const title = 'Prepare tomorrow’s lunch and pack the gym bag before sitting down for dinner';
  await insertRecords(server, member.id, [
    ...createHabitHistory(120, { memberId: member.id, title, reminderTime: '19:00' }),
    ...createHabitHistory(3, {
      memberId: member.id,
      active: false,
      scheduleVersions: [
        { effectiveFrom: '2025-01-01', weekdays: [1, 2, 3, 4, 5, 6, 7] },
        { effectiveFrom: getToday(), weekdays: [] },
      ],
    }),
  ]);
  const page = await openPhone(member);
  await getText(page, '120 days').waitFor();
  await goOffline(page);
  await page.getByRole('checkbox', { name: title }).click();
  await captureScreen(page, 'habits/today-pending', { includesSmallPhone: true });

  await getButton(page, 'See all').click();
  await captureScreen(page, 'habits/list-inactive', { includesSmallPhone: true });

  await getButton(page, /^Walk/).click();
  await captureScreen(page, 'habits/calendar-inactive');
});
