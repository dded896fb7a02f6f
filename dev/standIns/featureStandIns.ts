import type { FeatureServices } from '@/services/Services';

import { createFakeBilling } from './billing';
import { createDataExportStandIns } from './dataExport';
import { createDeviceStandIns } from './devices';
import { createMediaStandIns } from './media';
import { createReminderStandIns } from './reminders';
import { createVideoStandIns } from './video';

/** Shared by the browser preview and the tests, so creating them must not touch the DOM. */
export function createFeatureStandIns(): FeatureServices {
  return {
    billing: createFakeBilling(),
    ...createDataExportStandIns(),
    ...createDeviceStandIns(),
    ...createMediaStandIns(),
    ...createReminderStandIns(),
    ...createVideoStandIns(),
  };
}
