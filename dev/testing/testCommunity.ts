import type { Comment, Group, GroupInput, Post, PostInput } from '@core/community/schemas';

import type { DevServer } from '../startDevServer';
import { createTestMember, type TestUser } from './testUsers';

const REQUIRE_SUCCESS = { validateStatus: (status: number) => status === 200 };

/** Creates a group that `members` have joined. For a closed group they must be clients of `coach`. */
export async function createTestGroup(
  coach: TestUser,
  members: readonly TestUser[],
  fields: Partial<GroupInput> = {},
): Promise<Group> {
  const input = { name: 'New to lifting', open: true, ...fields };
  const { group } = (await coach.api.post('/groups', input, REQUIRE_SUCCESS)).data;
  for (const member of members) {
    if (!group.open)
      await coach.api.put(`/groups/${group.id}/members/${member.id}`, {}, REQUIRE_SUCCESS);
    await member.api.put(`/groups/${group.id}/membership`, {}, REQUIRE_SUCCESS);
  }
  return group;
}

export async function createTestPost(
  author: TestUser,
  groupId: string,
  fields: Partial<PostInput> = {},
): Promise<Post> {
  const input = { text: 'First squat today.', ...fields };
  return (await author.api.post(`/groups/${groupId}/posts`, input, REQUIRE_SUCCESS)).data.post;
}

export async function createTestComment(
  author: TestUser,
  postId: string,
  text = 'Well done.',
): Promise<Comment> {
  return (await author.api.post(`/posts/${postId}/comments`, { text }, REQUIRE_SUCCESS)).data
    .comment;
}

export async function fetchFeed(reader: TestUser, groupId: string): Promise<Post[]> {
  return (await reader.api.get(`/groups/${groupId}/posts`, REQUIRE_SUCCESS)).data.items;
}

/** Creates `reporterCount` members, who all report `contentUrl` at the same instant. */
export async function reportConcurrently(
  server: DevServer,
  contentUrl: string,
  reporterCount: number,
): Promise<TestUser[]> {
  const reporters = await Promise.all(
    Array.from({ length: reporterCount }, () => createTestMember(server)),
  );
  await Promise.all(
    reporters.map(({ api }) =>
      api.post(`${contentUrl}/reports`, { reason: 'Spam' }, REQUIRE_SUCCESS),
    ),
  );
  return reporters;
}
