import { createMutation } from '@dev/testing/fixtures';
import { fetchMessages, sendTestMessages } from '@dev/testing/testChat';
import { createTestMember, pushMutations } from '@dev/testing/testUsers';
import { assignCoach } from '@server/admin/assignCoach';

import { getToday } from '@/lib/clock';

import { getClientRow, openClient } from './support/coaching';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, openTab } from './support/phone';

test("a coach's habit reaches the member's open app", async ({ openPhone, coach, member }) => {
  const memberPage = await openPhone(member);
  const page = await openPhone(coach);
  await openClient(page, member.name);

  await getButton(page, /^Habits/).click();
  await getButton(page, 'Add habit').click();
  await getField(page, 'Habit').fill('Stretch after work');
  await getButton(page, 'Save').click();
  await expect(getText(memberPage, 'Stretch after work')).toBeVisible();
});

test("a coach's targets reach the member's open app", async ({ openPhone, coach, member }) => {
  const memberPage = await openPhone(member);
  const page = await openPhone(coach);
  await openClient(page, member.name);

  await getButton(page, /^Nutrition targets/).click();
  const targets = { 'Daily calories': '1850', Protein: '120', Carbs: '200', Fat: '63' };
  for (const [label, value] of Object.entries(targets)) await getField(page, label).fill(value);
  await getButton(page, 'Save targets').click();
  await expect(getText(memberPage, /1,850/).first()).toBeVisible();
});

test("a coach's goal reaches the member's open app", async ({ openPhone, coach, member }) => {
  const memberPage = await openPhone(member);
  const page = await openPhone(coach);
  await openClient(page, member.name);
  await openTab(memberPage, 'Progress');

  await getButton(page, /^Goals/).click();
  await getButton(page, 'Add goal').click();
  await getField(page, /^Start/).fill('70');
  await getField(page, /^Target/).fill('66');
  await getButton(page, 'Save').click();
  await expect(getText(memberPage, 'Reach 66 kg')).toBeVisible();
});

test('reported pain is listed until the coach opens the workout to reply', async ({
  openPhone,
  coach,
  member,
}) => {
  const page = await openPhone(coach);
  await pushMutations(member, [
    createMutation('workoutLogs', { id: 'log', date: getToday(), hasReportedPain: true }),
  ]);
  await expect(getClientRow(page, member.name)).toContainText('Reported pain');

  await openClient(page, member.name);
  await getButton(page, 'View').click();
  await getButton(page, 'Reply').click();
  await getField(page, /^Message/).fill('Where does it hurt?');
  await getButton(page, /^Send/).click();

  await expect.poll(() => fetchMessages(member)).toMatchObject([{ workoutLogId: 'log' }]);
  for (let screenCount = 3; screenCount > 0; screenCount -= 1)
    await getButton(page, 'Back').click();
  await expect(getClientRow(page, member.name)).not.toContainText('Reported pain');
});

test("a new message updates the client's row", async ({ openPhone, server, coach, member }) => {
  const page = await openPhone(coach);
  await getClientRow(page, member.name).waitFor();

  await sendTestMessages(server, member, ['Can I swap Friday?']);

  await expect(getClientRow(page, member.name)).toHaveAccessibleName(
    /Waiting for a reply.*1 unread message/,
  );
});

test("the chat returns to the client's open screen without stacking a second one", async ({
  openPhone,
  coach,
  member,
}) => {
  const page = await openPhone(coach);
  await openClient(page, member.name);
  await getButton(page, 'Message her').click();

  await getButton(page, "View Maya's progress").click();
  await getText(page, 'Her program').waitFor();
  await getButton(page, 'Back').click();

  await expect(getClientRow(page, member.name)).toBeVisible();
});

test('Reply on a check-in opens the chat', async ({ openPhone, coach, member }) => {
  await pushMutations(member, [createMutation('checkIns', { date: getToday() })]);
  const page = await openPhone(coach);
  await openClient(page, member.name);
  await getButton(page, 'Read').click();

  await getButton(page, 'Reply').click();

  await expect(page).toHaveURL(`/thread/${member.id}`);
});

test('a search in a scrolled list shows the first match', async ({ openPhone, server, coach }) => {
  for (let index = 10; index < 30; index++)
    await createTestMember(server, { name: `Client ${index}`, coachId: coach.id });
  const page = await openPhone(coach);
  await getClientRow(page, 'Client 10').hover();
  await page.mouse.wheel(0, 800);
  await expect(getClientRow(page, 'Client 10')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('client');

  await expect(getClientRow(page, 'Client 10')).toBeInViewport();
});

test("an unassigned client leaves the coach's open screen", async ({
  openPhone,
  server,
  coach,
  member,
}) => {
  const page = await openPhone(coach);
  await openClient(page, member.name);

  await assignCoach(server.context, member.id, null);

  await expect(getText(page, 'No longer your client')).toBeVisible();
  await expect(getText(page, 'Last 7 days')).toBeHidden();
});
