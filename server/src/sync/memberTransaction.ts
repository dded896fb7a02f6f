import type { IsoDate } from '@core/common/dates';
import type { RecordReader } from '@core/sync/RecordSet';

import { getDateInTimezone } from '../accounts/timezones';
import type { ServerContext } from '../context';
import { type Queryable, runTransaction, type Transaction } from '../db/database';
import { createNotFoundError } from '../http/RequestError';

interface VersionedMember {
  id: string;
  coachId: string | null;
  timezone: string;
  /** Advances with each record that is written. */
  syncVersion: number;
}

/** What `applyMutations` needs to read and write one member's records. */
export interface MemberScope {
  database: Queryable;
  member: VersionedMember;
  today: IsoDate;
  /** Records that were read at `member.syncVersion`, which need not be read again. */
  loadedRecords?: RecordReader;
}

/** Holds the member's row lock, so no other writer can advance her version. */
export interface MemberTransaction extends MemberScope {
  database: Transaction;
}

const LOCK_MEMBER_QUERY = {
  name: 'lock_member',
  text: `
    select id, coach_id as "coachId", timezone, sync_version as "syncVersion"
    from users where id = $1 and role = 'member' and deleted_at is null
    for no key update`,
};

/** Signals the member and her coach after the commit, if `operation` wrote any record. */
export async function runMemberTransaction<Result>(
  context: ServerContext,
  memberId: string,
  operation: (transaction: MemberTransaction) => Promise<Result>,
): Promise<Result> {
  const { result, changedMember } = await runTransaction(context.database, async (database) => {
    const { rows } = await database.$client.query<VersionedMember>({
      ...LOCK_MEMBER_QUERY,
      values: [memberId],
    });
    const [member] = rows;
    if (!member) throw createNotFoundError('memberId', memberId);
    const initialVersion = member.syncVersion;
    const result = await operation({ database, member, today: getDateInTimezone(member.timezone) });
    return { result, changedMember: member.syncVersion > initialVersion ? member : null };
  });
  if (changedMember) context.recordSignals.sendSignal(changedMember);
  return result;
}
