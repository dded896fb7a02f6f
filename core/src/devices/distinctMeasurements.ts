import { compareStrings } from '../common/dates';
import type { Measurement } from '../progress/schemas';
import { groupImportsByDate } from './groupImportsByDate';

const IMPORTED_FIELDS = ['weightKg', 'bodyFatPct'] as const;
/** An app may round a value to one decimal before it passes it on. */
const ROUNDING_TOLERANCE = 0.051;

function isSameWeighIn(left: Measurement, right: Measurement): boolean {
  return (
    left.provider !== right.provider &&
    IMPORTED_FIELDS.every(
      (field) => Math.abs((left[field] ?? 0) - (right[field] ?? 0)) < ROUNDING_TOLERANCE,
    )
  );
}

function listDuplicates(dayImports: readonly Measurement[]): Measurement[] {
  return dayImports.filter((measurement) =>
    dayImports.some(
      (other) =>
        isSameWeighIn(measurement, other) &&
        (other.isHidden || compareStrings(other.id, measurement.id) > 0),
    ),
  );
}

/**
 * Omits hidden measurements, and keeps the greatest id of a weigh-in that several providers
 * delivered. Hiding one of those omits them all.
 */
export function listDistinctMeasurements(measurements: readonly Measurement[]): Measurement[] {
  const duplicates = new Set(groupImportsByDate(measurements).flatMap(listDuplicates));
  return measurements.filter(
    (measurement) => !measurement.isHidden && !duplicates.has(measurement),
  );
}
