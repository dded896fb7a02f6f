import type { Runtime } from '../createRuntime';
import { notifyOfNewMessages } from './messageNotifications';

async function runBackgroundSync({ load, session }: Runtime): Promise<void> {
  await load();
  const account = session.getAccount();
  if (!account) return;
  await account.refresh();
  await notifyOfNewMessages(account);
}

/** Runs at module scope of the entry point, because a headless task renders nothing. */
export function defineBackgroundSync(runtime: Runtime): void {
  const { backgroundTasks, crashReporter } = runtime.services;
  backgroundTasks
    .registerPeriodicTask(() => runBackgroundSync(runtime))
    .catch(crashReporter.reportError);
}
