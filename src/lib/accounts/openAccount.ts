import { sumValues } from '@core/common/numbers';

import { createHttpClient, getServerTimeMs } from '../api/httpClient';
import { createQueryClient, restoreQueries } from '../api/queryClient';
import { maintainConnection } from '../api/socketConnection';
import { getErrorBody } from '../errors';
import { RecordStore } from '../sync/RecordStore';
import { SyncEngine } from '../sync/SyncEngine';
import type { AccountContext, AccountModule } from './AccountContext';
import { type AccountModules, createAccountModules } from './accountModules';
import { ProfileStore, type StoredProfile } from './ProfileStore';
import { subscribeToSignals } from './subscribeToSignals';

export interface Account extends AccountContext, AccountModules {
  /** Sends everything that is queued and reads everything that changed. Never rejects. */
  refresh: () => Promise<void>;
  countUnsentItems: () => number;
  /** Stops all activity and keeps the stored data. */
  close: () => void;
  /** Removes the account's data from the phone. Call after `close`. */
  clearData: () => Promise<void>;
}

type AccountDependencies = Pick<AccountContext, 'services' | 'connection' | 'tokens' | 'storage'>;

function createAccountContext(
  dependencies: AccountDependencies,
  storedProfile: StoredProfile,
): AccountContext {
  const { services, connection, tokens, storage } = dependencies;
  const userId = storedProfile.confirmedUser.id;
  const api = tokens.authorizeClient(createHttpClient(services, connection));
  const profile = new ProfileStore(api, storage, storedProfile);
  const records = new RecordStore(userId, storage, () => getServerTimeMs(connection));
  const reportError = (error: unknown): void => {
    if (getErrorBody(error).code === 'unexpected') services.crashReporter.reportError(error);
  };
  return {
    ...dependencies,
    userId,
    api,
    profile,
    records,
    reportError,
    sync: new SyncEngine({ api, profile, records, reportError }),
    socket: services.createSocket(services.apiUrl, () => tokens.getAccessToken()),
    queryClient: createQueryClient(),
  };
}

async function refreshAccount(
  { sync, profile, queryClient, reportError }: AccountContext,
  modules: readonly AccountModule[],
): Promise<void> {
  const refetch = queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  await Promise.all([sync.synchronize(), profile.fetchUser().catch(reportError)]);
  await Promise.all([refetch, ...modules.map((module) => module.refresh?.().catch(reportError))]);
}

/** Resolves once the local data for the first screen is loaded, without waiting for the network. */
export async function openAccount(
  dependencies: AccountDependencies,
  storedProfile: StoredProfile,
): Promise<Account> {
  const context = createAccountContext(dependencies, storedProfile);
  const { profile, queryClient, records, socket, storage, sync, tokens } = context;
  const modulesByName = createAccountModules(context);
  const modules: AccountModule[] = Object.values(modulesByName);

  const [stopSavingQueries] = await Promise.all([
    restoreQueries(queryClient, storage, context.reportError),
    records.loadRecentRecords(),
  ]);
  await Promise.all(modules.map((module) => module.load?.()));

  const refreshAll = (): Promise<void> => refreshAccount(context, modules);
  const unsubscribeFromSignals = subscribeToSignals(context, refreshAll);
  const closeSocket = maintainConnection(socket, tokens);
  void refreshAll();

  return {
    ...context,
    ...modulesByName,
    refresh: refreshAll,
    countUnsentItems: () =>
      records.getOutbox().length +
      Number(profile.hasPendingUpdate()) +
      sumValues(modules.map((module) => module.countUnsentItems?.() ?? 0)),
    close() {
      unsubscribeFromSignals();
      closeSocket();
      sync.stop();
      modules.forEach((module) => module.stop?.());
      stopSavingQueries();
      queryClient.clear();
      tokens.close();
      storage.close();
    },
    async clearData() {
      await Promise.all(modules.map((module) => module.clear?.().catch(context.reportError)));
      await storage.clear();
    },
  };
}
