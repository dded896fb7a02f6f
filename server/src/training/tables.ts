import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { QUANTITIES } from '@core/common/quantities';
import type { LoggedSet, PlanAssignment, WorkoutItem, WorkoutLog } from '@core/training/schemas';

import { checkRange, isoTimestamp } from '../db/columns';
import {
  createRecordIndexes,
  importColumns,
  recordColumns,
  referenceRecord,
} from '../sync/recordColumns';

// No statement looks inside `items` or `sets`, and `json` is cheaper to write and read than `jsonb`.

export const planAssignments = pgTable(
  'plan_assignments',
  {
    ...recordColumns,
    /** Not a foreign key: the member keeps her assignment after the coach's template is deleted. */
    planId: uuid().notNull(),
    title: text().notNull(),
    weeks: integer().notNull(),
    startDate: date().notNull(),
    status: text().$type<PlanAssignment['status']>().notNull(),
  },
  (table) => [
    ...createRecordIndexes(table),
    index().on(table.planId),
    checkRange('plan_assignments_weeks_range', table.weeks, QUANTITIES.planWeeks),
  ],
);

export const scheduledWorkouts = pgTable(
  'scheduled_workouts',
  {
    ...recordColumns,
    assignmentId: text().notNull(),
    date: date().notNull(),
    week: integer().notNull(),
    day: integer().notNull(),
    title: text().notNull(),
    note: text(),
    items: json().$type<WorkoutItem[]>().notNull(),
    isCustomized: boolean().notNull(),
  },
  (table) => [
    ...createRecordIndexes(table),
    index().on(table.memberId, table.assignmentId),
    referenceRecord(
      'scheduled_workouts_assignment_fk',
      [table.memberId, table.assignmentId],
      planAssignments,
    ),
  ],
);

export const workoutOverrides = pgTable(
  'workout_overrides',
  {
    ...recordColumns,
    movedToDate: date(),
    isSkipped: boolean().notNull(),
    startedAt: isoTimestamp(),
  },
  (table) => [
    ...createRecordIndexes(table),
    index().on(table.memberId, table.movedToDate),
    referenceRecord('workout_overrides_workout_fk', [table.memberId, table.id], scheduledWorkouts),
  ],
);

export const workoutLogs = pgTable(
  'workout_logs',
  {
    ...recordColumns,
    workoutId: text(),
    title: text(),
    date: date().notNull(),
    startedAt: isoTimestamp(),
    sets: json().$type<LoggedSet[]>().notNull(),
    rpe: integer(),
    durationMin: integer().notNull(),
    note: text(),
    hasReportedPain: boolean().notNull(),
    source: text().$type<WorkoutLog['source']>().notNull(),
    ...importColumns,
  },
  (table) => [
    ...createRecordIndexes(table),
    index().on(table.memberId, table.workoutId),
    index('workout_logs_pain_report_index')
      .on(table.memberId, table.date)
      .where(sql`${table.hasReportedPain}`),
    referenceRecord(
      'workout_logs_workout_fk',
      [table.memberId, table.workoutId],
      scheduledWorkouts,
    ),
    checkRange('workout_logs_rpe_range', table.rpe, QUANTITIES.rpe),
  ],
);

/**
 * The highest estimated one-rep max of each exercise in each log, or 0 once its sets are gone.
 * It finds the next best set after a correction without reading the member's other logs.
 */
export const logEstimates = pgTable(
  'log_estimates',
  {
    memberId: uuid().notNull(),
    logId: text().notNull(),
    exerciseId: text().notNull(),
    estimateKg: doublePrecision().notNull(),
    date: date().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.logId, table.exerciseId] }),
    index('log_estimates_rank_index').on(
      table.memberId,
      table.exerciseId,
      table.estimateKg.desc().nullsFirst(),
      table.date,
    ),
    referenceRecord('log_estimates_log_fk', [table.memberId, table.logId], workoutLogs),
  ],
);

export const personalBests = pgTable(
  'personal_bests',
  {
    ...recordColumns,
    exerciseId: text().notNull(),
    best1RmKg: doublePrecision().notNull(),
    reps: integer().notNull(),
    loadKg: doublePrecision().notNull(),
    workoutLogId: text().notNull(),
    date: date().notNull(),
  },
  (table) => [
    ...createRecordIndexes(table),
    referenceRecord('personal_bests_log_fk', [table.memberId, table.workoutLogId], workoutLogs),
  ],
);
