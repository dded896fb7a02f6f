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
