import { compareStrings, type IsoDate } from '../common/dates';
import { QUANTITIES, type Quantity } from '../common/quantities';
import { listDistinctMeasurements } from '../devices/distinctMeasurements';
import type { RecordReader } from '../sync/RecordSet';
import type { Measurement, MeasurementField } from './schemas';
import type { SeriesPoint } from './trend';

export const MEASUREMENT_QUANTITIES: Record<MeasurementField, Quantity> = {
  weightKg: QUANTITIES.bodyWeight,
  bodyFatPct: QUANTITIES.bodyFat,
  waistCm: QUANTITIES.circumference,
  hipsCm: QUANTITIES.circumference,
  chestCm: QUANTITIES.circumference,
};

export interface MeasurementPoint extends SeriesPoint {
  measurement: Measurement;
}

/** Orders by date, and within a date by precedence: manual after imported, then by last edit. */
function compareMeasurements(left: Measurement, right: Measurement): number {
  return (
    compareStrings(left.date, right.date) ||
    Number(left.source === 'app') - Number(right.source === 'app') ||
    compareStrings(left.updatedAt, right.updatedAt) ||
    compareStrings(left.id, right.id)
  );
}

/** Returns every visible value of `field`, newest first. A date's first entry is the one that counts. */
export function listMeasurementHistory(
  measurements: readonly Measurement[],
  field: MeasurementField,
): MeasurementPoint[] {
  return listDistinctMeasurements(measurements)
    .flatMap((measurement) => {
      const { date, [field]: value } = measurement;
      return value === null ? [] : [{ date, value, measurement }];
    })
    .sort((left, right) => compareMeasurements(right.measurement, left.measurement));
}

/** Returns one value of `field` per date, oldest first. Manual wins over imported, then the latest. */
export function getMeasurementSeries(
  measurements: readonly Measurement[],
  field: MeasurementField,
): MeasurementPoint[] {
  return listMeasurementHistory(measurements, field)
    .filter(({ date }, index, history) => date !== history[index - 1]?.date)
    .reverse();
}

function listEntriesOn(
  records: RecordReader,
  field: MeasurementField,
  date: IsoDate,
): MeasurementPoint[] {
  return listMeasurementHistory(
    records.listInRange('measurements', { from: date, to: date }),
    field,
  );
}

/** Returns the manual values of `field` on `date`, or the imported ones if none is manual. */
export function listEffectiveValues(
  records: RecordReader,
  field: MeasurementField,
  date: IsoDate,
): number[] {
  const entries = listEntriesOn(records, field, date);
  return entries
    .filter(({ measurement }) => measurement.source === entries[0]?.measurement.source)
    .map(({ value }) => value);
}

export function findLatestPoint(
  records: RecordReader,
  field: MeasurementField,
): MeasurementPoint | null {
  const latest = records.findLatest(
    'measurements',
    (measurement) =>
      measurement[field] !== null && listEntriesOn(records, field, measurement.date).length > 0,
  );
  return (latest && listEntriesOn(records, field, latest.date)[0]) ?? null;
}
