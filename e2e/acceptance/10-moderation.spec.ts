import { createTestGroup, createTestPost } from '@dev/testing/testCommunity';
import { createTestMember } from '@dev/testing/testUsers';

import { choosePostAction, openGroup } from '../support/community';
import { expect, test } from '../support/fixtures';
import { getButton, getText, openTab } from '../support/phone';

const GROUP_NAME = 'Morning lifters';
const POST_TEXT = 'Buy my slimming tea.';

async function reportPost(page, reason) {
  await openGroup(page, GROUP_NAME);
  await choosePostAction(page, 'Maya T.', 'Report post');
  await getButton(page, reason).click();
  await getText(page, /A coach will review it/).waitFor();
}

test("a post reported by 3 members leaves the feed and enters the coach's moderation list", async ({
  openPhone,
  server,
  coach,
  member,
}) => {
  const reporters = await Promise.all(
    ['Priya Nair', 'Jo Olsen', 'Hana Sato'].map((name) => createTestMember(server, { name })),
  );
  const group = await createTestGroup(coach, [member, ...reporters], { name: GROUP_NAME });
  await createTestPost(member, group.id, { text: POST_TEXT });

  const firstReporterPage = await openPhone(reporters[0]);
  await reportPost(firstReporterPage, 'Spam or selling');
  await reportPost(await openPhone(reporters[1]), 'Spam or selling');
  await expect(getText(firstReporterPage, POST_TEXT)).toBeVisible();
  await reportPost(await openPhone(reporters[2]), 'Unsafe advice');
  await expect(getText(firstReporterPage, POST_TEXT)).toBeHidden();

  const coachPage = await openPhone(coach);
  await expect(coachPage.getByRole('tab', { name: /Moderation, \d+ new/ })).toBeVisible();
  await openTab(coachPage, 'Moderation');
  const card = coachPage.getByRole('article').filter({ hasText: POST_TEXT });
  await expect(card).toContainText('3 reports');
  await expect(card).toContainText('Spam or selling× 2');

  await card.getByRole('button', { name: 'Dismiss' }).click();
  await expect(card).toBeHidden();
  await expect(getText(firstReporterPage, POST_TEXT)).toBeVisible();
});
