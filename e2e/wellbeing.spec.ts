import { createMutation } from '@dev/testing/fixtures';
import { fetchMessages } from '@dev/testing/testChat';
import { uploadTestImage } from '@dev/testing/testImages';
import { saveTestPlan } from '@dev/testing/testPlans';
import { fetchRecords, insertRecords, pushMutations } from '@dev/testing/testUsers';

import { openClient } from './support/coaching';
import { SMALL_PHONE } from './support/emulatePhone';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText } from './support/phone';

test("turning cycle sharing off removes the log from the coach's open app", async ({
  openPhone,
  coach,
  member,
}) => {
  const coachPhone = await openPhone(coach);
  await openClient(coachPhone, member.name);
  const page = await openPhone(member);
  await page.goto('/cycle');
  await getButton(page, 'Turn on cycle log').click();
  await page.getByRole('switch', { name: 'Period day' }).click();
  await page.getByRole('checkbox', { name: 'Cramps' }).click();
  await getButton(page, 'Only you can see this').click();
  const sharingSwitch = page.getByRole('switch', { name: 'Cycle log' });
  await sharingSwitch.click();
  await expect(getText(coachPhone, /^(Cramps|Period day)$/)).toHaveCount(2);

  await sharingSwitch.click();

  await expect(coachPhone.getByText(/Cramps|Period day|Cycle log/)).toHaveCount(0);
});

test('one tap asks for a lighter day without disclosing the cycle', async ({
  openPhone,
  member,
}) => {
  await member.api.patch('/me', { isCycleLogEnabled: true });
  const page = await openPhone(member);
  await getButton(page, /^Cycle log/).click();

  await getButton(page, 'Ask for a lighter day').click();

  await expect
    .poll(() => fetchMessages(member))
    .toMatchObject([{ text: 'Could we make today a lighter day?' }]);
  await getButton(page, 'Asked. Open chat').click();
  await expect(getText(page, 'Could we make today a lighter day?')).toBeVisible();
});

test('a check-in is flagged until the coach reads it', async ({ openPhone, coach, member }) => {
  const coachPhone = await openPhone(coach);
  const page = await openPhone(member);
  await getButton(page, /^Weekly check-in/).click();
  for (const metric of ['Energy', 'Sleep', 'Stress', 'Soreness'])
    await page.getByRole('radio', { name: `${metric} 2 of 5` }).click();
  await getField(page, 'Note').fill('A long week');
  await getButton(page, 'Send to coach').click();
  await expect(getText(coachPhone, 'New check-in')).toBeVisible();

  await openClient(coachPhone, member.name);
  await getButton(coachPhone, 'Read').click();

  await expect(getText(coachPhone, 'A long week')).toBeVisible();
  await getButton(coachPhone, 'Back').click();
  await expect(getButton(coachPhone, 'Read')).toBeHidden();
});

test('an incomplete check-in scrolls to the missing rating', async ({ openPhone, member }) => {
  const page = await openPhone(member, { viewport: SMALL_PHONE.viewport });
  await getButton(page, /^Weekly check-in/).click();
  for (const metric of ['Energy', 'Sleep', 'Stress'])
    await page.getByRole('radio', { name: `${metric} 2 of 5` }).click();

  await getButton(page, 'Send to coach').click();

  await expect(getText(page, 'Choose one.')).toBeInViewport();
});

test('one tap makes every shared photo private', async ({ openPhone, server, coach, member }) => {
  const storagePath = await uploadTestImage(member, 'progress');
  const photos = ['front', 'side'].map((pose) =>
    createMutation('progressPhotos', { pose, storagePath, sharedWithCoach: true }),
  );
  await insertRecords(server, member.id, photos);
  const page = await openPhone(member);
  await page.goto('/settings/coach-access');
  await getText(page, /^2 of 2 shared/).waitFor();

  await page.getByRole('switch', { name: 'Progress photos' }).click();

  await expect.poll(() => fetchRecords(coach, 'progressPhotos', member.id)).toEqual([]);
});

test('the coach reads the intake before she assigns a plan', async ({
  openPhone,
  coach,
  member,
}) => {
  await pushMutations(member, [createMutation('intakes', { injuries: 'Left knee' })]);
  const plan = await saveTestPlan(coach);
  const page = await openPhone(coach);

  await page.goto(`/assign-plan?planId=${plan.id}&memberId=${member.id}`);

  await expect(getText(page, 'Injuries: Left knee')).toBeVisible();
});
