import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { it } from '@dev/testing/communityFixture';
import { createTestComment } from '@dev/testing/testCommunity';

import { countBlockedStatements, holdLocks } from '../../__tests__/databaseFaults';
import { users } from '../../accounts/tables';
import { purgeDeletedAccounts } from '../purgeAccounts';

/** `lockSql` pauses the purge, by default after it has deleted her comments and reports. */
async function sendDuringPurge(
  server,
  { id },
  sendRequest,
  lockSql = `select from memberships where user_id = '${id}' for update`,
) {
  const { database } = server.context;
  // `deleteAccount` would also queue a second purge.
  await database.update(users).set({ deletedAt: new Date().toISOString() }).where(eq(users.id, id));
  const releaseLock = await holdLocks(server, lockSql);
  const purge = purgeDeletedAccounts(server.context);
  await expect.poll(() => countBlockedStatements(server)).toBe(1);
  const request = sendRequest();
  await expect.poll(() => countBlockedStatements(server)).toBe(2);
  const [{ status }] = await Promise.all([request, purge, releaseLock()]);
  return { status, isPurged: (await database.$count(users, eq(users.id, id))) === 0 };
}

describe('the purge of an account does not deadlock with', () => {
  it('a review of her comment', async ({ server, member, coach, post }) => {
    const { id } = await createTestComment(member, post.id);
    const sendRequest = () => coach.api.put(`/comments/${id}/review`, { decision: 'hide' });

    expect(await sendDuringPurge(server, member, sendRequest)).toEqual({
      status: 404,
      isPurged: true,
    });
  });

  it('a report of her comment', async ({ server, member, author, post }) => {
    const { id } = await createTestComment(member, post.id);
    const sendRequest = () => author.api.post(`/comments/${id}/reports`, {});

    expect(await sendDuringPurge(server, member, sendRequest)).toEqual({
      status: 404,
      isPurged: true,
    });
  });

  it('the deletion of a post that she commented on', async ({ server, member, author, post }) => {
    await createTestComment(member, post.id);
    const sendRequest = () => author.api.delete(`/posts/${post.id}`);

    expect(await sendDuringPurge(server, member, sendRequest)).toEqual({
      status: 200,
      isPurged: true,
    });
  });

  it('a review of a post that she reported', async ({ server, member, coach, post }) => {
    await member.api.post(`/posts/${post.id}/reports`, {});
    const sendRequest = () => coach.api.put(`/posts/${post.id}/review`, { decision: 'hide' });

    expect(await sendDuringPurge(server, member, sendRequest)).toEqual({
      status: 200,
      isPurged: true,
    });
  });

  it('a review of a post that she reported and commented on', async ({
    server,
    member,
    coach,
    post,
  }) => {
    await createTestComment(member, post.id);
    await member.api.post(`/posts/${post.id}/reports`, {});
    const sendRequest = () => coach.api.put(`/posts/${post.id}/review`, { decision: 'hide' });

    expect(await sendDuringPurge(server, member, sendRequest)).toEqual({
      status: 200,
      isPurged: true,
    });
  });

  it('a review of a comment that she reported on her post', async ({
    server,
    member,
    author,
    coach,
    post,
  }) => {
    const { id } = await createTestComment(member, post.id);
    await author.api.post(`/comments/${id}/reports`, {});
    const sendRequest = () => coach.api.put(`/comments/${id}/review`, { decision: 'hide' });

    expect(await sendDuringPurge(server, author, sendRequest)).toEqual({
      status: 404,
      isPurged: true,
    });
  });

  it('the deletion of a group that she commented in', async ({ server, admin, member, post }) => {
    await createTestComment(member, post.id);
    const sendRequest = () => admin.api.delete(`/admin/groups/${post.groupId}`);
    const lockSql = 'lock table content_reports in share mode';

    expect(await sendDuringPurge(server, member, sendRequest, lockSql)).toEqual({
      status: 200,
      isPurged: true,
    });
  });
});
