import * as z from 'zod';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { registerJob } from '../jobs/jobQueue';
import { deleteAccount } from './deleteAccount';
import { registerDeletionPages } from './pageRoutes';
import { PURGE_JOB_NAME, purgeDeletedAccounts } from './purgeAccounts';

const HOURLY = '0 * * * *';

export async function registerAccountDeletion(app: App, context: ServerContext): Promise<void> {
  app.delete(
    '/account',
    {
      config: { access: ['member', 'coach'] },
      schema: { summary: "Delete the caller's account", response: { 200: z.object({}) } },
    },
    async ({ principal }) => {
      await deleteAccount(context, principal.userId);
      return {};
    },
  );
  await app.register((scope: App) => registerDeletionPages(scope, context));
  await registerJob(context, {
    name: PURGE_JOB_NAME,
    cron: HOURLY,
    runJob: () => purgeDeletedAccounts(context),
  });
}
