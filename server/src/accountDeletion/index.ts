import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { EMPTY_RESPONSE, MEMBER_OR_COACH } from '../http/routeOptions';
import { registerJob } from '../jobs/jobQueue';
import { deleteAccount } from './deleteAccount';
import { registerDeletionPages } from './pageRoutes';
import { PURGE_JOB_NAME, purgeDeletedAccounts } from './purgeAccounts';

const HOURLY = '0 * * * *';

export async function registerAccountDeletion(app: App, context: ServerContext): Promise<void> {
  app.delete(
    '/account',
    {
      config: MEMBER_OR_COACH,
      schema: { summary: "Delete the caller's account", response: EMPTY_RESPONSE },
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
