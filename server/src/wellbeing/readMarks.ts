import { getAccessibleMember } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/RequestError';
import { signalResourceChanged } from '../realtime/signals';
import { readChanges, selectIds } from '../sync/recordQueries';
import { checkInReads, painReportReads } from './tables';

export async function markCheckInRead(
  context: ServerContext,
  mark: typeof checkInReads.$inferInsert,
): Promise<void> {
  const { database } = context;
  await getAccessibleMember(database, { userId: mark.coachId }, mark.memberId);
  await database
    .insert(checkInReads)
    .values(mark)
    .onConflictDoUpdate({ target: [checkInReads.memberId, checkInReads.coachId], set: mark });
  signalResourceChanged(context, [mark.coachId], 'clients');
}

export async function markPainReportRead(
  context: ServerContext,
  mark: typeof painReportReads.$inferInsert,
): Promise<void> {
  const { database } = context;
  await getAccessibleMember(database, { userId: mark.coachId }, mark.memberId);
  const logs = await readChanges(database, mark.memberId, [selectIds('workoutLogs', [mark.logId])]);
  if (logs.length === 0) throw createNotFoundError('logId', mark.logId);
  const { memberId, logId, coachId } = painReportReads;
  await database
    .insert(painReportReads)
    .values(mark)
    .onConflictDoUpdate({ target: [memberId, logId, coachId], set: mark });
  signalResourceChanged(context, [mark.coachId], 'clients');
}
