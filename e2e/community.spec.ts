import { createTestGroup, createTestPost } from '@dev/testing/testCommunity';
import { createTestMember } from '@dev/testing/testUsers';

import { choosePostAction, openBlockedMembers, openGroup } from './support/community';
import { expect, test } from './support/fixtures';
import { choosePhoto, expectImageLoaded } from './support/media';
import {
  acceptNextConfirmation,
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  restartApp,
} from './support/phone';

test('a member joins a group and posts a photo', async ({ openPhone, coach, member }) => {
  await createTestGroup(coach, [], { name: 'Runners' });
  const page = await openPhone(member);
  await openGroup(page, 'Runners');

  await getButton(page, 'Join group').click();
  await getButton(page, 'Agree and join').click();

  await getButton(page, 'Write a post').click();
  await getField(page, 'Your post').fill('My first 5 km.');
  await getButton(page, /Add (a )?photo/).click();
  await choosePhoto(page);
  await getButton(page, 'Remove photo').waitFor();
  await getButton(page, 'Post').click();
  await expectImageLoaded(page, /Photo from Maya T./);
  await expect(getButton(page, 'Write a post')).toBeVisible();
});

test('a comment appears below its post', async ({ openPhone, coach, member }) => {
  const group = await createTestGroup(coach, [member], { name: 'Cyclists' });
  await createTestPost(member, group.id, { text: 'My first 5 km.' });
  const page = await openPhone(member);
  await openGroup(page, 'Cyclists');

  await getText(page, 'My first 5 km.').click();
  await getField(page, 'Comment').fill('In the rain, too.');
  await getButton(page, 'Send comment').click();
  await expect(getButton(page, 'Options for the comment by Maya T.')).toBeVisible();
});

test('deleting an open post returns to the feed', async ({ openPhone, coach, member }) => {
  const group = await createTestGroup(coach, [member], { name: 'Rowers' });
  await createTestPost(member, group.id, { text: 'My first 5 km.' });
  const page = await openPhone(member);
  await openGroup(page, 'Rowers');

  await getText(page, 'My first 5 km.').click();
  await getField(page, 'Comment').waitFor();
  acceptNextConfirmation(page);
  await choosePostAction(page, 'Maya T.', 'Delete post');
  await expect(getText(page, 'No posts yet')).toBeVisible();
});

test('leaving a group returns to the directory', async ({ openPhone, coach, member }) => {
  await createTestGroup(coach, [member], { name: 'Climbers' });
  const page = await openPhone(member);
  await openGroup(page, 'Climbers');

  acceptNextConfirmation(page);
  await getButton(page, 'Group options').click();
  await getButton(page, 'Leave group').click();
  await expect(getText(page, 'Find your people')).toBeVisible();
});

test('the feed and a failed post survive an offline restart', async ({
  openPhone,
  coach,
  member,
}) => {
  const group = await createTestGroup(coach, [member], { name: 'Hikers' });
  await createTestPost(coach, group.id, { text: 'Where did you walk?' });
  const page = await openPhone(member);
  await openGroup(page, 'Hikers');
  await getText(page, 'Where did you walk?').waitFor();

  await goOffline(page);
  await getButton(page, 'Write a post').click();
  await getField(page, 'Your post').fill('Along the coast.');
  await getButton(page, 'Post').click();
  await expect(page.getByRole('alert')).toContainText("We can't reach Sorrel");
  await restartApp(page);
  await openGroup(page, 'Hikers');
  await expect(getText(page, 'Where did you walk?')).toBeVisible();

  await goOnline(page);
  await getButton(page, 'Continue your draft').click();
  await getButton(page, 'Post').click();
  await expect(page.getByRole('article').filter({ hasText: 'Along the coast.' })).toBeVisible();
});

test('scrolling the feed loads its earlier pages', async ({ openPhone, coach, member }) => {
  const group = await createTestGroup(coach, [member], { name: 'Daily tips' });
  for (let index = 1; index <= 45; index++)
    await createTestPost(coach, group.id, { text: `Tip ${index}` });
  const page = await openPhone(member);
  await openGroup(page, 'Daily tips');
  await getText(page, 'Tip 45').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getText(page, 'Tip 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a member blocks another member, and unblocks her in Settings', async ({
  openPhone,
  server,
  coach,
  member,
}) => {
  const author = await createTestMember(server, { name: 'Priya Nair' });
  const group = await createTestGroup(coach, [member, author], { name: 'Swimmers' });
  await createTestPost(author, group.id);
  const page = await openPhone(member);
  await openGroup(page, 'Swimmers');

  acceptNextConfirmation(page);
  await choosePostAction(page, 'Priya N.', 'Block Priya N.');
  await expect(getText(page, 'No posts yet')).toBeVisible();

  await restartApp(page);
  await openBlockedMembers(page);
  await getButton(page, 'Unblock Priya N.').click();
  await expect(getText(page, "You haven't blocked anyone")).toBeVisible();
});

test('a coach creates a closed group, then adds and removes a client', async ({
  openPhone,
  coach,
  member,
}) => {
  const coachPage = await openPhone(coach);
  await getButton(coachPage, 'Community').click();
  await getButton(coachPage, 'New group').click();
  await getField(coachPage, 'Name').fill('Strength circle');
  await coachPage.getByRole('radio', { name: 'Closed group' }).click();
  await getButton(coachPage, 'Create group').click();
  await getButton(coachPage, 'Add or remove clients').click();
  await getButton(coachPage, 'Add Maya Torres').click();

  const memberPage = await openPhone(member);
  await openGroup(memberPage, 'Strength circle');
  await expect(getButton(memberPage, 'Join group')).toBeVisible();

  acceptNextConfirmation(coachPage);
  await getButton(coachPage, 'Remove Maya Torres').click();
  await expect(getText(memberPage, "This group isn't available")).toBeVisible();
});
