import { type IsoDate, sortByDate } from '../common/dates';
import type { Measurement, MeasurementField } from './schemas';

export interface MeasurementPoint {
  date: IsoDate;
  value: number;
  measurement: Measurement;
}

function takesPrecedence(candidate: Measurement, current: Measurement): boolean {
  if (candidate.source !== current.source) return candidate.source === 'app';
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.id > current.id;
}

/** Returns one value of `field` per date, oldest first. Manual wins over imported, then the latest. */
export function getMeasurementSeries(
  measurements: readonly Measurement[],
  field: MeasurementField,
): MeasurementPoint[] {
  const pointsByDate = new Map<IsoDate, MeasurementPoint>();
  for (const measurement of measurements) {
    const { date, [field]: value } = measurement;
    if (value === null || measurement.isHidden) continue;
    const point = pointsByDate.get(date);
    if (!point || takesPrecedence(measurement, point.measurement)) {
      pointsByDate.set(date, { date, value, measurement });
    }
  }
  return sortByDate([...pointsByDate.values()]);
}
