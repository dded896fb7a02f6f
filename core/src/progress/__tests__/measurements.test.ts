import { describe, expect, it } from 'vitest';

import { createChange, createRecord } from '@dev/testing/fixtures';

import { RecordSet } from '../../sync/RecordSet';
import { findLatestPoint, getMeasurementSeries, listMeasurementHistory } from '../measurements';
import { createMeasurementInputSchema } from '../schemas';

const IMPORTED = { id: 'scaleC:1', source: 'import', provider: 'scaleC', externalId: '1' } as const;
const LATER_TIMESTAMP = '2025-01-06T20:00:00.000Z';

const createMeasurement = (fields) => createRecord('measurements', fields);
const getValues = (points) => points.map(({ value }) => value);

describe('getMeasurementSeries', () => {
  it.each([
    ['weightKg', 65],
    ['bodyFatPct', 28],
  ] as const)('prefers manual to imported per field: %s is %d', (field, expectedValue) => {
    const measurements = [
      createMeasurement({ weightKg: 65 }),
      createMeasurement({
        ...IMPORTED,
        weightKg: 65.8,
        bodyFatPct: 28,
        updatedAt: LATER_TIMESTAMP,
      }),
    ];

    expect(getValues(getMeasurementSeries(measurements, field))).toEqual([expectedValue]);
  });

  it('takes the later of two manual entries on one date', () => {
    const measurements = [
      createMeasurement({ weightKg: 66, updatedAt: LATER_TIMESTAMP }),
      createMeasurement({ weightKg: 65 }),
    ];

    expect(getValues(getMeasurementSeries(measurements, 'weightKg'))).toEqual([66]);
  });

  it('orders the points from the oldest date', () => {
    const measurements = [
      createMeasurement({ date: '2025-02-01', weightKg: 66 }),
      createMeasurement({ date: '2024-12-31', weightKg: 68 }),
    ];

    expect(getValues(getMeasurementSeries(measurements, 'weightKg'))).toEqual([68, 66]);
  });

  it('omits a hidden import', () => {
    expect(
      getMeasurementSeries([createMeasurement({ ...IMPORTED, isHidden: true })], 'weightKg'),
    ).toEqual([]);
  });
});

describe('listMeasurementHistory', () => {
  it('lists an overridden import below the manual entry of its date', () => {
    const measurements = [
      createMeasurement({ ...IMPORTED, weightKg: 65.8, updatedAt: LATER_TIMESTAMP }),
      createMeasurement({ weightKg: 65 }),
    ];

    expect(getValues(listMeasurementHistory(measurements, 'weightKg'))).toEqual([65, 65.8]);
  });
});

describe('findLatestPoint', () => {
  it('skips a later entry that lacks the field', () => {
    const records = new RecordSet([
      createChange('measurements', { date: '2024-11-02', waistCm: 80 }),
      createChange('measurements', { date: '2025-01-06' }),
    ]);

    expect(findLatestPoint(records, 'waistCm')).toMatchObject({ date: '2024-11-02', value: 80 });
  });
});

describe('createMeasurementInputSchema', () => {
  it.each([
    ['weightKg', 25, 300],
    ['bodyFatPct', 3, 70],
    ['waistCm', 20, 250],
    ['hipsCm', 20, 250],
    ['chestCm', 20, 250],
  ])('limits %s to %d–%d inclusive', (field, min, max) => {
    const results = [min - 0.1, min, max, max + 0.1].map(
      (value) =>
        createMeasurementInputSchema('weightKg').safeParse({ date: '2025-01-06', [field]: value })
          .success,
    );

    expect(results).toEqual([false, true, true, false]);
  });

  it('refuses an entry without any value', () => {
    expect(
      createMeasurementInputSchema('weightKg').safeParse({ date: '2025-01-06' }).error?.issues,
    ).toMatchObject([{ params: { code: 'empty_measurement' } }]);
  });
});
