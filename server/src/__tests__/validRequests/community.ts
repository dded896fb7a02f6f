import { createTestComment, createTestGroup, createTestPost } from '@dev/testing/testCommunity';
import { createTestMember } from '@dev/testing/testUsers';

import { extendRequest } from './extendRequest';

const PAGE = { query: { cursor: 1 } };
const REPORT = { body: { reason: 'Spam' } };
const REVIEW = { body: { decision: 'hide' } };

async function createGroupRequest({ coach, member }) {
  return { params: { groupId: (await createTestGroup(coach, [member], { open: false })).id } };
}

async function createGroupMemberRequest(scenario) {
  const { params } = await createGroupRequest(scenario);
  return { params: { ...params, memberId: scenario.member.id } };
}

async function createPostRequest(scenario, author = scenario.member) {
  const { params } = await createGroupRequest(scenario);
  return { params: { postId: (await createTestPost(author, params.groupId)).id } };
}

async function createCommentRequest(scenario, author = scenario.member) {
  const { params } = await createPostRequest(scenario);
  return { params: { commentId: (await createTestComment(author, params.postId)).id } };
}

async function createBlockRequest({ server }) {
  return { params: { memberId: (await createTestMember(server)).id } };
}

export const COMMUNITY_REQUESTS = {
  'POST /groups': () => ({
    body: { name: 'Runners', description: '', open: false, illustration: 'squat' },
  }),
  'PUT /groups/:groupId/membership': createGroupRequest,
  'DELETE /groups/:groupId/membership': createGroupRequest,
  'GET /groups/:groupId/members': createGroupRequest,
  'PUT /groups/:groupId/members/:memberId': createGroupMemberRequest,
  'DELETE /groups/:groupId/members/:memberId': createGroupMemberRequest,
  'GET /groups/:groupId/posts': extendRequest(createGroupRequest, PAGE),
  'POST /groups/:groupId/posts': extendRequest(createGroupRequest, {
    body: { text: 'Hi', imagePath: null, clientId: 'client-id' },
  }),
  'GET /posts/:postId': createPostRequest,
  'DELETE /posts/:postId': createPostRequest,
  'POST /posts/:postId/reports': extendRequest(
    (scenario) => createPostRequest(scenario, scenario.coach),
    REPORT,
  ),
  'PUT /posts/:postId/review': extendRequest(createPostRequest, REVIEW),
  'GET /posts/:postId/comments': extendRequest(createPostRequest, PAGE),
  'POST /posts/:postId/comments': extendRequest(createPostRequest, {
    body: { text: 'Hi', clientId: 'client-id' },
  }),
  'DELETE /comments/:commentId': createCommentRequest,
  'POST /comments/:commentId/reports': extendRequest(
    (scenario) => createCommentRequest(scenario, scenario.coach),
    REPORT,
  ),
  'PUT /comments/:commentId/review': extendRequest(createCommentRequest, REVIEW),
  'POST /coach-reports': () => REPORT,
  'PUT /blocks/:memberId': createBlockRequest,
  'DELETE /blocks/:memberId': createBlockRequest,
};
