import { describe, expect, it } from 'vitest';

import { createChange, TEST_DATE as date, TEST_MEMBER_ID } from '@dev/testing/fixtures';
import { createImport } from '@dev/testing/testImports';

import { listMeals } from '../../food/meals';
import { findLatestPoint, getMeasurementSeries } from '../../progress/measurements';
import type { Provider } from '../../sync/recordFields';
import { RecordSet } from '../../sync/RecordSet';
import type { DeviceLink } from '../deviceLink';
import { getImportRange, planImport } from '../planImport';
import { formatActivityName, type HealthSample, type MealSample } from '../samples';

/** Applies the planned edits to `records` and returns them. */
function importSamples(
  records: RecordSet,
  provider: Provider,
  samples: HealthSample[],
  deletedIds: string[] = [],
) {
  const context = {
    provider,
    memberId: TEST_MEMBER_ID,
    today: date,
    maxDate: date,
    timestamp: '2025-01-06T20:00:00.000Z',
  };
  const edits = planImport(records, { samples, deletedIds }, context);
  for (const { collection, record } of edits)
    records.put(
      createChange(collection, {
        weightKg: null,
        ...records.get(collection, record.id),
        ...record,
      }),
    );
  return edits;
}

function createMeal(name: string, kcal: number): MealSample {
  return {
    type: 'meals',
    externalId: name,
    date,
    slot: 'breakfast',
    name,
    portion: '',
    kcal,
    proteinG: 10,
    carbsG: 20,
    fatG: 5,
  };
}

describe('planImport', () => {
  it('replaces 500 steps with a later count of 9,000', () => {
    const records = new RecordSet();
    importSamples(records, 'healthHub', [{ type: 'steps', date, value: 500 }]);

    importSamples(records, 'healthHub', [{ type: 'steps', date, value: 9000 }]);

    expect(records.list('dailyMetrics')).toMatchObject([{ steps: 9000 }]);
  });

  it.each([
    ['140 lb', 63.502932, 63.5],
    ['140.1 lb', 63.548291, 63.548],
  ])('stores a reading of %s, which is %d kg, as %d kg', (_reading, value, expectedWeightKg) => {
    const records = new RecordSet();

    importSamples(records, 'scaleC', [{ type: 'weight', externalId: 'a', date, value }]);

    expect(records.list('measurements')).toMatchObject([{ weightKg: expectedWeightKg }]);
  });

  it('returns no edit for unchanged samples', () => {
    const records = new RecordSet();
    const samples: HealthSample[] = [
      createMeal('Toast', 180.4),
      {
        type: 'workouts',
        externalId: 'run',
        date,
        startedAt: '2025-01-06T07:00:00Z',
        durationMin: 30.2,
        title: '',
      },
    ];
    expect(importSamples(records, 'healthHub', samples)).toHaveLength(2);

    expect(importSamples(records, 'healthHub', samples)).toEqual([]);
  });

  it.each<HealthSample>([
    { type: 'steps', date, value: -1 },
    { type: 'steps', date: '2025-01-07', value: 100 },
    { type: 'weight', externalId: 'a', date, value: 400 },
    { type: 'weight', externalId: '', date, value: 60 },
    createMeal('Toast', NaN),
  ])('skips the invalid sample %j and keeps the rest', (invalidSample) => {
    const edits = importSamples(new RecordSet(), 'healthHub', [
      invalidSample,
      { type: 'sleep', date, value: 425 },
    ]);

    expect(edits).toMatchObject([{ record: { sleepMin: 425 } }]);
  });

  it('shortens a long name without splitting an emoji', () => {
    const meal = { ...createMeal('Toast', 180), name: `${'a'.repeat(119)}🍞` };

    expect(importSamples(new RecordSet(), 'foodApp', [meal])).toMatchObject([
      { record: { name: 'a'.repeat(119) } },
    ]);
  });

  it('shows a manual 65.0 kg with the 28% fat of an imported 65.8 kg', () => {
    const records = new RecordSet([createChange('measurements', { weightKg: 65 })]);

    importSamples(records, 'scaleC', [
      { type: 'weight', externalId: 'a', date, value: 65.8 },
      { type: 'bodyFat', externalId: 'b', date, value: 28 },
    ]);

    expect(getMeasurementSeries(records.list('measurements'), 'weightKg')).toMatchObject([
      { value: 65 },
    ]);
    expect(getMeasurementSeries(records.list('measurements'), 'bodyFatPct')).toMatchObject([
      { value: 28 },
    ]);
  });

  it('ignores a record that was added and deleted between two reads', () => {
    expect(
      importSamples(new RecordSet(), 'healthHub', [createMeal('Toast', 180)], ['Toast']),
    ).toEqual([]);
  });

  it('shows a meal that the hub and a provider both deliver once', () => {
    const records = new RecordSet();

    importSamples(records, 'healthHub', [createMeal('Toast', 180)]);
    importSamples(records, 'bandB', [createMeal('Toast', 180)]);

    expect(listMeals(records, { from: date, to: date })).toMatchObject([{ provider: 'bandB' }]);
  });

  it('does not bring a hidden weigh-in back through another provider', () => {
    const records = new RecordSet([
      createChange('measurements', { date: '2025-01-05', weightKg: 65 }),
      createChange(
        'measurements',
        createImport('measurements', 'healthHub', { weightKg: 84, isHidden: true }),
      ),
    ]);

    importSamples(records, 'scaleC', [{ type: 'weight', externalId: 'a', date, value: 84 }]);

    expect(findLatestPoint(records, 'weightKg')).toMatchObject({ value: 65 });
  });

  it.each<[string, Partial<DeviceLink>, number]>([
    ['com.fatsecret.android', { provider: 'foodApp' }, 0],
    ['com.fatsecret.android', { provider: 'foodApp', status: 'expired' }, 1],
    ['com.fitbit.FitbitMobile', { provider: 'bandB' }, 0],
    ['com.fitbit.FitbitMobile', { provider: 'bandB', skippedTypes: ['meals'] }, 1],
  ])(
    "turns the hub's meal from %s, with the link %j, into %i edits",
    (originApp, link, expectedCount) => {
      const records = new RecordSet([createChange('deviceLinks', link)]);
      const meal = { ...createMeal('Toast', 180), originApp };

      expect(importSamples(records, 'healthHub', [meal])).toHaveLength(expectedCount);
    },
  );
});

describe('getImportRange', () => {
  it.each([
    [null, '2025-06-03'],
    ['2025-06-29', '2025-06-22'],
    ['2025-07-01', '2025-06-23'],
    ['2024-01-01', '2025-04-02'],
  ])('after a read on %s, starts on %s', (lastReadDate, expectedFrom) => {
    expect(getImportRange('2025-06-30', lastReadDate)).toEqual({
      from: expectedFrom,
      to: '2025-06-30',
    });
  });
});

describe('formatActivityName', () => {
  it.each([
    ['STRENGTH_TRAINING', 'Strength training'],
    ['crossTraining', 'Cross training'],
    ['OTHER_WORKOUT', ''],
  ])('formats %s as "%s"', (identifier, expectedName) => {
    expect(formatActivityName(identifier)).toBe(expectedName);
  });
});
