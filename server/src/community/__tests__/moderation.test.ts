import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { it } from '@dev/testing/communityFixture';
import {
  createTestComment,
  createTestPost,
  fetchFeed,
  reportConcurrently,
} from '@dev/testing/testCommunity';
import { uploadTestImage } from '@dev/testing/testImages';
import { getEmailedLink } from '@dev/testing/testServer';
import { createTestCoach, createTestMember } from '@dev/testing/testUsers';

import { countBlockedStatements, lockTables } from '../../__tests__/databaseFaults';
import { purgeDeletedAccounts } from '../../accountDeletion/purgeAccounts';
import { coachReports } from '../tables';

async function fetchQueue(coach, group) {
  const { items } = (await coach.api.get('/moderation')).data;
  return items.filter(({ groupId }) => groupId === group.id);
}

function reviewPost(user, post, decision) {
  return user.api.put(`/posts/${post.id}/review`, { decision });
}

function listCoachReports({ context }, reporter) {
  return context.database
    .select()
    .from(coachReports)
    .where(eq(coachReports.reporterId, reporter.id));
}

describe('reports', () => {
  it('from one member count once', async ({ member, coach, group, post }) => {
    await Promise.all([1, 2, 3].map(() => member.api.post(`/posts/${post.id}/reports`, {})));

    expect(await fetchQueue(coach, group)).toMatchObject([{ status: 'reported', reportCount: 1 }]);
  });

  it('from two members leave the post in the feed', async ({ server, member, group, post }) => {
    await reportConcurrently(server, `/posts/${post.id}`, 2);

    expect(await fetchFeed(member, group.id)).toMatchObject([{ status: 'reported' }]);
  });

  it('from three members at the same instant hide the post', async ({
    server,
    member,
    coach,
    group,
    post,
  }) => {
    await reportConcurrently(server, `/posts/${post.id}`, 3);

    expect(await fetchFeed(member, group.id)).toEqual([]);
    expect(await fetchQueue(coach, group)).toMatchObject([
      { id: post.id, status: 'hidden', reportCount: 3, reasons: ['Spam', 'Spam', 'Spam'] },
    ]);
  });

  it('from three members hide a comment', async ({ server, member, coach, group, post }) => {
    const comment = await createTestComment(member, post.id);

    await reportConcurrently(server, `/comments/${comment.id}`, 3);

    expect(await fetchFeed(member, group.id)).toMatchObject([{ commentCount: 0 }]);
    expect(await fetchQueue(coach, group)).toMatchObject([
      { type: 'comment', status: 'hidden', parentText: 'First squat today.' },
    ]);
  });

  it('from the author are refused', async ({ author, post }) => {
    expect((await author.api.post(`/posts/${post.id}/reports`, {})).status).toBe(403);
  });

  it('of purged accounts leave the post in the queue', async ({ server, coach, group, post }) => {
    const reporters = await reportConcurrently(server, `/posts/${post.id}`, 3);

    await Promise.all(reporters.map(({ api }) => api.delete('/account')));
    await purgeDeletedAccounts(server.context);

    expect(await fetchQueue(coach, group)).toMatchObject([{ status: 'hidden', reportCount: 0 }]);
  });

  it("restrict a hidden post's image to moderators", async ({
    server,
    member,
    author,
    coach,
    group,
  }) => {
    const imagePath = await uploadTestImage(author, 'post');
    const post = await createTestPost(author, group.id, { imagePath });

    await reportConcurrently(server, `/posts/${post.id}`, 3);

    expect((await member.api.get(`/media/${imagePath}`)).status).toBe(404);
    expect((await coach.api.get(`/media/${imagePath}`)).status).toBe(200);
  });
});

