import { and, eq, isNull } from 'drizzle-orm';

import type { CoachReportInput } from '@core/community/schemas';

import type { Principal } from '../accounts/principal';
import { chatThreads } from '../chat/tables';
import type { Queryable } from '../db/database';
import { RequestError } from '../http/RequestError';
import { coachReports } from './tables';

/** Each assignment opens a thread, which outlives it. */
async function wasEverAssigned(
  database: Queryable,
  memberId: string,
  coachId: string,
): Promise<boolean> {
  const condition = and(eq(chatThreads.memberId, memberId), eq(chatThreads.coachId, coachId));
  return (await database.$count(chatThreads, condition)) > 0;
}

/** Stores a report for the admins. A retry with the `reason` of an open report adds no row. */
export async function reportCoach(
  database: Queryable,
  reporter: Pick<Principal, 'userId' | 'coachId'>,
  { coachId: requestedCoachId, reason }: CoachReportInput,
): Promise<void> {
  const reporterId = reporter.userId;
  const coachId = requestedCoachId ?? reporter.coachId;
  if (!coachId || !(await wasEverAssigned(database, reporterId, coachId))) {
    throw new RequestError(409, {
      code: 'no_coach_to_report',
      message: `coachId must be the caller's current or former coach, received ${coachId}`,
    });
  }
  const duplicateCount = await database.$count(
    coachReports,
    and(
      eq(coachReports.reporterId, reporterId),
      eq(coachReports.coachId, coachId),
      eq(coachReports.reason, reason),
      isNull(coachReports.resolvedAt),
    ),
  );
  if (duplicateCount === 0)
    await database.insert(coachReports).values({ reporterId, coachId, reason });
}
