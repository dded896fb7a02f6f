import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceEvents } from '@/services/deviceEvents';
import type { Services } from '@/services/Services';
import { createSocket } from '@/services/socket';

import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { reportFontScale } from './standIns/browserFontScale';
import { browserSystemUi } from './standIns/browserSystemUi';
import { createFeatureStandIns } from './standIns/featureStandIns';

declare global {
  /** Set by the end-to-end tests, whose servers listen on ephemeral ports. */
  var sorrelApiUrl: string | undefined;
}

export function createDevServices(apiPort: string): Services {
  reportFontScale();
  return {
    ...createFeatureStandIns(),
    apiUrl: globalThis.sorrelApiUrl ?? `http://${location.hostname}:${apiPort}`,
    httpAdapter: 'xhr',
    createSocket,
    keyValueStore: AsyncStorage,
    secureStore: AsyncStorage,
    deviceEvents,
    systemUi: browserSystemUi,
    DateTimePicker: BrowserDateTimePicker,
    crashReporter: { reportError: console.error },
  };
}
