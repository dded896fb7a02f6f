import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { Services } from '@/services/Services';
import type { AppSocket } from '@/services/socket';
import type { JsonStorage } from '@/storage/JsonStorage';

import type { ConnectionStore } from '../api/httpClient';
import type { TokenManager } from '../api/TokenManager';
import type { RecordStore } from '../sync/RecordStore';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ProfileStore } from './ProfileStore';

/** What every feature of a signed-in account can use. It lives outside React. */
export interface AccountContext {
  userId: string;
  services: Services;
  connection: ConnectionStore;
  tokens: TokenManager;
  api: AxiosInstance;
  socket: AppSocket;
  storage: JsonStorage;
  queryClient: QueryClient;
  profile: ProfileStore;
  /** Empty for a coach, who reads her clients' records through queries. */
  records: RecordStore;
  sync: SyncEngine;
  /** Sends a defect to the crash reporter. Ignores expected failures, such as being offline. */
  reportError: (error: unknown) => void;
}

/** The lifecycle of a feature that keeps state or works in the background. */
export interface AccountModule {
  /** Reads local state before the first render. Must not wait for the network. */
  load?: () => Promise<void>;
  /** Runs after each launch, foreground, reconnection, pull-to-refresh and background task. */
  refresh?: () => Promise<unknown>;
  /** Counts what signing out would discard. */
  countUnsentItems?: () => number;
  /** Stops timers and listeners when the session ends for any reason. */
  stop?: () => void;
  /** Removes data outside `storage`, such as files and notifications, on sign-out. */
  clear?: () => Promise<void>;
}
