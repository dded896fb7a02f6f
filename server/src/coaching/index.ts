import * as z from 'zod';

import { buildAdherenceGrid } from '@core/coaching/adherence';
import { compareClients } from '@core/coaching/attention';
import { clientDetailSchema, clientSummarySchema } from '@core/coaching/schemas';
import { summarizeClient } from '@core/coaching/summarizeClient';
import { createListSchema } from '@core/common/api';
import { recordIdSchema } from '@core/common/fields';
import { changeSchema } from '@core/sync/protocol';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { createNotFoundError } from '../http/RequestError';
import { readClientActivity } from './clientActivity';
import { getAccessibleMember, memberParamsSchema } from './memberAccess';
import { readWorkoutLogRecords } from './workoutLogRecords';

export async function registerCoaching(app: App, { database }: ServerContext): Promise<void> {
  app.get(
    '/clients',
    {
      config: { access: ['coach'] },
      schema: {
        summary: "List the caller's clients, those who need attention first",
        response: { 200: createListSchema(clientSummarySchema) },
      },
    },
    async ({ principal }) => {
      const nowMs = Date.now();
      const activities = await readClientActivity(database, { coachId: principal.userId }, nowMs);
      return {
        items: activities.map((activity) => summarizeClient(activity, nowMs)).sort(compareClients),
      };
    },
  );

  app.get(
    '/clients/:memberId',
    {
      config: { access: ['coach'] },
      schema: {
        summary: "Read a client's summary and her adherence by day",
        params: memberParamsSchema,
        response: { 200: z.object({ client: clientDetailSchema }) },
      },
    },
    async ({ principal, params: { memberId } }) => {
      const nowMs = Date.now();
      const filter = { coachId: principal.userId, memberId };
      const [activity] = await readClientActivity(database, filter, nowMs);
      if (!activity) throw createNotFoundError('memberId', memberId);
      return {
        client: {
          ...summarizeClient(activity, nowMs),
          adherenceGrid: buildAdherenceGrid(activity),
          painLogId: activity.painLogId,
        },
      };
    },
  );

  app.get(
    '/clients/:memberId/workout-log',
    {
      config: { access: ['coach'] },
      schema: {
        summary: "Read a client's workout log with its scheduled workout and badges",
        params: memberParamsSchema,
        querystring: z.object({
          logId: recordIdSchema.optional().describe('Defaults to the latest log'),
        }),
        response: { 200: createListSchema(changeSchema) },
      },
    },
    async ({ principal, params, query }) => {
      const member = await getAccessibleMember(database, principal, params.memberId);
      return { items: await readWorkoutLogRecords(database, member.id, query.logId) };
    },
  );
}
