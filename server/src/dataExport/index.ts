import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { MEMBER_ONLY } from '../http/routeOptions';
import { createExportArchive } from './exportArchive';

export function registerDataExport(app: App, context: ServerContext): void {
  app.get(
    '/account/export',
    {
      config: MEMBER_ONLY,
      schema: { summary: "Download all of the member's data as a ZIP" },
    },
    async ({ principal: { userId }, ip }, reply) => {
      await context.attemptLimiter.countAttempt({
        action: 'export',
        ipAddress: ip,
        account: userId,
      });
      const archive = await createExportArchive(context, userId);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="sorrel-export.zip"')
        .send(archive);
    },
  );
}