describe('a review', () => {
  it('with dismiss restores the post', async ({ server, member, coach, group, post }) => {
    await reportConcurrently(server, `/posts/${post.id}`, 3);

    await reviewPost(coach, post, 'dismiss');

    expect(await fetchFeed(member, group.id)).toMatchObject([{ status: 'visible' }]);
    expect(await fetchQueue(coach, group)).toEqual([]);
  });

  it('with dismiss stops the earlier reporters from counting', async ({
    server,
    member,
    coach,
    group,
    post,
  }) => {
    const reporters = await reportConcurrently(server, `/posts/${post.id}`, 3);
    await reviewPost(coach, post, 'dismiss');

    for (const { api } of [...reporters, member]) await api.post(`/posts/${post.id}/reports`, {});

    expect(await fetchQueue(coach, group)).toMatchObject([{ status: 'reported', reportCount: 1 }]);
  });

  it('with hide is not undone by a later report', async ({ member, coach, group, post }) => {
    await reviewPost(coach, post, 'hide');

    await member.api.post(`/posts/${post.id}/reports`, {});

    expect(await fetchFeed(member, group.id)).toEqual([]);
    expect(await fetchQueue(coach, group)).toEqual([]);
  });

  it('with hide is not undone by a later dismiss', async ({ coach, post }) => {
    await reviewPost(coach, post, 'hide');

    expect((await reviewPost(coach, post, 'dismiss')).data.error.code).toBe('already_hidden');
  });

  it('by a member is refused', async ({ member, post }) => {
    expect((await reviewPost(member, post, 'hide')).status).toBe(403);
  });
});

describe('a report about a coach', () => {
  const reason = 'She commented on my body.';

  it('is stored once after a retry', async ({ server, member, coach }) => {
    await member.api.post('/coach-reports', { reason });
    await member.api.post('/coach-reports', { reason });

    expect(await listCoachReports(server, member)).toMatchObject([
      { coachId: coach.id, reason, resolvedAt: null },
    ]);
  });

  it('is stored once when a retry overlaps it', async ({ server, member }) => {
    const releaseLock = await lockTables(server, ['coach_reports']);
    const requests = [1, 2].map(() => member.api.post('/coach-reports', { reason }));
    await expect.poll(() => countBlockedStatements(server)).toBeGreaterThanOrEqual(2);

    await Promise.all([releaseLock(), ...requests]);

    expect(await listCoachReports(server, member)).toHaveLength(1);
  });

  it('emails an admin the link to the reports', async ({ server, admin, member }) => {
    await member.api.post('/coach-reports', { reason });

    expect(getEmailedLink(server, admin.email).pathname).toBe('/console/reports');
  });

  it('sends no second email while her first report is open', async ({ server, admin, member }) => {
    await member.api.post('/coach-reports', { reason });
    await member.api.post('/coach-reports', { reason: 'She did it again.' });

    expect(server.sentEmails.filter(({ to }) => to === admin.email)).toHaveLength(1);
  });

  it('keeps its reason out of the email', async ({ server, admin, member }) => {
    await member.api.post('/coach-reports', { reason });

    const { text, html } = server.sentEmails.find(({ to }) => to === admin.email);
    expect(text + html).not.toContain(reason);
  });

  it("is excluded from the coach's queue", async ({ member, coach }) => {
    await member.api.post('/coach-reports', { reason });

    expect(JSON.stringify((await coach.api.get('/moderation')).data.items)).not.toContain(reason);
  });

  it('keeps its coachId after a change of coach', async ({ server, admin, member, coach }) => {
    const newCoach = await createTestCoach(server);
    await admin.api.put(`/admin/members/${member.id}/coach`, { coachId: newCoach.id });

    await member.api.post('/coach-reports', { coachId: coach.id, reason });

    expect(await listCoachReports(server, member)).toMatchObject([{ coachId: coach.id }]);
  });

  it('is refused for a coach who was never assigned', async ({ server, member }) => {
    const { id: coachId } = await createTestCoach(server);

    expect((await member.api.post('/coach-reports', { coachId, reason })).status).toBe(409);
  });

  it('is refused without a coach', async ({ server }) => {
    const { api } = await createTestMember(server);

    expect((await api.post('/coach-reports', { reason })).data.error.code).toBe(
      'no_coach_to_report',
    );
  });
});
