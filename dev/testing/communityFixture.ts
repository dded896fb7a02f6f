import type { Group, Post } from '@core/community/schemas';

import { it as serverIt } from './serverFixture';
import { createTestGroup, createTestPost } from './testCommunity';
import { createTestMember, type TestUser } from './testUsers';

interface CommunityFixtures {
  /** A second client of `coach`. */
  author: TestUser;
  /** An open group of `coach` that `member` and `author` have joined. */
  group: Group;
  /** Written by `author` in `group`. */
  post: Post;
}

export const it = serverIt.extend<CommunityFixtures>({
  author: async ({ server, coach }, provide) =>
    provide(await createTestMember(server, { name: 'Priya Nair', coachId: coach.id })),
  group: async ({ coach, member, author }, provide) =>
    provide(await createTestGroup(coach, [member, author])),
  post: async ({ author, group }, provide) => provide(await createTestPost(author, group.id)),
});
