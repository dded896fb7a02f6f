import {
  currentAppSource,
  isHealthDataAvailable,
  type ObjectTypeIdentifier,
  queryCategorySamples,
  type QueryOptionsWithSortOrder,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { HEALTH_DATA_TYPES, type HealthDataType } from '@core/devices/providers';

import {
  BODY_QUANTITIES,
  readBodySamples,
  readMeals,
  readSleep,
  readSteps,
  readWorkouts,
  SLEEP_IDENTIFIER,
  STEPS_IDENTIFIER,
} from './healthKitReads';
import { NUTRIENT_IDENTIFIERS } from './healthKitSamples';
import type { HealthQuery, HealthReading, HealthSource } from './HealthSource';

const HEALTH_APP_URL = 'x-apple-health://';

/** A food correlation cannot be requested. Access to it follows that of its nutrients. */
const REQUESTED_IDENTIFIERS: ObjectTypeIdentifier[] = [
  STEPS_IDENTIFIER,
  SLEEP_IDENTIFIER,
  'HKWorkoutTypeIdentifier',
  ...Object.values(NUTRIENT_IDENTIFIERS),
  ...Object.values(BODY_QUANTITIES).map(({ identifier }) => identifier),
];

interface TypeReader {
  querySamples: (options: QueryOptionsWithSortOrder) => Promise<readonly unknown[]>;
  readSince: (query: HealthQuery) => Promise<HealthReading>;
}

function createBodyReader(type: keyof typeof BODY_QUANTITIES): TypeReader {
  return {
    querySamples: (options) => queryQuantitySamples(BODY_QUANTITIES[type].identifier, options),
    readSince: (query) => readBodySamples(type, query),
  };
}

const READERS: Record<HealthDataType, TypeReader> = {
  steps: {
    querySamples: (options) => queryQuantitySamples(STEPS_IDENTIFIER, options),
    readSince: readSteps,
  },
  sleep: {
    querySamples: (options) => queryCategorySamples(SLEEP_IDENTIFIER, options),
    readSince: readSleep,
  },
  workouts: { querySamples: queryWorkoutSamples, readSince: readWorkouts },
  meals: {
    querySamples: (options) => queryQuantitySamples(NUTRIENT_IDENTIFIERS.kcal, options),
    readSince: readMeals,
  },
  weight: createBodyReader('weight'),
  bodyFat: createBodyReader('bodyFat'),
};

export const healthKitSource: HealthSource = {
  reportsPermissions: false,
  getAvailability: async () => (isHealthDataAvailable() ? 'available' : 'unsupported'),
  async connect() {
    await requestAuthorization({ toRead: REQUESTED_IDENTIFIERS });
  },
  async listReadableTypes() {
    // An app can read its own samples even when the type is denied.
    const options = { limit: 1, filter: { NOT: [{ sources: [currentAppSource()] }] } };
    const results = await Promise.all(
      HEALTH_DATA_TYPES.map((type) => READERS[type].querySamples(options)),
    );
    return HEALTH_DATA_TYPES.filter((_type, index) => results[index]?.length);
  },
  readSince: (type, query) => READERS[type].readSince(query),
  // HealthKit has no call that gives up access. Only the Health app can withdraw it.
  disconnect: async () => undefined,
  openSettings: () => Linking.openURL(HEALTH_APP_URL),
};
