import * as z from 'zod';

import { userSchema } from '@core/accounts/schemas';
import { adminMemberSchema, memberFilterSchema } from '@core/admin/accounts';
import { createPageSchema } from '@core/admin/paging';
import { uuidSchema } from '@core/common/fields';

import { memberParamsSchema } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { ADMIN_ONLY, EMPTY_RESPONSE } from '../http/routeOptions';
import { assignCoach } from './assignCoach';
import { listMembers, setMemberSuspended } from './members';

export function registerMemberRoutes(app: App, context: ServerContext): void {
  app.get(
    '/admin/members',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Search the members, with those who wait for a coach first',
        querystring: memberFilterSchema,
        response: { 200: createPageSchema(adminMemberSchema) },
      },
    },
    ({ query }) => listMembers(context.database, query),
  );

  app.put(
    '/admin/members/:memberId/coach',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: "Assign or unassign a member's coach",
        params: memberParamsSchema,
        body: z.object({ coachId: uuidSchema.nullable() }),
        response: {
          200: z.object({
            user: userSchema.pick({ id: true, name: true, coachId: true, coachName: true }),
          }),
        },
      },
    },
    async ({ params, body }) => ({
      user: await assignCoach(context, params.memberId, body.coachId),
    }),
  );

  app.put(
    '/admin/members/:memberId/suspension',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Suspend or restore a member',
        params: memberParamsSchema,
        body: z.object({ isSuspended: z.boolean() }),
        response: EMPTY_RESPONSE,
      },
    },
    async ({ params, body }) => {
      await setMemberSuspended(context, params.memberId, body.isSuspended);
      return {};
    },
  );
}
