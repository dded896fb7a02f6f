import { and, count, eq, isNull, type SQL, sql } from 'drizzle-orm';

import { getReportedStatus, type ReviewDecision } from '@core/community/moderation';
import type { ContentReference } from '@core/community/schemas';

import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { type Queryable, runTransaction } from '../db/database';
import { createForbiddenError, RequestError } from '../http/RequestError';
import { CONTENT_STORAGE, lockContent, setModerationState } from './contentRows';
import { getGroup } from './groupQueries';
import { signalCoaches, signalVisibilityChanged } from './signals';
import type { Viewer } from './sqlFragments';
import { contentReports } from './tables';

function buildOpenReportCondition({ type, id }: ContentReference): SQL | undefined {
  const column = contentReports[CONTENT_STORAGE[type].reportKey];
  return and(eq(column, id), isNull(contentReports.resolvedAt));
}

async function countReporters(database: Queryable, reference: ContentReference): Promise<number> {
  const [row] = await database
    .select({ reporterCount: count() })
    .from(contentReports)
    .innerJoin(users, eq(users.id, contentReports.reporterId))
    .where(and(buildOpenReportCondition(reference), isNull(users.deletedAt)));
  return row?.reporterCount ?? 0;
}

/** A repeated report, or a report of content that a moderator has hidden, changes nothing. */
export async function reportContent(
  context: ServerContext,
  reporter: Viewer,
  reference: ContentReference,
  reason: string | null,
): Promise<void> {
  const { reportKey } = CONTENT_STORAGE[reference.type];
  const change = await runTransaction(context.database, async (transaction) => {
    const row = await lockContent(transaction, reference);
    const group = await getGroup(transaction, reporter, row.groupId);
    if (row.authorId === reporter.userId)
      throw createForbiddenError(`The author cannot report ${reportKey} ${reference.id}`);
    if (row.status === 'hidden' && !row.isAwaitingReview) return null;

    const { rowCount } = await transaction
      .insert(contentReports)
      .values({ [reportKey]: reference.id, reporterId: reporter.userId, reason })
      .onConflictDoNothing();
    if (rowCount === 0) return null;

    const reporterCount = await countReporters(transaction, reference);
    // Only a moderator restores hidden content, also when its reporters delete their accounts.
    const status = row.status === 'hidden' ? 'hidden' : getReportedStatus(reporterCount);
    await setModerationState(transaction, reference, { status, isAwaitingReview: true });
    return { status, groupId: group.id };
  });
  if (change?.status === 'hidden') await signalVisibilityChanged(context, change.groupId);
  else if (change) await signalCoaches(context);
}

/** Closes the open reports. A late `dismiss` does not undo another moderator's `hide`. */
export async function reviewContent(
  context: ServerContext,
  moderator: Viewer,
  reference: ContentReference,
  decision: ReviewDecision,
): Promise<void> {
  const groupId = await runTransaction(context.database, async (transaction) => {
    const row = await lockContent(transaction, reference);
    const { isModerator } = await getGroup(transaction, moderator, row.groupId);
    if (!isModerator)
      throw createForbiddenError(`The caller does not moderate groupId ${row.groupId}`);
    if (decision === 'dismiss' && row.status === 'hidden' && !row.isAwaitingReview)
      throw new RequestError(409, {
        code: 'already_hidden',
        message: `A moderator has already hidden ${reference.type}Id ${reference.id}`,
      });

    const status = decision === 'hide' ? 'hidden' : 'visible';
    await setModerationState(transaction, reference, { status, isAwaitingReview: false });
    await transaction
      .update(contentReports)
      .set({ resolvedAt: sql`now()` })
      .where(buildOpenReportCondition(reference));
    return row.groupId;
  });
  await signalVisibilityChanged(context, groupId);
}
