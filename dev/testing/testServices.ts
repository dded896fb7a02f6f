import type { Services } from '@/services/Services';

import { createFakeAccountsApi } from '../standIns/accountsApi';
import { createFakeSocket } from '../standIns/fakeSocket';
import { createFeatureStandIns } from '../standIns/featureStandIns';
import { createMemoryKeyValueStore, createMemorySecureStore } from '../standIns/memoryStores';

const INERT_SUBSCRIPTION = { remove: (): void => undefined };

/** In-memory services. Every confirmation is accepted, and a reported defect is thrown. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    ...createFeatureStandIns(),
    apiUrl: 'http://api.invalid',
    httpAdapter: createFakeAccountsApi([]),
    createSocket: createFakeSocket,
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemorySecureStore(),
    deviceEvents: {
      addForegroundListener: () => INERT_SUBSCRIPTION,
      addNetworkListener: () => INERT_SUBSCRIPTION,
    },
    systemUi: {
      confirmAction: async () => true,
      openAppSettings: async () => undefined,
      setAppearance: () => undefined,
    },
    DateTimePicker: () => null,
    crashReporter: {
      reportError(error) {
        throw error;
      },
    },
    ...overrides,
  };
}
