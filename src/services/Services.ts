import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { DataExportServices } from './dataExport';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceEvents } from './deviceEvents';
import type { DeviceServices } from './devices';
import type { KeyValueStore } from './keyValueStore';
import type { MediaServices } from './media';
import type { ReminderServices } from './reminders';
import type { SecureStore } from './secureStore';
import type { SocketFactory } from './socket';
import type { SystemUi } from './systemUi';
import type { VideoServices } from './video';

export interface FeatureServices
  extends DataExportServices, DeviceServices, MediaServices, ReminderServices, VideoServices {
  billing: Billing;
}

/** Everything outside the app's JavaScript. An entry point supplies the implementations. */
export interface Services extends FeatureServices {
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  createSocket: SocketFactory;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  deviceEvents: DeviceEvents;
  systemUi: SystemUi;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  crashReporter: CrashReporter;
}
