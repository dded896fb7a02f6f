import { createTestGroup, createTestPost } from '@dev/testing/testCommunity';
import { createTestMember } from '@dev/testing/testUsers';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { choosePostAction, openGroup } from '../support/community';
import { test } from '../support/fixtures';
import { choosePhoto, expectImageLoaded } from '../support/media';
import { getButton, getField, getText, goOffline, openTab } from '../support/phone';

test("the member's community", async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('maya'));
  await getButton(page, 'Community').click();
  await getText(page, 'New to lifting').waitFor();
  await captureScreen(page, 'community/directory', { includesSmallPhone: true });

  await getText(page, 'New to lifting').click();
  await getButton(page, '4 comments').waitFor();
  await captureScreen(page, 'community/feed', { includesSmallPhone: true });

  await getButton(page, '4 comments').click();
  await getText(page, /Good catch/).waitFor();
  await captureScreen(page, 'community/post', { includesSmallPhone: true });

  await getButton(page, 'Back').click();
  await choosePostAction(page, 'Priya N.', 'Report post');
  await captureScreen(page, 'community/report');
});

test('writing a post offline', async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('maya'));
  await openGroup(page, 'New to lifting');
  await getText(page, /Toast is getting old/).hover();
  await page.mouse.wheel(0, 1000);
  await expectImageLoaded(page, /Photo from Dana/);
  await goOffline(page);
  await captureScreen(page, 'community/feed-offline');

  await getButton(page, 'Write a post').click();
  await getButton(page, 'Post').click();
  await captureScreen(page, 'community/write-invalid');

  await getField(page, 'Your post').fill('Found a gym with a 15 kg bar. It changes everything.');
  await getButton(page, /Add (a )?photo/).click();
  await choosePhoto(page);
  await getButton(page, 'Remove photo').waitFor();
  await getButton(page, 'Post').click();
  await getText(page, /can't reach Sorrel/).waitFor();
  await captureScreen(page, 'community/write-failed', { includesSmallPhone: true });
});

test('an invitation to a closed group', async ({ openPhone, coach, member }) => {
  const group = await createTestGroup(coach, [], {
    name: 'Returning to training after a very long break',
    description: 'For everyone who is starting again after a baby, an injury or a busy year.',
    open: false,
    illustration: 'stretch',
  });
  await coach.api.put(`/groups/${group.id}/members/${member.id}`, {});
  const page = await openPhone(member);
  await openGroup(page, group.name);
  await getText(page, 'No posts yet').waitFor();
  await captureScreen(page, 'community/feed-empty', { includesSmallPhone: true });

  await getButton(page, 'Join group').click();
  await captureScreen(page, 'community/rules', { includesSmallPhone: true });

  const post = await createTestPost(coach, group.id);
  await getButton(page, 'Agree and join').click();
  await getButton(page, 'Comment').click();
  await coach.api.delete(`/posts/${post.id}`);
  await getText(page, "This post isn't available").waitFor();
  await captureScreen(page, 'community/post-unavailable');
});

test('blocked members and reporting a coach', async ({ openPhone, server, member }) => {
  const blockedMember = await createTestMember(server, { name: 'Camille Laurent' });
  await member.api.put(`/blocks/${blockedMember.id}`, {});
  const page = await openPhone(member);
  await page.goto('/settings/blocked');
  await getText(page, 'Camille L.').waitFor();
  await captureScreen(page, 'community/blocked');

  await getButton(page, 'Unblock Camille L.').click();
  await getText(page, "You haven't blocked anyone").waitFor();
  await captureScreen(page, 'community/blocked-empty');

  await page.goto('/chat');
  await getButton(page, 'More options').click();
  await getButton(page, /^Report/).click();
  await getField(page, 'What happened').fill('I would like to talk to someone about my coach.');
  await captureScreen(page, 'community/report-coach');
  await getButton(page, 'Send report').click();
  await getText(page, /Your report is with our team/).waitFor();
});

test("the coach's moderation and groups", async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('dana', 'coach'));
  await openTab(page, 'Moderation');
  await getText(page, '3 reports').waitFor();
  await captureScreen(page, 'community/moderation', { includesSmallPhone: true });

  await openGroup(page, 'strength circle');
  await getButton(page, '1 comment').waitFor();
  await captureScreen(page, 'community/feed-coach');

  await getButton(page, 'Add or remove clients').click();
  await getButton(page, 'Add Aisha Khan').waitFor();
  await captureScreen(page, 'community/members');

  await page.goto('/add-group');
  await getField(page, 'Name').fill('Lunchtime core');
  await page.getByRole('radio', { name: 'Plank' }).click();
  await captureScreen(page, 'community/new-group', { includesSmallPhone: true });
});

test('empty and failed lists', async ({ openPhone, server, coach }) => {
  const page = await openPhone(coach, {
    preparePage: (newPage) =>
      newPage.route(`${server.url}/{moderation,groups}`, (route) =>
        route.fulfill({ json: { items: [] } }),
      ),
  });
  await openTab(page, 'Moderation');
  await getText(page, 'Nothing to review').waitFor();
  await captureScreen(page, 'community/moderation-empty');

  await getButton(page, 'Community').click();
  await getText(page, 'No groups yet').waitFor();
  await captureScreen(page, 'community/directory-empty');

  await getButton(page, 'Back').click();
  await page.unrouteAll();
  await page.route(`${server.url}/groups/*/posts`, (route) => route.abort());
  await openGroup(page, 'New to lifting');
  await getButton(page, /Retry|Try again/).waitFor();
  await captureScreen(page, 'community/feed-error');
});
