import * as z from 'zod';

import { coachReportSchema, reportFilterSchema } from '@core/admin/community';
import { createPageSchema } from '@core/admin/paging';
import { uuidSchema } from '@core/common/fields';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { ADMIN_ONLY, EMPTY_RESPONSE } from '../http/routeOptions';
import { listReports, setReportResolved } from './coachReports';

export function registerCoachReportRoutes(app: App, { database }: ServerContext): void {
  app.get(
    '/admin/coach-reports',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: "List members' reports about coaches",
        querystring: reportFilterSchema,
        response: { 200: createPageSchema(coachReportSchema) },
      },
    },
    ({ query }) => listReports(database, query),
  );

  app.put(
    '/admin/coach-reports/:reportId/resolution',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Resolve or reopen a report about a coach',
        params: z.object({ reportId: uuidSchema }),
        body: z.object({ isResolved: z.boolean() }),
        response: EMPTY_RESPONSE,
      },
    },
    async ({ params, body }) => {
      await setReportResolved(database, params.reportId, body.isResolved);
      return {};
    },
  );
}
