import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  type RecordType,
  requestPermission,
  revokeAllPermissions,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { HEALTH_DATA_TYPES, type HealthDataType } from '@core/devices/providers';

import { readChangedRecords, readSleep, readSteps } from './healthConnectReads';
import {
  convertBodyFat,
  convertExercise,
  convertNutrition,
  convertWeight,
} from './healthConnectSamples';
import type { HealthQuery, HealthReading, HealthSource, HubAvailability } from './HealthSource';

const STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

const RECORD_TYPES = {
  steps: 'Steps',
  sleep: 'SleepSession',
  workouts: 'ExerciseSession',
  meals: 'Nutrition',
  weight: 'Weight',
  bodyFat: 'BodyFat',
} as const satisfies Record<HealthDataType, RecordType>;

const READERS: Record<HealthDataType, (query: HealthQuery) => Promise<HealthReading>> = {
  steps: readSteps,
  sleep: readSleep,
  workouts: (query) => readChangedRecords(RECORD_TYPES.workouts, convertExercise, query),
  meals: (query) => readChangedRecords(RECORD_TYPES.meals, convertNutrition, query),
  weight: (query) => readChangedRecords(RECORD_TYPES.weight, convertWeight, query),
  bodyFat: (query) => readChangedRecords(RECORD_TYPES.bodyFat, convertBodyFat, query),
};

async function getAvailability(): Promise<HubAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unsupported' : 'needsInstall';
}

/** Resolves to false if Health Connect is not installed. */
async function initializeClient(): Promise<boolean> {
  return (await getAvailability()) === 'available' && initialize();
}

export const healthConnectSource: HealthSource = {
  reportsPermissions: true,
  getAvailability,
  async connect() {
    if (!(await initializeClient())) return;
    await requestPermission([
      ...Object.values(RECORD_TYPES).map((recordType) => ({
        accessType: 'read' as const,
        recordType,
      })),
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
  },
  async listReadableTypes() {
    const permissions = (await initializeClient()) ? await getGrantedPermissions() : [];
    return HEALTH_DATA_TYPES.filter((type) =>
      permissions.some(
        ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[type],
      ),
    );
  },
  readSince: (type, query) => READERS[type](query),
  async disconnect() {
    if (await initializeClient()) await revokeAllPermissions();
  },
  async openSettings() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(STORE_URL);
  },
};
