import type { Change } from '../sync/collections';
import type { BaseRecord } from '../sync/recordFields';
import type { RecordReader } from '../sync/RecordSet';
import type { Badge } from './schemas';

type BadgeAward = Pick<Badge, 'id' | 'kind' | 'refId'> & { valueKg?: number };

/** Returns the change that creates the badge, or no change if the member already has it. */
export function awardBadge(
  records: RecordReader,
  award: BadgeAward,
  { memberId, updatedAt }: BaseRecord,
): Change[] {
  if (records.get('badges', award.id)) return [];
  const record = {
    valueKg: null,
    ...award,
    memberId,
    earnedAt: updatedAt,
    updatedAt,
    deletedAt: null,
  };
  return [{ collection: 'badges', record }];
}

/**
 * Returns up to `maxCount` of `badges`, which are newest first, in that order. The newest of each
 * kind has priority, so that frequent personal bests do not displace the streaks.
 */
export function selectFeaturedBadges(badges: readonly Badge[], maxCount: number): Badge[] {
  const kinds = [...new Set(badges.map(({ kind }) => kind))];
  const newestOfKinds = kinds.flatMap((kind) => badges.find((badge) => badge.kind === kind) ?? []);
  return [...new Set([...newestOfKinds, ...badges.slice(0, maxCount)])]
    .slice(0, maxCount)
    .sort((left, right) => badges.indexOf(left) - badges.indexOf(right));
}
