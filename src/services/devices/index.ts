import { openAuthSessionAsync } from 'expo-web-browser';

import type { HealthSource } from './HealthSource';
import { platformHealthSource } from './platformHealthSource';

export interface DeviceServices {
  healthSource: HealthSource;
  /** Resolves to the link with which the browser returned to the app, or null if it was closed. */
  openConsentPage: (url: string, returnPath: string) => Promise<string | null>;
}

export function createDeviceServices(): DeviceServices {
  return {
    healthSource: platformHealthSource,
    async openConsentPage(url, returnPath) {
      const result = await openAuthSessionAsync(url, `sorrel://${returnPath}`);
      return result.type === 'success' ? result.url : null;
    },
  };
}
