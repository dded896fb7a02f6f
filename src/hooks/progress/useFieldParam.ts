import { useLocalSearchParams } from 'expo-router';

import { MEASUREMENT_FIELDS, type MeasurementField } from '@core/progress/schemas';

/** Returns the route's `field` parameter, or `weightKg` if it is missing or unknown. */
export function useFieldParam(): MeasurementField {
  const params = useLocalSearchParams<{ field?: string }>();
  return MEASUREMENT_FIELDS.find((field) => field === params.field) ?? 'weightKg';
}
