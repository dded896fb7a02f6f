import { and, eq, isNull } from 'drizzle-orm';

import type { CoachReportInput } from '@core/community/schemas';

import type { Principal } from '../accounts/principal';
import { users } from '../accounts/tables';
import { chatThreads } from '../chat/tables';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { RequestError } from '../http/RequestError';
import { sendEmailInBackground } from '../mail/composeEmail';
import { runMemberTransaction } from '../sync/memberTransaction';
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

/** The email names nobody and omits the reason. */
async function notifyAdmins(context: ServerContext): Promise<void> {
  const admins = await context.database
    .select({ email: users.email })
    .from(users)
    .where(and(eq(users.role, 'admin'), isNull(users.deletedAt)));
  for (const { email } of admins) {
    sendEmailInBackground(context, {
      to: email,
      subject: 'A member reported a coach',
      introduction: 'A new report is waiting for you in the Sorrel console.',
      action: {
        label: 'Read the report',
        url: `${context.configuration.publicUrl}/console/reports`,
      },
      footnote: 'Every admin gets this email. The coach has not been told.',
    });
  }
}

/**
 * Stores a report for the admins. A retry with the `reason` of an open report adds no row. Only the
 * reporter's first open report about a coach sends an email, so she cannot flood the admins.
 */
export async function reportCoach(
  context: ServerContext,
  reporter: Pick<Principal, 'userId' | 'coachId'>,
  { coachId: requestedCoachId, reason }: CoachReportInput,
): Promise<void> {
  const reporterId = reporter.userId;
  const coachId = requestedCoachId ?? reporter.coachId;
  if (!coachId || !(await wasEverAssigned(context.database, reporterId, coachId))) {
    throw new RequestError(409, {
      code: 'no_coach_to_report',
      message: `coachId must be the caller's current or former coach, received ${coachId}`,
    });
  }
  const isFirstReport = await runMemberTransaction(context, reporterId, async ({ database }) => {
    const openReports = await database
      .select({ reason: coachReports.reason })
      .from(coachReports)
      .where(
        and(
          eq(coachReports.reporterId, reporterId),
          eq(coachReports.coachId, coachId),
          isNull(coachReports.resolvedAt),
        ),
      );
    if (openReports.some((report) => report.reason === reason)) return false;
    await database.insert(coachReports).values({ reporterId, coachId, reason });
    return openReports.length === 0;
  });
  if (isFirstReport) await notifyAdmins(context);
}
