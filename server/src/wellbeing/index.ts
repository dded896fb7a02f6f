import { checkInReadSchema, painReportReadSchema } from '@core/wellbeing/schemas';

import { memberParamsSchema } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { COACH_ONLY } from '../http/routeOptions';
import { markCheckInRead, markPainReportRead } from './readMarks';

export async function registerWellbeing(app: App, context: ServerContext): Promise<void> {
  app.put(
    '/clients/:memberId/check-in-read',
    {
      config: COACH_ONLY,
      schema: {
        summary: "Mark a client's latest check-in as read by the caller",
        params: memberParamsSchema,
        body: checkInReadSchema,
        response: { 200: checkInReadSchema },
      },
    },
    async ({ principal, params, body }) => {
      await markCheckInRead(context, { ...body, ...params, coachId: principal.userId });
      return body;
    },
  );

  app.put(
    '/clients/:memberId/pain-report-read',
    {
      config: COACH_ONLY,
      schema: {
        summary: "Mark the pain report of a client's workout log as read by the caller",
        params: memberParamsSchema,
        body: painReportReadSchema,
        response: { 200: painReportReadSchema },
      },
    },
    async ({ principal, params, body }) => {
      await markPainReportRead(context, { ...body, ...params, coachId: principal.userId });
      return body;
    },
  );
}
