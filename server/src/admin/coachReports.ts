import { and, count, desc, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { CoachReport, ReportFilter } from '@core/admin/community';
import { createPage, type Page, PAGE_SIZE } from '@core/admin/paging';

import { users } from '../accounts/tables';
import { coachReports } from '../community/tables';
import type { Database } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import { assignedCoaches, memberColumns } from './members';

type ReportStatus = ReportFilter['status'];

const reportedCoaches = alias(users, 'reported_coaches');

const reporterJoinCondition = and(eq(users.id, coachReports.reporterId), isNull(users.deletedAt));

function createStatusCondition(status: ReportStatus): SQL {
  return status === 'open' ? isNull(coachReports.resolvedAt) : isNotNull(coachReports.resolvedAt);
}

export async function countReports(database: Database, status: ReportStatus): Promise<number> {
  const [row] = await database
    .select({ reportCount: count() })
    .from(coachReports)
    .innerJoin(users, reporterJoinCondition)
    .where(createStatusCondition(status));
  return row?.reportCount ?? 0;
}

/** Sorts open reports from the oldest, and resolved reports from the most recently resolved. */
export async function listReports(
  database: Database,
  { status, cursor }: ReportFilter,
): Promise<Page<CoachReport>> {
  const reports = await database
    .select({
      id: coachReports.id,
      reporter: memberColumns,
      coachId: coachReports.coachId,
      coachName: reportedCoaches.name,
      reason: coachReports.reason,
      createdAt: coachReports.createdAt,
      resolvedAt: coachReports.resolvedAt,
    })
    .from(coachReports)
    .innerJoin(users, reporterJoinCondition)
    .innerJoin(reportedCoaches, eq(reportedCoaches.id, coachReports.coachId))
    .leftJoin(assignedCoaches, eq(assignedCoaches.id, users.coachId))
    .where(createStatusCondition(status))
    .orderBy(desc(coachReports.resolvedAt), coachReports.createdAt, coachReports.id)
    .limit(PAGE_SIZE)
    .offset(cursor);
  return createPage(reports, cursor, await countReports(database, status));
}

export async function setReportResolved(
  database: Database,
  reportId: string,
  isResolved: boolean,
): Promise<void> {
  const { rowCount } = await database
    .update(coachReports)
    .set({ resolvedAt: isResolved ? sql`now()` : null })
    .where(eq(coachReports.id, reportId));
  if (rowCount === 0) throw createNotFoundError('reportId', reportId);
}
