import * as z from 'zod';

import {
  messageSchema,
  sequenceSchema,
  threadReferenceSchema,
  threadSchema,
  workoutSummarySchema,
} from '@core/chat/schemas';
import { createListSchema } from '@core/common/api';
import { recordIdSchema } from '@core/common/fields';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { sendHtml } from '../http/htmlPage';
import { MEMBER_OR_COACH } from '../http/routeOptions';
import { registerJob } from '../jobs/jobQueue';
import { registerChatEvents } from './socketEvents';
import { getWorkoutSummary, listMessages, listThreads } from './threadQueries';
import { renderOpenChatPage, sendUnreadEmails } from './unreadEmails';

function registerThreadRoutes(app: App, { database }: ServerContext): void {
  app.get(
    '/threads',
    {
      config: MEMBER_OR_COACH,
      schema: {
        summary: "List the caller's chat threads",
        response: { 200: createListSchema(threadSchema) },
      },
    },
    async ({ principal }) => ({ items: await listThreads(database, principal.userId) }),
  );

  app.get(
    '/threads/:threadId/messages',
    {
      config: { ...MEMBER_OR_COACH, isSessionCheckDeferred: true },
      schema: {
        summary: "List a thread's messages, newest first",
        params: threadReferenceSchema,
        querystring: z.object({ cursor: z.coerce.number().pipe(sequenceSchema).optional() }),
        response: { 200: createListSchema(messageSchema) },
      },
    },
    ({ session, params, query }) => listMessages(database, session, params.threadId, query.cursor),
  );

  app.get(
    '/threads/:threadId/workouts/:workoutLogId',
    {
      config: MEMBER_OR_COACH,
      schema: {
        summary: 'Preview a workout that a message can refer to',
        params: threadReferenceSchema.extend({ workoutLogId: recordIdSchema }),
        response: { 200: z.object({ workout: workoutSummarySchema }) },
      },
    },
    async ({ principal, params: { threadId, workoutLogId } }) => ({
      workout: await getWorkoutSummary(database, principal.userId, threadId, workoutLogId),
    }),
  );
}

export async function registerChat(app: App, context: ServerContext): Promise<void> {
  registerThreadRoutes(app, context);
  registerChatEvents(context);

  app.get(
    '/open-chat/:role',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Show the page that opens chat in the app',
        params: z.object({ role: z.enum(['member', 'coach']) }),
      },
    },
    ({ params }, reply) => sendHtml(reply, renderOpenChatPage(params.role)),
  );

  await registerJob(context, {
    name: 'send-unread-emails',
    cron: '*/5 * * * *',
    runJob: () => sendUnreadEmails(context),
  });
}
