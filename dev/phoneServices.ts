import Constants from 'expo-constants';

import { createNativeServices } from '@/services/createNativeServices';
import type { Services } from '@/services/Services';

import { createFakeBilling } from './standIns/billing';

/** Uses the real adapters, with the API on the computer that serves the JavaScript. */
export function createDevServices(apiPort: string): Services {
  const [hostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return {
    ...createNativeServices(`http://${hostname}:${apiPort}`, { reportError: console.error }),
    billing: createFakeBilling(),
  };
}
