import AsyncStorage from '@react-native-async-storage/async-storage';

import { billingWithoutProducts } from './billing';
import type { CrashReporter } from './crashReporter';
import { createDataExportServices } from './dataExport';
import { NativeDateTimePicker } from './dateTimePicker';
import { deviceEvents } from './deviceEvents';
import { createDeviceServices } from './devices';
import { createMediaServices } from './media';
import { createReminderServices } from './reminders';
import { keychainStore } from './secureStore';
import type { Services } from './Services';
import { createSocket } from './socket';
import { nativeSystemUi } from './systemUi';
import { createVideoServices } from './video';

export function createNativeServices(apiUrl: string, crashReporter: CrashReporter): Services {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    createSocket,
    keyValueStore: AsyncStorage,
    secureStore: keychainStore,
    deviceEvents,
    systemUi: nativeSystemUi,
    DateTimePicker: NativeDateTimePicker,
    crashReporter,
    billing: billingWithoutProducts,
    ...createDataExportServices(),
    ...createDeviceServices(),
    ...createMediaServices(),
    ...createReminderServices(),
    ...createVideoServices(),
  };
}
