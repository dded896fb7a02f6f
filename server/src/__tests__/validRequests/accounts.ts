import { randomUUID } from 'node:crypto';

import { profileSchema } from '@core/accounts/schemas';
import { createUser } from '@dev/testing/fixtures';
import { createTestMember } from '@dev/testing/testUsers';

import { createLinkCode } from '../../accounts/linkCodes';

async function createCodeRequest(server, purpose) {
  const { id } = await createTestMember(server);
  return { body: { code: await createLinkCode(server.context.database, id, purpose) } };
}

export const ACCOUNT_REQUESTS = {
  'POST /auth/signup': () => ({
    body: { email: `${randomUUID()}@example.com`, password: 'new-password' },
  }),
  'POST /auth/login': ({ member: { email, password } }) => ({ body: { email, password } }),
  'POST /auth/refresh': ({ member: { refreshToken } }) => ({ body: { refreshToken } }),
  'POST /auth/link/request': ({ member: { email } }) => ({ body: { email, purpose: 'signIn' } }),
  'GET /auth/link': () => ({ query: { code: 'code' } }),
  'POST /auth/link/verify': ({ server }) => createCodeRequest(server, 'signIn'),
  'PATCH /me': () => ({ body: profileSchema.parse(createUser()) }),
  'PUT /me/password': ({ member: { password } }) => ({
    body: { currentPassword: password, newPassword: password },
  }),
  'POST /account/delete': ({ member: { email } }) => ({ body: { email } }),
  'GET /account/delete/confirm': () => ({ query: { code: 'code' } }),
  'POST /account/delete/confirm': ({ server }) => createCodeRequest(server, 'deleteAccount'),
};
