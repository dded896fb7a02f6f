import type { Services } from '@/services/Services';
import type { AppearancePreference } from '@/services/systemUi';
import { JsonStorage } from '@/storage/JsonStorage';
import { PersistedValue } from '@/storage/PersistedValue';

import { SessionManager } from './accounts/SessionManager';
import { getDeviceTimezone } from './clock';

/** The app's state outside React, shared by the screens and the background task. */
export interface Runtime {
  services: Services;
  session: SessionManager;
  appearance: PersistedValue<AppearancePreference>;
  /** The device's zone when the JavaScript engine started, possibly for a background task. */
  launchTimezone: string;
  /** Reads the cached session and preferences. Safe to call more than once. */
  load: () => Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const session = new SessionManager(services);
  const appearance = new PersistedValue<AppearancePreference>(
    new JsonStorage(services.keyValueStore, 'device'),
    'appearance',
    'system',
  );
  appearance.store.subscribe(services.systemUi.setAppearance);
  return {
    services,
    session,
    appearance,
    launchTimezone: getDeviceTimezone(),
    async load() {
      await Promise.all([appearance.load(), session.restoreSession()]);
    },
  };
}
