import * as z from 'zod';

import { userSchema } from '@core/accounts/schemas';
import { uuidSchema } from '@core/common/fields';

import { memberParamsSchema } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { assignCoach } from './assignCoach';

export async function registerAdmin(app: App, context: ServerContext): Promise<void> {
  app.put(
    '/admin/members/:memberId/coach',
    {
      config: { access: ['admin'] },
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
}
