import type { IsoDate } from '@core/common/dates';
import type { Change, CollectionName } from '@core/sync/collections';

/** `pastHabitChecks` leaves out today's checks, so that a check does not recount a long streak. */
export type RevisionKey = CollectionName | 'pastHabitChecks';

/** Each counter increases whenever its records change. A missing counter is 0. */
export type Revisions = Partial<Record<RevisionKey, number>>;

export function advanceRevisions(
  revisions: Revisions,
  changes: readonly Change[],
  today: IsoDate,
): Revisions {
  const keys = new Set<RevisionKey>();
  for (const { collection, record } of changes) {
    keys.add(collection);
    if (collection === 'habitChecks' && record.date !== today) keys.add('pastHabitChecks');
  }
  const entries = [...keys].map((key) => [key, (revisions[key] ?? 0) + 1]);
  return { ...revisions, ...Object.fromEntries(entries) };
}
