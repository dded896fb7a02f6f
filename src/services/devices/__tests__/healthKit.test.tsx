import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';

import { createDeviceServices } from '..';
import { healthConnectSource } from '../healthConnect';
import { healthKitSource } from '../healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  currentAppSource: () => ({ bundleIdentifier: 'app.sorrel' }),
  requestAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryCorrelationSamplesWithAnchor: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
}));

const QUERY = { startDate: '2025-01-01', range: { from: '2025-01-05', to: '2025-01-06' } };
const LAST_PAGE = { deletedSamples: [], newAnchor: 'last' };
const SAMPLE = {
  uuid: 'a',
  startDate: new Date('2025-01-06T08:00'),
  sourceRevision: { source: { bundleIdentifier: 'com.example.app' } },
};

async function readSamples(type) {
  return (await healthKitSource.readSince(type, QUERY)).samples;
}

function createSleepStage(value, endTime) {
  return {
    value,
    startDate: new Date('2025-01-05T23:00'),
    endDate: new Date(`2025-01-06T${endTime}`),
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  HealthKit.queryQuantitySamples.mockResolvedValue([]);
  HealthKit.queryWorkoutSamples.mockResolvedValue([]);
});

it("uses the hub of the phone's platform", () => {
  const expectedSource = Platform.select({ ios: healthKitSource, android: healthConnectSource });

  expect(createDeviceServices().healthSource).toBe(expectedSource);
});

describe('healthKitSource', () => {
  it('asks only to read, and not for the food correlation, which HealthKit forbids', async () => {
    await healthKitSource.connect();

    expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: expect.not.arrayContaining(['HKCorrelationTypeIdentifierFood']),
    });
  });

  it("lists the types that have another app's samples", async () => {
    HealthKit.queryCategorySamples.mockResolvedValue([SAMPLE]);

    expect(await healthKitSource.listReadableTypes()).toEqual(['sleep']);
    expect(HealthKit.queryWorkoutSamples).toHaveBeenCalledWith({
      limit: 1,
      filter: { NOT: [{ sources: [{ bundleIdentifier: 'app.sorrel' }] }] },
    });
  });

  it('rejects when a query fails, and does not report the type as empty', async () => {
    HealthKit.queryCategorySamples.mockRejectedValue(new Error('Protected data is inaccessible'));

    await expect(healthKitSource.listReadableTypes()).rejects.toThrow('inaccessible');
  });

  it("takes HealthKit's merged step total of each day in the range that has one", async () => {
    HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
      { startDate: new Date('2025-01-04T00:00'), sumQuantity: { quantity: 12 } },
      { startDate: new Date('2025-01-05T00:00') },
      { startDate: new Date('2025-01-06T00:00'), sumQuantity: { quantity: 6200 } },
    ]);

    expect(await readSamples('steps')).toEqual([
      { type: 'steps', date: '2025-01-06', value: 6200 },
    ]);
  });

  it('counts overlapping sleep once, on the date of waking, without the time in bed', async () => {
    const { inBed, asleepCore, asleepUnspecified } = HealthKit.CategoryValueSleepAnalysis;
    HealthKit.queryCategorySamples.mockResolvedValue([
      createSleepStage(inBed, '07:00'),
      createSleepStage(asleepCore, '03:40'),
      createSleepStage(asleepUnspecified, '06:05'),
    ]);

    expect(await readSamples('sleep')).toEqual([{ type: 'sleep', date: '2025-01-06', value: 425 }]);
  });

  it('follows anchors through full pages, and returns deletions', async () => {
    const pagesByAnchor = {
      first: {
        samples: Array(500).fill({ ...SAMPLE, quantity: 65 }),
        deletedSamples: [],
        newAnchor: 'second',
      },
      second: {
        ...LAST_PAGE,
        samples: [{ ...SAMPLE, quantity: 66 }],
        deletedSamples: [{ uuid: 'deleted' }],
      },
    };
    HealthKit.queryQuantitySamplesWithAnchor.mockImplementation(
      async (_identifier, { anchor }) => pagesByAnchor[anchor],
    );

    const reading = await healthKitSource.readSince('weight', { ...QUERY, cursor: 'first' });

    expect(reading.samples).toHaveLength(501);
    expect(reading).toMatchObject({ deletedIds: ['deleted'], cursor: 'last' });
  });

  it('converts a body fat fraction to a percentage', async () => {
    HealthKit.queryQuantitySamplesWithAnchor.mockResolvedValue({
      ...LAST_PAGE,
      samples: [{ ...SAMPLE, quantity: 0.25 }],
    });

    expect(await readSamples('bodyFat')).toEqual([
      { type: 'bodyFat', externalId: 'a', date: '2025-01-06', value: 25 },
    ]);
  });

  it('names a workout after its activity type', async () => {
    const workout = {
      ...SAMPLE,
      workoutActivityType: HealthKit.WorkoutActivityType.crossTraining,
      duration: { quantity: 2700, unit: 's' },
    };
    HealthKit.queryWorkoutSamplesWithAnchor.mockResolvedValue({
      ...LAST_PAGE,
      workouts: [workout],
    });

    expect(await readSamples('workouts')).toMatchObject([
      { title: 'Cross training', durationMin: 45 },
    ]);
  });

  it('skips a workout that the watch app saved', async () => {
    const sourceRevision = { source: { bundleIdentifier: 'app.sorrel.watchkitapp' } };
    HealthKit.queryWorkoutSamplesWithAnchor.mockResolvedValue({
      ...LAST_PAGE,
      workouts: [{ ...SAMPLE, sourceRevision }],
    });

    expect(await readSamples('workouts')).toEqual([]);
  });

  it("converts a food's kilojoules", async () => {
    const objects = [
      {
        quantityType: 'HKQuantityTypeIdentifierDietaryEnergyConsumed',
        quantity: 418.4,
        unit: 'kJ',
      },
      { quantityType: 'HKQuantityTypeIdentifierDietaryProtein', quantity: 4, unit: 'g' },
    ];
    HealthKit.queryCorrelationSamplesWithAnchor.mockResolvedValue({
      ...LAST_PAGE,
      correlations: [{ ...SAMPLE, objects, metadata: { HKFoodType: 'Toast' } }],
    });

    expect(await readSamples('meals')).toMatchObject([
      { name: 'Toast', slot: 'breakfast', kcal: expect.closeTo(100), proteinG: 4, fatG: 0 },
    ]);
  });
});
