import type { IsoDate } from '@core/common/dates';
import { COLLECTION_NAMES } from '@core/sync/collections';
import type { RecordSet } from '@core/sync/RecordSet';

import { getDateInTimezone } from '../accounts/timezones';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import { signalRecordsChanged } from '../realtime/signals';
import { COLLECTION_SQL } from './recordTables';

export interface LockedMember {
  id: string;
  coachId: string | null;
  timezone: string;
  /** Advances with each record that the transaction writes. */
  syncVersion: number;
}

/** A transaction that holds the member's row lock, so versions commit in ascending order. */
export interface MemberTransaction {
  database: Transaction;
  member: LockedMember;
  today: IsoDate;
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
    const { rows } = await database.$client.query<LockedMember>({
      ...LOCK_MEMBER_QUERY,
      values: [memberId],
    });
    const [member] = rows;
    if (!member) throw createNotFoundError('memberId', memberId);
    const initialVersion = member.syncVersion;
    const result = await operation({ database, member, today: getDateInTimezone(member.timezone) });
    return { result, changedMember: member.syncVersion > initialVersion ? member : null };
  });
  if (changedMember) signalRecordsChanged(context, changedMember);
  return result;
}

/** Stores each record under the member's next version, with one statement per collection. */
export async function writeVersionedRecords(
  { database, member }: MemberTransaction,
  changedRecords: RecordSet,
): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    const records = changedRecords.listIncludingDeleted(collection);
    if (records.length === 0) continue;
    const rows = records.map((record, index) => ({
      ...record,
      version: member.syncVersion + index + 1,
    }));
    member.syncVersion += rows.length;
    await database.$client.query({
      name: `upsert_${collection}`,
      text: `with counter as (update users set sync_version = $2 where id = $3) ${COLLECTION_SQL[collection].upsertStatement}`,
      values: [JSON.stringify(rows), member.syncVersion, member.id],
    });
  }
}
