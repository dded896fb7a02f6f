import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { healthConnectSource } from '../healthConnect';

jest.mock('react-native-health-connect');

const QUERY = { startDate: '2025-01-01', range: { from: '2025-01-05', to: '2025-01-06' } };
const NO_CHANGES = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'new-token',
  hasMore: false,
};

function toTimestamp(localTime) {
  return new Date(localTime).toISOString();
}

function createWeight(id) {
  return { metadata: { id }, time: toTimestamp('2025-01-06T21:00'), weight: { inKilograms: 65.8 } };
}

beforeEach(() => {
  jest.resetAllMocks();
  HealthConnect.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE);
  HealthConnect.initialize.mockResolvedValue(true);
  HealthConnect.getChanges.mockResolvedValue(NO_CHANGES);
});

describe('healthConnectSource', () => {
  it('requests read access to six types and to background reads', async () => {
    await healthConnectSource.connect();

    expect(HealthConnect.requestPermission).toHaveBeenCalledWith(
      [
        'Steps',
        'SleepSession',
        'ExerciseSession',
        'Nutrition',
        'Weight',
        'BodyFat',
        'BackgroundAccessPermission',
      ].map((recordType) => ({ accessType: 'read', recordType })),
    );
  });

  it('lists only the types with read access', async () => {
    HealthConnect.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'write', recordType: 'Weight' },
    ]);

    expect(await healthConnectSource.listReadableTypes()).toEqual(['steps']);
  });

  describe('when the hub is not installed', () => {
    beforeEach(() => {
      HealthConnect.getSdkStatus.mockResolvedValue(
        HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
      );
    });

    it('reports that it needs installing', async () => {
      expect(await healthConnectSource.getAvailability()).toBe('needsInstall');
    });

    it('lists no readable type', async () => {
      expect(await healthConnectSource.listReadableTypes()).toEqual([]);
    });

    it('opens the store page instead of the settings', async () => {
      await healthConnectSource.openSettings();

      expect(Linking.openURL).toHaveBeenCalledWith(
        'market://details?id=com.google.android.apps.healthdata',
      );
    });
  });

  it("takes each day's aggregated steps, and omits a day without data", async () => {
    HealthConnect.aggregateRecord
      .mockResolvedValueOnce({ COUNT_TOTAL: 0, dataOrigins: [] })
      .mockResolvedValueOnce({ COUNT_TOTAL: 6200, dataOrigins: ['phone', 'watch'] });

    const { samples } = await healthConnectSource.readSince('steps', QUERY);

    expect(samples).toEqual([{ type: 'steps', date: '2025-01-06', value: 6200 }]);
  });

  it('gives the sleep from 18:00 to 18:00 to the date of waking', async () => {
    HealthConnect.aggregateRecord.mockResolvedValue({
      SLEEP_DURATION_TOTAL: 25_500,
      dataOrigins: ['watch'],
    });

    const { samples } = await healthConnectSource.readSince('sleep', QUERY);

    expect(samples[1]).toEqual({ type: 'sleep', date: '2025-01-06', value: 425 });
    expect(HealthConnect.aggregateRecord.mock.lastCall[0].timeRangeFilter).toMatchObject({
      startTime: toTimestamp('2025-01-05T18:00'),
      endTime: toTimestamp('2025-01-06T18:00'),
    });
  });

  it('reads pages until the token is empty', async () => {
    HealthConnect.readRecords.mockImplementation(async (_type, { pageToken }) =>
      pageToken
        ? { records: [createWeight('b')], pageToken: '' }
        : { records: [createWeight('a')], pageToken: 'next' },
    );

    expect(await healthConnectSource.readSince('weight', QUERY)).toMatchObject({
      samples: [{ externalId: 'a', date: '2025-01-06', value: 65.8 }, { externalId: 'b' }],
      cursor: 'new-token',
    });
  });

  it('reads only the changes and deletions after a cursor', async () => {
    HealthConnect.getChanges
      .mockResolvedValueOnce({
        ...NO_CHANGES,
        upsertionChanges: [{ record: createWeight('c') }],
        hasMore: true,
      })
      .mockResolvedValueOnce({ ...NO_CHANGES, deletionChanges: [{ recordId: 'a' }] });

    const reading = await healthConnectSource.readSince('weight', { ...QUERY, cursor: 'token' });

    expect(reading).toMatchObject({ samples: [{ externalId: 'c' }], deletedIds: ['a'] });
    expect(HealthConnect.readRecords).not.toHaveBeenCalled();
  });

  it('reads everything again when the cursor has expired', async () => {
    HealthConnect.getChanges.mockResolvedValueOnce({ ...NO_CHANGES, changesTokenExpired: true });
    HealthConnect.readRecords.mockResolvedValue({ records: [createWeight('a')] });

    const reading = await healthConnectSource.readSince('weight', { ...QUERY, cursor: 'token' });

    expect(reading).toMatchObject({ samples: [{ externalId: 'a' }], cursor: 'new-token' });
  });

  it.each([
    [
      'workouts',
      {
        startTime: toTimestamp('2025-01-05T23:55'),
        endTime: toTimestamp('2025-01-06T00:40'),
        title: null,
        exerciseType: 70,
      },
      { date: '2025-01-05', durationMin: 45, title: 'Strength training' },
    ],
    [
      'meals',
      {
        startTime: toTimestamp('2025-01-06T12:30'),
        mealType: 0,
        name: null,
        energy: { inKilocalories: 430 },
        protein: { inGrams: 22 },
      },
      { slot: 'lunch', name: 'Meal', kcal: 430, proteinG: 22, fatG: 0 },
    ],
    ['bodyFat', { time: toTimestamp('2025-01-06T07:00'), percentage: 28 }, { value: 28 }],
  ])('converts a record of %s', async (type, record, expectedSample) => {
    HealthConnect.readRecords.mockResolvedValue({
      records: [{ ...record, metadata: { id: 'a' } }],
    });

    expect((await healthConnectSource.readSince(type, QUERY)).samples).toMatchObject([
      { type, externalId: 'a', ...expectedSample },
    ]);
  });
});
