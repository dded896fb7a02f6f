import { getImportId } from '../sync/recordFields';
import type { RecordReader } from '../sync/RecordSet';
import type { HealthSample } from './samples';

/** Matches the package name and the bundle identifier of each provider's own app. */
const APP_PATTERNS_BY_PROVIDER = { foodApp: /fatsecret/i, bandB: /fitbit/i };

/** Omits the meals that a provider's app wrote to the hub, while the server reads them from the provider. */
export function omitProviderMeals(
  records: RecordReader,
  samples: readonly HealthSample[],
): HealthSample[] {
  const appPatterns = Object.entries(APP_PATTERNS_BY_PROVIDER).flatMap(([provider, pattern]) => {
    const link = records.get('deviceLinks', provider);
    return link?.status === 'connected' && !link.skippedTypes.includes('meals') ? pattern : [];
  });
  return samples.filter(
    (sample) =>
      sample.type !== 'meals' ||
      !appPatterns.some((pattern) => pattern.test(sample.originApp ?? '')) ||
      // A meal that was imported before the provider was connected still gets its updates.
      records.get('mealEntries', getImportId('healthHub', sample.externalId)) !== undefined,
  );
}
