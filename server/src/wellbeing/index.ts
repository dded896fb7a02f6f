import { checkInReadSchema } from '@core/wellbeing/schemas';

import { getAccessibleMember, memberParamsSchema } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { signalResourceChanged } from '../realtime/signals';
import { checkInReads } from './tables';

export async function registerWellbeing(app: App, context: ServerContext): Promise<void> {
  app.put(
    '/clients/:memberId/check-in-read',
    {
      config: { access: ['coach'] },
      schema: {
        summary: "Mark a client's latest check-in as read by the caller",
        params: memberParamsSchema,
        body: checkInReadSchema,
        response: { 200: checkInReadSchema },
      },
    },
    async ({ principal, params, body }) => {
      const member = await getAccessibleMember(context.database, principal, params.memberId);
      await context.database
        .insert(checkInReads)
        .values({ memberId: member.id, coachId: principal.userId, ...body })
        .onConflictDoUpdate({ target: [checkInReads.memberId, checkInReads.coachId], set: body });
      signalResourceChanged(context, [principal.userId], 'clients');
      return body;
    },
  );
}
