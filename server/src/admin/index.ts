import { adminSummarySchema } from '@core/admin/accounts';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { ADMIN_ONLY } from '../http/routeOptions';
import { registerJob } from '../jobs/jobQueue';
import { registerCoachReportRoutes } from './coachReportRoutes';
import { countReports } from './coachReports';
import { registerCoachRoutes } from './coachRoutes';
import { registerConsoleRoutes } from './consoleRoutes';
import { registerExerciseRoutes, registerUploadRoutes } from './exerciseRoutes';
import { purgeUnreferencedFiles } from './exerciseUploads';
import { registerGroupRoutes } from './groupRoutes';
import { registerMemberRoutes } from './memberRoutes';
import { countWaitingMembers } from './members';

export async function registerAdmin(app: App, context: ServerContext): Promise<void> {
  await registerConsoleRoutes(app);
  registerMemberRoutes(app, context);
  registerCoachRoutes(app, context);
  registerExerciseRoutes(app, context);
  registerUploadRoutes(app, context);
  registerGroupRoutes(app, context);
  registerCoachReportRoutes(app, context);

  app.get(
    '/admin/summary',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Count the waiting members and the open reports',
        response: { 200: adminSummarySchema },
      },
    },
    async () => ({
      waitingMemberCount: await countWaitingMembers(context.database),
      openReportCount: await countReports(context.database, 'open'),
    }),
  );

  await registerJob(context, {
    name: 'purge-unreferenced-exercise-files',
    cron: '40 3 * * *',
    runJob: () => purgeUnreferencedFiles(context, Date.now()),
  });
}
