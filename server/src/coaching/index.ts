import * as z from 'zod';

import { buildAdherenceGrid } from '@core/coaching/adherence';
import { compareClients } from '@core/coaching/attention';
import { clientDetailSchema, clientSummarySchema } from '@core/coaching/schemas';
import { summarizeClient } from '@core/coaching/summarizeClient';
import { createListSchema } from '@core/common/api';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { createNotFoundError } from '../http/RequestError';
import { readClientActivity } from './clientActivity';
import { memberParamsSchema } from './memberAccess';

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
        },
      };
    },
  );
}
