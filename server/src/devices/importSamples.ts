import { getLatestCurrentDate } from '@core/common/dates';
import { dateSchema } from '@core/common/fields';
import { IMPORT_COLLECTIONS, planImport } from '@core/devices/planImport';
import type { ServerProvider } from '@core/devices/providers';
import type { HealthSample } from '@core/devices/samples';
import { type RecordReader, RecordSet } from '@core/sync/RecordSet';

import { applyMutations } from '../sync/applyMutations';
import type { MemberTransaction } from '../sync/memberTransaction';
import { readChanges, selectDateRange } from '../sync/recordQueries';

/**
 * A diary arrives in whole days, so a stored meal that its day lacks was deleted. A day without
 * meals deletes nothing, because an empty reply must never erase earlier imports.
 */
function listDeletedMealIds(
  records: RecordReader,
  provider: ServerProvider,
  samples: readonly HealthSample[],
): string[] {
  const meals = samples.filter((sample) => sample.type === 'meals');
  const dates = new Set(meals.map(({ date }) => date));
  const externalIds = new Set(meals.map(({ externalId }) => externalId));
  return records
    .list('mealEntries')
    .filter((entry) => entry.provider === provider && dates.has(entry.date))
    .flatMap(({ externalId }) => (externalId && !externalIds.has(externalId) ? [externalId] : []));
}

export async function importSamples(
  transaction: MemberTransaction,
  provider: ServerProvider,
  samples: HealthSample[],
): Promise<void> {
  const { database, member, today } = transaction;
  const [from] = samples.flatMap(({ date }) => dateSchema.safeParse(date).data ?? []).sort();
  if (!from) return;

  const maxDate = getLatestCurrentDate(Date.now());
  const selections = [...IMPORT_COLLECTIONS, 'dailyMetrics' as const].map((collection) =>
    selectDateRange(collection, { from, to: maxDate }),
  );
  const records = new RecordSet(await readChanges(database, member.id, selections));
  const edits = planImport(
    records,
    { samples, deletedIds: listDeletedMealIds(records, provider, samples) },
    { provider, memberId: member.id, today, maxDate, timestamp: new Date().toISOString() },
  );
  if (edits.length > 0) await applyMutations(transaction, 'server', edits);
}
